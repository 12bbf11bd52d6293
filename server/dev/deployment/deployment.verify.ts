// Follows docs/deployment.md and docs/back-office.md on the production build and an empty database. The tests run in
// order, and each continues from the one before.
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { request as createHttpRequest, type IncomingMessage } from 'node:http';
import path from 'node:path';
import * as memberApi from '@tandem/core';
import * as backOfficeApi from '@tandem/core/back-office';
import * as v from 'valibot';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { PAYMENT_EVENT_PATH } from '../../src/payments/PaymentEvent';
import { extractPdfText } from '../../test/extractPdfText';
import { createTestImage } from '../../test/testClaims';
import { createDatabaseIfMissing, dropDatabase, generateDatabaseUrl } from '../databases';
import { buildDepositAccountRequest, SAMPLE_BANK_ACCOUNT } from '../depositRequests';
import { createSampleReferences, readSample, SAMPLE_CONTRACT_NO, SAMPLE_GROUP_NO } from '../importSamples';
import { signPaymentEvent } from '../signPaymentEvent';
import { SmtpInbox } from '../SmtpInbox';
import { Instance } from './Instance';
import { Release } from './Release';
import { RoundRobinClient } from './RoundRobinClient';

const EMAIL_TIMEOUT_MS = 30_000;
const MEMBER = { email: 'maelle@example.com', password: 'maple syrup on snow' };

const release = await Release.install();
const inbox = new SmtpInbox();
const settings = {
  DATABASE_URL: generateDatabaseUrl(),
  SMTP_URL: await inbox.start(),
  EMAIL_FROM: 'tandem@example.com',
  FILE_DIRECTORY: path.join(release.directory, 'files'),
  ENCRYPTION_KEYS: `1:${randomBytes(32).toString('base64')}`,
  PAYMENT_EVENT_SECRET: `whsec_${randomBytes(32).toString('base64')}`,
  INSURER_NAME: 'Assurance Boréale',
  INSURER_PHONE: '1-800-555-0142',
  PRIVACY_EMAIL: 'privacy@example.com',
  BANK_ORIGINATOR_ID: '0000001234',
  BANK_ORIGINATOR_SHORT_NAME: 'Boréale',
  BANK_DATA_CENTRE: '81510',
  BANK_RETURN_INSTITUTION: '815',
  BANK_RETURN_TRANSIT: '00001',
  BANK_RETURN_ACCOUNT: '1000001',
  MANDATE_NOTICE_DAYS: '0',
  PORT: '0',
};
await Promise.all([createDatabaseIfMissing(settings.DATABASE_URL), mkdir(settings.FILE_DIRECTORY)]);

const instances: Instance[] = [];
const baseUrls: string[] = [];
const backOffice = new RoundRobinClient(baseUrls);
const member = new RoundRobinClient(baseUrls);

afterAll(async () => {
  await Promise.all(instances.map((instance) => instance.stop()));
  await Promise.all([inbox.close(), dropDatabase(settings.DATABASE_URL), rm(release.directory, { recursive: true })]);
});

async function startInstance(): Promise<Instance> {
  const instance = new Instance(release, settings);
  instances.push(instance);
  await instance.getUrl();
  return instance;
}

function startSignUp(email: string): Promise<{ verificationId: string }> {
  const terms = { version: memberApi.TERMS_VERSION, language: 'en', acceptedAt: new Date().toISOString() } as const;
  return member.call(memberApi.signUpEndpoint, { body: { ...MEMBER, email, language: 'en', terms } });
}

function waitForCode(email: string): Promise<string> {
  return vi.waitUntil(() => /^\d{6}$/m.exec(inbox.listEmails(email)[0]?.text ?? '')?.[0], EMAIL_TIMEOUT_MS);
}

describe('the production build', () => {
  it('takes no project file from outside server/src and core/src', async () => {
    const outputDirectory = path.join(release.directory, 'server/dist');
    const mapNames = (await readdir(outputDirectory, { recursive: true })).filter((name) => name.endsWith('.map'));
    const sourceDirectories = new Set<string>();
    for (const name of mapNames) {
      const sourceMap: unknown = JSON.parse(await readFile(path.join(outputDirectory, name), 'utf8'));
      for (const source of v.parse(v.object({ sources: v.array(v.string()) }), sourceMap).sources) {
        sourceDirectories.add(path.join('server/dist', name, '..', source).split(path.sep, 2).join('/'));
      }
    }

    const projectDirectories = [...sourceDirectories].filter((directory) => !directory.startsWith('node_modules/'));
    expect(projectDirectories.sort()).toEqual(['core/src', 'server/src']);
  });

  it('refuses to start without its secrets', async () => {
    const { DATABASE_URL, SMTP_URL, ENCRYPTION_KEYS, PAYMENT_EVENT_SECRET, ...otherSettings } = settings;

    await expect(release.runScript(otherSettings, 'start')).rejects.toThrow(
      'Missing or invalid environment variables: DATABASE_URL, SMTP_URL, ENCRYPTION_KEYS, PAYMENT_EVENT_SECRET\n',
    );
  });

  it('refuses to start before the migrations', async () => {
    await expect(release.runScript(settings, 'start')).rejects.toThrow('run npm run migrate');
  });
});

describe('going live, with requests alternating between two instances', () => {
  const [claimId, contributionId, bankFileId] = [randomUUID(), randomUUID(), randomUUID()];
  let memberId: string;
  let planId: string;

  it('migrates the empty database', async () => {
    expect(await release.runScript(settings, 'migrate')).toMatch(/^Applied 0100_infrastructure, /);
  });

  it('starts two instances that are ready', async () => {
    const startedInstances = await Promise.all([startInstance(), startInstance()]);
    baseUrls.push(...(await Promise.all(startedInstances.map((instance) => instance.getUrl()))));

    expect([await member.send('/ready'), await member.send('/ready')]).toMatchObject([
      { status: 200 },
      { status: 200 },
    ]);
  });

  it('creates a key that reads the OpenAPI document', async () => {
    backOffice.bearerToken = await release.runScript(settings, 'back-office-key', 'create', 'claims-system');

    expect(await (await backOffice.send('/back-office/openapi.json')).json()).toMatchObject({ openapi: '3.1.0' });
  });

  it('imports plans', async () => {
    await createSampleReferences((endpoint, input) => backOffice.call(endpoint, input));

    for (const endpoint of [backOfficeApi.importInsurancePlansEndpoint, backOfficeApi.importSavingsPlansEndpoint]) {
      const request = { method: 'POST', headers: { 'content-type': 'text/csv' }, body: readSample(endpoint) };
      expect(await (await backOffice.send(endpoint.path, request)).json()).toMatchObject({ recordedCount: 3 });
    }
  });

  it('lets a member sign up and link both plans', async () => {
    const { verificationId } = await startSignUp(MEMBER.email);
    const code = await waitForCode(MEMBER.email);
    const tokens = await member.call(memberApi.verifySignUpEndpoint, { body: { verificationId, code } });
    [memberId, member.bearerToken] = [tokens.memberId, tokens.accessToken];

    const insuranceNumbers = { type: 'insurance', contractNo: SAMPLE_CONTRACT_NO, certificateNo: '00731045' } as const;
    const savingsNumbers = { type: 'savings', groupNo: SAMPLE_GROUP_NO, memberNo: '004512' } as const;
    ({ planId } = await member.call(memberApi.linkPlanEndpoint, { body: insuranceNumbers }));
    await member.call(memberApi.linkPlanEndpoint, { body: savingsNumbers });

    expect(await member.call(memberApi.getHomeEndpoint, {})).toMatchObject({
      insurancePlans: [{ id: planId }],
      savingsPlans: [{ accounts: [{ type: 'RRSP' }, { type: 'TFSA', contributionLimit: { limitCents: 700_000 } }] }],
    });
  });

  it('finds providers near a postal code in the bundled directory', async () => {
    const { lat, lng } = await member.call(memberApi.getPostalAreaEndpoint, { params: { code: 'G1R' } });
    const query = { specialty: 'physio', lat: String(lat), lng: String(lng), radiusKm: '5' } as const;

    expect((await member.call(memberApi.searchProvidersEndpoint, { query })).providers).not.toEqual([]);
  });

  it('accepts a claim whose receipt the other instance stored', async () => {
    const storageKey = memberApi.buildReceiptKey(memberId, randomUUID());
    const upload = { method: 'PUT', headers: { 'content-type': 'image/jpeg' } };
    await member.send(memberApi.buildFilePath(storageKey), {
      ...upload,
      body: await createTestImage().jpeg().toBuffer(),
    });

    const claim = await member.call(memberApi.submitClaimEndpoint, {
      body: {
        id: claimId,
        planId,
        type: 'health',
        benefitCode: 'physiotherapy',
        patientId: null,
        serviceDate: memberApi.getToday('QC', new Date()),
        providerName: 'Clinique Rivière',
        amountCents: 9500,
        attachmentKeys: [storageKey],
      },
    });

    expect(claim).toMatchObject({ status: 'Submitted', attachments: [{ storageKey }] });
  });

  it('accepts a contribution', async () => {
    const agreement = { version: memberApi.MANDATE_AGREEMENT_VERSION, language: 'en' } as const;
    const reauthentication = { method: 'password', password: MEMBER.password } as const;
    const mandate = { id: randomUUID(), bankAccount: SAMPLE_BANK_ACCOUNT, agreement, reauthentication };
    await member.call(memberApi.createMandateEndpoint, { body: mandate });
    const { savingsPlans } = await member.call(memberApi.getHomeEndpoint, {});

    const body = { id: contributionId, accountId: savingsPlans[0]?.accounts[0]?.id ?? '', amountCents: 5000 };

    expect(await member.call(memberApi.createContributionEndpoint, { body })).toMatchObject({ status: 'Pending' });
  });

  it('lets the back office pay the claim, and renders its PDF', async () => {
    await member.call(memberApi.saveDepositAccountEndpoint, buildDepositAccountRequest({ ...MEMBER, planId }));
    const params = { claimId };

    await backOffice.call(backOfficeApi.startClaimReviewEndpoint, { params });
    await backOffice.call(backOfficeApi.decideClaimEndpoint, { params, body: { status: 'Paid' } });

    const explanation = await member.download(memberApi.downloadClaimExplanationEndpoint, { params, query: {} });
    expect((await extractPdfText(explanation))[0]).toContain('$72.00');
  });

  it('exports the debit and the payout in records of 1,464 bytes', async () => {
    const bankFile = await backOffice.call(backOfficeApi.createBankFileEndpoint, { body: { id: bankFileId } });
    const content = await backOffice.download(backOfficeApi.downloadBankFileEndpoint, { params: { bankFileId } });

    const records = content.toString('latin1').split('\r\n');
    expect(bankFile).toMatchObject({ debitCents: 5000, creditCents: 7200 });
    expect(records.map(({ length }) => length)).toEqual([1464, 1464, 1464, 1464]);
  });

  it('settles the contribution on a signed event', async () => {
    const { items } = await backOffice.call(backOfficeApi.listBankFileItemsEndpoint, {
      params: { bankFileId },
      query: {},
    });
    const paymentId = items.find(({ transactionId }) => transactionId === contributionId)?.paymentId ?? '';
    const event = signPaymentEvent({ type: 'payment.confirmed', data: { paymentId } }, settings.PAYMENT_EVENT_SECRET);

    await backOffice.send(PAYMENT_EVENT_PATH, { method: 'POST', ...event });

    const params = { transactionId: contributionId };
    expect(await member.call(memberApi.getTransactionEndpoint, { params })).toMatchObject({ status: 'Settled' });
  });

  it("settles the payout on the file's result", async () => {
    await backOffice.call(backOfficeApi.postBankFileResultEndpoint, {
      params: { bankFileId },
      body: { returnedReferences: [] },
    });

    const claim = await member.call(memberApi.getClaimEndpoint, { params: { claimId } });
    expect(claim).toMatchObject({ paidCents: 7200, payout: { status: 'Settled' } });
  });
});

describe('operating', () => {
  it("logs a request under the id in its response's header", async () => {
    const { headers } = await member.send('/account-deletion');

    const logText = `"reqId":"${headers.get('x-request-id') ?? ''}"`;
    await vi.waitFor(() => expect(instances.map(({ log }) => log).join('')).toContain(logText));
  });

  it('refuses a revoked key', async () => {
    await release.runScript(settings, 'back-office-key', 'revoke', 'claims-system');

    await expect(backOffice.send('/back-office/claims')).rejects.toThrow('returned 401');
  });

  it('runs each job on one of the two instances only', async () => {
    const emails = Array.from({ length: 20 }, (_, index) => `member-${index}@example.com`);

    await Promise.all(emails.map(startSignUp));
    await Promise.all(emails.map(waitForCode));
    // A stopped instance has finished its jobs, so no duplicate can still arrive.
    await Promise.all(instances.map((instance) => instance.stop()));

    expect(emails.filter((email) => inbox.listEmails(email).length !== 1)).toEqual([]);
  });

  it('finishes a request in progress on SIGTERM, then exits with 0', async () => {
    const instance = await startInstance();
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const request = createHttpRequest(`${await instance.getUrl()}/auth/signin`, { method: 'POST', headers });
    await once(request, 'continue');

    const exitCode = instance.stop();
    await instance.waitForLog(/server is stopping/);
    const response = await new Promise<IncomingMessage>((resolve) =>
      request.on('response', resolve).end(JSON.stringify(MEMBER)),
    );

    expect([response.resume().statusCode, await exitCode]).toEqual([200, 0]);
  });
});
