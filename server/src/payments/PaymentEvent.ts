import { createTextSchema } from '@tandem/core';
import * as v from 'valibot';

export const PAYMENT_EVENT_PATH = '/payment-events';

const gatewayIdSchema = createTextSchema(200);

/** The ids are the gateway's own. Events may repeat and may arrive in any order. */
export const paymentEventSchema = v.variant('type', [
  v.object({
    type: v.picklist(['payment.confirmed', 'payment.failed']),
    data: v.object({ paymentId: gatewayIdSchema }),
  }),
  v.object({
    type: v.picklist(['mandate.activated', 'mandate.cancelled', 'mandate.failed']),
    data: v.object({ mandateId: gatewayIdSchema }),
  }),
]);

export type PaymentEvent = v.InferOutput<typeof paymentEventSchema>;
