import { buildHttpRequest } from '@tandem/core';
import {
  exportTransactionsEndpoint,
  listTransactionRecordsEndpoint,
  recordFeesEndpoint,
  recordPayrollContributionsEndpoint,
  reverseTransactionEndpoint,
  type TransactionRecordFilter,
} from '@tandem/core/back-office';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { buildTransactionRow } from '../../../dev/backOfficeRequests';
import {
  createSavingsMember,
  createTestSavingsPlan,
  getHomeSavingsPlan,
  recordPayroll,
  type SavingsMember,
} from '../../../test/createSavingsMember';
import { createTestServer } from '../../../test/createTestServer';
import { addDepositAccount, sendWithdrawal } from '../../../test/savingsPayments';

const server = await createTestServer();

async function exportRows(query: TransactionRecordFilter) {
  const response = await server.backOffice.download(buildHttpRequest(exportTransactionsEndpoint, { query }).path);
  return parse<Record<string, string>>(response.body, { bom: true, columns: true });
}

/** `index` counts the plan's transactions from the oldest. */
async function reverseTransactionAt({ planId }: SavingsMember, index: number) {
  const { transactions } = await server.backOffice.call(listTransactionRecordsEndpoint, { query: { planId } });
  const params = { transactionId: transactions[index]?.transactionId ?? '' };
  return server.backOffice.send(reverseTransactionEndpoint, { params, body: { reason: 'Wrong employee' } });
}

async function createWithdrawingMember(balanceCents: number, withdrawalCents: number) {
  const member = await createSavingsMember(server, { balanceCents });
  await addDepositAccount(member);
  await sendWithdrawal(member, withdrawalCents);
  return member;
}

describe('GET /back-office/transactions.csv', () => {
  it('gives the tax withheld from a withdrawal', async () => {
    const { planId } = await createWithdrawingMember(200_000, 100_000);

    expect((await exportRows({ planId }))[1]).toMatchObject({
      kind: 'Withdrawal',
      amountCents: '100000',
      federalTaxCents: '5000',
      provincialTaxCents: '14000',
      netCents: '81000',
      taxProvince: 'QC',
    });
  });

  it.each([
    ['=1+1', "'=1+1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['Nguyễn, "Ánh"', 'Nguyễn, "Ánh"'],
  ])('keeps the name %s as text', async (holderLastName, expectedCell) => {
    const { planId } = await createTestSavingsPlan(server, { plan: { holderLastName }, balanceCents: 100 });

    expect(await exportRows({ planId })).toMatchObject([{ holderLastName: expectedCell }]);
  });

  it("dates a transaction in the plan's province", async () => {
    const plan = await createTestSavingsPlan(server, { plan: { province: 'BC' } });
    server.clock.set('2027-01-01T07:00:00.000Z');
    await recordPayroll(server, plan, 100);
    server.clock.advance({ hours: 2 });
    await recordPayroll(server, plan, 200);

    const rows = await exportRows({ planId: plan.planId, from: '2026-01-01', to: '2026-12-31' });

    expect(rows).toMatchObject([{ occurredOn: '2026-12-31', amountCents: '100' }]);
  });

  it('contains each row once when there are more than a chunk', async () => {
    const { planId, numbers } = await createTestSavingsPlan(server);
    const rows = Array.from({ length: 2001 }, () => ({
      ...buildTransactionRow(numbers, 100),
      source: 'payroll' as const,
    }));
    await server.backOffice.call(recordPayrollContributionsEndpoint, { body: { rows } });

    const exportedRows = await exportRows({ planId });

    expect(exportedRows.map(({ externalId }) => externalId).sort()).toEqual(
      rows.map(({ externalId }) => externalId).sort(),
    );
  });
});

describe('POST /back-office/transactions/:transactionId/reversal', () => {
  it('reverses a payroll contribution once for two concurrent requests', async () => {
    const member = await createSavingsMember(server, { balanceCents: 30_000 });
    await recordPayroll(server, member, 5000);

    const responses = await Promise.all([reverseTransactionAt(member, 1), reverseTransactionAt(member, 1)]);

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(await getHomeSavingsPlan(member)).toMatchObject({ balanceCents: 30_000 });
  });

  it('refunds a fee', async () => {
    const member = await createSavingsMember(server, { balanceCents: 30_000 });
    await server.backOffice.call(recordFeesEndpoint, { body: { rows: [buildTransactionRow(member.numbers, 450)] } });

    await reverseTransactionAt(member, 1);

    expect(await getHomeSavingsPlan(member)).toMatchObject({ balanceCents: 30_000 });
  });

  it('reports what the member has already withdrawn as a shortfall', async () => {
    const member = await createWithdrawingMember(30_000, 10_000);

    expect((await reverseTransactionAt(member, 0)).body).toEqual({ shortfallCents: 10_000 });
  });

  it('keeps the transaction in the export, with the reason', async () => {
    const member = await createSavingsMember(server, { balanceCents: 30_000 });

    await reverseTransactionAt(member, 0);

    expect(await exportRows({ planId: member.planId })).toMatchObject([
      { status: 'Failed', reversalReason: 'Wrong employee' },
    ]);
  });

  it("refuses a member's own transaction", async () => {
    const member = await createWithdrawingMember(30_000, 10_000);

    expect((await reverseTransactionAt(member, 1)).body).toMatchObject({ code: 'transaction_not_reversible' });
  });
});
