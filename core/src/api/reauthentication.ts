import * as v from 'valibot';
import { createTextSchema, passwordSchema } from '../fields';
import { emptyResponseSchema, type Endpoint, type EndpointInput, type HttpRequest } from './endpoint';

/** A fresh proof of identity. A sensitive request carries it in its body's `reauthentication` field. */
export const reauthenticationSchema = v.variant('method', [
  v.object({ method: v.literal('password'), password: passwordSchema }),
  v.object({ method: v.literal('biometric'), challenge: createTextSchema(200), signature: createTextSchema(2000) }),
]);

export type Reauthentication = v.InferOutput<typeof reauthenticationSchema>;

export interface ReauthenticatedEndpoint extends Endpoint {
  body: v.GenericSchema<{ reauthentication: Reauthentication }>;
}

/** The input of `E` before its proof is added. */
export type UnconfirmedInput<E extends ReauthenticatedEndpoint> = Omit<EndpointInput<E>, 'body'> & {
  body: Omit<v.InferInput<E['body']>, 'reauthentication'>;
};

export function addReauthentication<E extends ReauthenticatedEndpoint>(
  input: UnconfirmedInput<E>,
  reauthentication: Reauthentication,
): EndpointInput<E> {
  return { ...input, body: { ...input.body, reauthentication } };
}

/** The text that a biometric key signs. It binds `challenge` to the request as sent, apart from the proof itself. */
export function buildSignaturePayload(challenge: string, { method, path, body }: HttpRequest): string {
  return JSON.stringify({ challenge, method, path, body }, (key, value: unknown) =>
    key === 'reauthentication' ? undefined : value,
  );
}

export const createChallengeEndpoint = {
  method: 'POST',
  path: '/auth/challenge',
  access: 'member',
  summary: "Replace the session's single-use challenge for a biometric signature",
  response: v.object({ challenge: v.string() }),
} satisfies Endpoint;

/** Base64 SPKI DER of a P-256 key. */
const publicKeySchema = createTextSchema(200);

export const enableBiometricsEndpoint = {
  method: 'PUT',
  path: '/auth/biometric-key',
  access: 'member',
  summary: "Register the public key that verifies the session's biometric signatures",
  body: v.object({ publicKey: publicKeySchema, reauthentication: reauthenticationSchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;

export const disableBiometricsEndpoint = {
  method: 'POST',
  path: '/auth/biometric-key/remove',
  access: 'member',
  summary: "Remove the session's biometric key, unless another has replaced it",
  body: v.object({ publicKey: publicKeySchema }),
  response: emptyResponseSchema,
} satisfies Endpoint;
