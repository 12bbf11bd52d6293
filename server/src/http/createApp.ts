import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Dependencies } from '../Dependencies';
import { addRateLimits } from './addRateLimits';
import { ApiError } from './ApiError';
import { handleError } from './handleError';
import { addNestingLimit, MAX_BODY_BYTES, REQUEST_TIMEOUT_MS } from './requestLimits';

const REQUEST_ID_HEADER = 'x-request-id';

/** Keeps the id that a proxy or a client assigned, so that their logs and this server's can be joined. */
function getRequestId({ headers }: IncomingMessage): string {
  const requestId = headers[REQUEST_ID_HEADER];
  return typeof requestId === 'string' && /^[\w-]{8,64}$/.test(requestId) ? requestId : randomUUID();
}

/** `app.close()` waits for every connection, so one that was busy at that moment must not be kept alive. */
function endKeepAliveOnClose(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) {
      void reply.header('connection', 'close');
    }
    done();
  });
}

/** A Fastify instance without routes: the headers, limits and error responses that apply to every request. */
export function createApp(dependencies: Dependencies): FastifyInstance {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const { trustedProxies } = dependencies.config;
  const app = Fastify({
    loggerInstance,
    frameworkErrors: handleError,
    genReqId: getRequestId,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) => {
    // Responses hold health and financial data, which the phone's HTTP cache would store unencrypted.
    void reply.header('cache-control', 'no-store').header(REQUEST_ID_HEADER, request.id);
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  addRateLimits(app, dependencies);
  addNestingLimit(app);
  endKeepAliveOnClose(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `no ${request.method} route matches the path`);
  });
  return app;
}
