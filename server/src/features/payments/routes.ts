import { cancelMandateEndpoint, createContributionEndpoint, emptyResponseSchema, type Endpoint } from '@tandem/core';
import { runMemberTransaction, runOwnerTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { toRouteOptions } from '../../http/toRouteOptions';
import { PAYMENT_EVENT_PATH, paymentEventSchema } from '../../payments/PaymentEvent';
import { cancelMandate } from './cancelMandate';
import { createContribution } from './createContribution';
import { handlePaymentEvent } from './handlePaymentEvent';
import { verifyPaymentEvent } from './verifyPaymentEvent';

const receivePaymentEventEndpoint = {
  method: 'POST',
  path: PAYMENT_EVENT_PATH,
  access: 'public',
  summary: 'Receive a payment or mandate event, signed as a Standard Webhook',
  body: paymentEventSchema,
  response: emptyResponseSchema,
} satisfies Endpoint;

export function addPaymentRoutes(
  router: Router,
  { database, clock, config, createPaymentGateway }: Dependencies,
): void {
  router.addMemberRoute(createContributionEndpoint, ({ session, body, now }) =>
    runMemberTransaction(database, session.memberId, (transaction) =>
      createContribution(transaction, createPaymentGateway(transaction), body, now),
    ),
  );

  router.addMemberRoute(cancelMandateEndpoint, ({ session, params, now }) =>
    runOwnerTransaction(database, (transaction) => cancelMandate(transaction, session.memberId, params.mandateId, now)),
  );

  void router.app.register((scope, _options, done) => {
    // The signature covers the body as it was sent, so this scope does not parse JSON.
    scope.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, onParsed) =>
      onParsed(null, body),
    );
    scope.route({
      ...toRouteOptions(receivePaymentEventEndpoint),
      async handler(request) {
        const event = verifyPaymentEvent(request, config.paymentEventSecret);
        await runOwnerTransaction(database, (transaction) => handlePaymentEvent(transaction, event, clock.now()));
        return {};
      },
    });
    done();
  });
}
