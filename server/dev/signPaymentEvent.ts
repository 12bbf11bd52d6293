import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';

/** Returns the headers and the body of the request that delivers `event`, which a test can make malformed. */
export function signPaymentEvent(
  event: unknown,
  secret: string,
  signedAt = new Date(),
): { headers: Record<string, string>; body: string } {
  const eventId = randomUUID();
  const body = JSON.stringify(event);
  const headers = {
    'content-type': 'application/json',
    'webhook-id': eventId,
    'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(eventId, signedAt, body),
  };
  return { headers, body };
}
