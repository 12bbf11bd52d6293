import * as v from 'valibot';
import { createTextSchema, passwordSchema } from '../fields';

/** A fresh proof of identity. A sensitive request carries it in its body's `reauthentication` field. */
export const reauthenticationSchema = v.variant('method', [
  v.object({ method: v.literal('password'), password: passwordSchema }),
  v.object({ method: v.literal('biometric'), challenge: createTextSchema(200), signature: createTextSchema(2000) }),
]);

export type Reauthentication = v.InferOutput<typeof reauthenticationSchema>;
