import { ERROR_STATUSES, submitClaimEndpoint, type ErrorCode, type HttpRequest } from '@tandem/core';
import { createFakeStorage, writeFile } from '../../dev/device/createFakeStorage';
import { createFakePhone } from '../../dev/device/fakePhone';
import { createReceiptPdf } from '../../dev/device/sampleReceipts';
import { ApiError, UnreachableError } from '../api/ApiError';
import { createOutbox, type Outbox } from './createOutbox';

let outbox: Outbox;

afterEach(() => outbox.stop());

function createApiError(code: ErrorCode) {
  return new ApiError(ERROR_STATUSES[code], { code, message: code });
}

/** By default the API accepts every upload and returns each request's body as the created record. */
async function createTestOutbox() {
  const phone = createFakePhone();
  const { files, ...device } = createFakeStorage(phone).device;
  const storage = await device.openStorage();
  const api = {
    callEndpoint: jest.fn(),
    downloadFile: jest.fn(),
    uploadFile: jest.fn(() => Promise.resolve({})),
    sendRequest: jest.fn(({ body }: HttpRequest) => Promise.resolve(body)),
  };
  outbox = createOutbox({
    storage,
    files,
    api,
    refreshQueries: () => Promise.resolve(),
    isServerReachable: () => true,
  });

  function enqueueClaim(id: string, storageKeys: string[] = []) {
    storageKeys.forEach((path) => writeFile(phone, path, createReceiptPdf()));
    const body = {
      id,
      planId: 'plan',
      type: 'hsa',
      benefitCode: null,
      patientId: null,
      serviceDate: '2026-06-15',
      providerName: 'Clinique Rivière',
      amountCents: 9500,
    } as const;
    return outbox.enqueue({
      id,
      resourceKey: id,
      endpoint: submitClaimEndpoint,
      input: { body: { ...body, attachmentKeys: storageKeys } },
      uploads: storageKeys.map((storageKey) => ({ storageKey, path: storageKey, mime: 'application/pdf' })),
      invalidatedEndpoints: [],
    });
  }

  return { api, storage, enqueueClaim };
}

it('keeps a claim whose 200 response is not that claim', async () => {
  const { api, enqueueClaim } = await createTestOutbox();
  api.sendRequest.mockResolvedValue({ claims: [], nextCursor: null });

  expect(await enqueueClaim('claim')).toMatchObject({ wasSent: true, refusal: null });
});

it('keeps a claim waiting and editable while the upload quota is used up', async () => {
  const { api, enqueueClaim } = await createTestOutbox();
  api.uploadFile.mockRejectedValue(createApiError('rate_limited'));

  expect(await enqueueClaim('claim', ['receipt'])).toMatchObject({ wasSent: false, refusal: null });
});

it('uploads a receipt again when the server deleted it while the next one waited', async () => {
  const { api, enqueueClaim } = await createTestOutbox();
  api.uploadFile.mockResolvedValueOnce({}).mockRejectedValueOnce(new UnreachableError());
  await enqueueClaim('claim', ['first', 'second']);
  api.sendRequest.mockImplementation(({ body }) =>
    api.uploadFile.mock.calls.length > 3 ? Promise.resolve(body) : Promise.reject(createApiError('attachment_missing')),
  );

  await outbox.flush();
  await outbox.flush();

  expect(outbox.hasEntry('claim')).toBe(false);
});

it('refuses a claim whose receipt the server lacks right after its upload', async () => {
  const { api, enqueueClaim } = await createTestOutbox();
  api.sendRequest.mockRejectedValue(createApiError('attachment_missing'));

  expect(await enqueueClaim('claim', ['receipt'])).toMatchObject({ refusal: { code: 'attachment_missing' } });
});

it('keeps sending after the storage failed to save a refusal', async () => {
  const { api, storage, enqueueClaim } = await createTestOutbox();
  api.sendRequest.mockImplementationOnce(() => {
    jest.spyOn(storage, 'set').mockImplementationOnce(() => {
      throw new Error('storage is full');
    });
    return Promise.reject(createApiError('not_found'));
  });
  await enqueueClaim('first');

  expect(await enqueueClaim('second')).toBeUndefined();
});

it("does not bring back an entry that the next session's outbox deleted", async () => {
  const { api, storage, enqueueClaim } = await createTestOutbox();
  api.sendRequest.mockImplementationOnce(() => {
    outbox.stop();
    storage.delete('claim');
    return Promise.reject(createApiError('not_found'));
  });

  await enqueueClaim('claim');

  expect(storage.listKeys()).toEqual([]);
});
