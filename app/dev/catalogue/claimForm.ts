import { MAX_ATTACHMENT_BYTES } from '@tandem/core';
import { createReceiptPhoto } from '../device/sampleReceipts';
import { submitUnlockPassword } from '../browser/signIn';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { fillClaimForm, linkPlanWithClaim } from './claimSteps';

/** `steps` follow the opening of an empty form. */
function defineEmptyFormEntry(name: string, steps?: CatalogueEntry['steps']): CatalogueEntry {
  return {
    name,
    route: 'NewClaim',
    start: 'demoMember',
    async steps(context) {
      await context.app.press('home.claim');
      await steps?.(context);
    },
  };
}

/** `steps` follow the completion of the form. */
function defineFilledFormEntry(entry: Omit<CatalogueEntry, 'start'>): CatalogueEntry {
  return {
    ...entry,
    start: 'demoMember',
    async steps(context: EntryContext) {
      await fillClaimForm(context);
      await entry.steps?.(context);
    },
  };
}

export const claimFormEntries: CatalogueEntry[] = [
  defineEmptyFormEntry('claim-form-empty'),
  defineEmptyFormEntry('claim-form-incomplete', async ({ app }) => {
    await app.press('claimForm.review');
  }),
  defineEmptyFormEntry('claim-form-camera-denied', async ({ app }) => {
    await app.controlDevice('setPermission', 'camera', 'denied');
    await app.press('receipts.sources.camera');
  }),
  defineEmptyFormEntry('claim-form-file-too-large', async ({ app }) => {
    const oversizedPhoto = { ...createReceiptPhoto(), sizeBytes: MAX_ATTACHMENT_BYTES + 1 };
    await app.controlDevice('queuePick', [createReceiptPhoto(), oversizedPhoto]);
    await app.press('receipts.sources.gallery');
  }),
  defineEmptyFormEntry('claim-form-recent-providers', ({ app }) => app.press('claimForm.provider')),
  defineEmptyFormEntry('claim-form-provider-search', async ({ app }) => {
    await app.press('claimForm.provider');
    await app.fill('claimForm.providerName', 'clinique');
    await app.waitForText('claimForm.suggestions.sampleDirectory');
  }),
  defineFilledFormEntry({ name: 'claim-form', route: 'NewClaim', isFullest: true }),
  defineFilledFormEntry({
    name: 'claim-form-zero-amount',
    route: 'NewClaim',
    steps: ({ app }) => app.fill('claimForm.amount', '0'),
  }),
  defineFilledFormEntry({
    name: 'claim-form-hsa-limit',
    route: 'NewClaim',
    async steps({ app }) {
      await app.press('claims.types.hsa');
      await app.fill('claimForm.amount', '950');
    },
  }),
  defineFilledFormEntry({
    name: 'claim-form-restored',
    route: 'NewClaim',
    async steps({ app, member }) {
      await app.press('claimForm.addOtherPlan');
      await app.fill('claimForm.otherPlanPaid', '40');
      await app.restart();
      await submitUnlockPassword(app, member.password);
      await app.waitForText('tabs.home');
      await app.press('home.claim');
    },
  }),
  defineFilledFormEntry({ name: 'claim-form-leave', route: 'NewClaim', steps: ({ app }) => app.press('common.close') }),
  defineFilledFormEntry({
    name: 'claim-review',
    route: 'ClaimReview',
    isFullest: true,
    async steps({ app }) {
      await app.press('claimForm.review');
      await app.press('claimReview.restFromHsa');
    },
  }),
  {
    name: 'claim-review-warnings',
    route: 'ClaimReview',
    start: 'newMember',
    arrange: (context) => linkPlanWithClaim(context, { benefitCode: 'massage' }),
    async steps(context) {
      await fillClaimForm(context);
      await context.app.press('claimForm.review');
    },
  },
  defineFilledFormEntry({
    name: 'claim-receipt-photo',
    route: 'Receipts',
    steps: ({ app }) => app.pressLabel(app.t('receipts.view', { number: 1 })),
  }),
  defineFilledFormEntry({
    name: 'claim-receipt-pdf',
    route: 'Receipts',
    async steps({ app }) {
      await app.press('receipts.sources.pdf');
      await app.pressLabel(app.t('receipts.view', { number: 3 }));
      await app.page.getByAltText('Page 1').waitFor();
    },
  }),
];
