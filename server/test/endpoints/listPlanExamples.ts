import { randomUUID } from 'node:crypto';
import * as api from '@tandem/core';
import { buildDepositAccountRequest } from '../../dev/depositRequests';
import { TEST_TODAY } from '../createTestServer';
import { buildMandateRequest, buildWithdrawalRequest } from '../savingsPayments';
import { createTestImage } from '../testClaims';
import { BENEFICIARY, GOAL, type RecordHolder } from './createRecordHolder';
import { createExample, type Example } from './Example';
import { ADDRESS } from './listAccountExamples';

const RECEIPT = await createTestImage().jpeg().toBuffer();

export function listInsuranceExamples({ insured, ids }: RecordHolder): Example[] {
  const { memberId, fileId, insurancePlanId: planId, documentRequestId } = ids;
  const attachmentKeys = [api.buildReceiptKey(memberId, fileId)];
  const paidClaim = { claimId: ids.paidClaimId };

  return [
    createExample(api.uploadFileEndpoint, { params: { memberId, fileId } }, { content: RECEIPT }),
    createExample(api.downloadFileEndpoint, { params: { memberId, fileId } }),
    createExample(api.submitClaimEndpoint, {
      body: {
        id: randomUUID(),
        planId,
        type: 'health',
        benefitCode: 'physiotherapy',
        patientId: ids.dependantId,
        serviceDate: TEST_TODAY,
        providerName: 'Clinique Rivière',
        amountCents: 9500,
        otherPlanPaidCents: 1000,
        shouldClaimRemainder: true,
        attachmentKeys,
      },
    }),
    createExample(api.listClaimsEndpoint, {
      query: { planId, patient: 'self', search: 'clinique', cursor: ids.submittedClaimId },
    }),
    createExample(api.getClaimEndpoint, { params: paidClaim }),
    createExample(api.downloadClaimExplanationEndpoint, { params: paidClaim, query: { language: 'fr' } }),
    createExample(api.claimRemainderEndpoint, { params: paidClaim, body: { id: randomUUID() } }),
    createExample(api.withdrawClaimEndpoint, { params: { claimId: ids.submittedClaimId } }),
    createExample(api.addClaimDocumentsEndpoint, {
      params: { claimId: ids.reviewedClaimId },
      body: { documentRequestId, attachmentKeys },
    }),
    createExample(api.downloadYearlySummaryEndpoint, { params: { planId, year: '2026' }, query: { language: 'fr' } }),
    createExample(api.saveDepositAccountEndpoint, buildDepositAccountRequest(insured)),
    createExample(api.searchProvidersEndpoint, {
      query: { specialty: 'physio', lat: '46.81', lng: '-71.21', radiusKm: '5' },
    }),
    createExample(api.getPostalAreaEndpoint, { params: { code: 'G1R' } }),
    createExample(api.suggestProvidersEndpoint, { query: { planId, name: 'clinique' } }),
  ];
}

export function listSavingsExamples({ saver, unenrolledPlan, ids }: RecordHolder): Example[] {
  const { savingsPlanId: planId, accountId, goalId, mandateId, transactionId } = ids;
  const params = { planId };
  const enrolmentParams = { planId: ids.unenrolledPlanId };
  const beneficiaries = [{ ...BENEFICIARY, id: ids.beneficiaryId }];
  const personalInfo = { legalName: 'Camille Roy', birthDate: '1989-06-01', address: ADDRESS, sin: '046454286' };
  const enrolmentSteps: api.EnrolmentStepRequest[] = [
    { step: 'personalInfo', personalInfo },
    { step: 'goal', goal: GOAL },
    { step: 'beneficiaries', beneficiaries: [{ ...BENEFICIARY, id: randomUUID() }] },
    { step: 'investments', allocation: [{ fundId: unenrolledPlan.fundIds.bond, pct: 100 }] },
    { step: 'contributionRate', contributionRatePct: 5 },
  ];

  return [
    ...enrolmentSteps.map((body) => createExample(api.saveEnrolmentStepEndpoint, { params: enrolmentParams, body })),
    createExample(api.getEnrolmentEndpoint, { params: enrolmentParams }),
    createExample(api.confirmEnrolmentEndpoint, { params: enrolmentParams }, { refusalCode: 'enrolment_incomplete' }),
    createExample(api.saveContributionRateEndpoint, { params, body: { contributionRatePct: 5 } }),
    createExample(api.saveGoalEndpoint, { params: { planId, goalId }, body: GOAL }),
    createExample(api.deleteGoalEndpoint, { params: { planId, goalId } }),
    createExample(api.saveBeneficiariesEndpoint, { params, body: { beneficiaries } }),
    createExample(api.saveAllocationEndpoint, {
      params,
      body: { allocation: [{ fundId: saver.fundIds.bond, pct: 100 }], transferId: randomUUID() },
    }),
    createExample(api.createMandateEndpoint, { body: { ...buildMandateRequest(saver), id: mandateId } }),
    createExample(api.getMandateEndpoint, { params: { mandateId } }),
    createExample(api.cancelMandateEndpoint, { params: { mandateId } }),
    createExample(api.createContributionEndpoint, { body: { id: randomUUID(), accountId, amountCents: 5000 } }),
    createExample(api.createWithdrawalEndpoint, { body: buildWithdrawalRequest(saver, 5000) }),
    createExample(api.listTransactionsEndpoint, { query: { planId, accountId, cursor: transactionId } }),
    createExample(api.getTransactionEndpoint, { params: { transactionId } }),
    createExample(api.getAccountPerformanceEndpoint, { params: { accountId }, query: { range: '1Y' } }),
    createExample(api.downloadStatementEndpoint, { params: { planId, period: '2026-Q1' }, query: { language: 'fr' } }),
  ];
}
