import { decideClaim, requestDocuments } from '../api/createClaim';
import type { CatalogueEntry, EntryContext } from './CatalogueEntry';
import { fillClaimForm, linkPlanWithClaim, openClaimList, submitClaimForm } from './claimSteps';

type Step = (context: EntryContext) => Promise<unknown>;

async function openLatestVisit(context: EntryContext): Promise<void> {
  await openClaimList(context);
  await context.app.pressLabel('Clinique Rivière');
}

/** `steps` follow the opening of the member's latest claim at Clinique Rivière. */
function defineDetailEntry(entry: Omit<CatalogueEntry, 'start'>): CatalogueEntry {
  return {
    ...entry,
    start: entry.arrange ? 'newMember' : 'demoMember',
    async steps(context) {
      await openLatestVisit(context);
      await entry.steps?.(context);
    },
  };
}

/** `prepareSubmission` runs between the completion of the form and its submission. */
function defineSubmissionEntry(name: string, prepareSubmission?: Step): CatalogueEntry {
  return {
    name,
    route: 'ClaimDetail',
    start: 'newMember',
    arrange: (context) => linkPlanWithClaim(context, { amountCents: 8000 }),
    async steps(context) {
      await fillClaimForm(context);
      await prepareSubmission?.(context);
      await submitClaimForm(context);
    },
  };
}

async function arrangeDocumentRequest(context: EntryContext): Promise<void> {
  await requestDocuments(context.api, await linkPlanWithClaim(context), 'Please add the clinic’s itemized receipt.');
}

export const claimDetailEntries: CatalogueEntry[] = [
  defineSubmissionEntry('claim-detail-submitted'),
  defineSubmissionEntry('claim-detail-uploading', ({ app }) => app.holdRequests('PUT /files/*')),
  defineSubmissionEntry('claim-detail-draft', ({ app }) => app.controlDevice('setOnline', false)),
  defineSubmissionEntry('claim-detail-refused', async ({ app }) => {
    await app.controlDevice('queuePick', [{ mime: 'image/jpeg', base64: btoa('not a photo') }]);
    await app.press('receipts.sources.gallery');
  }),
  defineDetailEntry({ name: 'claim-detail-paid', route: 'ClaimDetail', isFullest: true }),
  defineDetailEntry({
    name: 'claim-detail-adjusted',
    route: 'ClaimDetail',
    async arrange(context) {
      const claimId = await linkPlanWithClaim(context, { amountCents: 12_000, otherPlanPaidCents: 3000 });
      const adjustment = { paidCents: 5000, reason: 'The $10 missed-appointment fee isn’t covered.' };
      await decideClaim(context.api, claimId, { status: 'Paid', adjustment });
    },
  }),
  defineDetailEntry({
    name: 'claim-detail-rejected',
    route: 'ClaimDetail',
    async arrange(context) {
      const claimId = await linkPlanWithClaim(context, { benefitCode: 'massage' });
      await decideClaim(context.api, claimId, { status: 'Rejected', rejectionReason: 'referralMissing' });
    },
  }),
  defineDetailEntry({
    name: 'claim-detail-withdraw',
    route: 'ClaimDetail',
    arrange: linkPlanWithClaim,
    steps: ({ app }) => app.press('claimDetail.withdraw'),
  }),
  defineDetailEntry({
    name: 'claim-detail-withdrawal-waiting',
    route: 'ClaimDetail',
    arrange: linkPlanWithClaim,
    async steps({ app }) {
      await app.waitUntilIdle();
      await app.controlDevice('setOnline', false);
      await app.press('claimDetail.withdraw');
      await app.press('claimDetail.confirmWithdraw');
    },
  }),
  defineDetailEntry({
    name: 'claim-detail-documents-requested',
    route: 'ClaimDetail',
    arrange: arrangeDocumentRequest,
  }),
  defineDetailEntry({
    name: 'claim-documents',
    route: 'ClaimDocuments',
    arrange: arrangeDocumentRequest,
    async steps({ app }) {
      await app.press('claimDetail.addDocuments');
      await app.press('receipts.sources.pdf');
    },
  }),
  defineDetailEntry({
    name: 'claim-explanation',
    route: 'PdfViewer',
    async steps({ app }) {
      await app.press('claimDetail.explanationSubtitle');
      await app.page.getByAltText('Page 1').waitFor();
    },
  }),
  {
    name: 'claim-detail-offline',
    route: 'ClaimDetail',
    start: 'demoMember',
    async steps(context) {
      await context.app.controlDevice('setOnline', false);
      await openLatestVisit(context);
    },
  },
];
