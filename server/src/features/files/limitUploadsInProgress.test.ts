import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { MAX_ATTACHMENT_BYTES } from '@tandem/core';
import Fastify from 'fastify';
import { expect, it, onTestFinished, vi } from 'vitest';
import { handleError } from '../../http/handleError';
import { limitUploadsInProgress } from './limitUploadsInProgress';

const LARGEST_BODY_HEADERS = { 'content-length': String(MAX_ATTACHMENT_BYTES) };
const CHUNKED_BODY_HEADERS = { 'transfer-encoding': 'chunked' };

/** Starts a server with an upload in progress for members 0 to 4, whose handlers return once `finishHandlers` is called. */
async function startFiveUploads(headers: Record<string, string>, body?: string) {
  const app = Fastify({ bodyLimit: MAX_ATTACHMENT_BYTES, forceCloseConnections: true });
  const handlerController = new AbortController();
  const counts = { accepted: 0, handled: 0, closed: 0 };
  app.setErrorHandler(handleError);
  limitUploadsInProgress(app, (request) => Promise.resolve(request.headers.authorization ?? ''));
  app.addHook('onRequest', (_request, reply, done) => {
    counts.accepted += 1;
    reply.raw.on('close', () => (counts.closed += 1));
    done();
  });
  app.put('/small', () => ({}));
  app.put('/held', async () => {
    counts.handled += 1;
    await once(handlerController.signal, 'abort');
    return {};
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());

  const requests = Array.from({ length: 5 }, (_value, index) =>
    createHttpRequest(`${url}/held`, {
      method: 'PUT',
      headers: { 'content-type': 'text/plain', authorization: `member ${index}`, ...headers },
    })
      // Destroying a request emits an error.
      .on('error', () => undefined),
  );
  requests.forEach((request) => (body === undefined ? request.flushHeaders() : request.end(body)));
  await vi.waitUntil(() => (body === undefined ? counts.accepted : counts.handled) === 5, 10_000);

  return {
    sendSmallUpload: (authorization = 'member 5') =>
      fetch(`${url}/small`, { method: 'PUT', headers: { authorization }, body: 'receipt' }),
    finishHandlers: () => handlerController.abort(),
    disconnectClients: async () => {
      requests.forEach((request) => request.destroy());
      await vi.waitUntil(() => counts.closed === 5, 10_000);
    },
  };
}

it.each<Record<string, string>>([LARGEST_BODY_HEADERS, CHUNKED_BODY_HEADERS])(
  'returns 429 with Retry-After during five uploads with %j',
  async (headers) => {
    const { sendSmallUpload } = await startFiveUploads(headers);

    const response = await sendSmallUpload();

    expect([response.status, response.headers.get('retry-after')]).toEqual([429, '5']);
  },
);

it('accepts an upload during five smaller ones', async () => {
  const { sendSmallUpload } = await startFiveUploads({ 'content-length': '2000000' });

  expect(await sendSmallUpload()).toMatchObject({ status: 200 });
});

it("returns 429 when one member's uploads in progress total 20 MB", async () => {
  const { sendSmallUpload } = await startFiveUploads({ 'content-length': '4194304', authorization: 'member 0' });

  expect(await sendSmallUpload('member 0')).toMatchObject({ status: 429 });
});

it('releases the uploads whose clients disconnect before the end of the body', async () => {
  const { sendSmallUpload, disconnectClients } = await startFiveUploads(LARGEST_BODY_HEADERS);

  await disconnectClients();

  expect(await sendSmallUpload()).toMatchObject({ status: 200 });
});

it('counts the uploads of disconnected clients while their handlers run', async () => {
  const { sendSmallUpload, disconnectClients } = await startFiveUploads(CHUNKED_BODY_HEADERS, 'receipt');

  await disconnectClients();

  expect(await sendSmallUpload()).toMatchObject({ status: 429 });
});

it('releases the uploads of disconnected clients once their handlers return', async () => {
  const { sendSmallUpload, disconnectClients, finishHandlers } = await startFiveUploads(
    CHUNKED_BODY_HEADERS,
    'receipt',
  );
  await disconnectClients();

  finishHandlers();

  expect(await sendSmallUpload()).toMatchObject({ status: 200 });
});
