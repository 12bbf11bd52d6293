import { SAVINGS_ACCOUNT_TYPES } from '@tandem/core';
import {
  fundPriceRowSchema,
  importFundPricesEndpoint,
  importOpeningHoldingsEndpoint,
  importPayrollContributionsEndpoint,
  importSavingsPlansEndpoint,
  openingHoldingRowSchema,
  PAYROLL_SOURCES,
  payrollRowSchema,
  savingsPlanRowSchema,
  type FundPriceRow,
  type OpeningHoldingRow,
  type PayrollRow,
  type SavingsPlanRow,
} from '@tandem/core/back-office';
import type { Columns } from '../../csv/Column';
import { parseCents, parseDecimal, parseDollars, parseNumber, parsePercent } from '../../csv/numberCells';
import { parseDate } from '../../csv/parseDate';
import { createChoiceParser, createListParser, parseIdentifier, parseYesNo } from '../../csv/textCells';
import { recordFundPrices } from '../funds/recordFundPrices';
import { saveSavingsPlans } from '../savings/saveSavingsPlans';
import { recordOpeningHoldings, recordPayrollContributions } from '../transactions/recordBatch';
import type { CsvImport } from './CsvImport';
import type { StoredNumber } from './leadingZeros';
import { EXTERNAL_ID_COLUMN, PLAN_RECORD_COLUMNS } from './sharedColumns';

const GROUP_NO: StoredNumber = { table: 'savingsGroups', field: 'groupNo' };
const MEMBER_NO: StoredNumber = { table: 'savingsPlans', field: 'memberNo', scopeField: 'groupNo' };
const EXTERNAL_ID: StoredNumber = { table: 'transactions', field: 'externalId' };

const NUMBER_COLUMNS: Columns = {
  groupNo: { name: 'group_no', parse: parseIdentifier },
  memberNo: { name: 'member_no', parse: parseIdentifier },
};

const parseAccountType = createChoiceParser(SAVINGS_ACCOUNT_TYPES, { REER: 'RRSP', CELI: 'TFSA', RPDB: 'DPSP' });

export const savingsPlanImport: CsvImport<SavingsPlanRow> = {
  endpoint: importSavingsPlansEndpoint,
  columns: {
    ...NUMBER_COLUMNS,
    ...PLAN_RECORD_COLUMNS,
    accountTypes: { name: 'account_types', parse: createListParser(parseAccountType), isOptional: true },
    annualSalaryCents: { name: 'annual_salary', parse: parseCents, isOptional: true },
    paysPerYear: { name: 'pays_per_year', parse: parseNumber, isOptional: true },
    withdrawalsAllowed: { name: 'withdrawals_allowed', parse: parseYesNo, isOptional: true },
    enrolledRatePct: { name: 'enrolled_rate', parse: parsePercent, isOptional: true },
  },
  rowSchema: savingsPlanRowSchema,
  keyFields: ['groupNo', 'memberNo'],
  storedNumbers: [GROUP_NO, MEMBER_NO],
  createdNumber: MEMBER_NO,
  save: async (transaction, rows, now) => ({ recordedCount: await saveSavingsPlans(transaction, rows, now) }),
};

export const openingHoldingImport: CsvImport<OpeningHoldingRow> = {
  endpoint: importOpeningHoldingsEndpoint,
  columns: {
    externalId: EXTERNAL_ID_COLUMN,
    ...NUMBER_COLUMNS,
    accountType: { name: 'account_type', parse: parseAccountType },
    fundId: { name: 'fund_id', parse: parseIdentifier },
    units: { name: 'units', parse: parseDecimal },
  },
  rowSchema: openingHoldingRowSchema,
  keyFields: ['externalId'],
  storedNumbers: [GROUP_NO, MEMBER_NO, EXTERNAL_ID],
  save: recordOpeningHoldings,
};

export const payrollImport: CsvImport<PayrollRow> = {
  endpoint: importPayrollContributionsEndpoint,
  columns: {
    externalId: EXTERNAL_ID_COLUMN,
    ...NUMBER_COLUMNS,
    accountType: { name: 'account_type', parse: parseAccountType, isOptional: true },
    source: { name: 'source', parse: createChoiceParser(PAYROLL_SOURCES, { paie: 'payroll', employeur: 'employer' }) },
    amountCents: { name: 'amount', parse: parseCents },
  },
  rowSchema: payrollRowSchema,
  keyFields: ['externalId'],
  storedNumbers: [GROUP_NO, MEMBER_NO, EXTERNAL_ID],
  save: recordPayrollContributions,
};

export const fundPriceImport: CsvImport<FundPriceRow> = {
  endpoint: importFundPricesEndpoint,
  columns: {
    fundId: { name: 'fund_id', parse: parseIdentifier },
    pricedOn: { name: 'priced_on', parse: parseDate },
    unitPrice: { name: 'unit_price', parse: parseDollars },
  },
  rowSchema: fundPriceRowSchema,
  keyFields: ['fundId', 'pricedOn'],
  storedNumbers: [],
  save: recordFundPrices,
};
