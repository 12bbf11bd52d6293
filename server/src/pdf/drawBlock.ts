import { drawTable } from './drawTable';
import type { PdfBlock } from './PdfBlock';
import { drawText, measureTextHeight, type TextBox } from './pdfText';
import { COLORS, PAGE, TEXT_STYLES, type TextStyle } from './pdfTheme';
import { reserveHeight } from './reserveHeight';

type BlockOfType<Type> = Extract<PdfBlock, { type: Type }>;

const BLOCK_GAP = 8;
const PANEL_PADDING = 16;
const FIELD_COLUMN_COUNT = 3;
/** A heading and the first two rows below it. */
const MIN_SECTION_HEIGHT = 90;

function measureStackHeight(document: PDFKit.PDFDocument, boxes: TextBox[]): number {
  return boxes.reduce((height, box) => height + measureTextHeight(document, box), 0);
}

function drawStack(document: PDFKit.PDFDocument, boxes: TextBox[], top: number): void {
  document.y = top;
  for (const box of boxes) {
    drawText(document, box, document.y);
  }
}

function drawParagraph(document: PDFKit.PDFDocument, text: string, style: TextStyle): void {
  const box = { text, style, x: PAGE.margin, width: PAGE.contentWidth };
  reserveHeight(document, measureTextHeight(document, box));
  drawText(document, box, document.y);
}

function drawFigure(document: PDFKit.PDFDocument, { label, value, caption }: BlockOfType<'figure'>): void {
  const bounds = { x: PAGE.margin + PANEL_PADDING, width: PAGE.contentWidth - 2 * PANEL_PADDING };
  const boxes = [
    { ...bounds, text: label, style: TEXT_STYLES.secondary },
    { ...bounds, text: value, style: TEXT_STYLES.figure },
    { ...bounds, text: caption, style: TEXT_STYLES.secondary },
  ];
  const height = measureStackHeight(document, boxes) + 2 * PANEL_PADDING;
  reserveHeight(document, height);
  const top = document.y;
  document.roundedRect(PAGE.margin, top, PAGE.contentWidth, height, 14).fill(COLORS.panel);
  drawStack(document, boxes, top + PANEL_PADDING);
  document.y = top + height;
}

function drawFields(document: PDFKit.PDFDocument, { fields }: BlockOfType<'fields'>): void {
  const columnWidth = PAGE.contentWidth / FIELD_COLUMN_COUNT;
  for (let rowStart = 0; rowStart < fields.length; rowStart += FIELD_COLUMN_COUNT) {
    const stacks = fields.slice(rowStart, rowStart + FIELD_COLUMN_COUNT).map(({ label, value }, index) => {
      const bounds = { x: PAGE.margin + index * columnWidth, width: columnWidth - BLOCK_GAP };
      return [
        { ...bounds, text: label, style: TEXT_STYLES.caption },
        { ...bounds, text: value, style: TEXT_STYLES.body },
      ];
    });
    const height = Math.max(...stacks.map((boxes) => measureStackHeight(document, boxes)));
    document.y += rowStart === 0 ? 0 : BLOCK_GAP;
    reserveHeight(document, height);
    const top = document.y;
    for (const boxes of stacks) {
      drawStack(document, boxes, top);
    }
    document.y = top + height;
  }
}

export function drawBlock(document: PDFKit.PDFDocument, block: PdfBlock): void {
  switch (block.type) {
    case 'figure':
      drawFigure(document, block);
      break;
    case 'heading':
      document.y += 1.5 * BLOCK_GAP;
      reserveHeight(document, MIN_SECTION_HEIGHT);
      drawParagraph(document, block.text, TEXT_STYLES.heading);
      break;
    case 'paragraph':
      drawParagraph(document, block.text, TEXT_STYLES.body);
      break;
    case 'note':
      drawParagraph(document, block.text, TEXT_STYLES.secondary);
      break;
    case 'fields':
      drawFields(document, block);
      break;
    case 'pageBreak':
      document.addPage();
      break;
    case 'table':
      drawTable(document, block);
      break;
  }
  document.y += BLOCK_GAP;
}
