import { describe, expect, it } from 'vitest';
import { extractPdfText } from '../../test/extractPdfText';
import type { PdfBlock } from './PdfBlock';
import { renderPdf } from './renderPdf';

async function renderPages(blocks: PdfBlock[]) {
  const insurer = { name: 'Tandem Life', phone: '1-800-555-0142' };
  const createdAt = new Date('2026-06-15');
  return extractPdfText(await renderPdf({ title: 'Title', subtitle: '', language: 'en', insurer, createdAt, blocks }));
}

describe('renderPdf', () => {
  it('continues a long table on the next page, below its header row', async () => {
    const rows = Array.from({ length: 30 }, (_, index) => [`Row ${index + 1}`]);

    const pages = await renderPages([{ type: 'table', columns: [{ label: 'Description', widthPct: 100 }], rows }]);

    expect(pages[1]).toMatch(/^Description Row \d+ .* Row 30 .* Page 2 of 2$/);
  });

  it('transliterates letters that no embedded font has', async () => {
    const pages = await renderPages([{ type: 'paragraph', text: 'Clinique 北京' }]);

    expect(pages[0]).toContain('Clinique BeiJing');
  });
});
