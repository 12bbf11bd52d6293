import { getTransactionEndpoint, listTransactionsEndpoint, saveAllocationEndpoint } from '@tandem/core';
import {
  recordDistributionsEndpoint,
  recordFeesEndpoint,
  recordPayrollContributionsEndpoint,
} from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import { buildTransactionRow } from '../../../dev/backOfficeRequests';
import {
  createSavingsMember,
  getAccountId,
  getHomeSavingsPlan,
  recordPayroll,
  recordPrices,
  type SavingsMember,
} from '../../../test/createSavingsMember';
import { createTestServer } from '../../../test/createTestServer';

const server = await createTestServer();

function buildPayrollRow({ numbers }: SavingsMember, amountCents: number) {
  return { ...buildTransactionRow(numbers, amountCents), source: 'payroll' as const };
}

function sendPayroll(rows: ReturnType<typeof buildPayrollRow>[]) {
  return server.backOffice.send(recordPayrollContributionsEndpoint, { body: { rows } });
}

async function getLatestTransactionId(member: SavingsMember) {
  return (await getHomeSavingsPlan(member)).recentTransactions[0]?.id ?? '';
}

describe('POST /back-office/payroll-contributions', () => {
  it('buys units of the default fund at the latest price', async () => {
    const member = await createSavingsMember(server);
    await recordPrices(server, member, '2026-06-12', '12.5');

    await sendPayroll([buildPayrollRow(member, 10_000)]);

    const { accounts } = await getHomeSavingsPlan(member);
    expect(accounts[0]?.holdings).toEqual([{ fundId: member.fundIds.balanced, units: '8.000000', valueCents: 10_000 }]);
  });

  it('splits $25.00 at 33/33/34 into parts that add up to $25.00', async () => {
    const member = await createSavingsMember(server);
    const { bond, balanced, equity } = member.fundIds;
    const allocation = [
      { fundId: balanced, pct: 33 },
      { fundId: bond, pct: 33 },
      { fundId: equity, pct: 34 },
    ];
    await member.client.call(saveAllocationEndpoint, { params: member, body: { allocation } });
    await recordPrices(server, member, '2026-06-12', '13.3719');

    await sendPayroll([buildPayrollRow(member, 2500)]);

    const { accounts } = await getHomeSavingsPlan(member);
    expect(accounts[0]).toMatchObject({
      balanceCents: 2500,
      holdings: [{ valueCents: 825 }, { valueCents: 825 }, { valueCents: 850 }],
    });
  });

  it('records a batch once when it is sent twice concurrently', async () => {
    const member = await createSavingsMember(server);
    const rows = [buildPayrollRow(member, 10_000), buildPayrollRow(member, 5000)];

    const responses = await Promise.all([sendPayroll(rows), sendPayroll(rows)]);

    expect(responses.map(({ body }) => body)).toContainEqual({ recordedCount: 0, repeatedCount: 2 });
    expect(await getHomeSavingsPlan(member)).toMatchObject({ balanceCents: 15_000 });
  });

  it('returns 409 for a recorded externalId with another amount', async () => {
    const member = await createSavingsMember(server);
    const row = buildPayrollRow(member, 10_000);
    await sendPayroll([row]);

    const response = await sendPayroll([{ ...row, amountCents: 10_001 }]);

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('names each bad row of a batch', async () => {
    const member = await createSavingsMember(server);
    const validRow = buildPayrollRow(member, 10_000);

    const response = await sendPayroll([validRow, { ...buildPayrollRow(member, 100), memberNo: 'UNKNOWN' }, validRow]);

    expect(response.body).toHaveProperty('fields', { 'rows.1.memberNo': 'invalid', 'rows.2.externalId': 'invalid' });
  });

  it('records nothing from a batch with bad rows', async () => {
    const member = await createSavingsMember(server);
    const validRow = buildPayrollRow(member, 10_000);

    await sendPayroll([validRow, { ...buildPayrollRow(member, 100), memberNo: 'UNKNOWN' }, validRow]);

    expect(await getHomeSavingsPlan(member)).toMatchObject({ balanceCents: 0 });
  });

  it('refuses a plan that has ended', async () => {
    const member = await createSavingsMember(server, { plan: { endsOn: '2026-06-14' } });

    const response = await sendPayroll([buildPayrollRow(member, 10_000)]);

    expect(response).toMatchObject({ status: 422, body: { fields: { 'rows.0.memberNo': 'invalid' } } });
  });
});

describe('POST /back-office/fees', () => {
  it('sells units', async () => {
    const member = await createSavingsMember(server, { balanceCents: 10_000 });

    await server.backOffice.call(recordFeesEndpoint, { body: { rows: [buildTransactionRow(member.numbers, 250)] } });

    expect(await getHomeSavingsPlan(member)).toMatchObject({ balanceCents: 9750, yearGrowthCents: -250 });
  });

  it('refuses the fee that takes a batch above the balance', async () => {
    const { numbers } = await createSavingsMember(server, { balanceCents: 10_000 });
    const rows = [buildTransactionRow(numbers, 6000), buildTransactionRow(numbers, 6000)];

    const response = await server.backOffice.send(recordFeesEndpoint, { body: { rows } });

    expect(response.body).toHaveProperty('fields', { 'rows.1.amountCents': 'amount_exceeds_available' });
  });
});

describe('POST /back-office/distributions', () => {
  it('buys units of the fund that paid it', async () => {
    const member = await createSavingsMember(server);
    const row = { ...buildTransactionRow(member.numbers, 1234), fundId: member.fundIds.bond };

    await server.backOffice.call(recordDistributionsEndpoint, { body: { rows: [row] } });

    const { accounts } = await getHomeSavingsPlan(member);
    expect(accounts[0]?.holdings).toEqual([{ fundId: member.fundIds.bond, units: '1.234000', valueCents: 1234 }]);
  });
});

describe('GET /savings/transactions', () => {
  it('continues on the next page where the first ended', async () => {
    const member = await createSavingsMember(server);
    await sendPayroll(Array.from({ length: 22 }, (_value, index) => buildPayrollRow(member, index + 1)));
    const firstPage = await member.client.call(listTransactionsEndpoint, { query: {} });

    const secondPage = await member.client.call(listTransactionsEndpoint, {
      query: { cursor: firstPage.nextCursor ?? '' },
    });

    expect(secondPage).toMatchObject({ transactions: [{ amountCents: 2 }, { amountCents: 1 }], nextCursor: null });
  });

  it('filters by account', async () => {
    const member = await createSavingsMember(server, { balanceCents: 10_000 });
    await recordPayroll(server, member, 2000, { accountType: 'TFSA' });

    const page = await member.client.call(listTransactionsEndpoint, {
      query: { accountId: await getAccountId(member, 'TFSA') },
    });

    expect(page.transactions).toMatchObject([{ accountType: 'TFSA', amountCents: 2000 }]);
  });
});

describe('GET /savings/transactions/:transactionId', () => {
  it('shows the units bought and their price', async () => {
    const member = await createSavingsMember(server, { balanceCents: 10_000 });
    const params = { transactionId: await getLatestTransactionId(member) };

    const { trades } = await member.client.call(getTransactionEndpoint, { params });

    expect(trades).toMatchObject([
      { fundName: { fr: 'Équilibré 2050' }, units: '10.000000', unitPrice: '10.000000', postedOn: '2026-06-15' },
    ]);
  });

  it("returns 404 for another member's transaction", async () => {
    const owner = await createSavingsMember(server, { balanceCents: 10_000 });
    const otherMember = await createSavingsMember(server);
    const params = { transactionId: await getLatestTransactionId(owner) };

    const response = await otherMember.client.send(getTransactionEndpoint, { params });

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});
