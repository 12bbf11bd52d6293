import { randomBytes } from 'node:crypto';
import { startProductionStack } from '@tandem/server/dev/production/startProductionStack';
import { DEV_BACK_OFFICE_KEY } from '@tandem/server/dev/backOfficeKey';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { FaultRun } from './FaultRun';
import { hashReceipt, type Write } from './generateWrite';

const SEED = process.env.FAULT_SEED ?? randomBytes(4).toString('hex');
const WRITE_COUNT = Number(process.env.FAULT_WRITE_COUNT ?? 50);
const TIMEOUT_MS = 120_000 + WRITE_COUNT * 600;

const stack = await startProductionStack();
const database = stack.database.owner;
const run = new FaultRun(stack, SEED);

beforeAll(async () => {
  console.log(`FAULT_SEED=${SEED} FAULT_WRITE_COUNT=${WRITE_COUNT}`);
  await run.execute(WRITE_COUNT);
  const receiptCount = run.writes.flatMap(({ receipts }) => receipts).length;
  const emails = stack.inbox.listEmails();
  const counts = {
    claims: listWrites('claim').length,
    contributions: listWrites('contribution').length,
    receipts: receiptCount,
    emails: new Set(emails.map(({ messageId }) => messageId)).size,
    emailDeliveries: emails.length,
    ...Object.fromEntries([...run.eventCounts].sort()),
  };
  console.log(JSON.stringify(counts));
}, TIMEOUT_MS);

afterAll(() => stack.close(), 60_000);

function listWrites(kind: Write['kind']) {
  return run.writes.filter((write) => write.kind === kind).sort((first, second) => (first.id < second.id ? -1 : 1));
}

function listExpectedRows(kind: Write['kind']) {
  return listWrites(kind).map(({ id, amountCents, outcome }) => ({ id, amountCents, status: outcome }));
}

async function listStoredReceipts() {
  const receipts: string[] = [];
  for (const { claimId, storageKey } of await database.selectFrom('attachments').selectAll().execute()) {
    const response = await fetch(`${stack.getServer().url}/back-office/files/${storageKey}`, {
      headers: { Authorization: `Bearer ${DEV_BACK_OFFICE_KEY}` },
    });
    const hash = await hashReceipt(
      Buffer.from(await response.arrayBuffer()),
      response.headers.get('Content-Type') ?? '',
    );
    receipts.push(`${claimId} ${storageKey} ${hash}`);
  }
  return receipts.sort();
}

async function listSubmittedReceipts() {
  const receipts = run.writes.flatMap(({ id, receipts }) =>
    receipts.map(
      async ({ storageKey, base64, mime }) =>
        `${id} ${storageKey} ${await hashReceipt(Buffer.from(base64, 'base64'), mime)}`,
    ),
  );
  return (await Promise.all(receipts)).sort();
}

/** A repeated delivery has the same Message-ID, and counts once. */
function listRecipients(subject: string) {
  const emails = stack.inbox.listEmails().filter((email) => email.subject === subject);
  return [...new Map(emails.map(({ messageId, to }) => [messageId, to])).values()].sort();
}

describe('under faults', { timeout: TIMEOUT_MS }, () => {
  it('each claim is recorded once', async () => {
    const claims = await database.selectFrom('claims').select(['id', 'amountCents', 'status']).orderBy('id').execute();

    expect(claims).toEqual(listExpectedRows('claim'));
  });

  it('each contribution is recorded once', async () => {
    const query = database.selectFrom('transactions').select(['id', 'amountCents', 'status']).orderBy('id');

    expect(await query.execute()).toEqual(listExpectedRows('contribution'));
  });

  it('each contribution is debited once', async () => {
    const payments = await database
      .selectFrom('gatewayPayments as payments')
      .leftJoin('transactions', 'gatewayPaymentId', 'payments.id')
      .select(['transactions.id', 'payments.amountCents', 'payments.status'])
      .orderBy('transactions.id')
      .execute();

    expect(payments).toEqual(listExpectedRows('contribution'));
  });

  it('each receipt is attached to its claim, intact', async () => {
    expect(await listStoredReceipts()).toEqual(await listSubmittedReceipts());
  });

  it.each([
    { outcome: 'Paid', subject: 'Your claim was paid' },
    { outcome: 'Rejected', subject: 'We couldn’t pay your claim' },
    { outcome: 'Failed', subject: 'Your contribution didn’t go through' },
  ])('each $outcome outcome is emailed to its member', ({ outcome, subject }) => {
    const writes = run.writes.filter((write) => write.outcome === outcome);

    expect(listRecipients(subject)).toEqual(writes.map(({ member }) => member.email).sort());
  });
});
