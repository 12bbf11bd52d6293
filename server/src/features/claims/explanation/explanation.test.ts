import { buildClaimExplanationPath, linkPlanEndpoint } from '@tandem/core';
import { describe, expect, it } from 'vitest';
import { createInsuredMember, createTestInsurancePlan, type InsuredMember } from '../../../../test/createInsuredMember';
import { createTestMember } from '../../../../test/createTestMember';
import { createTestServer } from '../../../../test/createTestServer';
import { extractPdfText } from '../../../../test/extractPdfText';
import { createDecidedClaim, submitTestClaim } from '../../../../test/testClaims';

const server = await createTestServer();
const sharedMember = await createInsuredMember(server);

async function readExplanation(member: InsuredMember, claimId: string) {
  const response = await member.client.download(buildClaimExplanationPath(claimId));
  return (await extractPdfText(response.rawPayload)).join(' ');
}

describe('GET /claims/:claimId/explanation', () => {
  it('itemizes a Paid claim from billed to paid', async () => {
    const member = await createInsuredMember(server);
    const claim = await createDecidedClaim(server, member, { amountCents: 9500 });

    expect(await readExplanation(member, claim.id)).toContain(
      'Amount billed $95.00 Above the $90 visit limit −$5.00 Your 20% share −$18.00 Plan paid $72.00',
    );
  });

  it('shows an adjustment with its reason', async () => {
    const member = await createInsuredMember(server);
    const adjustment = { paidCents: 5000, reason: 'Supplies are not covered.' };
    const claim = await createDecidedClaim(server, member, {}, { status: 'Paid', adjustment });

    expect(await readExplanation(member, claim.id)).toContain(
      'Adjustment after review −$22.00 Plan paid $50.00 Supplies are not covered.',
    );
  });

  it("explains a rejection in the member's language", async () => {
    const member = {
      ...(await createTestMember(server, { language: 'fr' })),
      ...(await createTestInsurancePlan(server)),
    };
    await member.client.call(linkPlanEndpoint, { body: member.numbers });
    const claim = await createDecidedClaim(server, member, {}, { status: 'Rejected', rejectionReason: 'notCovered' });

    expect(await readExplanation(member, claim.id)).toContain('Motif du refus Le régime ne couvre pas cette dépense.');
  });

  it.each(['Nguyễn Thị Ánh', 'O’Brien-Côté', '<b>x</b>', '=1+1'])('prints the provider %s as text', async (name) => {
    const claim = await createDecidedClaim(server, sharedMember, { providerName: name });

    expect(await readExplanation(sharedMember, claim.id)).toContain(name);
  });

  it('returns 404 for a claim that is not decided', async () => {
    const member = await createInsuredMember(server);
    const claim = await submitTestClaim(member);

    const response = await member.client.download(buildClaimExplanationPath(claim.id));

    expect(response.json()).toMatchObject({ code: 'not_found' });
  });

  it("returns 404 for another member's claim", async () => {
    const claim = await createDecidedClaim(server, await createInsuredMember(server));
    const otherMember = await createInsuredMember(server);

    const response = await otherMember.client.download(buildClaimExplanationPath(claim.id));

    expect(response.json()).toMatchObject({ code: 'not_found' });
  });
});
