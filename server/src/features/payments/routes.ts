import { cancelMandateEndpoint, createContributionEndpoint } from '@tandem/core';
import { runMemberTransaction, runOwnerTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { PAYMENT_EVENT_PATH } from '../../payments/PaymentEvent';
import { cancelMandate } from './cancelMandate';
import { createContribution } from './createContribution';
import { handlePaymentEvent } from './handlePaymentEvent';
import { verifyPaymentEvent } from './verifyPaymentEvent';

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
    scope.post(PAYMENT_EVENT_PATH, async (request) => {
      const event = verifyPaymentEvent(request, config.paymentEventSecret);
      await runOwnerTransaction(database, (transaction) => handlePaymentEvent(transaction, event, clock.now()));
      return {};
    });
    done();
  });
}
