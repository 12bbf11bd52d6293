import type { FastifyInstance } from 'fastify';
import { ApiError } from './ApiError';

export const MAX_BODY_BYTES = 100 * 1024;
/** Holds a batch of 5,000 rows. */
export const MAX_BACK_OFFICE_BODY_BYTES = 2 * 1024 * 1024;
/** The time to receive one request, which must allow a 10 MB upload on a slow connection. */
export const REQUEST_TIMEOUT_MS = 10 * 60_000;
const MAX_JSON_DEPTH = 16;

/** False for a Buffer or a stream, which a route's own parser can return as the body. */
function isJsonContainer(value: unknown): value is object {
  return Array.isArray(value) || (value instanceof Object && Object.getPrototypeOf(value) === Object.prototype);
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  return (
    isJsonContainer(value) &&
    (maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1)))
  );
}

/** JSON.parse accepts any depth, but JSON.stringify and other recursive code overflow the stack on its result. */
export function addNestingLimit(app: FastifyInstance): void {
  app.addHook('preValidation', (request, _reply, done) => {
    if (exceedsDepth(request.body, MAX_JSON_DEPTH)) {
      throw new ApiError('malformed_request', `body is nested deeper than ${MAX_JSON_DEPTH} levels`);
    }
    done();
  });
}
