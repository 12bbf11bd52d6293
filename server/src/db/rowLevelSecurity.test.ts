import { getClaimEndpoint, listClaimsEndpoint, submitClaimEndpoint, withdrawClaimEndpoint } from '@tandem/core';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { seedDemoData } from '../../dev/demo/seedDemoData';
import { createInsuredMember } from '../../test/createInsuredMember';
import { createTestMember } from '../../test/createTestMember';
import { createTestServer } from '../../test/createTestServer';
import { buildClaimRequest, submitTestClaim } from '../../test/testClaims';
import { hashSha256 } from '../security/hashSha256';
import { executeMemberQuery } from './executeMemberQuery';
import type { DatabaseTransaction } from './Database';
import { runMemberRead } from './runMemberRead';
import { runMemberTransaction } from './transactions';

const server = await createTestServer();
const { database } = server.dependencies;

// The demo data gives every feature's tables rows that belong to another member.
await seedDemoData(server.dependencies, server.inbox);

/** `members` and every table that references it, directly or through other tables. */
const { rows: memberTables } = await sql<{ name: string; hasRowSecurity: boolean; isReadable: boolean }>`
  WITH RECURSIVE member_tables (oid) AS (
    SELECT 'members'::regclass::oid
    UNION SELECT conrelid FROM pg_constraint JOIN member_tables ON confrelid = member_tables.oid
  )
  SELECT relname AS name, relrowsecurity AS has_row_security,
    has_any_column_privilege('app_member', oid, 'SELECT') AS is_readable
  FROM pg_class
  WHERE relkind = 'r' AND (
    oid IN (SELECT oid FROM member_tables)
    OR oid IN (SELECT attrelid FROM pg_attribute WHERE attname IN ('member_id', 'plan_id'))
  )
  ORDER BY relname
`.execute(database.owner);

const memberWithoutPlans = await createTestMember(server);

/** A member who has only signed up owns these rows and no others. */
const OWN_ROW_COUNTS: Record<string, number> = { members: 1, sessions: 1 };

describe('row-level security', () => {
  it('is checked on the tables that the catalog lists, indirect ones included', () => {
    expect(memberTables.map(({ name }) => name)).toEqual(
      expect.arrayContaining(['members', 'plans', 'claims', 'attachments', 'files', 'session_tokens']),
    );
  });

  it('is enabled on every table with member data', () => {
    expect(memberTables.filter(({ hasRowSecurity }) => !hasRowSecurity)).toEqual([]);
  });

  it.each(memberTables.filter(({ isReadable }) => isReadable))(
    "hides other members' rows of $name from a query without a filter",
    async ({ name }) => {
      const { rows } = await runMemberTransaction(database, memberWithoutPlans.memberId, (transaction) =>
        sql`SELECT FROM ${sql.table(name)}`.execute(transaction),
      );

      expect(rows).toHaveLength(OWN_ROW_COUNTS[name] ?? 0);
    },
  );

  it('hides every row from a connection that sets no member', async () => {
    expect(await database.member.selectFrom('claims').select('id').execute()).toEqual([]);
  });

  it("denies the member's role the password hash", async () => {
    const result = runMemberTransaction(database, memberWithoutPlans.memberId, (transaction) =>
      transaction.selectFrom('members').select('passwordHash').execute(),
    );

    await expect(result).rejects.toThrow('permission denied');
  });
});

describe('executeMemberQuery', () => {
  const credentials = { accessTokenHash: hashSha256(memberWithoutPlans.accessToken), presentedAt: server.clock.now() };
  const memberIdsQuery = sql`SELECT json_agg(id) FROM members`;

  it("limits its query to the member's rows", async () => {
    expect(await executeMemberQuery(database, credentials, memberIdsQuery)).toEqual([memberWithoutPlans.memberId]);
  });

  it('leaves no member on its connection', async () => {
    await executeMemberQuery(database, credentials, memberIdsQuery);

    expect(await database.member.selectFrom('members').select('id').execute()).toEqual([]);
  });

  it('leaves its connection usable after a failed query', async () => {
    await expect(executeMemberQuery(database, credentials, sql`SELECT 1 / 0`)).rejects.toThrow('division by zero');

    expect(await executeMemberQuery(database, credentials, memberIdsQuery)).toEqual([memberWithoutPlans.memberId]);
  });
});

describe('runMemberRead', () => {
  const { memberId } = memberWithoutPlans;
  const listMemberIds = (transaction: DatabaseTransaction) => transaction.selectFrom('members').select('id').execute();

  it("limits concurrent queries to the member's rows", async () => {
    const results = await runMemberRead(database, memberId, (transaction) =>
      Promise.all([listMemberIds(transaction), listMemberIds(transaction)]),
    );

    expect(results).toEqual([[{ id: memberId }], [{ id: memberId }]]);
  });

  it('refuses a write', async () => {
    const read = runMemberRead(database, memberId, (transaction) => transaction.deleteFrom('sessions').execute());

    await expect(read).rejects.toThrow('cannot execute DELETE in a read-only transaction');
  });

  it('refuses a query after the read has ended', async () => {
    const endedTransaction = await runMemberRead(database, memberId, (transaction) => Promise.resolve(transaction));

    await expect(listMemberIds(endedTransaction)).rejects.toThrow('query was sent after its read ended');
  });

  it('leaves no member on its connection after a failure', async () => {
    const read = runMemberRead(database, memberId, (transaction) => sql`SELECT 1 / 0`.execute(transaction));
    await expect(read).rejects.toThrow('division by zero');

    expect(await database.member.selectFrom('members').select('id').execute()).toEqual([]);
  });
});

describe("another member's claims", () => {
  it('stay out of concurrent lists', async () => {
    const member = await createInsuredMember(server);
    await submitTestClaim(member);
    const clients = Array.from({ length: 20 }, () => [member.client, memberWithoutPlans.client]).flat();

    const pages = await Promise.all(clients.map((client) => client.call(listClaimsEndpoint, { query: {} })));

    expect(pages.map(({ claims }) => claims.length).join('')).toBe('10'.repeat(20));
  });

  it.each([getClaimEndpoint, withdrawClaimEndpoint])('are not found by $method $path', async (endpoint) => {
    const { id: claimId } = await submitTestClaim(await createInsuredMember(server));

    const response = await memberWithoutPlans.client.send(endpoint, { params: { claimId } });

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it('cannot be added to', async () => {
    const [holder, member] = [await createInsuredMember(server), await createInsuredMember(server)];
    const request = await buildClaimRequest(member, { planId: holder.planId });

    expect(await member.client.send(submitClaimEndpoint, request)).toMatchObject({ body: { code: 'not_found' } });
  });
});
