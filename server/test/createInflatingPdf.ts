import { deflateSync } from 'node:zlib';

const CATALOG = '%PDF-1.5\n1 0 obj\n<< /Type /Catalog /Pages 2 0 R >>\nendobj\n';
const OBJECT_OFFSETS = '2 0 3 60 ';
const PAGE_TREE = '<< /Type /Pages /Kids [3 0 R] /Count 1 >>'.padEnd(60);
const PAGE = '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] >>';

function buildStreamObject(objectNo: number, dictionary: string, content: Buffer) {
  const header = `${objectNo} 0 obj\n<< ${dictionary} /Length ${content.length} >>\nstream\n`;
  return Buffer.concat([Buffer.from(header), content, Buffer.from('\nendstream\nendobj\n')]);
}

/** An entry of a cross-reference stream: type 1 gives a byte offset, and type 2 an object stream and an index. */
function buildCrossReference(type: number, location: number, index = 0) {
  const entry = Buffer.from([type, 0, 0, 0, 0, index]);
  entry.writeUInt32BE(location, 1);
  return entry;
}

/** Returns a valid one-page PDF whose compressed object stream is padded with spaces to `inflatedBytes`. */
export function createInflatingPdf(inflatedBytes: number): Buffer {
  const objects = Buffer.alloc(inflatedBytes, ' ');
  objects.write(OBJECT_OFFSETS + PAGE_TREE + PAGE);
  const objectStream = buildStreamObject(
    4,
    `/Type /ObjStm /N 2 /First ${OBJECT_OFFSETS.length} /Filter /FlateDecode`,
    deflateSync(objects, { level: 1 }),
  );
  const crossReferences = Buffer.concat([
    buildCrossReference(0, 0),
    buildCrossReference(1, CATALOG.indexOf('1 0 obj')),
    buildCrossReference(2, 4, 0),
    buildCrossReference(2, 4, 1),
    buildCrossReference(1, CATALOG.length),
  ]);
  return Buffer.concat([
    Buffer.from(CATALOG),
    objectStream,
    buildStreamObject(5, '/Type /XRef /Size 5 /W [1 4 1] /Root 1 0 R', crossReferences),
    Buffer.from(`startxref\n${CATALOG.length + objectStream.length}\n%%EOF\n`),
  ]);
}
