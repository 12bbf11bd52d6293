import { buffer } from 'node:stream/consumers';
import { getLocale, type Language } from '@tandem/core';
import PDFDocument from 'pdfkit';
import type { Config } from '../Dependencies';
import { drawBlock } from './drawBlock';
import type { PdfBlock } from './PdfBlock';
import { drawText } from './pdfText';
import { COLORS, FONT_FILES, PAGE, TEXT_STYLES } from './pdfTheme';
import { resolveFontPath } from './resolveFontPath';

export interface PdfContent {
  title: string;
  subtitle: string;
  language: Language;
  insurer: Config['insurer'];
  createdAt: Date;
  blocks: PdfBlock[];
}

const BANNER_HEIGHT = 140;
const FOOTER_TOP = 744;
const FULL_WIDTH = { x: PAGE.margin, width: PAGE.contentWidth };
const LOGO_PATHS = {
  leftLeaf: 'M0 6A16 16 0 0 1 16 22V30A16 16 0 0 1 0 14Z',
  rightLeaf: 'M34 0A16 16 0 0 0 18 16V30A16 16 0 0 0 34 14Z',
};

function drawLogo(document: PDFKit.PDFDocument, x: number, y: number, scale: number, opacity: number): void {
  document.save().translate(x, y).scale(scale).fillOpacity(opacity);
  document.path(LOGO_PATHS.leftLeaf).fill(COLORS.onBrand);
  document.path(LOGO_PATHS.rightLeaf).fill(COLORS.accent);
  document.restore();
}

function drawBanner(document: PDFKit.PDFDocument, { title, subtitle, insurer }: PdfContent): void {
  document.rect(0, 0, PAGE.width, BANNER_HEIGHT).fill(COLORS.brand);
  drawLogo(document, 452, 26, 3.8, 0.1);
  drawLogo(document, PAGE.margin, 32, 0.6, 1);
  drawText(document, { text: insurer.name, style: TEXT_STYLES.brand, x: PAGE.margin + 28, width: 400 }, 34);
  drawText(document, { text: title, style: TEXT_STYLES.title, ...FULL_WIDTH }, 66);
  drawText(document, { text: subtitle, style: TEXT_STYLES.subtitle, ...FULL_WIDTH }, document.y);
  document.y = BANNER_HEIGHT + 24;
}

function drawFooters(document: PDFKit.PDFDocument, { language, insurer }: PdfContent): void {
  const pageCount = document.bufferedPageRange().count;
  const bounds = { style: TEXT_STYLES.caption, ...FULL_WIDTH };
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const pageLabel = `Page ${pageIndex + 1} ${{ en: 'of', fr: 'de' }[language]} ${pageCount}`;
    document.switchToPage(pageIndex);
    drawText(document, { ...bounds, text: `${insurer.name} · ${insurer.phone}` }, FOOTER_TOP);
    drawText(document, { ...bounds, text: pageLabel, align: 'right' }, FOOTER_TOP);
  }
}

export function renderPdf(content: PdfContent): Promise<Buffer> {
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    // reserveHeight breaks the pages; a bottom margin would make pdfkit break one for each footer.
    margins: { top: PAGE.margin, left: PAGE.margin, right: PAGE.margin, bottom: 0 },
    bufferPages: true,
    lang: getLocale(content.language),
    displayTitle: true,
    info: { Title: content.title, Author: content.insurer.name, CreationDate: content.createdAt },
  });
  for (const [fontName, fileName] of Object.entries(FONT_FILES)) {
    document.registerFont(fontName, resolveFontPath(fileName));
  }

  drawBanner(document, content);
  for (const block of content.blocks) {
    drawBlock(document, block);
  }
  drawFooters(document, content);
  document.end();
  return buffer(document);
}
