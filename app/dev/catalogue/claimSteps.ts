import type { ClaimRequest } from '@tandem/core';
import { createClaim } from '../api/createClaim';
import type { EntryContext } from './CatalogueEntry';
import { linkInsurancePlan } from './linkPlans';

/** Gives a `newMember` a plan with one Submitted claim, and returns the claim's id. */
export async function linkPlanWithClaim(context: EntryContext, overrides?: Partial<ClaimRequest>): Promise<string> {
  const planId = await linkInsurancePlan(context);
  return createClaim(context.api, { ...context.member, planId }, overrides);
}

/** From the demo member's Home to a complete $95 physiotherapy form with two photos. */
export async function fillClaimForm({ app }: EntryContext): Promise<void> {
  await app.press('home.claim');
  await app.press('receipts.sources.camera');
  await app.press('receipts.sources.gallery');
  await app.press('claimForm.provider');
  await app.pressLabel('Clinique Rivière');
  await app.fill('claimForm.amount', '95');
}

export async function submitClaimForm({ app }: EntryContext): Promise<void> {
  await app.press('claimForm.review');
  await app.press('claimReview.submit');
}

export async function openClaimList({ app }: EntryContext): Promise<void> {
  await app.press('tabs.insurance');
  await app.pressLabel(new RegExp(`^${app.t('claims.title')}`));
}
