import type { FastifyRequest } from 'fastify';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { ApiError } from '../../http/ApiError';
import { parseInput } from '../../http/parseInput';
import { paymentEventSchema, type PaymentEvent } from '../../payments/PaymentEvent';

/** Checks the Standard Webhooks signature over the raw body, and that it is at most five minutes old. */
export function verifyPaymentEvent({ body, headers }: FastifyRequest, secret: string): PaymentEvent {
  const headerTexts = Object.fromEntries(Object.entries(headers).map(([name, value]) => [name, String(value)]));
  try {
    const payload = new Webhook(secret).verify(typeof body === 'string' ? body : '', headerTexts);
    return parseInput(paymentEventSchema, payload, 'body');
  } catch (error) {
    if (error instanceof WebhookVerificationError) {
      throw new ApiError('unauthenticated', `event signature is refused: ${error.message}`);
    }
    if (error instanceof SyntaxError) {
      throw new ApiError('malformed_request', 'event body is not JSON');
    }
    throw error;
  }
}
