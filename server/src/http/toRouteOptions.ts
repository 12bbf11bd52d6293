import type { Endpoint } from '@tandem/core';
import type { RouteOptions } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

/** A route that is registered with these options appears in `Router.endpoints` and in the OpenAPI document. */
export function toRouteOptions(endpoint: Endpoint): Pick<RouteOptions, 'method' | 'url' | 'config'> {
  return { method: endpoint.method, url: endpoint.path, config: { endpoint } };
}
