import {
  calculateBenefitUsage,
  calculateRemainderCents,
  findHsaYear,
  getPostalAreaEndpoint,
  linkPlanEndpoint,
  searchProvidersEndpoint,
  suggestProvidersEndpoint,
} from '@tandem/core';
import {
  importDependantsEndpoint,
  importFundPricesEndpoint,
  importInsurancePlansEndpoint,
  importOpeningHoldingsEndpoint,
  importPaidClaimsEndpoint,
  importPayrollContributionsEndpoint,
  importPostalAreasEndpoint,
  importProvidersEndpoint,
  importSavingsPlansEndpoint,
  type ImportEndpoint,
} from '@tandem/core/back-office';
import { beforeAll, describe, expect, it } from 'vitest';
import { createSampleReferences, readSample, SAMPLE_CONTRACT_NO, SAMPLE_GROUP_NO } from '../../../dev/importSamples';
import { getHomeInsurancePlan } from '../../../test/createInsuredMember';
import { getHomeSavingsPlan } from '../../../test/createSavingsMember';
import { createTestMember } from '../../../test/createTestMember';
import { createTestServer, TEST_TODAY } from '../../../test/createTestServer';

/** In the documented order. */
const SAMPLES = [
  { endpoint: importInsurancePlansEndpoint, rowCount: 3 },
  { endpoint: importDependantsEndpoint, rowCount: 3 },
  { endpoint: importPaidClaimsEndpoint, rowCount: 4 },
  { endpoint: importFundPricesEndpoint, rowCount: 3 },
  { endpoint: importSavingsPlansEndpoint, rowCount: 3 },
  { endpoint: importOpeningHoldingsEndpoint, rowCount: 3 },
  { endpoint: importPayrollContributionsEndpoint, rowCount: 4 },
  { endpoint: importProvidersEndpoint, rowCount: 3 },
  { endpoint: importPostalAreasEndpoint, rowCount: 3 },
];

const server = await createTestServer();
const member = await createTestMember(server, { email: 'maelle@example.com' });

// The plans are linked before the other imports, so that an email or notification would have a recipient.
beforeAll(async () => {
  await createSampleReferences((endpoint, input) => server.backOffice.call(endpoint, input));
  for (const endpoint of [importInsurancePlansEndpoint, importSavingsPlansEndpoint]) {
    await server.backOffice.importCsv(endpoint, readSample(endpoint));
  }
  await member.client.call(linkPlanEndpoint, {
    body: { type: 'insurance', contractNo: SAMPLE_CONTRACT_NO, certificateNo: '00731045' },
  });
  await member.client.call(linkPlanEndpoint, {
    body: { type: 'savings', groupNo: SAMPLE_GROUP_NO, memberNo: '004512' },
  });
  for (const { endpoint } of SAMPLES) {
    await server.backOffice.importCsv(endpoint, readSample(endpoint));
  }
});

function importRow(endpoint: ImportEndpoint, row: string, query?: Record<string, string>) {
  const [header = ''] = readSample(endpoint).split('\n');
  return server.backOffice.importCsv(endpoint, `${header}\n${row}`, query);
}

it.each(SAMPLES)('changes nothing when $endpoint.path is repeated', async ({ endpoint, rowCount }) => {
  const response = await server.backOffice.importCsv(endpoint, readSample(endpoint));

  expect(response.body).toMatchObject({ recordedCount: 0, repeatedCount: rowCount });
});

describe('insurance plans', () => {
  it('have their holder and dependants', async () => {
    expect(await getHomeInsurancePlan(member)).toMatchObject({
      certificateNo: '00731045',
      holderName: 'Maëlle O’Brien-Côté',
      dependants: [{ name: 'Noé Lebœuf', birthDate: '1987-04-09' }, { name: 'Zoé Côté' }],
    });
  });

  it("keep this year's HSA allotment when next year's is imported", async () => {
    await importRow(
      importInsurancePlansEndpoint,
      '0451200,00731045,Maëlle,O’Brien-Côté,maelle@example.com,QC,2021-03-15,,1400,2027-01-01',
    );

    expect((await getHomeInsurancePlan(member)).hsaAllotments).toEqual([
      { startsOn: '2026-01-01', allotmentCents: 125_000 },
      { startsOn: '2027-01-01', allotmentCents: 140_000 },
    ]);
  });
});

describe('paid claims', () => {
  it("count toward the patient's maximum", async () => {
    const plan = await getHomeInsurancePlan(member);

    const dentalUsage = plan.benefits
      .filter(({ code }) => code === 'basicDental')
      .map((benefit) => calculateBenefitUsage(plan, benefit, plan.dependants[1]?.id ?? null, TEST_TODAY));

    expect(dentalUsage).toMatchObject([{ paidCents: 128_050, maximumRemainingCents: 21_950 }]);
  });

  it('count toward the HSA', async () => {
    expect(findHsaYear(await getHomeInsurancePlan(member), TEST_TODAY)?.remainingCents).toBe(93_975);
  });

  it('offer no remainder to claim from the HSA', async () => {
    const plan = await getHomeInsurancePlan(member);

    const physioClaims = plan.claims.filter(({ benefitCode }) => benefitCode === 'physiotherapy');
    expect(physioClaims.map((claim) => calculateRemainderCents(plan, claim, TEST_TODAY))).toEqual([0]);
  });

  it('create no payout', async () => {
    expect(await server.dependencies.database.owner.selectFrom('payouts').selectAll().execute()).toEqual([]);
  });

  it('send no email', async () => {
    const earlierEmails = await server.listEmails(member.email);

    const response = await importRow(
      importPaidClaimsEndpoint,
      'C-1,0451200,00731045,,massage,2026-02-03,Spa,95,,,72,2026-02-10',
    );

    expect(response.body).toMatchObject({ recordedCount: 1 });
    expect(await server.listEmails(member.email)).toHaveLength(earlierEmails.length);
  });
});

describe('savings plans', () => {
  it('have their terms', async () => {
    expect(await getHomeSavingsPlan(member)).toMatchObject({
      groupNo: SAMPLE_GROUP_NO,
      memberNo: '004512',
      enrolled: true,
      contributionRatePct: 4.5,
      annualSalaryCents: 7_250_000,
      withdrawalsAllowed: true,
    });
  });

  it('hold exactly the opening units, and the units that payroll bought at the imported price', async () => {
    const { accounts } = await getHomeSavingsPlan(member);

    expect(accounts[1]?.holdings).toEqual(
      expect.arrayContaining([
        { fundId: 'BOND', units: '310.500000', valueCents: 306_502 },
        { fundId: 'BALANCED', units: '84.000000', valueCents: 105_000 },
      ]),
    );
  });

  it('count opening holdings neither as contributions nor as growth', async () => {
    expect(await getHomeSavingsPlan(member)).toMatchObject({
      yearGrowthCents: 0,
      accounts: [{ yearContributionCents: 25_096 }, { yearContributionCents: 105_000 }],
    });
  });
});

describe('the directory', () => {
  it('has the imported providers instead of the sample ones', async () => {
    const query = { specialty: 'physio', lat: '46.81', lng: '-71.22', radiusKm: '25' } as const;

    expect(await member.client.call(searchProvidersEndpoint, { query })).toMatchObject({
      isSampleData: false,
      providers: [{ name: 'Physio de l’Érable', phone: '418 555-0126', acceptsCard: true }],
    });
  });

  it('suggests an imported provider by a word that follows an apostrophe', async () => {
    const query = { planId: (await getHomeInsurancePlan(member)).id, name: 'erable' };

    expect(await member.client.call(suggestProvidersEndpoint, { query })).toMatchObject({
      providers: [{ name: 'Physio de l’Érable' }],
    });
  });

  it('has only the imported postal areas', async () => {
    const response = await member.client.send(getPostalAreaEndpoint, { params: { code: 'V6B' } });

    expect(response.body).toMatchObject({ code: 'postal_code_unknown' });
  });

  it('reports what a replacement would remove', async () => {
    const response = await importRow(importPostalAreasEndpoint, 'G1R,QC,Québec,46.81,-71.22', { dryRun: 'true' });

    expect(response.body).toMatchObject({ recordedCount: 0, repeatedCount: 1, removedCount: 2 });
  });
});

it.each([
  [importDependantsEndpoint, '0451200,99999999,1,Al,Roy,2001-01-01,child,2024-01-01,', 'certificate_no', 'has no plan'],
  [
    importDependantsEndpoint,
    '451200,00731045,1,Al,Roy,2001-01-01,child,2024-01-01,',
    'contract_no',
    'leading zeros of 0451200',
  ],
  [
    importDependantsEndpoint,
    '0451200,00731045,1,Al,Roy,2001-01-01,child,2024-01-01,2023-01-01',
    'ends_on',
    'before the start',
  ],
  [
    importPaidClaimsEndpoint,
    'N1,0451200,00731045,7,massage,2026-02-03,Spa,95,,,72,2026-02-10',
    'dependant_no',
    'no dependant 7',
  ],
  [
    importPaidClaimsEndpoint,
    'N1,0451200,00731045,,eyeExam,2026-02-03,Spa,95,,,72,2026-02-10',
    'benefit',
    'no benefit eyeExam',
  ],
  [
    importPaidClaimsEndpoint,
    'N1,0451200,00731045,,massage,2020-02-03,Spa,95,,,72,2026-02-10',
    'service_date',
    'no coverage',
  ],
  [importPaidClaimsEndpoint, 'N1,0451200,00731045,,massage,2026-02-03,Spa,95,,,72,2026-06-16', 'paid_on', 'and today'],
  [importPaidClaimsEndpoint, 'N1,0451200,00731045,,massage,2026-02-03,Spa,95,30,,72,2026-02-10', 'paid', 'exceeds'],
  [
    importPaidClaimsEndpoint,
    'C-88101,0451200,00731045,,massage,2026-02-03,Spa,95,,,72,2026-02-10',
    'external_id',
    'other content',
  ],
  [importSavingsPlansEndpoint, 'G9,1,Al,Roy,,QC,2024-01-01,,,,,,', 'group_no', 'does not exist'],
  [importOpeningHoldingsEndpoint, 'N1,G2040,004512,DPSP,BOND,1', 'account_type', 'no DPSP account'],
  [importOpeningHoldingsEndpoint, 'N1,G2040,004512,RRSP,GOLD,1', 'fund_id', 'does not offer GOLD'],
  [importOpeningHoldingsEndpoint, 'N1,G2040,004512,RRSP,BOND,0', 'units', 'not worth'],
  [importOpeningHoldingsEndpoint, 'OPEN-2,G2040,004512,TFSA,BOND,310.6', 'external_id', 'other content'],
  [importPayrollContributionsEndpoint, 'N1,G2040,4512,,payroll,10', 'member_no', 'leading zeros of 004512'],
  [importPayrollContributionsEndpoint, 'N1,G9,004512,,payroll,10', 'group_no', 'does not exist'],
  [importFundPricesEndpoint, 'BOND,2026-05-29,9.9', 'unit_price', 'another price'],
  [importProvidersEndpoint, 'P1,Spa,massage,1 Test St,ON,416 555-0188,43.6,79.3,no', 'lng', 'Canada spans'],
  [importProvidersEndpoint, 'P1,Spa,massage,1 Test St,ON,555-0188,43.6,-79.3,no', 'phone', 'ten digits'],
])('refuses a bad row of $path', async (endpoint, row, column, messagePart) => {
  const response = await importRow(endpoint, row);

  expect(response.body).toHaveProperty('lines', [
    { line: 2, column, message: expect.stringContaining(messagePart) as unknown },
  ]);
});
