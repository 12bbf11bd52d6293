import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import {
  buildFilePath,
  buildReceiptKey,
  linkPlanEndpoint,
  MAX_ATTACHMENT_BYTES,
  submitClaimEndpoint,
} from '@tandem/core';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { uploadReceipt } from '../../../dev/uploadReceipt';
import { createInsuredMember } from '../../../test/createInsuredMember';
import { createTestMember } from '../../../test/createTestMember';
import { createTestServer } from '../../../test/createTestServer';
import { buildClaimRequest, createTestImage, submitTestClaim, uploadTestReceipt } from '../../../test/testClaims';
import { runJob } from '../../jobs/Job';
import { deleteUnattachedFilesJob } from './deleteUnattachedFilesJob';

const server = await createTestServer();
const member = await createInsuredMember(server);
const otherMember = await createTestMember(server);

function createPdf(options: PDFKit.PDFDocumentOptions = {}) {
  const document = new PDFDocument(options);
  document.text('Receipt').end();
  return buffer(document);
}

const JPEG = await createTestImage(600, 400).jpeg().toBuffer();
const PNG = await createTestImage().png().toBuffer();
const PDF = await createPdf();
const HEIC = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
const PDF_WITH_USER_PASSWORD = await createPdf({ userPassword: 'secret' });
const PDF_WITH_OWNER_PASSWORD = await createPdf({ ownerPassword: 'secret' });

function buildNewKey() {
  return buildReceiptKey(member.memberId, randomUUID());
}

/** Returns a small JPEG whose frame header declares another size. */
async function createJpegDeclaring(width: number, height: number, isProgressive: boolean) {
  const content = await createTestImage().jpeg({ progressive: isProgressive }).toBuffer();
  const frameHeaderOffset = content.indexOf(Buffer.from([0xff, isProgressive ? 0xc2 : 0xc0]));
  content.writeUInt16BE(height, frameHeaderOffset + 5);
  content.writeUInt16BE(width, frameHeaderOffset + 7);
  return content;
}

async function downloadStoredImage(original: Buffer) {
  const response = await member.client.download(buildFilePath(await uploadReceipt(member, original)));
  return sharp(response.rawPayload).metadata();
}

describe('PUT /files/{key}', () => {
  it.each([
    { description: 'a JPEG', content: JPEG, mime: 'image/jpeg' },
    { description: 'a PNG', content: PNG, mime: 'image/png' },
    { description: 'a PDF', content: PDF, mime: 'application/pdf' },
    { description: 'a PDF that opens without its password', content: PDF_WITH_OWNER_PASSWORD, mime: 'application/pdf' },
  ])('recognizes $description by its content', async ({ content, mime }) => {
    expect(await member.client.upload(buildNewKey(), content, 'text/plain')).toMatchObject({
      status: 200,
      body: { mime },
    });
  });

  it.each([
    { description: 'HEIC bytes', content: HEIC, code: 'file_type_unsupported' },
    { description: 'an empty file', content: Buffer.alloc(0), code: 'file_empty' },
    { description: 'a JPEG cut in its header', content: JPEG.subarray(0, 20), code: 'file_corrupt' },
    { description: 'a JPEG cut in its pixels', content: JPEG.subarray(0, JPEG.length - 500), code: 'file_corrupt' },
    { description: 'a truncated PDF', content: PDF.subarray(0, PDF.length - 100), code: 'file_corrupt' },
    { description: 'a PDF without pages', content: Buffer.from('%PDF-1.4\n%%EOF'), code: 'file_corrupt' },
    { description: 'a PDF that needs a password', content: PDF_WITH_USER_PASSWORD, code: 'file_password_protected' },
    { description: 'more than 10 MB', content: Buffer.alloc(MAX_ATTACHMENT_BYTES + 1), code: 'payload_too_large' },
  ])('refuses $description with $code', async ({ content, code }) => {
    expect(await member.client.upload(buildNewKey(), content)).toMatchObject({ body: { code } });
  });

  it.each([
    { description: 'more than 70 million pixels', width: 10_000, height: 10_000, isProgressive: false },
    { description: 'more than 13 million progressive pixels', width: 4000, height: 4000, isProgressive: true },
    { description: 'a side of more than 16,384 pixels', width: 20_000, height: 10, isProgressive: false },
  ])('refuses an image with $description', async ({ width, height, isProgressive }) => {
    const content = await createJpegDeclaring(width, height, isProgressive);

    expect(await member.client.upload(buildNewKey(), content)).toMatchObject({
      body: { code: 'file_too_many_pixels' },
    });
  });

  it('stores a photo upright', async () => {
    const photo = await createTestImage(60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await downloadStoredImage(photo)).toMatchObject({ width: 40, height: 60 });
  });

  it('stores no GPS position', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '46/1 48/1 0/1' };
    const photo = await createTestImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();

    expect((await downloadStoredImage(photo)).exif).toBeUndefined();
  });

  it('accepts concurrent uploads of the same bytes', async () => {
    const storageKey = buildNewKey();

    const responses = await Promise.all([1, 2, 3].map(() => member.client.upload(storageKey, JPEG)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  it.each([
    { description: 'the same', leftoverContent: PDF },
    { description: 'other', leftoverContent: PDF_WITH_OWNER_PASSWORD },
  ])('stores a file after a killed server left $description content without a row', async ({ leftoverContent }) => {
    const storageKey = buildNewKey();
    await server.dependencies.fileStore.create(storageKey, leftoverContent);

    await member.client.upload(storageKey, PDF);

    expect((await member.client.download(buildFilePath(storageKey))).rawPayload).toEqual(PDF);
  });

  it('stores a file whose first upload was disconnected in its body', async () => {
    const storageKey = buildNewKey();
    const { app } = server.restart().server;
    onTestFinished(() => app.close());
    const request = createHttpRequest((await app.listen({ host: '127.0.0.1', port: 0 })) + buildFilePath(storageKey), {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${member.accessToken}`,
        'content-type': 'image/jpeg',
        'content-length': JPEG.length,
      },
    });
    request.write(JPEG.subarray(0, JPEG.length - 1));
    await once(app.server, 'request');
    await once(request.destroy(), 'error');

    expect(await member.client.upload(storageKey, JPEG)).toMatchObject({ status: 200 });
  });

  it('never replaces the content of a key', async () => {
    const storageKey = await uploadReceipt(member, PDF);

    const response = await member.client.upload(storageKey, JPEG);

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
    expect((await member.client.download(buildFilePath(storageKey))).rawPayload).toEqual(PDF);
  });

  it.each([
    ['..', `members/${member.memberId}/receipts/../../${otherMember.memberId}/receipts/${randomUUID()}`],
    ['an encoded ..', `members/${member.memberId}/receipts/..%2F${randomUUID()}`],
    ['an encoded slash', `members/${member.memberId}/receipts%2F${randomUUID()}`],
    ["another member's id", buildReceiptKey(otherMember.memberId, randomUUID())],
  ])('refuses a key with %s', async (_description, storageKey) => {
    expect(await member.client.upload(storageKey, JPEG)).toMatchObject({
      status: 403,
      body: { code: 'file_key_invalid' },
    });
  });

  it('refuses a request without a token', async () => {
    expect(await server.client.upload(buildNewKey(), JPEG)).toMatchObject({ body: { code: 'unauthenticated' } });
  });
});

describe('GET /files/{key}', () => {
  it("does not serve another member's upload", async () => {
    const storageKey = await uploadTestReceipt(member);

    expect((await otherMember.client.download(buildFilePath(storageKey))).json()).toMatchObject({ code: 'not_found' });
  });

  it("does not serve the receipt of another member's claim", async () => {
    const storageKey = await uploadTestReceipt(member);
    await submitTestClaim(member, { attachmentKeys: [storageKey] });

    expect((await otherMember.client.download(buildFilePath(storageKey))).json()).toMatchObject({ code: 'not_found' });
  });

  it("serves a claim's receipt to the plan's next member instead of its uploader", async () => {
    const [uploader, nextMember] = [await createInsuredMember(server), await createTestMember(server)];
    const storageKey = await uploadTestReceipt(uploader);
    await submitTestClaim(uploader, { attachmentKeys: [storageKey] });
    const { database } = server.dependencies;
    await database.owner.updateTable('plans').set({ memberId: null }).where('id', '=', uploader.planId).execute();

    await nextMember.client.call(linkPlanEndpoint, { body: uploader.numbers });

    expect((await nextMember.client.download(buildFilePath(storageKey))).statusCode).toBe(200);
    expect((await uploader.client.download(buildFilePath(storageKey))).statusCode).toBe(404);
  });
});

describe('GET /back-office/files/{key}', () => {
  it('serves a receipt to the back office', async () => {
    const storageKey = await uploadReceipt(member, PDF);

    expect((await server.backOffice.download(`/back-office/files/${storageKey}`)).rawPayload).toEqual(PDF);
  });

  it("refuses a member's token", async () => {
    const storageKey = await uploadReceipt(member, PDF);

    expect((await member.client.download(`/back-office/files/${storageKey}`)).statusCode).toBe(401);
  });
});

describe('deleteUnattachedFilesJob', () => {
  it('deletes only the uploads that no claim references after 30 days', async () => {
    const [attachedKey, unattachedKey] = [await uploadTestReceipt(member), await uploadTestReceipt(member)];
    await submitTestClaim(member, { attachmentKeys: [attachedKey] });
    server.clock.advance({ days: 31 });

    await runJob(server.dependencies, deleteUnattachedFilesJob, {});
    await server.runJobs();

    expect((await member.client.download(buildFilePath(attachedKey))).statusCode).toBe(200);
    await expect(server.dependencies.fileStore.read(unattachedKey)).rejects.toThrow('ENOENT');
  });

  it('keeps a receipt that is uploaded again before its content is deleted', async () => {
    const storageKey = await uploadReceipt(member, PDF);
    server.clock.advance({ days: 31 });
    await runJob(server.dependencies, deleteUnattachedFilesJob, {});
    await member.client.upload(storageKey, PDF);

    await server.runJobs();

    expect((await member.client.download(buildFilePath(storageKey))).rawPayload).toEqual(PDF);
  });

  it('deletes no content before the deletion of its row has committed', async () => {
    const storageKey = await uploadReceipt(member, PDF);
    server.clock.advance({ days: 31 });

    await runJob(server.dependencies, deleteUnattachedFilesJob, {});

    expect(await server.dependencies.fileStore.read(storageKey)).toEqual(PDF);
  });

  it('lets a draft that was offline for months upload its receipt again', async () => {
    const receipt = await createTestImage().jpeg().toBuffer();
    const request = await buildClaimRequest(member, { attachmentKeys: [await uploadReceipt(member, receipt)] });
    server.clock.advance({ months: 4 });
    await runJob(server.dependencies, deleteUnattachedFilesJob, {});
    const refusal = await member.client.send(submitClaimEndpoint, request);

    await Promise.all(request.body.attachmentKeys.map((storageKey) => member.client.upload(storageKey, receipt)));

    expect(refusal.body).toMatchObject({ code: 'attachment_missing' });
    expect(await member.client.call(submitClaimEndpoint, request)).toMatchObject({ status: 'Submitted' });
  });
});
