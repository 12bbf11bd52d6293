import { emptyResponseSchema, type Endpoint } from '@tandem/core';
import { sql } from 'kysely';
import type { Dependencies } from '../../Dependencies';
import { ApiError } from '../../http/ApiError';
import type { Router } from '../../http/Router';
import { toRouteOptions } from '../../http/toRouteOptions';

const healthEndpoint = {
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: 'Answer 200 while the process runs',
  response: emptyResponseSchema,
} satisfies Endpoint;

const readinessEndpoint = {
  ...healthEndpoint,
  path: '/ready',
  summary: 'Answer 200 when the database and the file volume are usable, and 503 otherwise',
} satisfies Endpoint;

/** SMTP is not checked: an email waits in the job queue, and no request depends on it. */
async function assertReady({ database, fileStore, logger }: Dependencies): Promise<void> {
  const checks = Object.entries({
    database: sql`SELECT`.execute(database.member),
    fileStore: fileStore.assertWritable(),
  });
  await Promise.all(
    checks.map(([name, check]) =>
      check.catch((error: unknown) => {
        logger.warn({ err: error }, `readiness check failed: ${name}`);
        throw new ApiError('not_ready', `${name} is unavailable`);
      }),
    ),
  );
}

export function addHealthRoutes({ app }: Router, dependencies: Dependencies): void {
  function addProbeRoute(endpoint: Endpoint, handler: () => object | Promise<object>): void {
    // A load balancer's probes would fill the log, and a 429 would take the instance out of service.
    app.route({ ...toRouteOptions(endpoint), config: { endpoint, rateLimit: false }, logLevel: 'warn', handler });
  }

  addProbeRoute(healthEndpoint, () => ({}));
  addProbeRoute(readinessEndpoint, async () => {
    await assertReady(dependencies);
    return {};
  });
}
