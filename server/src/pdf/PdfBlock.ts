export interface PdfTable {
  type: 'table';
  /** Without any `label` the table has no header row. The `widthPct` values add up to 100. */
  columns: { label?: string; widthPct: number; align?: 'left' | 'right' }[];
  rows: string[][];
  totalRow?: string[];
}

/** A document's content as data. All strings are plain text, already translated and formatted. */
export type PdfBlock =
  | { type: 'figure'; label: string; value: string; caption: string }
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string }
  | { type: 'note'; text: string }
  | { type: 'fields'; fields: { label: string; value: string }[] }
  | { type: 'pageBreak' }
  | PdfTable;
