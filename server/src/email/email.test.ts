import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildSignUpDetails } from '../../test/createTestMember';
import { createTestServer } from '../../test/createTestServer';
import { runOwnerTransaction } from '../db/transactions';
import { createLogger } from '../logging/createLogger';
import { runDueJobs } from '../jobs/worker';
import { enqueueEmail, sendEmailJob } from './sendEmailJob';

const server = await createTestServer();
const { database } = server.dependencies;

/** Lets the inbox refuse the pending emails once, then skips their backoff delay. */
async function failFirstDelivery() {
  server.inbox.isRefusing = true;
  onTestFinished(() => server.runJobs());
  await runDueJobs({ ...server.dependencies, logger: createLogger('silent') }, [sendEmailJob]);
  server.inbox.isRefusing = false;
  await sql`
    SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs
  `.execute(database.owner);
}

function buildContent(text: string) {
  const content = { subject: 'Subject', paragraphs: [text] };
  return { en: content, fr: content };
}

describe('email delivery', () => {
  it('retries after the SMTP server refuses', async () => {
    const details = buildSignUpDetails();
    await server.startSignUp(details);

    await failFirstDelivery();

    expect(server.inbox.listEmails(details.email)).toHaveLength(0);
    expect(await server.listEmails(details.email)).toHaveLength(1);
  });

  it('deletes an undelivered code from the queue once it has expired', async () => {
    const details = buildSignUpDetails();
    await server.startSignUp(details);
    await failFirstDelivery();

    server.clock.advance({ minutes: 10 });

    expect(await server.listEmails(details.email)).toEqual([]);
    expect((await sql`SELECT id FROM graphile_worker.jobs`.execute(database.owner)).rows).toEqual([]);
  });

  it('sends nothing when the causing transaction rolls back', async () => {
    const recipient = buildSignUpDetails();

    const result = runOwnerTransaction(database, async (transaction) => {
      await enqueueEmail(transaction, recipient, buildContent('Text'));
      throw new Error('rollback');
    });

    await expect(result).rejects.toThrow('rollback');
    expect(await server.listEmails(recipient.email)).toEqual([]);
  });

  it('keeps markup as text in the HTML part', async () => {
    const recipient = buildSignUpDetails();

    await runOwnerTransaction(database, (transaction) =>
      enqueueEmail(transaction, recipient, buildContent('<b>x</b>')),
    );

    const [email] = await server.listEmails(recipient.email);
    expect(email?.html).toContain('&#60;b&#62;x&#60;/b&#62;');
  });
});
