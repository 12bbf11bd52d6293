import {
  shiftDate,
  sumCents,
  type Fund,
  type IsoDate,
  type Period,
  type SavingsAccountType,
  type TransactionKind,
  type TransactionSource,
} from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';
import { listLedgerLines, loadValuations } from '../ledger/loadLedger';
import { addUnits, ZERO_UNITS, type Units } from '../ledger/units';
import type { ValuedHolding } from '../ledger/valueLedger';

/** One posting of a transaction, or its reversal. */
export interface StatementLine {
  postedOn: IsoDate;
  kind: TransactionKind;
  source: TransactionSource | null;
  isReversal: boolean;
  /** The change in the balance. */
  amountCents: number;
  /** The transaction's own amount, which for a Transfer is the amount moved. */
  transactionCents: number;
  taxCents: number;
}

interface StatementHolding {
  fundName: Fund['name'];
  openingUnits: Units;
  /** The sum of the period's ledger entries. */
  tradedUnits: Units;
  closingUnits: Units;
  /** `null` for a fund that is no longer held. */
  unitPrice: string | null;
  valueCents: number;
}

export interface AccountStatement {
  type: SavingsAccountType;
  openingBalanceCents: number;
  lines: StatementLine[];
  marketChangeCents: number;
  closingBalanceCents: number;
  holdings: StatementHolding[];
}

interface Entry extends StatementLine {
  transactionId: string;
  accountId: string;
  fundId: string;
  units: Units;
}

interface AccountLedger {
  opening: ValuedHolding[];
  entries: Entry[];
  closing: ValuedHolding[];
}

interface FundNames {
  id: string;
  nameEn: string;
  nameFr: string;
}

function listEntries(transaction: DatabaseTransaction, planId: string, { startsOn, endsOn }: Period): Promise<Entry[]> {
  return transaction
    .selectFrom('ledgerEntries as entries')
    .innerJoin('transactions', 'transactions.id', 'entries.transactionId')
    .select(['transactionId', 'entries.accountId', 'entries.fundId', 'units', 'entries.amountCents', 'postedOn'])
    .select(['entries.kind', 'entries.source', 'isReversal', 'transactions.amountCents as transactionCents'])
    .select((expression) => expression('federalTaxCents', '+', expression.ref('provincialTaxCents')).as('taxCents'))
    .where('entries.planId', '=', planId)
    .where('postedOn', '>=', startsOn)
    .where('postedOn', '<=', endsOn)
    .orderBy('postedOn')
    .orderBy('sequenceNo')
    .orderBy('isReversal')
    .execute();
}

function sumEntriesByPosting(entries: Entry[]): StatementLine[] {
  const linesByPosting = new Map<string, StatementLine>();
  for (const entry of entries) {
    const key = `${entry.transactionId}/${String(entry.isReversal)}`;
    linesByPosting.set(key, { ...entry, amountCents: entry.amountCents + (linesByPosting.get(key)?.amountCents ?? 0) });
  }
  return [...linesByPosting.values()];
}

function buildHoldings({ opening, entries, closing }: AccountLedger, funds: FundNames[]): StatementHolding[] {
  return funds.flatMap(({ id, nameEn, nameFr }) => {
    const isInFund = ({ fundId }: { fundId: string }): boolean => fundId === id;
    if (![...opening, ...entries].some(isInFund)) {
      return [];
    }
    const closingHolding = closing.find(isInFund);
    return {
      fundName: { en: nameEn, fr: nameFr },
      openingUnits: opening.find(isInFund)?.units ?? ZERO_UNITS,
      tradedUnits: entries.filter(isInFund).reduce((total, { units }) => addUnits(total, units), ZERO_UNITS),
      closingUnits: closingHolding?.units ?? ZERO_UNITS,
      unitPrice: closingHolding?.unitPrice ?? null,
      valueCents: closingHolding?.valueCents ?? 0,
    };
  });
}

function buildAccountStatement(type: SavingsAccountType, ledger: AccountLedger, funds: FundNames[]): AccountStatement {
  const openingBalanceCents = sumCents(ledger.opening.map(({ valueCents }) => valueCents));
  const closingBalanceCents = sumCents(ledger.closing.map(({ valueCents }) => valueCents));
  const postedCents = sumCents(ledger.entries.map(({ amountCents }) => amountCents));
  return {
    type,
    openingBalanceCents,
    lines: sumEntriesByPosting(ledger.entries),
    marketChangeCents: closingBalanceCents - openingBalanceCents - postedCents,
    closingBalanceCents,
    holdings: buildHoldings(ledger, funds),
  };
}

/** Returns the figures of each account that held or traded anything during `period`. */
export async function loadAccountStatements(
  transaction: DatabaseTransaction,
  planId: string,
  period: Period,
): Promise<AccountStatement[]> {
  const openingDate = shiftDate(period.startsOn, { days: -1 });
  const lines = await listLedgerLines(transaction, { planId }, openingDate);
  const [opening, closing] = await loadValuations(transaction, lines, [openingDate, period.endsOn]);
  const entries = await listEntries(transaction, planId, period);
  const accounts = await transaction
    .selectFrom('savingsAccounts')
    .select(['id', 'type'])
    .where('planId', '=', planId)
    .orderBy('type')
    .execute();
  const funds = await transaction
    .selectFrom('funds')
    .select(['id', 'nameEn', 'nameFr'])
    .where('id', 'in', transaction.selectFrom('holdings').select('fundId').where('planId', '=', planId))
    .orderBy('risk')
    .orderBy('id')
    .execute();

  return accounts
    .map(({ id, type }) => {
      const isInAccount = ({ accountId }: { accountId: string }): boolean => accountId === id;
      const ledger = {
        opening: opening?.holdings.filter(isInAccount) ?? [],
        entries: entries.filter(isInAccount),
        closing: closing?.holdings.filter(isInAccount) ?? [],
      };
      return buildAccountStatement(type, ledger, funds);
    })
    .filter(({ holdings }) => holdings.length > 0);
}
