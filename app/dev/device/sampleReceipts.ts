import type { AttachmentMimeType } from '@tandem/core';
import type { FakeFile } from './fakePhone';
import receiptPhoto from './receiptPhoto.json';

export interface PickableFile extends FakeFile {
  mime: AttachmentMimeType;
  /** Overrides the size that the picker reports, so that an oversized file needs no large content. */
  sizeBytes?: number;
}

/** Returns a JPEG of a fictional receipt. A comment segment makes the bytes of each one unique. */
export function createReceiptPhoto(): PickableFile {
  const jpeg = atob(receiptPhoto.base64);
  const comment = crypto.randomUUID();
  const commentSegment = `\xff\xfe\x00${String.fromCharCode(comment.length + 2)}${comment}`;
  return { mime: 'image/jpeg', base64: btoa(jpeg.slice(0, 2) + commentSegment + jpeg.slice(2)) };
}

/** Returns a one-page PDF of a fictional receipt with a unique number. */
export function createReceiptPdf(): PickableFile {
  const content = [
    'BT /F1 26 Tf 72 700 Td (Clinique Exemple) Tj /F1 14 Tf',
    `0 -32 Td (Sample receipt ${crypto.randomUUID().slice(0, 8)}) Tj`,
    '0 -64 Td (Professional services, paid in full) Tj ET',
    '72 640 468 1 re f',
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return { mime: 'application/pdf', base64: btoa(body + crossReferences + trailer) };
}
