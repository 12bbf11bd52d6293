import * as v from 'valibot';

export const HTTP_METHODS = ['GET', 'POST', 'PUT', 'DELETE'] as const;

type FieldsSchema = v.GenericSchema<Record<string, unknown>>;

/** One method and path. The server validates and documents a route from it, and clients derive their types from it. */
export interface Endpoint {
  method: (typeof HTTP_METHODS)[number];
  /** Path parameters are written `:name`. */
  path: string;
  access: 'public' | 'member' | 'backOffice';
  summary: string;
  params?: FieldsSchema;
  query?: FieldsSchema;
  body?: v.GenericSchema;
  /** For a request that carries raw bytes instead of JSON. With `text/csv`, `body` receives the decoded text. */
  requestMediaTypes?: readonly string[];
  response: v.GenericSchema;
  /** For a response that is not JSON; `response` is then `v.never()`. */
  responseMediaTypes?: readonly string[];
  /** Records a back-office read in the audit log, which records every write. */
  isAudited?: boolean;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes: the parts that `E` declares, before validation. */
export type EndpointInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: E[Part] extends v.GenericSchema ? v.InferInput<E[Part]> : never;
};

/** What a route handler receives: the parts that `E` declares, after validation. */
export type EndpointRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: E[Part] extends v.GenericSchema ? v.InferOutput<E[Part]> : never;
};

export type EndpointResponse<E extends Endpoint> = v.InferOutput<E['response']>;

export const emptyResponseSchema = v.object({});

/** A request as plain data, so that it can be stored and sent later. */
export const httpRequestSchema = v.object({
  method: v.picklist(HTTP_METHODS),
  path: v.string(),
  body: v.optional(v.unknown()),
});

export type HttpRequest = v.InferOutput<typeof httpRequestSchema>;

type UrlValues = Record<string, string | number | boolean | undefined>;

export function buildHttpRequest<E extends Endpoint>(endpoint: E, input: EndpointInput<E>): HttpRequest {
  // TypeScript cannot resolve the mapped type while E is generic.
  const { params = {}, query = {}, body } = input as { params?: UrlValues; query?: UrlValues; body?: unknown };
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(params[name])));
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`]))
    .join('&');
  return { method: endpoint.method, path: queryString === '' ? path : `${path}?${queryString}`, body };
}
