import { describe, expect, it } from 'vitest';
import { DEV_CONFIG } from '../../../dev/createLocalDependencies';
import { SAMPLE_BANK_ACCOUNT } from '../../../dev/depositRequests';
import { formatCpa005, type BankTransfer } from './formatCpa005';

const HEADER = {
  originator: DEV_CONFIG.bankOriginator,
  fileCreationNo: 12,
  createdOn: '2026-12-31',
  dueOn: '2027-01-04',
};
const DEBIT: BankTransfer = {
  direction: 'debit',
  accountType: 'RRSP',
  reference: 'ABCDEFGHIJ123456789',
  amountCents: 1999,
  holderName: 'Zoé O’Brien-Côté',
  bankAccount: SAMPLE_BANK_ACCOUNT,
};

function formatRecords(transfers: BankTransfer[]) {
  return formatCpa005(HEADER, transfers).split('\r\n');
}

describe('formatCpa005', () => {
  const [header = '', debit = '', trailer = ''] = formatRecords([DEBIT]);
  const records = { header, debit, trailer };

  // Positions count from 1, as in the standard.
  it.each([
    ['header', 'record type and count', 1, 'A000000001'],
    ['header', 'originator and file number', 11, '00000012340012'],
    ['header', 'creation date', 25, '026365'],
    ['header', 'data centre', 31, '81510'],
    ['header', 'currency', 56, 'CAD'],
    ['debit', 'record type and count', 1, 'D000000002'],
    ['debit', 'originator and file number', 11, '00000012340012'],
    ['debit', 'transaction code', 25, '271'],
    ['debit', 'amount', 28, '0000001999'],
    ['debit', 'due date', 38, '027004'],
    ['debit', 'institution and transit', 44, '081520030'],
    ['debit', 'account number', 53, '0734821     '],
    ['debit', "originator's short name", 90, 'TANDEM         '],
    ['debit', "holder's name", 105, "ZOE O'BRIEN-COTE              "],
    ['debit', "originator's long name", 135, 'TANDEM LIFE                   '],
    ['debit', 'cross-reference number', 175, 'ABCDEFGHIJ123456789'],
    ['debit', 'account for returns', 194, '0815000011000001     '],
    ['debit', 'invalid data element id', 254, '00000000000'],
    ['trailer', 'record type and count', 1, 'Z000000003'],
    ['trailer', 'debit total and count', 25, '0000000000199900000001'],
    ['trailer', 'credit total and count', 47, '0000000000000000000000'],
  ] as const)('writes the %s record with its %s at %i', (recordName, _field, position, expectedText) => {
    expect(records[recordName].slice(position - 1, position - 1 + expectedText.length)).toBe(expectedText);
  });

  it.each(['Nguyễn Thị Ánh', 'Œ'.repeat(120), '王小明', 'Léo 😀'])(
    'keeps records at 1,464 bytes for %s',
    (holderName) => {
      const recordSizes = formatRecords([{ ...DEBIT, holderName }]).map((record) => Buffer.byteLength(record));

      expect(recordSizes).toEqual([1464, 1464, 1464]);
    },
  );

  it.each([
    ['TFSA', '273'],
    [null, '336'],
  ] as const)('gives account type %s the code %s', (accountType, expectedCode) => {
    expect(formatRecords([{ ...DEBIT, direction: 'credit', accountType }])[1]?.slice(24, 27)).toBe(expectedCode);
  });

  it('starts a second record for the seventh debit', () => {
    const detailRecords = formatRecords(Array.from({ length: 7 }, () => DEBIT)).slice(1, -1);

    expect(detailRecords.map((record) => record.trimEnd().length)).toEqual([1464, 264]);
  });

  it('totals a full file to the cent', () => {
    const transfers = Array.from({ length: 5000 }, () => ({ ...DEBIT, amountCents: 999_999 }));

    expect(formatRecords(transfers).at(-1)?.slice(24, 46)).toBe('0000499999500000005000');
  });
});
