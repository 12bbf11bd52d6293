import { getClaimEndpoint, listClaimsEndpoint } from '@tandem/core';
import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../dev/device/createFakeDevice';
import type { createInsuredMember } from './createTestMember';
import { fillField, pressButton, pressControl } from './interactions';

type InsuredMember = Awaited<ReturnType<typeof createInsuredMember>>;

export const SUBMITTED_MESSAGE = /We have your claim\./;
/** The caption of the claim's row on Home, where an action item can also name the provider. */
export const CLAIM_ROW_NAME = /^Physiotherapy · /;

/** From Home to a complete form with one camera receipt. */
export async function fillClaimForm({ type = 'Dental', provider = 'Dentaire Cartier', amount = '200' } = {}) {
  await pressButton('Claim');
  await pressButton('Camera');
  await screen.findByRole('button', { name: 'View receipt 1' });
  await pressControl('radio', type);
  await pressButton('Provider');
  await fillField('Provider’s name', provider);
  await pressButton('Done');
  await fillField('Amount', amount);
}

export async function submitClaimForm() {
  await pressButton('Review claim');
  await pressButton('Submit claim');
}

/** From Home back to Home, while the server is unreachable. */
export async function queueClaim(fields?: Parameters<typeof fillClaimForm>[0]) {
  await fillClaimForm(fields);
  await submitClaimForm();
  await screen.findByText('Draft');
  await pressButton('Back');
}

export async function openClaimList() {
  await pressControl('tab', 'Insurance');
  await pressButton(/^Claims/);
}

/** Returns the first page of the member's claims as the server has them, with their attachments. */
export async function listServerClaims({ callApi }: InsuredMember) {
  const { claims } = await callApi(listClaimsEndpoint, { query: {} });
  return Promise.all(claims.map(({ id }) => callApi(getClaimEndpoint, { params: { claimId: id } })));
}

export function listUploadPaths({ controls }: FakeDevice) {
  return controls.listFilePaths().filter((path) => path.includes('/uploads/'));
}
