import { errorResponseSchema, type HttpRequest } from '@tandem/core';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import type { Device, FileTransfer, HttpResult } from '../device/Device';
import { ApiError, UnreachableError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

type Headers = Record<string, string>;

export interface TransferRequest extends Pick<FileTransfer, 'path' | 'onProgress'> {
  urlPath: string;
}

/** HTTP to the API. Each method rejects with `ApiError` or `UnreachableError`. */
export interface Transport {
  /** Whether the latest request reached the server. */
  reachability: StoreApi<{ isReachable: boolean }>;
  sendRequest(request: HttpRequest, headers: Headers, timeoutMs?: number): Promise<unknown>;
  uploadFile(transfer: TransferRequest, headers: Headers): Promise<unknown>;
  downloadFile(transfer: TransferRequest, headers: Headers): Promise<unknown>;
}

/** Ignores the header's date form, because the phone's clock can be wrong. */
function parseRetryAfterSeconds(header: string | null | undefined): number | undefined {
  return header && /^\d+$/.test(header) ? Number(header) : undefined;
}

/** Proxies and captive portals respond with other content, which makes this throw something other than `ApiError`. */
function parseResult({ status, body, retryAfter }: HttpResult): unknown {
  if (status < 400) {
    return JSON.parse(body);
  }
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), errorResponseSchema), body);
  throw result.success
    ? new ApiError(status, result.output)
    : new UnreachableError(`response with status ${status} is not an API error`, parseRetryAfterSeconds(retryAfter));
}

export function createTransport(device: Device, apiUrl: string): Transport {
  const reachability = createStore(() => ({ isReachable: true }));

  async function trackReachability(urlPath: string, response: Promise<unknown>): Promise<unknown> {
    try {
      const json = await response;
      reachability.setState({ isReachable: true });
      return json;
    } catch (error) {
      reachability.setState({ isReachable: error instanceof ApiError });
      throw error instanceof ApiError || error instanceof UnreachableError
        ? error
        : new UnreachableError(`no API response for ${urlPath}: ${String(error)}`);
    }
  }

  async function fetchResult(request: HttpRequest, headers: Headers, timeoutMs: number): Promise<HttpResult> {
    const abortController = new AbortController();
    const timeout = setTimeout(() => abortController.abort(), timeoutMs);
    const hasBody = request.body !== undefined;
    try {
      const response = await device.fetch(apiUrl + request.path, {
        method: request.method,
        headers: hasBody ? { ...headers, 'Content-Type': 'application/json' } : headers,
        body: hasBody ? JSON.stringify(request.body) : undefined,
        signal: abortController.signal,
      });
      return { status: response.status, body: await response.text(), retryAfter: response.headers.get('Retry-After') };
    } finally {
      clearTimeout(timeout);
    }
  }

  function buildFileTransfer({ urlPath, ...transfer }: TransferRequest, headers: Headers): FileTransfer {
    return { ...transfer, url: apiUrl + urlPath, headers, inactivityTimeoutMs: REQUEST_TIMEOUT_MS };
  }

  return {
    reachability,
    sendRequest(request, headers, timeoutMs = REQUEST_TIMEOUT_MS) {
      return trackReachability(request.path, fetchResult(request, headers, timeoutMs).then(parseResult));
    },
    uploadFile(transfer, headers) {
      const response = device.uploadFile(buildFileTransfer(transfer, headers)).then(parseResult);
      return trackReachability(transfer.urlPath, response);
    },
    downloadFile(transfer, headers) {
      const response = device
        .downloadFile(buildFileTransfer(transfer, headers))
        .then((result) => (result.status === 200 ? undefined : parseResult(result)));
      return trackReachability(transfer.urlPath, response);
    },
  };
}
