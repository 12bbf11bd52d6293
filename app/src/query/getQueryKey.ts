import type { Endpoint } from '@tandem/core';

/** Without `requestPath`, the key is a prefix that matches every query of `endpoint`. */
export function getQueryKey(endpoint: Endpoint, requestPath?: string): string[] {
  return requestPath === undefined ? [endpoint.path] : [endpoint.path, requestPath];
}
