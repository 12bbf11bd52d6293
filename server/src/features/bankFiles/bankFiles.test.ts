import { randomUUID } from 'node:crypto';
import { buildHttpRequest, cancelMandateEndpoint, getClaimEndpoint, saveDepositAccountEndpoint } from '@tandem/core';
import {
  createBankFileEndpoint,
  downloadBankFileEndpoint,
  listBankFileItemsEndpoint,
  listBankFilesEndpoint,
  postBankFileResultEndpoint,
  type BankFile,
  type BankFileRequest,
} from '@tandem/core/back-office';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildDepositAccountRequest } from '../../../dev/depositRequests';
import { createInsuredMember } from '../../../test/createInsuredMember';
import { getHomeSavingsPlan } from '../../../test/createSavingsMember';
import { createTestServer } from '../../../test/createTestServer';
import {
  addDepositAccount,
  submitContribution,
  createContributingMember,
  getMemberTransaction,
  sendWithdrawal,
} from '../../../test/savingsPayments';
import { createDecidedClaim } from '../../../test/testClaims';
import { buildReference } from './references';

const server = (await createTestServer()).withProductionGateway();
const { backOffice } = server;
const contributor = await createContributingMember(server, { plan: { holderFirstName: 'Zoé' } });

function sendBankFileRequest(options: Partial<BankFileRequest> = {}) {
  return backOffice.send(createBankFileEndpoint, { body: { id: randomUUID(), ...options } });
}

function createBankFile(options: Partial<BankFileRequest> = {}) {
  return backOffice.call(createBankFileEndpoint, { body: { id: randomUUID(), ...options } });
}

async function downloadBankFile({ id }: BankFile, { backOffice: client } = server) {
  return (await client.download(buildHttpRequest(downloadBankFileEndpoint, { params: { bankFileId: id } }).path)).body;
}

async function listItems({ id }: BankFile) {
  return (await backOffice.call(listBankFileItemsEndpoint, { params: { bankFileId: id }, query: {} })).items;
}

function postResult({ id }: BankFile, returnedReferences: string[] = []) {
  return backOffice.send(postBankFileResultEndpoint, { params: { bankFileId: id }, body: { returnedReferences } });
}

/** Its payout is $72. */
async function createPaidClaim() {
  const member = await createInsuredMember(server);
  await member.client.call(saveDepositAccountEndpoint, buildDepositAccountRequest(member));
  const { id: claimId } = await createDecidedClaim(server, member);
  return { member, claimId };
}

/** Copies a contribution and its payment, which is much faster than making that many requests. */
async function copyContribution(transactionId: string, copyCount: number) {
  await sql`
    WITH original AS (SELECT * FROM transactions WHERE id = ${transactionId}), payments AS (
      INSERT INTO gateway_payments (id, gateway_mandate_id, amount_cents, status, created_at)
      SELECT gen_random_uuid(), gateway_mandate_id, amount_cents, status, created_at
      FROM gateway_payments, generate_series(1, ${copyCount}) WHERE id = (SELECT gateway_payment_id FROM original)
      RETURNING id
    )
    INSERT INTO transactions
      (id, plan_id, account_id, kind, source, status, amount_cents, occurred_at, mandate_id, gateway_payment_id)
    SELECT gen_random_uuid(), plan_id, account_id, kind, source, status, amount_cents, occurred_at, mandate_id, payments.id
    FROM original, payments
  `.execute(server.dependencies.database.owner);
}

// Exports what the previous test left pending.
beforeEach(() => sendBankFileRequest().then(() => undefined));

describe('POST /back-office/bank-files', () => {
  it('writes a trailer whose totals match the debits and payouts', async () => {
    const savingsMember = await createContributingMember(server, { balanceCents: 200_000 });
    await addDepositAccount(savingsMember);
    await Promise.all([
      submitContribution(contributor, 2510),
      submitContribution(savingsMember, 5000),
      sendWithdrawal(savingsMember, 100_000),
    ]);
    await createPaidClaim();

    const bankFile = await createBankFile();

    expect(bankFile).toMatchObject({ debitCount: 2, debitCents: 7510, creditCount: 2, creditCents: 88_200 });
    expect((await downloadBankFile(bankFile)).slice(-1440, -1396)).toBe('00000000007510000000020000000008820000000002');
  });

  it('puts each item in exactly one of five concurrent files', async () => {
    await Promise.all([
      submitContribution(contributor, 2500),
      submitContribution(contributor, 2500),
      createPaidClaim(),
    ]);

    const responses = await Promise.all(Array.from({ length: 5 }, () => sendBankFileRequest()));

    expect(responses.sort((first, second) => first.status - second.status)).toMatchObject([
      { body: { debitCount: 2, creditCount: 1 } },
      ...Array.from({ length: 4 }, () => ({ body: { code: 'nothing_to_export' } })),
    ]);
  });

  it('leaves the item after the 5,000th for the next file', async () => {
    await copyContribution(await submitContribution(contributor, 2500), 5000);

    expect([await createBankFile(), await createBankFile()]).toMatchObject([{ debitCount: 5000 }, { debitCount: 1 }]);
  });

  it('returns the first file for a repeated request, without the debits made since', async () => {
    await submitContribution(contributor, 2500);
    const bankFile = await createBankFile();
    await submitContribution(contributor, 3000);

    expect(await createBankFile({ id: bankFile.id })).toEqual(bankFile);
  });

  it('refuses the same id with another due date', async () => {
    await submitContribution(contributor, 2500);
    const { id } = await createBankFile();

    expect((await sendBankFileRequest({ id, dueOn: '2026-06-16' })).body).toMatchObject({ code: 'id_conflict' });
  });

  it.each(['2026-06-14', '2026-06-30'])('refuses the due date %s', async (dueOn) => {
    expect((await sendBankFileRequest({ dueOn })).body).toMatchObject({ fields: { dueOn: 'date_invalid' } });
  });

  it('follows file number 9999 with 1', async () => {
    await submitContribution(contributor, 2500);
    await createBankFile({ fileCreationNo: 9999 });
    await submitContribution(contributor, 2500);
    await createBankFile();

    const { bankFiles } = await backOffice.call(listBankFilesEndpoint, { query: {} });

    expect(bankFiles.slice(0, 2)).toMatchObject([{ fileCreationNo: 1 }, { fileCreationNo: 9999 }]);
  });

  it('excludes the debit of a cancelled mandate', async () => {
    const member = await createContributingMember(server);
    await submitContribution(member, 2500);
    await member.client.call(cancelMandateEndpoint, { params: { mandateId: member.mandateId } });

    expect((await sendBankFileRequest()).body).toMatchObject({ code: 'nothing_to_export' });
  });

  it('excludes the payout of a plan without a deposit account', async () => {
    await createDecidedClaim(server, await createInsuredMember(server));

    expect((await sendBankFileRequest()).body).toMatchObject({ code: 'nothing_to_export' });
  });
});

describe('recording a file that a restore lost', () => {
  it('exports only the listed references', async () => {
    const { claimId } = await createPaidClaim();
    await Promise.all([createPaidClaim(), submitContribution(contributor, 2500)]);

    const bankFile = await createBankFile({ references: [buildReference('claim', claimId)] });

    expect(await listItems(bankFile)).toMatchObject([{ claimId, amountCents: 7200, status: 'Exported' }]);
  });

  it('exports nothing when a reference matches no pending item', async () => {
    const reference = buildReference('transaction', await submitContribution(contributor, 2500));

    const response = await sendBankFileRequest({ references: [reference, 'A'.repeat(19)] });

    expect(response.body).toMatchObject({ fields: { 'references.1': 'invalid' } });
    expect(await createBankFile()).toMatchObject({ debitCount: 1 });
  });
});

describe('GET /back-office/bank-files/:bankFileId/content', () => {
  it('returns the same bytes after the date and the settings change', async () => {
    await submitContribution(contributor, 2500);
    const bankFile = await createBankFile();
    const content = await downloadBankFile(bankFile);
    server.clock.advance({ days: 40 });
    const bankOriginator = { ...server.dependencies.config.bankOriginator, id: '9999999999' };

    expect(await downloadBankFile(bankFile, server.restart({ bankOriginator }))).toBe(content);
  });

  it('is stored without a readable account number', async () => {
    await submitContribution(contributor, 2500);
    const bankFile = await createBankFile();

    const rows = await server.dependencies.database.owner.selectFrom('bankFiles').selectAll().execute();

    expect(await downloadBankFile(bankFile)).toContain('0734821');
    expect(JSON.stringify(rows)).not.toContain('0734821');
  });
});

describe('POST /back-office/bank-files/:bankFileId/result', () => {
  it('fails the returned debit and settles the other', async () => {
    const [returnedId, settledId] = [
      await submitContribution(contributor, 2500),
      await submitContribution(contributor, 3000),
    ];

    const response = await postResult(await createBankFile(), [buildReference('transaction', returnedId)]);

    expect(response.body).toEqual({ settledCount: 1, failedCount: 1 });
    expect(await getMemberTransaction(contributor, returnedId)).toMatchObject({ status: 'Failed' });
    expect(await getMemberTransaction(contributor, settledId)).toMatchObject({ status: 'Settled' });
  });

  it("settles a claim's payout", async () => {
    const { member, claimId } = await createPaidClaim();

    await postResult(await createBankFile());

    expect(await member.client.call(getClaimEndpoint, { params: { claimId } })).toMatchObject({
      payout: { status: 'Settled' },
    });
  });

  it('settles each of 501 debits of one plan, which span two chunks', async () => {
    const member = await createContributingMember(server);
    await copyContribution(await submitContribution(member, 2500), 500);

    await postResult(await createBankFile());

    expect(await getHomeSavingsPlan(member)).toMatchObject({ balanceCents: 1_252_500 });
  });

  it('changes the balance once when it is posted twice concurrently', async () => {
    const member = await createContributingMember(server);
    await submitContribution(member, 5000);
    const bankFile = await createBankFile();

    await Promise.all([postResult(bankFile), postResult(bankFile)]);

    expect(await getHomeSavingsPlan(member)).toMatchObject({ balanceCents: 5000 });
  });

  it('reverses a debit that a later result returns', async () => {
    const member = await createContributingMember(server);
    const reference = buildReference('transaction', await submitContribution(member, 5000));
    const bankFile = await createBankFile();
    await postResult(bankFile);

    await postResult(bankFile, [reference]);

    expect(await getHomeSavingsPlan(member)).toMatchObject({ balanceCents: 0 });
  });

  it('pays a payout again once, although its return is posted twice', async () => {
    const { member, claimId } = await createPaidClaim();
    const [bankFile, references] = [await createBankFile(), [buildReference('claim', claimId)]];
    await postResult(bankFile, references);
    await postResult(bankFile, references);

    await member.client.call(saveDepositAccountEndpoint, buildDepositAccountRequest(member, { transit: '20031' }));

    expect(await createBankFile()).toMatchObject({ creditCount: 1, creditCents: 7200 });
  });

  it('settles nothing when a returned reference is not in the file', async () => {
    await submitContribution(contributor, 2500);
    const bankFile = await createBankFile();

    const response = await postResult(bankFile, ['A'.repeat(19)]);

    expect(response.body).toMatchObject({ fields: { 'returnedReferences.0': 'invalid' } });
    expect(await listItems(bankFile)).toMatchObject([{ status: 'Exported' }]);
  });
});
