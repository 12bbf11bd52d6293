import type { PdfTable } from './PdfBlock';
import { drawText, measureTextHeight, type TextBox } from './pdfText';
import { COLORS, PAGE, TEXT_STYLES, type TextStyle } from './pdfTheme';
import { reserveHeight } from './reserveHeight';

const CELL_PADDING = 6;
const COLUMN_GAP = 8;

function layOutCells({ columns }: PdfTable, cells: string[], style: TextStyle): TextBox[] {
  let x = PAGE.margin;
  return columns.map(({ widthPct, align }, index) => {
    const columnWidth = (PAGE.contentWidth * widthPct) / 100;
    const gap = index === columns.length - 1 ? 0 : COLUMN_GAP;
    const box = { text: cells[index] ?? '', style, x, width: columnWidth - gap, align };
    x += columnWidth;
    return box;
  });
}

function measureRowHeight(document: PDFKit.PDFDocument, boxes: TextBox[]): number {
  return Math.max(...boxes.map((box) => measureTextHeight(document, box))) + 2 * CELL_PADDING;
}

function drawRow(document: PDFKit.PDFDocument, boxes: TextBox[], ruleColor: string): void {
  const top = document.y;
  document
    .moveTo(PAGE.margin, top)
    .lineTo(PAGE.margin + PAGE.contentWidth, top)
    .lineWidth(0.75)
    .stroke(ruleColor);
  for (const box of boxes) {
    drawText(document, box, top + CELL_PADDING + 1);
  }
  document.y = top + measureRowHeight(document, boxes);
}

function drawHeaderRow(document: PDFKit.PDFDocument, table: PdfTable): void {
  const labels = table.columns.map(({ label }) => label ?? '');
  if (labels.some((label) => label !== '')) {
    drawRow(document, layOutCells(table, labels, TEXT_STYLES.caption), COLORS.divider);
  }
}

/** A row is never split, and the header row repeats on each page. */
export function drawTable(document: PDFKit.PDFDocument, table: PdfTable): void {
  function drawBodyRow(cells: string[], style: TextStyle, ruleColor: string): void {
    const boxes = layOutCells(table, cells, style);
    if (reserveHeight(document, measureRowHeight(document, boxes))) {
      drawHeaderRow(document, table);
    }
    drawRow(document, boxes, ruleColor);
  }

  drawHeaderRow(document, table);
  for (const row of table.rows) {
    drawBodyRow(row, TEXT_STYLES.body, COLORS.divider);
  }
  if (table.totalRow) {
    drawBodyRow(table.totalRow, TEXT_STYLES.strong, COLORS.text);
  }
}
