import type { AssetMix } from '@tandem/core';
import type { FundRecord } from '@tandem/core/back-office';

function buildAssetMix(pctByClass: Partial<AssetMix>): AssetMix {
  return {
    shortTerm: 0,
    fixedIncome: 0,
    canadianEquity: 0,
    usEquity: 0,
    otherDevelopedEquity: 0,
    emergingEquity: 0,
    ...pctByClass,
  };
}

/** Fictional funds, for tests and the demo data. */
export const FUNDS = {
  money: {
    nameEn: 'Money Market',
    nameFr: 'Marché monétaire',
    risk: 1,
    feePct: 0.35,
    assetMix: buildAssetMix({ shortTerm: 100 }),
  },
  bond: {
    nameEn: 'Canadian Bond',
    nameFr: 'Obligations canadiennes',
    risk: 2,
    feePct: 0.55,
    assetMix: buildAssetMix({ fixedIncome: 100 }),
  },
  balanced: {
    nameEn: 'Balanced 2050',
    nameFr: 'Équilibré 2050',
    risk: 3,
    feePct: 0.75,
    assetMix: buildAssetMix({
      fixedIncome: 25,
      canadianEquity: 25,
      usEquity: 30,
      otherDevelopedEquity: 15,
      emergingEquity: 5,
    }),
  },
  equity: {
    nameEn: 'Global Equity',
    nameFr: 'Actions mondiales',
    risk: 4,
    feePct: 0.85,
    assetMix: buildAssetMix({ canadianEquity: 5, usEquity: 55, otherDevelopedEquity: 30, emergingEquity: 10 }),
  },
} satisfies Record<string, FundRecord>;

export type FundName = keyof typeof FUNDS;
