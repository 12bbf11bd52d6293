import { getToday, signOutEndpoint } from '@tandem/core';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { Database } from '../../src/db/Database';
import type { Dependencies } from '../../src/Dependencies';
import { sendEmailJob } from '../../src/email/sendEmailJob';
import { FAKE_CLOCK_CONFIG } from '../createLocalDependencies';
import { FakeClock } from '../FakeClock';
import { createFakeGatewayDependencies } from '../FakePaymentGateway';
import { LocalApi } from '../LocalApi';
import type { SmtpInbox } from '../SmtpInbox';
import { DEMO_MEMBER } from './demoAccounts';
import { setClockDaysAgo, type DemoContext } from './DemoContext';
import { seedClaims } from './seedClaims';
import { seedDepositAccount } from './seedDeposits';
import { seedInsurancePlans } from './seedInsurancePlans';
import { seedSavings } from './seedSavings';

const SIGN_UP_DAYS_AGO = 400;
const UNREAD_NOTIFICATION_DAYS = 10;

async function seedFeatures(context: DemoContext): Promise<void> {
  const insurancePlan = await seedInsurancePlans(context);
  await seedDepositAccount(context, insurancePlan.planId);
  await seedClaims(context, insurancePlan);
  await seedSavings(context);
}

/** Discards the emails that seeding caused, and marks all but the recent notifications as read. */
async function clearInboxes(database: Database, inbox: SmtpInbox, now: Date): Promise<void> {
  await sql`
    SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs
    WHERE task_identifier = ${sendEmailJob.name}
  `.execute(database.owner);
  inbox.clear();
  await database.owner
    .updateTable('notifications')
    .set((column) => ({ readAt: column.ref('createdAt') }))
    .where('createdAt', '<', DateTime.fromJSDate(now).minus({ days: UNREAD_NOTIFICATION_DAYS }).toJSDate())
    .execute();
}

/** Creates fictional data through the real routes, unless the database has a plan. Run it before the worker starts. */
export async function seedDemoData(dependencies: Dependencies, inbox: SmtpInbox): Promise<void> {
  const { database, clock } = dependencies;
  if (await database.owner.selectFrom('plans').select('id').limit(1).executeTakeFirst()) {
    return;
  }
  const now = clock.now();
  const today = getToday('QC', now);
  const fakeClock = new FakeClock(now);
  const api = new LocalApi(
    { ...dependencies, ...createFakeGatewayDependencies(fakeClock), clock: fakeClock, config: FAKE_CLOCK_CONFIG },
    inbox,
  );
  setClockDaysAgo({ api, today }, SIGN_UP_DAYS_AGO, '19:30');
  const member = await api.signUp({ ...DEMO_MEMBER, language: 'en' });
  await seedFeatures({ api, member, today });
  await member.client.call(signOutEndpoint, {});
  await clearInboxes(database, inbox, now);
}
