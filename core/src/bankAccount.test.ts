import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { bankAccountSchema, formatBankAccount, maskBankAccount } from './bankAccount';

const BANK_ACCOUNT = { institution: '815', transit: '20030', accountNumber: '0034821' };

describe('bankAccountSchema', () => {
  it('drops separators and keeps leading zeros', () => {
    const input = { institution: ' 003', transit: '00012 ', accountNumber: '003-482 1' };

    expect(v.parse(bankAccountSchema, input)).toEqual({
      institution: '003',
      transit: '00012',
      accountNumber: '0034821',
    });
  });

  it.each([
    [{ institution: '81' }, 'institution_invalid'],
    [{ transit: '2003' }, 'transit_invalid'],
    [{ accountNumber: '123456' }, 'account_number_invalid'],
    [{ accountNumber: '1234567890123' }, 'account_number_invalid'],
  ])('refuses %o with %s', (fields, code) => {
    expect(v.safeParse(bankAccountSchema, { ...BANK_ACCOUNT, ...fields }).issues?.[0].message).toBe(code);
  });
});

describe('formatBankAccount', () => {
  it('shows the name of the institution and the last four digits', () => {
    expect(formatBankAccount(maskBankAccount(BANK_ACCOUNT), 'en')).toBe('Desjardins ····\u00a04821');
  });

  it('shows the number of an unknown institution', () => {
    expect(formatBankAccount(maskBankAccount({ ...BANK_ACCOUNT, institution: '999' }), 'fr')).toBe(
      '999 ····\u00a04821',
    );
  });
});
