import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { getPort } from '@tandem/server/dev/getPort';
import type { ServerProcess } from '@tandem/server/dev/production/startServerProcess';
import type { Random } from './createRandom';

/** `lateRequest` answers 502 and forwards the request afterwards, so that it races with its own retry. */
const NETWORK_FAULTS = ['droppedRequest', 'droppedResponse', 'delay', 'badGateway', 'lateRequest'] as const;
const FAULT_PCT = 20;
const MAX_DELAY_MS = 400;

interface ProxyOptions {
  getServer: () => ServerProcess;
  random: Random;
  countEvent: (name: string) => void;
}

interface ServerResult {
  status: number;
  body: string;
}

const BAD_GATEWAY: ServerResult = { status: 502, body: '<html><h1>502 Bad Gateway</h1></html>' };

/** An HTTP proxy on 127.0.0.1 that applies one network fault to FAULT_PCT of the requests. */
export async function startFaultProxy({ getServer, random, countEvent }: ProxyOptions): Promise<{
  url: string;
  close: () => void;
}> {
  async function forwardRequest(request: IncomingMessage, body: Uint8Array<ArrayBuffer>): Promise<ServerResult> {
    const server = getServer();
    // Another process may have taken the port of a server that has exited.
    if (server.hasExited()) {
      return BAD_GATEWAY;
    }
    const { authorization = '', 'content-type': contentType } = request.headers;
    const content = contentType === undefined ? {} : { body, headers: { authorization, 'content-type': contentType } };
    const response = await fetch(`${server.url}${request.url ?? ''}`, {
      method: request.method,
      headers: { authorization },
      ...content,
    });
    countEvent(`status ${response.status}`);
    return { status: response.status, body: await response.text() };
  }

  /** Resolves `undefined` to close the connection without a response. */
  async function getResult(request: IncomingMessage): Promise<ServerResult | undefined> {
    const body = new Uint8Array(await buffer(request));
    const forward = (): Promise<ServerResult> => forwardRequest(request, body).catch(() => BAD_GATEWAY);
    const forwardLater = (): Promise<ServerResult> => setTimeout(random.getInteger(0, MAX_DELAY_MS)).then(forward);
    const fault = random.isBelowPct(FAULT_PCT)
      ? NETWORK_FAULTS[random.getInteger(0, NETWORK_FAULTS.length - 1)]
      : undefined;
    countEvent(fault ?? 'unaffectedRequest');
    switch (fault) {
      case undefined:
        return forward();
      case 'droppedRequest':
        return undefined;
      case 'droppedResponse':
        await forward();
        return undefined;
      case 'delay':
        return forwardLater();
      case 'badGateway':
        return BAD_GATEWAY;
      case 'lateRequest':
        void forwardLater();
        return BAD_GATEWAY;
    }
  }

  function respond(request: IncomingMessage, response: ServerResponse): void {
    void getResult(request).then(
      (result) => (result ? response.writeHead(result.status).end(result.body) : response.destroy()),
      () => response.destroy(),
    );
  }

  const proxy = createServer(respond);
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${getPort(proxy)}`,
    close: () => proxy.close().closeAllConnections(),
  };
}
