import type { checkPasswordEndpoint, EndpointRequest } from '@tandem/core';
import type { Database } from '../../db/Database';
import { ApiError } from '../../http/ApiError';
import { verifyMemberPassword } from '../../security/verifyReauthentication';

/** A member id is random, so reporting an unknown one reveals nothing; it signs a deleted login's phone out. */
export async function checkUnlockPassword(
  database: Database,
  credentials: EndpointRequest<typeof checkPasswordEndpoint>['body'],
  now: Date,
): Promise<{ email: string }> {
  const member = await database.owner
    .selectFrom('members')
    .select('email')
    .where('id', '=', credentials.memberId)
    .executeTakeFirst();
  if (!member) {
    throw new ApiError('unauthenticated', `member ${credentials.memberId} does not exist`);
  }
  await verifyMemberPassword(database, credentials, now);
  return member;
}
