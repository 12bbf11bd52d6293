import { PROVINCES } from '@tandem/core';
import type { Column, Columns } from '../../csv/Column';
import { parseDate } from '../../csv/parseDate';
import { createChoiceParser, parseIdentifier, parseText } from '../../csv/textCells';

export const PROVINCE_COLUMN: Column = { name: 'province', parse: createChoiceParser(PROVINCES) };

export const PERIOD_COLUMNS: Columns = {
  startsOn: { name: 'starts_on', parse: parseDate },
  endsOn: { name: 'ends_on', parse: parseDate, isOptional: true },
};

export const PLAN_RECORD_COLUMNS: Columns = {
  holderFirstName: { name: 'first_name', parse: parseText },
  holderLastName: { name: 'last_name', parse: parseText },
  holderEmail: { name: 'email', parse: parseText, isOptional: true },
  province: PROVINCE_COLUMN,
  ...PERIOD_COLUMNS,
};

export const EXTERNAL_ID_COLUMN: Column = { name: 'external_id', parse: parseIdentifier };
