import { submitClaimEndpoint, type HttpRequest } from '@tandem/core';
import { createFakeDevice } from '../../dev/device/createFakeDevice';
import { createFakeStorage, writeFile } from '../../dev/device/createFakeStorage';
import { createFakePhone } from '../../dev/device/fakePhone';
import { createReceiptPdf } from '../../dev/device/sampleReceipts';
import { createApiError, UnreachableError } from '../api/ApiError';
import { createTransport } from '../api/createTransport';
import { createOutbox, type Outbox } from './createOutbox';

let outbox: Outbox;

afterEach(() => outbox.stop());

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

it('keeps a claim waiting and editable while the upload quota is exhausted', async () => {
  const { api, enqueueClaim } = await createTestOutbox();
  api.uploadFile.mockRejectedValue(createApiError('rate_limited', 'test'));

  expect(await enqueueClaim('claim', ['receipt'])).toMatchObject({ wasSent: false, refusal: null });
});

it('uploads a receipt again when the server deleted it while the next one waited', async () => {
  const { api, enqueueClaim } = await createTestOutbox();
  api.uploadFile.mockResolvedValueOnce({}).mockRejectedValueOnce(new UnreachableError('test'));
  await enqueueClaim('claim', ['first', 'second']);
  api.sendRequest.mockImplementation(({ body }) =>
    api.uploadFile.mock.calls.length > 3
      ? Promise.resolve(body)
      : Promise.reject(createApiError('attachment_missing', 'test')),
  );

  await outbox.flush();
  await outbox.flush();

  expect(outbox.findEntry('claim')).toBeUndefined();
});

it('refuses a claim whose receipt the server lacks right after its upload', async () => {
  const { api, enqueueClaim } = await createTestOutbox();
  api.sendRequest.mockRejectedValue(createApiError('attachment_missing', 'test'));

  expect(await enqueueClaim('claim', ['receipt'])).toMatchObject({ refusal: { code: 'attachment_missing' } });
});

it('keeps sending after the storage failed to save a refusal', async () => {
  const { api, storage, enqueueClaim } = await createTestOutbox();
  api.sendRequest.mockImplementationOnce(() => {
    jest.spyOn(storage, 'set').mockImplementationOnce(() => {
      throw new Error('storage is full');
    });
    return Promise.reject(createApiError('not_found', 'test'));
  });
  await enqueueClaim('first');

  expect(await enqueueClaim('second')).toBeUndefined();
});

it("does not restore an entry that the next session's outbox deleted", async () => {
  const { api, storage, enqueueClaim } = await createTestOutbox();
  api.sendRequest.mockImplementationOnce(() => {
    outbox.stop();
    storage.delete('claim');
    return Promise.reject(createApiError('not_found', 'test'));
  });

  await enqueueClaim('claim');

  expect(storage.listKeys()).toEqual([]);
});

describe('Retry-After', () => {
  const RATE_LIMITED_BODY = JSON.stringify({ code: 'rate_limited', message: 'test', retryAfterSeconds: 90 });

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Enqueues a claim whose first attempt gets `response`. */
  async function enqueueWithResponse(response: Response) {
    const { api, enqueueClaim } = await createTestOutbox();
    const device = { ...createFakeDevice().device, fetch: () => Promise.resolve(response) };
    api.sendRequest.mockImplementationOnce((request) => createTransport(device, '').sendRequest(request, {}));
    await enqueueClaim('claim');
    return api;
  }

  it.each([
    { status: 429, body: RATE_LIMITED_BODY, retryAfter: '90', expectedDelayMs: 90_000 },
    { status: 503, body: '<html></html>', retryAfter: '120', expectedDelayMs: 120_000 },
    { status: 503, body: '<html></html>', retryAfter: '86400', expectedDelayMs: 900_000 },
    { status: 503, body: '<html></html>', retryAfter: '0', expectedDelayMs: 2000 },
    { status: 503, body: '<html></html>', retryAfter: 'Fri, 01 Jan 2100 00:00:00 GMT', expectedDelayMs: 2000 },
  ])('retries $expectedDelayMs ms after a $status with the value $retryAfter', async (testCase) => {
    const { status, body, retryAfter, expectedDelayMs } = testCase;
    const api = await enqueueWithResponse(new Response(body, { status, headers: { 'Retry-After': retryAfter } }));

    await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
    expect(api.sendRequest).toHaveBeenCalledTimes(1);

    await jest.advanceTimersByTimeAsync(1);
    expect(api.sendRequest).toHaveBeenCalledTimes(2);
  });

  it('does not delay an explicit flush', async () => {
    await enqueueWithResponse(new Response(RATE_LIMITED_BODY, { status: 429 }));

    await outbox.flush();

    expect(outbox.findEntry('claim')).toBeUndefined();
  });
});
