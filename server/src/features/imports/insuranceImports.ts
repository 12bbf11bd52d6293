import { DEPENDANT_RELATIONS } from '@tandem/core';
import {
  dependantRowSchema,
  importDependantsEndpoint,
  importInsurancePlansEndpoint,
  importPaidClaimsEndpoint,
  insurancePlanRowSchema,
  PAID_CLAIM_BENEFITS,
  paidClaimRowSchema,
  type DependantRow,
  type InsurancePlanRow,
  type PaidClaimRow,
} from '@tandem/core/back-office';
import type { Columns } from '../../csv/Column';
import { parseCents, parseNumber } from '../../csv/numberCells';
import { parseDate } from '../../csv/parseDate';
import { createChoiceParser, parseIdentifier, parseText } from '../../csv/textCells';
import { recordPaidClaims } from '../claims/recordPaidClaims';
import { saveDependants } from '../insurance/saveDependants';
import { saveInsurancePlans } from '../insurance/saveInsurancePlans';
import type { CsvImport } from './CsvImport';
import type { StoredNumber } from './leadingZeros';
import { EXTERNAL_ID_COLUMN, PERIOD_COLUMNS, PLAN_RECORD_COLUMNS } from './sharedColumns';

const CONTRACT_NO: StoredNumber = { table: 'insuranceContracts', field: 'contractNo' };
const CERTIFICATE_NO: StoredNumber = { table: 'insurancePlans', field: 'certificateNo', scopeField: 'contractNo' };

const NUMBER_COLUMNS: Columns = {
  contractNo: { name: 'contract_no', parse: parseIdentifier },
  certificateNo: { name: 'certificate_no', parse: parseIdentifier },
};

export const insurancePlanImport: CsvImport<InsurancePlanRow> = {
  endpoint: importInsurancePlansEndpoint,
  columns: {
    ...NUMBER_COLUMNS,
    ...PLAN_RECORD_COLUMNS,
    hsaAllotmentCents: { name: 'hsa_allotment', parse: parseCents, isOptional: true },
    hsaStartsOn: { name: 'hsa_starts_on', parse: parseDate, isOptional: true },
  },
  rowSchema: insurancePlanRowSchema,
  keyFields: ['contractNo', 'certificateNo'],
  storedNumbers: [CONTRACT_NO, CERTIFICATE_NO],
  createdNumber: CERTIFICATE_NO,
  save: async (transaction, rows) => ({ recordedCount: await saveInsurancePlans(transaction, rows, 'merge') }),
};

export const dependantImport: CsvImport<DependantRow> = {
  endpoint: importDependantsEndpoint,
  columns: {
    ...NUMBER_COLUMNS,
    dependantNo: { name: 'dependant_no', parse: parseNumber },
    firstName: { name: 'first_name', parse: parseText },
    lastName: { name: 'last_name', parse: parseText },
    birthDate: { name: 'birth_date', parse: parseDate },
    relation: {
      name: 'relation',
      parse: createChoiceParser(DEPENDANT_RELATIONS, {
        conjoint: 'spouse',
        conjointe: 'spouse',
        enfant: 'child',
        autre: 'other',
      }),
    },
    ...PERIOD_COLUMNS,
  },
  rowSchema: dependantRowSchema,
  keyFields: ['contractNo', 'certificateNo', 'dependantNo'],
  storedNumbers: [CONTRACT_NO, CERTIFICATE_NO],
  save: async (transaction, rows) => ({ recordedCount: await saveDependants(transaction, rows) }),
};

export const paidClaimImport: CsvImport<PaidClaimRow> = {
  endpoint: importPaidClaimsEndpoint,
  columns: {
    externalId: EXTERNAL_ID_COLUMN,
    ...NUMBER_COLUMNS,
    dependantNo: { name: 'dependant_no', parse: parseNumber, isOptional: true },
    benefit: { name: 'benefit', parse: createChoiceParser(PAID_CLAIM_BENEFITS) },
    serviceDate: { name: 'service_date', parse: parseDate },
    providerName: { name: 'provider_name', parse: parseText },
    amountCents: { name: 'amount', parse: parseCents },
    otherPlanPaidCents: { name: 'other_plan_paid', parse: parseCents, isOptional: true },
    deductibleCents: { name: 'deductible', parse: parseCents, isOptional: true },
    paidCents: { name: 'paid', parse: parseCents },
    paidOn: { name: 'paid_on', parse: parseDate },
  },
  rowSchema: paidClaimRowSchema,
  keyFields: ['externalId'],
  storedNumbers: [CONTRACT_NO, CERTIFICATE_NO, { table: 'claims', field: 'externalId' }],
  save: async (transaction, rows, now) => ({ recordedCount: await recordPaidClaims(transaction, rows, now) }),
};
