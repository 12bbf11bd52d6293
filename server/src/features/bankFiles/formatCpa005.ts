import { sumCents, type BankAccount, type IsoDate, type SavingsAccountType } from '@tandem/core';
import anyAscii from 'any-ascii';
import { DateTime } from 'luxon';
import type { BankOriginator } from '../../Dependencies';

const RECORD_LENGTH = 1464;
const SEGMENTS_PER_RECORD = 6;

export interface BankFileHeader {
  originator: BankOriginator;
  fileCreationNo: number;
  createdOn: IsoDate;
  dueOn: IsoDate;
}

export interface BankTransfer {
  direction: 'debit' | 'credit';
  /** `null` for a claim's payout. */
  accountType: SavingsAccountType | null;
  reference: string;
  amountCents: number;
  holderName: string;
  bankAccount: BankAccount;
}

/** A record without the count and the origination control data that follow its type. */
interface LogicalRecord {
  type: 'A' | 'C' | 'D' | 'Z';
  content: string;
}

function formatNumber(value: number, width: number): string {
  if (String(value).length > width) {
    throw new RangeError(`value (${value}) exceeds width (${width})`);
  }
  return String(value).padStart(width, '0');
}

/** Transliterates to ASCII, so that each character is one byte, then truncates or pads. */
function formatText(text: string, width: number): string {
  const asciiText = anyAscii(text)
    .toUpperCase()
    .replace(/[^A-Z\d&'.-]+/g, ' ')
    .trim();
  return asciiText.slice(0, width).padEnd(width);
}

/** `0YYDDD`, where `DDD` is the day of the year. */
function formatDate(date: IsoDate): string {
  return `0${DateTime.fromISO(date, { zone: 'utc' }).toFormat('yyooo')}`;
}

function formatAccount({ institution, transit, accountNumber }: BankAccount): string {
  return `0${institution}${transit}${formatText(accountNumber, 12)}`;
}

/** 336 is a health or dental claim, 273 a TFSA and 271 an RRSP. Members move money in no other type of account. */
function getTransactionCode(accountType: SavingsAccountType | null): string {
  if (accountType === null) {
    return '336';
  }
  return accountType === 'TFSA' ? '273' : '271';
}

function formatSegment({ originator, dueOn }: BankFileHeader, transfer: BankTransfer): string {
  return [
    getTransactionCode(transfer.accountType),
    formatNumber(transfer.amountCents, 10),
    formatDate(dueOn),
    formatAccount(transfer.bankAccount),
    formatNumber(0, 22), // Item trace number, which the bank assigns
    formatNumber(0, 3), // Stored transaction type
    formatText(originator.shortName, 15),
    formatText(transfer.holderName, 30),
    formatText(originator.longName, 30),
    formatText(originator.id, 10),
    formatText(transfer.reference, 19),
    formatAccount(originator.returnAccount),
    formatText('', 15), // Sundry information
    formatText('', 22), // Original item trace number
    formatText('', 2), // Settlement code
    formatNumber(0, 11), // Invalid data element id
  ].join('');
}

function buildDetailRecords(type: 'C' | 'D', header: BankFileHeader, transfers: BankTransfer[]): LogicalRecord[] {
  const segments = transfers.map((transfer) => formatSegment(header, transfer));
  const records: LogicalRecord[] = [];
  for (let startIndex = 0; startIndex < segments.length; startIndex += SEGMENTS_PER_RECORD) {
    records.push({ type, content: segments.slice(startIndex, startIndex + SEGMENTS_PER_RECORD).join('') });
  }
  return records;
}

function formatTotals(transfers: BankTransfer[]): string {
  return (
    formatNumber(sumCents(transfers.map(({ amountCents }) => amountCents)), 14) + formatNumber(transfers.length, 8)
  );
}

/** Returns the ASCII records of Payments Canada's Standard 005, separated by CRLF. */
export function formatCpa005(header: BankFileHeader, transfers: BankTransfer[]): string {
  const { originator, fileCreationNo, createdOn } = header;
  const credits = transfers.filter(({ direction }) => direction === 'credit');
  const debits = transfers.filter(({ direction }) => direction === 'debit');
  const records: LogicalRecord[] = [
    { type: 'A', content: `${formatDate(createdOn)}${originator.dataCentre}${formatText('', 20)}CAD` },
    ...buildDetailRecords('C', header, credits),
    ...buildDetailRecords('D', header, debits),
    // The last two totals are of error corrections, which this file never has.
    { type: 'Z', content: [debits, credits, [], []].map(formatTotals).join('') },
  ];
  const controlData = formatText(originator.id, 10) + formatNumber(fileCreationNo, 4);
  return records
    .map(({ type, content }, index) =>
      (type + formatNumber(index + 1, 9) + controlData + content).padEnd(RECORD_LENGTH),
    )
    .join('\r\n');
}
