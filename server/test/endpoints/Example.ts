import { buildHttpRequest, type Endpoint, type EndpointInput, type ErrorCode } from '@tandem/core';
import { stringify } from 'csv-stringify/sync';
import type { InjectOptions } from 'fastify';
import * as v from 'valibot';
import { DEV_CONFIG } from '../../dev/createLocalDependencies';
import { signPaymentEvent } from '../../dev/signPaymentEvent';
import { PAYMENT_EVENT_PATH } from '../../src/payments/PaymentEvent';

/** A request that passes validation. The body of a CSV endpoint is one row, by column name. */
export interface Example {
  endpoint: Endpoint;
  input: object;
  /** The body of an upload. */
  content?: Buffer;
  /** For an example that the operation refuses although it is well formed. */
  refusalCode?: ErrorCode;
}

export function createExample<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: Pick<Example, 'content' | 'refusalCode'> = {},
): Example {
  return { endpoint, input, ...options };
}

/** Replaces `text` wherever it occurs in the JSON form of `input`. */
export function replaceText(input: object, text: string, replacement: string): object {
  return v.parse(v.record(v.string(), v.unknown()), JSON.parse(JSON.stringify(input).replaceAll(text, replacement)));
}

/** `encodeURIComponent` throws on a lone surrogate, so U+FFFD takes its place until the URL is encoded. */
function buildRequest({ endpoint, input }: Example): { url: string; body: unknown } {
  // Without its schemas, an endpoint takes input of any shape.
  const { params, query, body, ...route } = endpoint;
  const wellFormedInput = replaceText(input, '\\ud800', '\ufffd');
  return {
    url: buildHttpRequest(route, wellFormedInput).path.replaceAll('%EF%BF%BD', '%ED%A0%80'),
    body: 'body' in input ? input.body : undefined,
  };
}

export function toInjectOptions(example: Example): InjectOptions {
  const { method, path, requestMediaTypes = [] } = example.endpoint;
  const { url, body } = buildRequest(example);
  if (example.content) {
    return { method, url, headers: { 'content-type': requestMediaTypes[0] }, body: example.content };
  }
  if (body === undefined) {
    return { method, url };
  }
  if (requestMediaTypes.includes('text/csv')) {
    return { method, url, headers: { 'content-type': 'text/csv' }, body: stringify([body], { header: true }) };
  }
  if (path === PAYMENT_EVENT_PATH) {
    return { method, url, ...signPaymentEvent(body, DEV_CONFIG.paymentEventSecret) };
  }
  return { method, url, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
}
