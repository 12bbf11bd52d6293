import type { EndpointResponse } from '@tandem/core';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../src/db/Database';
import { Router } from '../src/http/Router';
import type { ApiResponse } from './ApiClient';
import type { DevDependencies } from './createLocalDependencies';
import { listOpenPaymentsEndpoint, sendMandateEventEndpoint, sendPaymentEventEndpoint } from './paymentEndpoints';
import { PaymentSimulator } from './PaymentSimulator';

async function listOpenPayments(
  database: Database,
  memberId: string | undefined,
): Promise<EndpointResponse<typeof listOpenPaymentsEndpoint>> {
  const allMandates = database.owner.selectFrom('mandates').innerJoin('members', 'members.id', 'mandates.memberId');
  const mandates = memberId === undefined ? allMandates : allMandates.where('memberId', '=', memberId);
  return {
    mandates: await mandates
      .select(['mandates.id', 'email', 'status'])
      .where('status', 'in', ['PendingSubmission', 'Active'])
      .orderBy('sequenceNo', 'desc')
      .execute(),
    contributions: await mandates
      .innerJoin('transactions', 'transactions.mandateId', 'mandates.id')
      .select(['transactions.id', 'email', 'amountCents'])
      .where('transactions.status', '=', 'Pending')
      .orderBy('transactions.sequenceNo', 'desc')
      .execute(),
  };
}

function assertAccepted({ status, body }: ApiResponse): object {
  if (status !== 200) {
    throw new Error(`the payment event returned ${status}: ${JSON.stringify(body)}`);
  }
  return {};
}

export function addDevPaymentRoutes(app: FastifyInstance, dependencies: DevDependencies): void {
  const { database, clock } = dependencies;
  const router = new Router(app, database, clock);
  const simulator = new PaymentSimulator(app, dependencies);

  router.addPublicRoute(listOpenPaymentsEndpoint, ({ query }) => listOpenPayments(database, query.memberId));

  router.addPublicRoute(sendMandateEventEndpoint, async ({ params }) =>
    assertAccepted(await simulator.sendMandateEvent(params.mandateId, params.outcome)),
  );

  router.addPublicRoute(sendPaymentEventEndpoint, async ({ params }) =>
    assertAccepted(await simulator.sendPaymentEvent(params.transactionId, params.outcome)),
  );
}
