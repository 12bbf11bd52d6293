import { ERROR_STATUSES } from '@tandem/core';
import type { Device } from '../../src/device/Device';
import type { FakePhone } from './fakePhone';
import { matchesRequestPattern, type RequestPattern } from './requestPattern';

interface RecordedRequest {
  method: string;
  url: string;
  /** Absent for a file transfer and for a request without a body. */
  body?: string;
}

/** `send` passes the request on to the server. A rejection reaches the app as a network failure. */
type RequestInterceptor = (send: () => Promise<Response>, request: RecordedRequest) => Promise<Response>;

export interface NetworkControls {
  /** Sets both the reachability of the server and the connectivity that the phone reports. */
  setOnline: (isOnline: boolean) => void;
  setServerReachable: (isServerReachable: boolean) => void;
  setReportedConnected: (isReportedConnected: boolean) => void;
  /** Intercepts matching requests until the returned function is called. The latest matching interceptor wins. */
  interceptRequests: (pattern: RequestPattern, interceptor: RequestInterceptor) => () => void;
  /** Responds instead of the server, as a proxy or a captive portal does, until the returned function is called. */
  respondWithHtml: (pattern: RequestPattern, status: number) => () => void;
  /** Answers with the API's internal error until the returned function is called. */
  failRequests: (pattern: RequestPattern) => () => void;
  /** Keeps matching requests from the server until the returned function is called. */
  holdRequests: (pattern: RequestPattern) => () => void;
  /** The server handles the next matching request, and the app sees a network failure. */
  dropNextResponse: (pattern: RequestPattern) => void;
  /** Lists the requests made while the server was reachable, file transfers included. */
  listRequests: (pattern?: RequestPattern) => RecordedRequest[];
}

type NetworkCapabilities = Pick<Device, 'fetch' | 'subscribeToConnectivity'>;

function createNetworkError(): TypeError {
  return new TypeError('Network request failed');
}

/** An interceptor may never settle, so the abort signal cannot be left to `fetch`. */
function rejectOnAbort(response: Promise<Response>, signal: RequestInit['signal']): Promise<Response> {
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new DOMException('Aborted', 'AbortError')));
    response.then(resolve, reject);
  });
}

export function createFakeNetwork(phone: FakePhone): { device: NetworkCapabilities; controls: NetworkControls } {
  const requests: RecordedRequest[] = [];
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  let interceptions: { pattern: RequestPattern; interceptor: RequestInterceptor }[] = [];

  function assertServerReachable(): void {
    if (!phone.getState().isServerReachable) {
      throw createNetworkError();
    }
  }

  // NetInfo reports every network change, such as from Wi-Fi to cellular, so a value can repeat.
  function setReportedConnected(isReportedConnected: boolean): void {
    phone.setState({ isReportedConnected });
    [...connectivityListeners].forEach((listener) => listener(isReportedConnected));
  }

  async function sendRequest(url: string, init: RequestInit): Promise<Response> {
    assertServerReachable();
    const response = await fetch(url, init);
    assertServerReachable();
    return response;
  }

  function interceptRequests(pattern: RequestPattern, interceptor: RequestInterceptor): () => void {
    const interception = { pattern, interceptor };
    interceptions = [interception, ...interceptions];
    return () => {
      interceptions = interceptions.filter((other) => other !== interception);
    };
  }

  return {
    device: {
      async fetch(url, init) {
        assertServerReachable();
        const body = typeof init.body === 'string' ? init.body : undefined;
        const request = { method: init.method ?? 'GET', url, body };
        requests.push(request);
        const send = (): Promise<Response> => sendRequest(url, init);
        const interception = interceptions.find(({ pattern }) => matchesRequestPattern(request, pattern));
        return interception ? rejectOnAbort(interception.interceptor(send, request), init.signal) : send();
      },
      subscribeToConnectivity(listener) {
        // NetInfo also reports the current state to a new listener.
        listener(phone.getState().isReportedConnected);
        connectivityListeners.add(listener);
        return () => {
          connectivityListeners.delete(listener);
        };
      },
    },
    controls: {
      setOnline(isOnline) {
        phone.setState({ isServerReachable: isOnline });
        setReportedConnected(isOnline);
      },
      setServerReachable: (isServerReachable) => phone.setState({ isServerReachable }),
      setReportedConnected,
      interceptRequests,
      respondWithHtml: (pattern, status) =>
        interceptRequests(pattern, () =>
          Promise.resolve(new Response('<html></html>', { status, headers: { 'Content-Type': 'text/html' } })),
        ),
      failRequests: (pattern) =>
        interceptRequests(pattern, () => {
          const error = { code: 'internal_error', message: `failRequests matched pattern (${pattern})` };
          return Promise.resolve(new Response(JSON.stringify(error), { status: ERROR_STATUSES.internal_error }));
        }),
      holdRequests(pattern) {
        const heldRequests: (() => void)[] = [];
        const stopIntercepting = interceptRequests(pattern, async (send) => {
          await new Promise<void>((resolve) => heldRequests.push(resolve));
          return send();
        });
        return () => {
          stopIntercepting();
          heldRequests.forEach((release) => release());
        };
      },
      dropNextResponse(pattern) {
        const stopIntercepting = interceptRequests(pattern, async (send) => {
          stopIntercepting();
          await (await send()).arrayBuffer();
          throw createNetworkError();
        });
      },
      listRequests: (pattern = '*') => requests.filter((request) => matchesRequestPattern(request, pattern)),
    },
  };
}
