import rateLimit from '@fastify/rate-limit';
import { refreshTokensEndpoint, type Endpoint } from '@tandem/core';
import type { FastifyInstance } from 'fastify';
import { runOwnerTransaction } from '../db/transactions';
import type { Dependencies } from '../Dependencies';
import { recordAttempt, type AttemptLimit } from '../security/attemptLimits';
import { ApiError } from './ApiError';

const AUTH_WINDOW_MINUTES = 10;

/** A refresh is exempt: every open app sends one periodically, and its token cannot be guessed. */
function isAuthAttempt(endpoint: Endpoint | undefined): boolean {
  return endpoint?.access === 'public' && endpoint.path.startsWith('/auth/') && endpoint !== refreshTokensEndpoint;
}

/**
 * Limits each client address, or each /64 of IPv6, before the request's body is read. The limit on all requests
 * protects one instance, so it is in memory. The limit on sign-up, sign-in and password reset protects accounts, so
 * it is in the database.
 */
export function addRateLimits(app: FastifyInstance, { database, clock, config }: Dependencies): void {
  const { requestsPerMinute, authRequestsPer10Minutes } = config.limits;
  const authLimit: AttemptLimit = {
    name: 'clientAddress',
    maxAttemptCount: authRequestsPer10Minutes,
    windowMinutes: AUTH_WINDOW_MINUTES,
    lockMinutes: AUTH_WINDOW_MINUTES,
    errorCode: 'rate_limited',
  };

  void app.register(rateLimit, { global: false }).after(() => {
    const countRequest = app.createRateLimit({
      max: requestsPerMinute,
      timeWindow: '1 minute',
      allowList: (request) => request.routeOptions.config.rateLimit === false,
    });
    app.addHook('onRequest', async (request) => {
      const result = await countRequest(request);
      if (!result.isAllowed && result.isExceeded) {
        const message = `client address exceeds requestsPerMinute (${requestsPerMinute})`;
        throw new ApiError('rate_limited', message, { retryAfterSeconds: result.ttlInSeconds });
      }
      if (isAuthAttempt(request.routeOptions.config.endpoint)) {
        await runOwnerTransaction(database, (transaction) =>
          recordAttempt(transaction, authLimit, result.key, clock.now()),
        );
      }
    });
  });
}
