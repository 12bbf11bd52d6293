import { PAGE } from './pdfTheme';

/** Starts a new page unless `height` points fit on the current one, and returns whether it did. */
export function reserveHeight(document: PDFKit.PDFDocument, height: number): boolean {
  if (document.y + height <= PAGE.contentBottom) {
    return false;
  }
  document.addPage();
  return true;
}
