import { buildStatementPath, listStatementsEndpoint, saveLanguageEndpoint } from '@tandem/core';
import { saveSavingsPlanEndpoint } from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import { buildSavingsPlanRequest } from '../../../dev/backOfficeRequests';
import type { SavingsOverrides } from '../../../dev/createSavingsPlan';
import {
  createSavingsMember,
  recordPayroll,
  recordPrices,
  type SavingsMember,
} from '../../../test/createSavingsMember';
import { createTestServer } from '../../../test/createTestServer';
import { extractPdfText } from '../../../test/extractPdfText';

const server = await createTestServer();

/** $1,000 bought at $10 in November 2025 and $200 in February 2026; the price was $11 from March 30. */
async function createInvestor(overrides: SavingsOverrides = {}) {
  server.clock.set('2025-11-14T16:00:00Z');
  const member = await createSavingsMember(server, { balanceCents: 100_000, ...overrides });
  server.clock.set('2026-02-13T16:00:00Z');
  await recordPayroll(server, member, 20_000, { source: 'employer' });
  server.clock.set('2026-06-15T16:00:00Z');
  await recordPrices(server, member, '2026-03-30', '11');
  return member;
}

async function createInvestorWithFinalPrices(overrides?: SavingsOverrides) {
  const member = await createInvestor(overrides);
  await recordPrices(server, member, '2026-04-01', '12');
  return member;
}

async function listStatements({ client }: SavingsMember) {
  return (await client.call(listStatementsEndpoint, {})).statements;
}

function downloadStatement({ client, planId }: SavingsMember, period = '2026-Q1') {
  return client.download(buildStatementPath({ planId, period }));
}

async function readStatement(member: SavingsMember) {
  const { rawPayload } = await downloadStatement(member);
  return (await extractPdfText(rawPayload)).join(' ');
}

describe('GET /statements', () => {
  it('lists the ended quarters since the first transaction, newest first', async () => {
    const member = await createInvestorWithFinalPrices();

    expect(await listStatements(member)).toMatchObject([
      { period: '2026-Q1', startsOn: '2026-01-01', endsOn: '2026-03-31', closingBalanceCents: 132_000 },
      { period: '2025-Q4', closingBalanceCents: 100_000 },
    ]);
  });

  it("omits a quarter whose last day's price could still arrive", async () => {
    const member = await createInvestor();

    expect(await listStatements(member)).toMatchObject([{ period: '2025-Q4' }]);
  });

  it('is empty for a plan without history', async () => {
    expect(await listStatements(await createSavingsMember(server))).toEqual([]);
  });

  it('omits a plan without the feature', async () => {
    const member = await createInvestorWithFinalPrices({ group: { features: [] } });

    expect(await listStatements(member)).toEqual([]);
  });
});

describe("a statement's PDF", () => {
  it('adds the transactions and the market change to the opening balance', async () => {
    const member = await createInvestorWithFinalPrices();

    expect(await readStatement(member)).toContain(
      'Opening balance $1,000.00 Employer contributions +$200.00 Market change +$120.00 Closing balance $1,320.00',
    );
  });

  it('keeps each figure of a large holding on one line', async () => {
    const member = await createInvestorWithFinalPrices({ balanceCents: 90_000_000 });

    expect(await readStatement(member)).toContain('90000.000000 +20.000000 90020.000000 $11.0000 $990,220.00');
  });

  it('shows the personal return of the quarter', async () => {
    const member = await createInvestorWithFinalPrices();

    expect(await readStatement(member)).toContain('Your personal return: +10.9%');
  });

  it("is in the member's language", async () => {
    const member = await createInvestorWithFinalPrices();
    await member.client.call(saveLanguageEndpoint, { body: { language: 'fr' } });

    expect(await readStatement(member)).toContain('Votre solde au 31 mars 2026 1 320,00 $');
  });

  it.each(['Nguyễn Thị Ánh', '<b>x</b>'])('shows the name %s as text', async (holderLastName) => {
    const member = await createInvestorWithFinalPrices({ plan: { holderLastName } });

    expect(await readStatement(member)).toContain(holderLastName);
  });

  it('never changes after its first download', async () => {
    const member = await createInvestorWithFinalPrices();
    const firstDownload = await downloadStatement(member);
    const { body } = buildSavingsPlanRequest(member.numbers.groupNo, { holderLastName: 'Roy' });
    await server.backOffice.call(saveSavingsPlanEndpoint, { params: member.numbers, body });

    const secondDownload = await downloadStatement(member);

    expect(secondDownload.rawPayload.equals(firstDownload.rawPayload)).toBe(true);
  });

  it('does not exist for the current quarter', async () => {
    const member = await createInvestorWithFinalPrices();

    expect((await downloadStatement(member, '2026-Q2')).statusCode).toBe(404);
  });

  it('is not served to another member', async () => {
    const { planId } = await createInvestorWithFinalPrices();
    const otherMember = await createSavingsMember(server);

    expect((await downloadStatement({ ...otherMember, planId })).statusCode).toBe(404);
  });
});
