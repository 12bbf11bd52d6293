import { SAVINGS_ACCOUNT_TYPES } from '@tandem/core';
import { importSavingsPlansEndpoint, savingsPlanRowSchema, type SavingsPlanRow } from '@tandem/core/back-office';
import type { Columns } from '../../csv/Column';
import { parseCents, parseNumber, parsePercent } from '../../csv/numberCells';
import { createChoiceParser, createListParser, parseIdentifier, parseYesNo } from '../../csv/textCells';
import { saveSavingsPlans } from '../savings/saveSavingsPlans';
import type { CsvImport } from './CsvImport';
import type { StoredNumber } from './leadingZeros';
import { PLAN_RECORD_COLUMNS } from './sharedColumns';

const GROUP_NO: StoredNumber = { table: 'savingsGroups', field: 'groupNo' };
const MEMBER_NO: StoredNumber = { table: 'savingsPlans', field: 'memberNo', scopeField: 'groupNo' };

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
