import anyAscii from 'any-ascii';
import type { TextStyle } from './pdfTheme';

export interface TextBox {
  text: string;
  style: TextStyle;
  x: number;
  width: number;
  align?: 'left' | 'right';
}

const LINE_GAP = 2;

// Figtree has only the Western European letters. Source Serif 4 adds Vietnamese, Greek and Cyrillic.
const OUTSIDE_FIGTREE = /[^ -~\u00a0-\u0113Œœ‘’“”–—…•€−]/u;
const OUTSIDE_SOURCE_SERIF = /[^ -~\u00a0-\u012b\u012e-\u0131\u0134-\u0165\u0168-\u017fƠơƯưȘșȚțΆ-ώЀ-џẠ-ỹ‘’“”–—…•€−]/gu;

/** Selects a font that has every letter of `text`, and returns `text` with the letters that none has transliterated. */
function prepareText(document: PDFKit.PDFDocument, { text, style }: TextBox): string {
  const printableText = text
    .normalize('NFC')
    .replaceAll('\u202f', '\u00a0')
    .replace(OUTSIDE_SOURCE_SERIF, (character) => anyAscii(character));
  document.font(OUTSIDE_FIGTREE.test(printableText) ? 'serif' : style.font).fontSize(style.size);
  return printableText;
}

export function measureTextHeight(document: PDFKit.PDFDocument, box: TextBox): number {
  return document.heightOfString(prepareText(document, box), { width: box.width, lineGap: LINE_GAP });
}

/** Draws wrapped text with its top at `y`, and leaves `document.y` below it. */
export function drawText(document: PDFKit.PDFDocument, box: TextBox, y: number): void {
  const { x, width, align, style } = box;
  const features: PDFKit.Mixins.OpenTypeFeatures[] = align === 'right' ? ['tnum'] : [];
  document.fillColor(style.color).text(prepareText(document, box), x, y, { width, align, features, lineGap: LINE_GAP });
}
