import { randomUUID } from 'node:crypto';
import * as api from '@tandem/core/back-office';
import * as requests from '../../dev/backOfficeRequests';
import { TEST_TODAY, type TestServer } from '../createTestServer';
import type { RecordHolder } from './createRecordHolder';
import { createExample, type Example } from './Example';

const NOT_FOUND = { refusalCode: 'not_found' } as const;

function listInsuranceExamples({ insured, ids }: RecordHolder): Example[] {
  const { contractNo, certificateNo } = insured.numbers;
  const { insurancePlanId: planId, memberId, fileId } = ids;
  const params = { claimId: ids.reviewedClaimId };
  const adjustment = { paidCents: 1000, reason: 'Fee guide' };
  const contract = requests.buildInsuranceContractRequest().body;

  return [
    createExample(api.saveInsuranceContractEndpoint, {
      params: { contractNo },
      body: {
        ...contract,
        benefits: [
          {
            code: 'physiotherapy',
            coveragePct: 80,
            deductibleCents: 2500,
            eligibleLimitCents: 9000,
            maximumCents: 75_000,
            periodMonths: 12,
          },
        ],
      },
    }),
    createExample(api.getInsuranceContractEndpoint, { params: { contractNo } }),
    createExample(api.saveInsurancePlanEndpoint, requests.buildInsurancePlanRequest(contractNo)),
    createExample(api.listPlansEndpoint, {
      query: { contractNo, certificateNo, email: insured.email, cursor: planId },
    }),
    createExample(api.endCoverageEndpoint, { params: { planId }, body: { endsOn: TEST_TODAY } }),
    createExample(api.removePlanLinkEndpoint, { params: { planId } }),
    createExample(api.findMemberEndpoint, { query: { email: insured.email } }),
    createExample(api.deleteMemberEndpoint, { params: { memberId } }),
    createExample(api.listOpenClaimsEndpoint, { query: { cursor: ids.reviewedClaimId } }),
    createExample(api.getBackOfficeClaimEndpoint, { params }),
    createExample(api.downloadAttachmentEndpoint, { params: { memberId, fileId } }),
    createExample(api.startClaimReviewEndpoint, { params: { claimId: ids.submittedClaimId } }),
    createExample(api.requestClaimDocumentsEndpoint, { params, body: { id: randomUUID(), message: 'A referral' } }),
    createExample(api.decideClaimEndpoint, { params, body: { status: 'Paid', adjustment } }),
    createExample(api.decideClaimEndpoint, {
      params,
      body: { status: 'Rejected', rejectionReason: 'other', reason: 'Illegible' },
    }),
    createExample(api.recordCardClaimEndpoint, {
      params: { externalId: 'card-1' },
      body: {
        planId,
        benefitCode: 'physiotherapy',
        patientId: ids.dependantId,
        serviceDate: TEST_TODAY,
        providerName: 'Clinique Rivière',
        amountCents: 9500,
        otherPlanPaidCents: 1000,
        adjustment,
      },
    }),
  ];
}

function listSavingsExamples({ saver, ids }: RecordHolder, payrollId: string): Example[] {
  const { numbers, fundIds } = saver;
  const { groupNo } = numbers;
  const { savingsPlanId: planId, beneficiaryId, transactionId } = ids;
  const row = requests.buildTransactionRow(numbers, 5000);
  const groupFunds = { fundIds: Object.values(fundIds), defaultFundId: fundIds.balanced };
  const period = { planId, from: '2026-01-01', to: TEST_TODAY };

  return [
    createExample(api.saveFundEndpoint, requests.buildFundRequest('bond')),
    createExample(api.recordFundPricesEndpoint, {
      body: { rows: [{ fundId: fundIds.bond, pricedOn: TEST_TODAY, unitPrice: '12.5' }] },
    }),
    createExample(api.saveSavingsGroupEndpoint, requests.buildSavingsGroupRequest(groupFunds)),
    createExample(api.getSavingsGroupEndpoint, { params: { groupNo } }),
    createExample(api.saveSavingsPlanEndpoint, requests.buildSavingsPlanRequest(groupNo)),
    createExample(api.saveContributionLimitEndpoint, {
      body: { accountType: 'TFSA', year: 2030, limitCents: 700_000 },
    }),
    createExample(api.listBeneficiariesEndpoint, { params: { planId } }),
    createExample(api.recordBeneficiaryConsentEndpoint, { params: { planId, beneficiaryId } }, NOT_FOUND),
    createExample(api.getPersonalInfoEndpoint, { params: { planId } }, NOT_FOUND),
    createExample(api.listPayrollChangesEndpoint, { query: { groupNo, cursor: '1' } }),
    createExample(api.acknowledgePayrollChangeEndpoint, { params: { changeId: '1000' } }, NOT_FOUND),
    createExample(api.recordPayrollContributionsEndpoint, { body: { rows: [{ ...row, source: 'payroll' }] } }),
    createExample(api.recordFeesEndpoint, { body: { rows: [row] } }),
    createExample(api.recordDistributionsEndpoint, { body: { rows: [{ ...row, fundId: fundIds.balanced }] } }),
    createExample(api.listTransactionRecordsEndpoint, { query: { ...period, cursor: '1' } }),
    createExample(api.exportTransactionsEndpoint, { query: period }),
    createExample(api.reverseTransactionEndpoint, { params: { transactionId: payrollId }, body: { reason: 'Typo' } }),
    createExample(api.listShortfallsEndpoint, { query: { cursor: '1' } }),
    createExample(api.resolveShortfallEndpoint, { params: { transactionId } }, NOT_FOUND),
  ];
}

export type ExportedDebit = api.BankFileItem & { bankFileId: string };

/** Exports every pending transfer to a bank file, and returns one of its debits. */
export async function exportDebit({ backOffice }: TestServer): Promise<ExportedDebit> {
  const { id: bankFileId } = await backOffice.call(api.createBankFileEndpoint, { body: { id: randomUUID() } });
  const { items } = await backOffice.call(api.listBankFileItemsEndpoint, { params: { bankFileId }, query: {} });
  const debit = items.find(({ paymentId }) => paymentId !== null);
  if (!debit) {
    throw new Error(`bank file ${bankFileId} has no debit`);
  }
  return { ...debit, bankFileId };
}

export async function createBackOfficeExamples(
  { backOffice }: TestServer,
  holder: RecordHolder,
  { bankFileId, reference }: ExportedDebit,
): Promise<Example[]> {
  const { transactions } = await backOffice.call(api.listTransactionRecordsEndpoint, {
    query: { planId: holder.ids.savingsPlanId },
  });
  const params = { bankFileId };

  return [
    ...listInsuranceExamples(holder),
    ...listSavingsExamples(holder, transactions[0]?.transactionId ?? ''),
    createExample(api.createBankFileEndpoint, { body: { id: randomUUID(), dueOn: TEST_TODAY, fileCreationNo: 9 } }),
    createExample(api.listBankFilesEndpoint, { query: { cursor: '1' } }),
    createExample(api.downloadBankFileEndpoint, { params }),
    createExample(api.listBankFileItemsEndpoint, { params, query: { cursor: reference } }),
    createExample(api.postBankFileResultEndpoint, { params, body: { returnedReferences: [reference] } }),
    createExample(api.listAuditEntriesEndpoint, { query: { cursor: '1' } }),
  ];
}
