// Every test here is generated for each registered endpoint. An endpoint with input needs an example in this directory.
import { randomUUID } from 'node:crypto';
import { ERROR_STATUSES, type Endpoint } from '@tandem/core';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { DEV_BACK_OFFICE_KEY } from '../../dev/backOfficeKey';
import { createTestServer } from '../createTestServer';
import { exportDebit } from './createBackOfficeExamples';
import { createExamples } from './createExamples';
import { createRecordHolder } from './createRecordHolder';
import { createRollbackServer } from './createRollbackServer';
import { replaceText, toInjectOptions, type Example } from './Example';
import { listMalformedInputs } from './listMalformedInputs';

const server = (await createTestServer()).withProductionGateway();
const rollbackServer = createRollbackServer(server);
const otherMember = await createRecordHolder(server);
const debit = await exportDebit(server);
const member = await createRecordHolder(server);
const examples = (await createExamples(server, member, debit)).map((example) => ({
  ...example,
  name: getName(example.endpoint),
}));

const TOKENS = { public: 'none', member: member.saver.accessToken, backOffice: DEV_BACK_OFFICE_KEY };
const ID_PAIRS = Object.values(member.ids).map((ownId, index) => ({
  ownId,
  otherId: Object.values(otherMember.ids)[index] ?? '',
}));

const memberExamples = examples.filter(({ endpoint }) => endpoint.access === 'member');
const backOfficeExamples = examples.filter(({ endpoint }) => endpoint.access === 'backOffice');
const examplesWithIds = memberExamples.filter((example) => listIdPairs(example).length > 0);

function getName({ method, path }: Endpoint) {
  return `${method} ${path}`;
}

function sendExample(example: Example, token = TOKENS[example.endpoint.access]) {
  return rollbackServer.client.withToken(token).inject(toInjectOptions(example));
}

function listIdPairs({ input }: Example) {
  return ID_PAIRS.filter(({ ownId }) => JSON.stringify(input).includes(ownId));
}

function replaceIds(example: Example, pairs: typeof ID_PAIRS): Example {
  const input = pairs.reduce((result, { ownId, otherId }) => replaceText(result, ownId, otherId), example.input);
  return { ...example, input };
}

/** Sends `example` with the ids of `pairs` replaced. Returns the body of a success, without its generated parts. */
async function readAcceptedBody(example: Example, pairs: typeof ID_PAIRS) {
  const { statusCode, body } = await sendExample(replaceIds(example, pairs));
  expect(statusCode).toBeLessThan(500);
  return statusCode === 200 ? body.replace(/[\da-f-]{36}/g, 'ID') : undefined;
}

async function hashMemberTables() {
  const { rows } = await sql`
    SELECT DISTINCT ON (table_name) table_name,
      md5(query_to_xml(format('SELECT item::text FROM %I AS item ORDER BY 1', table_name), false, false, '')::text)
    FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name IN ('member_id', 'plan_id', 'uploader_id')
  `.execute(server.dependencies.database.owner);
  return rows;
}

it('every endpoint has an example', () => {
  const names = server.server.endpoints.map(getName);

  expect(names.filter((name) => !examples.some((example) => example.name === name))).toEqual([]);
});

it.each(examples)('$name handles its example', async (example) => {
  const { statusCode, body } = await sendExample(example);

  expect(statusCode, body).toBe(example.refusalCode ? ERROR_STATUSES[example.refusalCode] : 200);
});

describe('authentication', () => {
  it.each([...memberExamples, ...backOfficeExamples])('$name refuses no token', async (example) => {
    const response = await rollbackServer.client.inject(toInjectOptions(example));

    expect(response.json()).toMatchObject({ code: 'unauthenticated' });
  });

  it.each(backOfficeExamples)("$name refuses a member's token", async (example) => {
    expect((await sendExample(example, TOKENS.member)).json()).toMatchObject({ code: 'unauthenticated' });
  });

  it.each(memberExamples)('$name refuses a back-office key', async (example) => {
    expect((await sendExample(example, TOKENS.backOffice)).json()).toMatchObject({ code: 'unauthenticated' });
  });
});

describe("another member's data", () => {
  it.each(memberExamples)('is not in the response of $name', async (example) => {
    const { body } = await sendExample(example);

    const otherValues = [otherMember.secret, otherMember.saver.email, ...Object.values(otherMember.ids)];
    expect(otherValues.filter((value) => body.includes(value))).toEqual([]);
  });

  it.each(examplesWithIds)('is refused by $name, or treated as missing', async (example) => {
    const pairs = listIdPairs(example);

    // Each id alone, among the member's own, and then all of them.
    for (const otherPairs of [...pairs.map((pair) => [pair]), pairs]) {
      const missingPairs = otherPairs.map((pair) => ({ ...pair, otherId: randomUUID() }));
      const body = await readAcceptedBody(example, otherPairs);

      expect([undefined, await readAcceptedBody(example, missingPairs)]).toContain(body);
    }
  });

  it.each(examplesWithIds.filter(({ endpoint }) => endpoint.method !== 'GET'))(
    'is not changed by $name',
    async (example) => {
      const hashes = await hashMemberTables();

      await member.saver.client.inject(toInjectOptions(replaceIds(example, ID_PAIRS)));

      expect(await hashMemberTables()).toEqual(hashes);
    },
  );
});

describe('malformed input', () => {
  const examplesWithBody = examples.filter(({ endpoint }) => endpoint.body ?? endpoint.requestMediaTypes);

  it.each(examples.filter(({ input }) => Object.keys(input).length > 0))(
    'in any field of $name causes no 500',
    async (example) => {
      const failures: string[] = [];

      for (const { description, input } of listMalformedInputs(example.input)) {
        const { statusCode } = await sendExample({ ...example, input });
        failures.push(...(statusCode >= 500 ? [description] : []));
      }

      expect(failures).toEqual([]);
    },
  );

  it.each(examplesWithBody)('as the whole body of $name is refused', async (example) => {
    const client = rollbackServer.client.withToken(TOKENS[example.endpoint.access]);
    const bodies = ['', '{"id":"', 'null', Buffer.from([0xff, 0xfe, 0]), '['.repeat(40_000) + ']'.repeat(40_000)];

    const responses = await Promise.all(bodies.map((body) => client.inject({ ...toInjectOptions(example), body })));

    expect(responses.map(({ statusCode }) => Math.floor(statusCode / 100))).toEqual([4, 4, 4, 4, 4]);
  });
});

it.each(examples.filter(({ endpoint }) => endpoint.method !== 'GET'))(
  '$name refuses a 1 GB body by its Content-Length',
  async (example) => {
    const options = toInjectOptions(example);
    const headers = { 'content-type': 'application/json', ...options.headers, 'content-length': String(2 ** 30) };

    const response = await rollbackServer.client
      .withToken(TOKENS[example.endpoint.access])
      .inject({ ...options, headers, body: '{}' });

    expect(response.json()).toMatchObject({ code: 'payload_too_large' });
  },
);
