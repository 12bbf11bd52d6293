import { linkPlanEndpoint, PROVINCES, shiftDate, type IsoDate } from '@tandem/core';
import { saveInsuranceContractEndpoint, saveInsurancePlanEndpoint } from '@tandem/core/back-office';
import { buildInsuranceContractRequest, buildInsurancePlanRequest } from '../backOfficeRequests';
import { DEMO_INSURANCE_NUMBERS, DEMO_MEMBER, UNLINKED_INSURANCE_PLANS } from './demoAccounts';
import type { DemoContext } from './DemoContext';

export interface DemoInsurancePlan {
  planId: string;
  /** Noor's, then Léo's. */
  dependantIds: string[];
}

/** The current benefit year is always in its eighth month, so the demo shows the same usage on any date. */
function getBenefitYearStart(today: IsoDate): IsoDate {
  return shiftDate(`${today.slice(0, 7)}-01`, { years: -2, months: -7 });
}

async function seedContracts({ api, today }: DemoContext): Promise<void> {
  const shared = {
    benefitYearStartsOn: getBenefitYearStart(today),
    drugCarrierCode: '47',
    dentalCarrierCode: '000947',
  };
  const { body: fullContract } = buildInsuranceContractRequest({
    ...shared,
    benefits: [
      { code: 'physiotherapy', coveragePct: 80, eligibleLimitCents: 9000, maximumCents: 50_000 },
      { code: 'basicDental', coveragePct: 80, maximumCents: 150_000 },
      { code: 'massage', coveragePct: 80, eligibleLimitCents: 11_250, maximumCents: 40_000, requiresReferral: true },
      { code: 'psychology', coveragePct: 80, eligibleLimitCents: 16_000, maximumCents: 150_000 },
      { code: 'chiropractic', coveragePct: 80, eligibleLimitCents: 7500, maximumCents: 50_000 },
      { code: 'osteopathy', coveragePct: 80, eligibleLimitCents: 11_000, maximumCents: 50_000 },
      { code: 'prescriptionDrugs', coveragePct: 80, deductibleCents: 2500 },
      { code: 'majorDental', coveragePct: 50, maximumCents: 200_000 },
      { code: 'eyeExam', coveragePct: 100, maximumCents: 10_000, periodMonths: 24 },
      { code: 'glasses', coveragePct: 100, maximumCents: 30_000, periodMonths: 24 },
    ],
  });
  const { body: basicContract } = buildInsuranceContractRequest({
    ...shared,
    groupName: 'Transport Laurentien',
    features: [
      { feature: 'health' },
      { feature: 'dental' },
      { feature: 'hsa', provinces: PROVINCES.filter((province) => province !== 'QC') },
      { feature: 'card' },
      { feature: 'providerSearch' },
      { feature: 'directDeposit' },
    ],
  });
  await api.backOffice.call(saveInsuranceContractEndpoint, { params: DEMO_INSURANCE_NUMBERS, body: fullContract });
  await api.backOffice.call(saveInsuranceContractEndpoint, { params: { contractNo: '730164' }, body: basicContract });
}

export async function seedInsurancePlans(context: DemoContext): Promise<DemoInsurancePlan> {
  const { api, member } = context;
  await seedContracts(context);

  for (const { contractNo, certificateNo, firstName, lastName, province } of UNLINKED_INSURANCE_PLANS) {
    const { body } = buildInsurancePlanRequest(contractNo, {
      holderFirstName: firstName,
      holderLastName: lastName,
      province,
      dependants: [
        {
          dependantNo: 1,
          firstName: 'Emma',
          lastName,
          birthDate: '2016-04-22',
          relation: 'child',
          startsOn: '2020-01-01',
        },
      ],
    });
    await api.backOffice.call(saveInsurancePlanEndpoint, { params: { contractNo, certificateNo }, body });
  }

  const { body } = buildInsurancePlanRequest(DEMO_INSURANCE_NUMBERS.contractNo, {
    holderEmail: DEMO_MEMBER.email,
    hsaAllotments: [{ startsOn: '2020-01-01', allotmentCents: 75_000 }],
  });
  const plan = await api.backOffice.call(saveInsurancePlanEndpoint, { params: DEMO_INSURANCE_NUMBERS, body });
  await member.client.call(linkPlanEndpoint, { body: { type: 'insurance', ...DEMO_INSURANCE_NUMBERS } });
  return plan;
}
