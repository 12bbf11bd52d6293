import { buildHttpRequest, type Endpoint, type EndpointInput, type EndpointResponse } from '@tandem/core';
import * as v from 'valibot';

interface RawRequest {
  method?: string;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

/** Sends each request to the next instance, as a load balancer without session affinity does. */
export class RoundRobinClient {
  bearerToken = '';
  private requestCount = 0;

  constructor(private readonly baseUrls: string[]) {}

  /** Throws unless the response is a 200. */
  async send(path: string, request: RawRequest = {}): Promise<Response> {
    const baseUrl = this.baseUrls[this.requestCount++ % this.baseUrls.length];
    const headers = { authorization: `Bearer ${this.bearerToken}`, ...request.headers };
    const response = await fetch(new URL(path, baseUrl), { ...request, headers });
    if (!response.ok) {
      throw new Error(`${path} returned ${response.status}: ${await response.text()}`);
    }
    return response;
  }

  async call<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): Promise<EndpointResponse<E>> {
    const { method, path, body } = buildHttpRequest(endpoint, input);
    const content =
      body === undefined ? {} : { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
    const response = await this.send(path, { method, ...content });
    return v.parse(endpoint.response, await response.json());
  }

  async download<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): Promise<Buffer> {
    const response = await this.send(buildHttpRequest(endpoint, input).path);
    return Buffer.from(await response.arrayBuffer());
  }
}
