import {
  buildFilePath,
  buildHttpRequest,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@tandem/core';
import type { ImportEndpoint } from '@tandem/core/back-office';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import * as v from 'valibot';

export interface ApiResponse {
  status: number;
  body: unknown;
}

/** Calls the server's routes in process, without a socket. Tests and the demo data use it. */
export class ApiClient {
  constructor(
    private readonly app: FastifyInstance,
    private readonly bearerToken?: string,
  ) {}

  withToken(bearerToken: string): ApiClient {
    return new ApiClient(this.app, bearerToken);
  }

  /** Returns the response whatever its status. Use it for a request that should be refused. */
  async send<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): Promise<ApiResponse> {
    const { method, path, body } = buildHttpRequest(endpoint, input);
    const content =
      body === undefined ? {} : { payload: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
    const response = await this.inject({ method, url: path, ...content });
    return { status: response.statusCode, body: response.json() };
  }

  /** Returns the typed response body, and throws when the request is refused. */
  async call<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): Promise<EndpointResponse<E>> {
    const { status, body } = await this.send(endpoint, input);
    if (status !== 200) {
      throw new Error(`${endpoint.method} ${endpoint.path} returned ${status}: ${JSON.stringify(body)}`);
    }
    return v.parse(endpoint.response, body);
  }

  async upload(storageKey: string, content: Buffer, contentType = 'image/jpeg'): Promise<ApiResponse> {
    const headers = { 'content-type': contentType };
    const response = await this.inject({ method: 'PUT', url: buildFilePath(storageKey), headers, payload: content });
    return { status: response.statusCode, body: response.json() };
  }

  async importCsv(
    endpoint: ImportEndpoint,
    content: string | Buffer,
    query: Record<string, string> = {},
    contentType = 'text/csv',
  ): Promise<ApiResponse> {
    const headers = { 'content-type': contentType };
    const response = await this.inject({ method: 'POST', url: endpoint.path, query, headers, payload: content });
    return { status: response.statusCode, body: response.json() };
  }

  download(path: string): Promise<LightMyRequestResponse> {
    return this.inject({ method: 'GET', url: path });
  }

  inject(options: InjectOptions): Promise<LightMyRequestResponse> {
    const authorization = this.bearerToken === undefined ? {} : { authorization: `Bearer ${this.bearerToken}` };
    return this.app.inject({ ...options, headers: { ...authorization, ...options.headers } });
  }
}
