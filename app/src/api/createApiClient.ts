import {
  buildHttpRequest,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type HttpRequest,
} from '@tandem/core';
import * as v from 'valibot';
import type { TransferRequest, Transport } from './createTransport';

/** Runs `send` with the headers that authenticate a request. */
export type Authorize = (send: (headers: Record<string, string>) => Promise<unknown>) => Promise<unknown>;

export interface ApiClient {
  callEndpoint<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options?: { timeoutMs: number },
  ): Promise<EndpointResponse<E>>;
  sendRequest(request: HttpRequest): Promise<unknown>;
  uploadFile(transfer: TransferRequest, mime: string): Promise<unknown>;
  downloadFile(transfer: TransferRequest): Promise<unknown>;
}

/** Without `authorize`, the client can call only public endpoints. */
export function createApiClient(transport: Transport, authorize: Authorize = (send) => send({})): ApiClient {
  return {
    async callEndpoint(endpoint, input, options) {
      const request = buildHttpRequest(endpoint, input);
      const json = await authorize((headers) => transport.sendRequest(request, headers, options?.timeoutMs));
      return v.parse(endpoint.response, json);
    },
    sendRequest: (request) => authorize((headers) => transport.sendRequest(request, headers)),
    uploadFile: (transfer, mime) =>
      authorize((headers) => transport.uploadFile(transfer, { ...headers, 'Content-Type': mime })),
    downloadFile: (transfer) => authorize((headers) => transport.downloadFile(transfer, headers)),
  };
}
