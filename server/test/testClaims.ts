import { randomUUID } from 'node:crypto';
import { getToday, submitClaimEndpoint, type Claim, type EndpointInput } from '@tandem/core';
import { decideClaimEndpoint, startClaimReviewEndpoint, type ClaimDecision } from '@tandem/core/back-office';
import sharp, { type Sharp } from 'sharp';
import type { ApiResponse } from '../dev/ApiClient';
import { uploadReceipt } from '../dev/uploadReceipt';
import type { InsuredMember } from './createInsuredMember';
import { TEST_TODAY, type TestServer } from './createTestServer';

export type ClaimBody = EndpointInput<typeof submitClaimEndpoint>['body'];

export const HSA_CLAIM = { type: 'hsa', benefitCode: null } as const;

export function createTestImage(width = 60, height = 40): Sharp {
  return sharp({ create: { width, height, channels: 3, background: '#FDFCF8' } });
}

export async function uploadTestReceipt(member: InsuredMember): Promise<string> {
  return uploadReceipt(member, await createTestImage().jpeg().toBuffer());
}

/** A $95 physiotherapy visit on TEST_TODAY with one uploaded receipt. The default contract pays $72 of it. */
export async function buildClaimRequest(
  member: InsuredMember,
  overrides: Partial<ClaimBody> = {},
): Promise<{ body: ClaimBody }> {
  return {
    body: {
      id: randomUUID(),
      planId: member.planId,
      type: 'health',
      benefitCode: 'physiotherapy',
      patientId: null,
      serviceDate: TEST_TODAY,
      providerName: 'Clinique Rivière',
      amountCents: 9500,
      attachmentKeys: overrides.attachmentKeys ?? [await uploadTestReceipt(member)],
      ...overrides,
    },
  };
}

export async function sendClaim(member: InsuredMember, overrides: Partial<ClaimBody>): Promise<ApiResponse> {
  return member.client.send(submitClaimEndpoint, await buildClaimRequest(member, overrides));
}

export async function submitTestClaim(member: InsuredMember, overrides?: Partial<ClaimBody>): Promise<Claim> {
  return member.client.call(submitClaimEndpoint, await buildClaimRequest(member, overrides));
}

export async function createClaimInReview(
  server: TestServer,
  member: InsuredMember,
  overrides?: Partial<ClaimBody>,
): Promise<Claim> {
  const serviceDate = getToday('QC', server.clock.now());
  const { id } = await submitTestClaim(member, { serviceDate, ...overrides });
  return server.backOffice.call(startClaimReviewEndpoint, { params: { claimId: id } });
}

export async function createDecidedClaim(
  server: TestServer,
  member: InsuredMember,
  overrides?: Partial<ClaimBody>,
  decision: ClaimDecision = { status: 'Paid' },
): Promise<Claim> {
  const { id } = await createClaimInReview(server, member, overrides);
  return server.backOffice.call(decideClaimEndpoint, { params: { claimId: id }, body: decision });
}
