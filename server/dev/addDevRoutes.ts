import { setTimeout } from 'node:timers/promises';
import cors from '@fastify/cors';
import { HTTP_METHODS } from '@tandem/core';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { Database } from '../src/db/Database';
import { parseInput } from '../src/http/parseInput';
import type { SmtpInbox } from './SmtpInbox';

const LOCAL_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;
const JOB_TIMEOUT_MS = 5000;
const JOB_POLL_INTERVAL_MS = 20;

const emailQuerySchema = v.object({ to: v.optional(v.string()) });

/** Waits for the jobs that are enqueued now, so that a caller sees the emails that its earlier requests caused. */
async function waitForEnqueuedJobs(database: Database): Promise<void> {
  const startedAt = new Date();
  const pendingJobsQuery = sql`
    SELECT FROM graphile_worker.jobs WHERE run_at <= ${startedAt} AND last_error IS NULL LIMIT 1
  `;
  while (Date.now() - startedAt.getTime() < JOB_TIMEOUT_MS) {
    const { rows } = await pendingJobsQuery.execute(database.owner);
    if (rows.length === 0) {
      return;
    }
    await setTimeout(JOB_POLL_INTERVAL_MS);
  }
}

export function addDevRoutes(app: FastifyInstance, database: Database, inbox: SmtpInbox): void {
  void app.register(cors, { origin: LOCAL_ORIGIN, methods: [...HTTP_METHODS] });

  app.get('/dev/emails', async (request) => {
    const { to } = parseInput(emailQuerySchema, request.query, 'query');
    await waitForEnqueuedJobs(database);
    return inbox.listEmails(to);
  });
}
