import { extractText } from 'unpdf';

/** Returns each page's text, with every run of white space as one space. */
export async function extractPdfText(pdf: Buffer): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}
