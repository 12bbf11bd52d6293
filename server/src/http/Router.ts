import type { Clock, Endpoint, EndpointRequest, EndpointResponse, HttpRequest } from '@tandem/core';
import type { FastifyInstance, FastifyRequest, RouteHandlerMethod, RouteShorthandOptions } from 'fastify';
import * as v from 'valibot';
import type { Database, DatabaseTransaction } from '../db/Database';
import type { MemberCredentials } from '../db/executeMemberQuery';
import { runOwnerTransaction } from '../db/transactions';
import { addCsvRoute } from './addCsvRoute';
import { authenticateBackOffice, authenticateMember, readMemberCredentials, type Session } from './authentication';
import { parseInput } from './parseInput';
import { MAX_BACK_OFFICE_BODY_BYTES } from './requestLimits';
import { sendFile, type DownloadableFile } from './sendFile';
import { toRouteOptions } from './toRouteOptions';

type EndpointWithAccess<Access extends Endpoint['access']> = Endpoint & { access: Access };

/** `now` is read from the clock once per request. */
type Handler<E extends Endpoint, Context, Result = EndpointResponse<E>> = (
  request: EndpointRequest<E> & Context & { now: Date },
) => Promise<Result>;

interface BackOfficeContext {
  /** Bypasses row-level security. */
  transaction: DatabaseTransaction;
}

export interface MemberContext {
  session: Session;
  /** The request before validation, which is what a biometric signature covers. */
  rawRequest: HttpRequest;
}

function parseRequest<E extends Endpoint>(endpoint: E, request: FastifyRequest): EndpointRequest<E> {
  const parts: Record<string, unknown> = {
    params: endpoint.params && parseInput(endpoint.params, request.params, 'params'),
    query: endpoint.query && parseInput(endpoint.query, request.query, 'query'),
    body: endpoint.body && parseInput(endpoint.body, request.body, 'body'),
  };
  // TypeScript cannot resolve the mapped type while E is generic.
  return parts as EndpointRequest<E>;
}

/** Registers routes from endpoint definitions. Each route authenticates, validates, then calls its handler. */
export class Router {
  readonly endpoints: Endpoint[] = [];

  constructor(
    /** For a route that needs its own body parser or response. Register it with `toRouteOptions`. */
    readonly app: FastifyInstance,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    app.addHook('onRoute', ({ method, config }) => {
      // Fastify adds a HEAD route, with the same config, for each GET route.
      if (config?.endpoint?.method === method) {
        this.endpoints.push(config.endpoint);
      }
    });
  }

  addPublicRoute<E extends EndpointWithAccess<'public'>>(endpoint: E, handler: Handler<E, object>): void {
    this.addRoute(endpoint, (request, now) => handler({ ...parseRequest(endpoint, request), now }));
  }

  addMemberRoute<E extends EndpointWithAccess<'member'>>(endpoint: E, handler: Handler<E, MemberContext>): void {
    this.addRoute(endpoint, async (request, now) => {
      const session = await authenticateMember(this.database, request, now);
      const rawRequest = { method: endpoint.method, path: request.url, body: request.body };
      return handler({ ...parseRequest(endpoint, request), session, rawRequest, now });
    });
  }

  /**
   * For a frequent read that is one `executeMemberQuery` call, which verifies `credentials` in the query's own round
   * trip. `handler` returns the response as JSON text, which is sent as it is.
   */
  addMemberQueryRoute<E extends EndpointWithAccess<'member'>>(
    endpoint: E,
    handler: (request: EndpointRequest<E> & { credentials: MemberCredentials }) => Promise<string>,
  ): void {
    this.register(endpoint, async (request, reply) => {
      const credentials = readMemberCredentials(request, this.clock.now());
      const json = await handler({ ...parseRequest(endpoint, request), credentials });
      return reply.type('application/json; charset=utf-8').send(json);
    });
  }

  addMemberFileRoute<E extends EndpointWithAccess<'member'>>(
    endpoint: E,
    handler: Handler<E, { session: Session }, DownloadableFile>,
  ): void {
    this.register(endpoint, async (request, reply) => {
      const now = this.clock.now();
      const session = await authenticateMember(this.database, request, now);
      return sendFile(reply, await handler({ ...parseRequest(endpoint, request), session, now }));
    });
  }

  addBackOfficeRoute<E extends EndpointWithAccess<'backOffice'>>(
    endpoint: E,
    handler: Handler<E, BackOfficeContext>,
  ): void {
    this.addRoute(endpoint, (request) => this.runBackOfficeRequest(endpoint, request, handler), {
      bodyLimit: MAX_BACK_OFFICE_BODY_BYTES,
      // Refuses an anonymous request before its body is buffered.
      onRequest: endpoint.body ? (request) => authenticateBackOffice(this.database, request) : [],
    });
  }

  addBackOfficeFileRoute<E extends EndpointWithAccess<'backOffice'>>(
    endpoint: E,
    handler: Handler<E, BackOfficeContext, DownloadableFile>,
  ): void {
    this.register(endpoint, async (request, reply) =>
      sendFile(reply, await this.runBackOfficeRequest(endpoint, request, handler)),
    );
  }

  /** Authenticates, validates, then runs `handler` in one transaction with the request's audit entry. */
  private async runBackOfficeRequest<E extends Endpoint, Result>(
    endpoint: E,
    request: FastifyRequest,
    handler: Handler<E, BackOfficeContext, Result>,
  ): Promise<Result> {
    const now = this.clock.now();
    const backOfficeKeyId = await authenticateBackOffice(this.database, request);
    const parts = parseRequest(endpoint, request);
    return runOwnerTransaction(this.database, async (transaction) => {
      const { method, isAudited = method !== 'GET' } = endpoint;
      if (isAudited) {
        const entry = { backOfficeKeyId, method, path: request.url, requestId: request.id, occurredAt: now };
        await transaction.insertInto('auditEntries').values(entry).execute();
      }
      return handler({ ...parts, transaction, now });
    });
  }

  private addRoute(
    endpoint: Endpoint,
    respond: (request: FastifyRequest, now: Date) => Promise<unknown>,
    options?: RouteShorthandOptions,
  ): void {
    // Parsing the response removes every field that the endpoint does not declare.
    const handler: RouteHandlerMethod = async (request) =>
      v.parse(endpoint.response, await respond(request, this.clock.now()));
    this.register(endpoint, handler, options);
  }

  private register(endpoint: Endpoint, handler: RouteHandlerMethod, options?: RouteShorthandOptions): void {
    const route = { ...options, ...toRouteOptions(endpoint), handler };
    if (endpoint.requestMediaTypes?.includes('text/csv')) {
      addCsvRoute(this.app, route);
    } else {
      this.app.route(route);
    }
  }
}
