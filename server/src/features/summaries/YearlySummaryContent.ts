import type { Language } from '@tandem/core';
import type { PdfBlock } from '../../pdf/PdfBlock';

/** One plan's summary of one calendar year. It is rendered at each download, since late decisions change it. */
export interface YearlySummaryContent {
  year: number;
  totalCents: number;
  /** The records that the document shows or derives from. */
  records: unknown[];
  buildBlocks: (language: Language) => PdfBlock[];
}

export function listDistinctYears(dates: string[]): number[] {
  return [...new Set(dates.map((date) => Number(date.slice(0, 4))))];
}
