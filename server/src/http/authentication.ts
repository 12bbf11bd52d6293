import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../db/Database';
import type { MemberCredentials } from '../db/executeMemberQuery';
import { hashSha256 } from '../security/hashSha256';
import { ApiError } from './ApiError';

export interface Session extends MemberCredentials {
  id: string;
  memberId: string;
}

function hashBearerToken(request: FastifyRequest): Buffer {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    throw new ApiError('unauthenticated', 'Authorization header has no bearer token');
  }
  return hashSha256(token);
}

export function readMemberCredentials(request: FastifyRequest, now: Date): MemberCredentials {
  return { accessTokenHash: hashBearerToken(request), presentedAt: now };
}

export async function authenticateMember(database: Database, request: FastifyRequest, now: Date): Promise<Session> {
  const credentials = readMemberCredentials(request, now);
  const { rows } = await sql<Pick<Session, 'id' | 'memberId'>>`
    SELECT id, member_id FROM find_session(${credentials.accessTokenHash}, ${now})
  `.execute(database.member);
  const [session] = rows;
  if (!session) {
    throw new ApiError('unauthenticated', 'access token is unknown, expired or revoked');
  }
  return { ...session, ...credentials };
}

/** Returns the id of the request's back-office key. */
export async function authenticateBackOffice(database: Database, request: FastifyRequest): Promise<string> {
  const key = await database.owner
    .selectFrom('backOfficeKeys')
    .select('id')
    .where('keyHash', '=', hashBearerToken(request))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  if (!key) {
    throw new ApiError('unauthenticated', 'back-office key is unknown or revoked');
  }
  return key.id;
}
