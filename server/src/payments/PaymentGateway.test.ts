import { describe, expect, it } from 'vitest';
import { createTestMember } from '../../test/createTestMember';
import { createTestServer } from '../../test/createTestServer';
import { runMemberTransaction } from '../db/transactions';
import type { PaymentGateway } from './PaymentGateway';

const server = await createTestServer();
const { memberId } = await createTestMember(server);

describe.each([
  ['production', server.withProductionGateway()],
  ['fake', server],
])('the %s PaymentGateway', (_name, { dependencies }) => {
  function callGateway<Result>(call: (gateway: PaymentGateway) => Promise<Result>) {
    return runMemberTransaction(dependencies.database, memberId, (transaction) =>
      call(dependencies.createPaymentGateway(transaction)),
    );
  }

  const createMandate = () => callGateway((gateway) => gateway.createMandate(memberId));

  it('creates a mandate that is PendingSubmission for 10 days', async () => {
    expect(await createMandate()).toMatchObject({ status: 'PendingSubmission', activatesOn: '2026-06-25' });
  });

  it.each([
    [9, 'PendingSubmission'],
    [10, 'Active'],
  ])('reports a mandate after %i days as %s', async (days, status) => {
    const { id } = await createMandate();
    server.clock.advance({ days });

    expect(await callGateway((gateway) => gateway.getMandate(id))).toMatchObject({ id, status });
  });

  it('creates a Pending payment under an Active mandate', async () => {
    const { id } = await createMandate();
    server.clock.advance({ days: 10 });

    expect(await callGateway((gateway) => gateway.createPayment(id, 5000))).toMatchObject({ status: 'Pending' });
  });

  it('refuses a payment during the notice period', async () => {
    const { id } = await createMandate();

    expect(await callGateway((gateway) => gateway.createPayment(id, 5000))).toMatchObject({ status: 'Failed' });
  });

  it('rejects an unknown mandate', async () => {
    await expect(callGateway((gateway) => gateway.createPayment('unknown', 5000))).rejects.toThrow(
      'gateway mandate unknown does not exist',
    );
  });
});
