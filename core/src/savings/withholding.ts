import * as v from 'valibot';
import { applyPercent } from '../money';
import type { Province } from '../provinces';
import type { SavingsAccountType } from './savingsAccount';

const QUEBEC_PROVINCIAL_PCT = 14;

export const withholdingSchema = v.object({
  federalCents: v.number(),
  provincialCents: v.number(),
  netCents: v.number(),
});

export type Withholding = v.InferOutput<typeof withholdingSchema>;

export interface WithholdingInputs {
  accountType: SavingsAccountType;
  province: Province;
  grossCents: number;
}

/** The lump-sum rates of the Income Tax Regulations, section 103(4). One rate applies to the whole amount. */
function getLumpSumPct(grossCents: number): number {
  if (grossCents <= 500_000) {
    return 10;
  }
  return grossCents <= 1_500_000 ? 20 : 30;
}

export function getWithholdingRates(inputs: WithholdingInputs): { federalPct: number; provincialPct: number } {
  if (inputs.accountType === 'TFSA') {
    return { federalPct: 0, provincialPct: 0 };
  }
  const lumpSumPct = getLumpSumPct(inputs.grossCents);
  return inputs.province === 'QC'
    ? { federalPct: lumpSumPct / 2, provincialPct: QUEBEC_PROVINCIAL_PCT }
    : { federalPct: lumpSumPct, provincialPct: 0 };
}

export function calculateWithholding(inputs: WithholdingInputs): Withholding {
  const { federalPct, provincialPct } = getWithholdingRates(inputs);
  const federalCents = applyPercent(inputs.grossCents, federalPct);
  const provincialCents = applyPercent(inputs.grossCents, provincialPct);
  return { federalCents, provincialCents, netCents: inputs.grossCents - federalCents - provincialCents };
}
