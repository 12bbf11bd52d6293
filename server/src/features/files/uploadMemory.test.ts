import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { buildFilePath, buildReceiptKey, MAX_ATTACHMENT_BYTES } from '@tandem/core';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { createFileVolume } from '../../../dev/production/createFileVolume';
import { createServerBuild } from '../../../dev/production/createServerBuild';
import { startServerProcess } from '../../../dev/production/startServerProcess';
import { createInflatingPdf } from '../../../test/createInflatingPdf';
import { createTestMember } from '../../../test/createTestMember';
import { createTestServer } from '../../../test/createTestServer';
import { createTestImage } from '../../../test/testClaims';
import { MAX_BASELINE_JPEG_PIXEL_COUNT, MAX_OTHER_PIXEL_COUNT, MAX_SIDE_PIXELS } from './reencodeImage';

const MEBIBYTE = 1024 * 1024;
const MAX_RSS_MEBIBYTES = 512;

const testServer = await createTestServer();
const member = await createTestMember(testServer);
// These sign up before the server process starts, whose worker would take their email jobs.
const otherMembers: (typeof member)[] = [];
for (let index = 0; index < 5; index += 1) {
  otherMembers.push(await createTestMember(testServer));
}
const fileVolume = await createFileVolume();
const build = await createServerBuild();
const server = await startServerProcess(build.mainPath, {
  databaseUrl: testServer.dependencies.database.ownerPool.options.connectionString ?? '',
  smtpUrl: testServer.inbox.url,
  fileDirectory: fileVolume.directory,
});

afterAll(async () => {
  await server.kill();
  await Promise.all([fileVolume.delete(), build.delete()]);
});

function buildUpload({ memberId, accessToken }: typeof member) {
  return {
    url: server.url + buildFilePath(buildReceiptKey(memberId, randomUUID())),
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'image/jpeg' },
  };
}

async function readPeakRssMebibytes() {
  const status = await readFile(`/proc/${String(server.processId)}/status`, 'utf8');
  return Math.round(Number(/VmHWM:\s+(\d+) kB/.exec(status)?.[1]) / 1024);
}

/** Streams 1 GB until the server answers or closes the connection. */
async function uploadGigabyte(sizeHeaders: Record<string, string>) {
  const { url, headers } = buildUpload(member);
  const request = createRequest(url, { method: 'PUT', headers: { ...headers, ...sizeHeaders } });
  const body = Readable.from(Array<Buffer>(1024).fill(Buffer.alloc(MEBIBYTE)));
  body.pipe(request);
  const outcome = await new Promise<string>((resolve) => {
    request.on('response', ({ statusCode }: IncomingMessage) => resolve(String(statusCode)));
    request.on('error', (error: NodeJS.ErrnoException) => resolve(error.code ?? ''));
  });
  const sentMebibytes = (request.socket?.bytesWritten ?? 0) / MEBIBYTE;
  request.destroy();
  return { outcome, sentMebibytes };
}

/** The orientation makes the server rotate the image. */
function createLargeImage(pixelCount: number, width = Math.floor(Math.sqrt(pixelCount))) {
  const create = { width, height: Math.floor(pixelCount / width), channels: 4, background: '#FDFCF880' } as const;
  return sharp({ create }).withMetadata({ orientation: 6 });
}

/** Pads `content` to the size limit: a decoder ignores the bytes that follow a file. */
async function sendUpload(content: Buffer, uploader = member) {
  const body = Buffer.concat([content], MAX_ATTACHMENT_BYTES);
  const { url, headers } = buildUpload(uploader);
  const response = await fetch(url, { method: 'PUT', headers, body });
  return { status: response.status, body: await response.json() };
}

// The peak is read from /proc.
describe.runIf(process.platform === 'linux')('the server process stays under 512 MB', { timeout: 180_000 }, () => {
  it.each<Record<string, string>>([{ 'content-length': String(1024 * MEBIBYTE) }, { 'transfer-encoding': 'chunked' }])(
    'while it refuses a 1 GB upload with %j',
    async (headers) => {
      const { outcome, sentMebibytes } = await uploadGigabyte(headers);

      // The server closes the connection after its 413, which a sender that is still writing can notice first.
      expect(['413', 'EPIPE', 'ECONNRESET']).toContain(outcome);
      expect(sentMebibytes).toBeLessThan(100);
      expect(await readPeakRssMebibytes()).toBeLessThan(MAX_RSS_MEBIBYTES);
    },
  );

  it('while it refuses an image of 100 million pixels', async () => {
    const image = await createTestImage(10_000, 10_000).jpeg({ optimiseCoding: false }).toBuffer();

    expect(await sendUpload(image)).toMatchObject({ body: { code: 'file_too_many_pixels' } });
    expect(await readPeakRssMebibytes()).toBeLessThan(MAX_RSS_MEBIBYTES);
  });

  it('while it refuses a small PDF that inflates to 300 MB', async () => {
    const response = await sendUpload(createInflatingPdf(300 * MEBIBYTE));

    expect(response.body).toEqual({ code: 'file_corrupt', message: 'PDF does not parse (limitExceeded)' });
    expect(await readPeakRssMebibytes()).toBeLessThan(MAX_RSS_MEBIBYTES);
  });

  it('while it accepts a PDF of 10 MB', async () => {
    expect(await sendUpload(createInflatingPdf(MEBIBYTE))).toMatchObject({ status: 200 });
    expect(await readPeakRssMebibytes()).toBeLessThan(MAX_RSS_MEBIBYTES);
  });

  it('while it accepts the largest image of each kind at once', async ({ annotate }) => {
    const jpegOptions = { chromaSubsampling: '4:4:4', optimiseCoding: false };
    const interlacedOptions = { compressionLevel: 1, progressive: true };
    const images = await Promise.all([
      createLargeImage(MAX_BASELINE_JPEG_PIXEL_COUNT).jpeg(jpegOptions).toBuffer(),
      createLargeImage(MAX_OTHER_PIXEL_COUNT)
        .jpeg({ ...jpegOptions, progressive: true })
        .toBuffer(),
      createLargeImage(MAX_OTHER_PIXEL_COUNT, MAX_SIDE_PIXELS).png({ compressionLevel: 1 }).toBuffer(),
      createLargeImage(MAX_OTHER_PIXEL_COUNT).png(interlacedOptions).toBuffer(),
      createLargeImage(MAX_OTHER_PIXEL_COUNT / 2)
        .toColourspace('rgb16')
        .png(interlacedOptions)
        .toBuffer(),
    ]);

    const responses = await Promise.all(images.map((image, index) => sendUpload(image, otherMembers[index])));

    await annotate(`peak RSS: ${await readPeakRssMebibytes()} MB`);
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
    expect(await readPeakRssMebibytes()).toBeLessThan(MAX_RSS_MEBIBYTES);
  });
});
