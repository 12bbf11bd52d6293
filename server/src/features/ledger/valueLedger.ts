import { sumCents, type Holding, type IsoDate, type TransactionKind, type TransactionSource } from '@tandem/core';
import type { PriceLookup } from '../funds/loadPrices';
import { addUnits, calculateValueCents, ZERO_UNITS, type Units } from './units';

/** The sum of the ledger entries that share a date, an account, a fund, a kind and a source. */
export interface LedgerLine {
  postedOn: IsoDate;
  accountId: string;
  fundId: string;
  kind: TransactionKind;
  source: TransactionSource | null;
  units: Units;
  amountCents: number;
}

export interface ValuedHolding extends Holding {
  accountId: string;
  unitPrice: string;
}

/** The state of a ledger at the end of `date`. */
export interface Valuation {
  date: IsoDate;
  holdings: ValuedHolding[];
  balanceCents: number;
  /** Everything paid in since the first entry, less everything paid out. */
  netDepositCents: number;
}

/** Fees and distributions count as growth; every other kind moves money into or out of the account. */
export function isDeposit({ kind }: { kind: TransactionKind }): boolean {
  return kind !== 'Fee' && kind !== 'Return';
}

/** `lines` and `dates` are oldest first. Every balance in the product comes from here. */
export function valueLedger(lines: LedgerLine[], dates: IsoDate[], getUnitPrice: PriceLookup): Valuation[] {
  const unitsByHolding = new Map<string, Pick<LedgerLine, 'accountId' | 'fundId' | 'units'>>();
  let netDepositCents = 0;
  let lineIndex = 0;

  return dates.map((date) => {
    for (let line = lines[lineIndex]; line && line.postedOn <= date; line = lines[lineIndex]) {
      const { accountId, fundId } = line;
      const key = `${accountId}/${fundId}`;
      const units = addUnits(unitsByHolding.get(key)?.units ?? ZERO_UNITS, line.units);
      unitsByHolding.set(key, { accountId, fundId, units });
      netDepositCents += isDeposit(line) ? line.amountCents : 0;
      lineIndex += 1;
    }

    const holdings = [...unitsByHolding.values()]
      .filter(({ units }) => units !== ZERO_UNITS)
      .map(({ accountId, fundId, units }) => {
        const unitPrice = getUnitPrice(fundId, date);
        return { accountId, fundId, units, unitPrice, valueCents: calculateValueCents({ units, unitPrice }) };
      });
    return { date, holdings, balanceCents: sumCents(holdings.map(({ valueCents }) => valueCents)), netDepositCents };
  });
}
