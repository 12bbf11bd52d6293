import type { Clock, Endpoint, EndpointRequest, EndpointResponse, HttpRequest } from '@tandem/core';
import type { FastifyInstance, FastifyRequest, RouteHandlerMethod } from 'fastify';
import * as v from 'valibot';
import type { Database, DatabaseTransaction } from '../db/Database';
import type { MemberCredentials } from '../db/executeMemberQuery';
import { runOwnerTransaction } from '../db/transactions';
import { authenticateBackOffice, authenticateMember, readMemberCredentials, type Session } from './authentication';
import { parseInput } from './parseInput';

type EndpointWithAccess<Access extends Endpoint['access']> = Endpoint & { access: Access };

/** `now` is read from the clock once per request. */
type Handler<E extends Endpoint, Context> = (
  request: EndpointRequest<E> & Context & { now: Date },
) => Promise<EndpointResponse<E>>;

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
    /** For routes that carry raw bytes and therefore have no endpoint definition. */
    readonly app: FastifyInstance,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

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

  /** `transaction` bypasses row-level security. A write commits together with its audit entry. */
  addBackOfficeRoute<E extends EndpointWithAccess<'backOffice'>>(
    endpoint: E,
    handler: Handler<E, { transaction: DatabaseTransaction }>,
  ): void {
    this.addRoute(endpoint, async (request, now) => {
      const backOfficeKeyId = await authenticateBackOffice(this.database, request);
      const parts = parseRequest(endpoint, request);
      return runOwnerTransaction(this.database, async (transaction) => {
        if (endpoint.method !== 'GET') {
          const entry = { backOfficeKeyId, method: endpoint.method, path: request.url, occurredAt: now };
          await transaction.insertInto('auditEntries').values(entry).execute();
        }
        return handler({ ...parts, transaction, now });
      });
    });
  }

  private addRoute(endpoint: Endpoint, respond: (request: FastifyRequest, now: Date) => Promise<unknown>): void {
    // Parsing the response removes every field that the endpoint does not declare.
    this.register(endpoint, async (request) => v.parse(endpoint.response, await respond(request, this.clock.now())));
  }

  private register(endpoint: Endpoint, handler: RouteHandlerMethod): void {
    this.endpoints.push(endpoint);
    this.app.route({ method: endpoint.method, url: endpoint.path, handler });
  }
}
