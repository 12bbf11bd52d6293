import { buildYearlySummaryPath, listYearlySummariesEndpoint, saveLanguageEndpoint } from '@tandem/core';
import { describe, expect, it } from 'vitest';
import type { SignedInMember } from '../../../dev/LocalApi';
import { createInsuredMember } from '../../../test/createInsuredMember';
import { createSavingsMember, recordPayroll } from '../../../test/createSavingsMember';
import { createTestServer } from '../../../test/createTestServer';
import { extractPdfText } from '../../../test/extractPdfText';
import { createDecidedClaim } from '../../../test/testClaims';

const server = await createTestServer();

async function listSummaries({ client }: SignedInMember) {
  return (await client.call(listYearlySummariesEndpoint, {})).summaries;
}

async function readSummary({ client, planId }: SignedInMember & { planId: string }) {
  const { rawPayload } = await client.download(buildYearlySummaryPath({ planId, year: 2026 }));
  return (await extractPdfText(rawPayload)).join(' ');
}

/** The plan paid $72 of a $95 visit on February 10. */
async function createMemberWithExpense() {
  const member = await createInsuredMember(server);
  await createDecidedClaim(server, member, { serviceDate: '2026-02-10', amountCents: 9500 });
  return member;
}

describe('medical expense summary', () => {
  it('is listed for each year with an expense', async () => {
    const member = await createMemberWithExpense();
    await createDecidedClaim(server, member, { serviceDate: '2025-11-03', amountCents: 20_000 });

    expect(await listSummaries(member)).toMatchObject([
      { kind: 'medicalExpenses', year: 2026, totalCents: 2300 },
      { kind: 'medicalExpenses', year: 2025, totalCents: 12_800 },
    ]);
  });

  it('shows the billed, reimbursed and out-of-pocket amounts by person', async () => {
    const member = await createMemberWithExpense();

    expect(await readSummary(member)).toContain('Camille Tremblay $95.00 $72.00 $23.00');
  });

  it('names the 12 months with the highest total', async () => {
    const member = await createMemberWithExpense();
    await createDecidedClaim(server, member, { serviceDate: '2025-11-03', amountCents: 20_000 });

    expect(await readSummary(member)).toMatch(/highest 12 months: \$151\.00 .* February 11, 2025 to February 10, 2026/);
  });

  it("says in the member's language that it is not a tax slip", async () => {
    const member = await createMemberWithExpense();
    await member.client.call(saveLanguageEndpoint, { body: { language: 'fr' } });

    expect(await readSummary(member)).toContain('pas un feuillet fiscal officiel');
  });

  it("takes the requested language over the member's saved one", async () => {
    const { client, planId } = await createMemberWithExpense();

    const { rawPayload } = await client.download(`${buildYearlySummaryPath({ planId, year: 2026 })}?language=fr`);

    expect((await extractPdfText(rawPayload))[0]).toContain('Frais médicaux');
  });

  it('changes its version when a later decision changes its figures', async () => {
    const member = await createMemberWithExpense();
    const [firstSummary] = await listSummaries(member);

    await createDecidedClaim(server, member, { serviceDate: '2026-03-10' });

    const [secondSummary] = await listSummaries(member);
    expect(secondSummary?.version).not.toBe(firstSummary?.version);
  });

  it("returns 404 for another member's plan", async () => {
    const { planId } = await createMemberWithExpense();
    const { client } = await createInsuredMember(server);

    const response = await client.download(buildYearlySummaryPath({ planId, year: 2026 }));

    expect(response.json()).toMatchObject({ code: 'not_found' });
  });
});

describe('contribution summary', () => {
  it("splits the RRSP at the deadline, by the date in the plan's province", async () => {
    server.clock.set('2026-03-03T04:30:00Z');
    const member = await createSavingsMember(server);
    await recordPayroll(server, member, 20_000, { source: 'employer' });
    server.clock.set('2026-03-03T05:30:00Z');
    await recordPayroll(server, member, 5000);

    expect(await readSummary(member)).toContain(
      'January 1, 2026 to March 2, 2026 $0.00 $200.00 $200.00 March 3, 2026 to December 31, 2026 $50.00 $0.00 $50.00',
    );
  });

  it('says that it is not a tax slip', async () => {
    const member = await createSavingsMember(server);
    await recordPayroll(server, member, 5000);

    expect(await readSummary(member)).toContain('This is not an official tax slip.');
  });

  it('is not listed for a plan without statements', async () => {
    const member = await createSavingsMember(server, { group: { features: [{ feature: 'contributions' }] } });
    await recordPayroll(server, member, 5000);

    expect(await listSummaries(member)).toEqual([]);
  });
});
