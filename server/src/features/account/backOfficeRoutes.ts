import { deleteMemberEndpoint, findMemberEndpoint } from '@tandem/core/back-office';
import { ApiError } from '../../http/ApiError';
import type { Router } from '../../http/Router';
import { deleteAccount } from './deleteAccount';

export function addAccountBackOfficeRoutes(router: Router): void {
  router.addBackOfficeRoute(findMemberEndpoint, async ({ transaction, query }) => {
    const member = await transaction
      .selectFrom('members')
      .select(['id', 'createdAt'])
      .where('email', '=', query.email)
      .executeTakeFirst();
    return { member: member ? { memberId: member.id, createdAt: member.createdAt.toISOString() } : null };
  });

  router.addBackOfficeRoute(deleteMemberEndpoint, async ({ transaction, params: { memberId }, now }) => {
    await transaction
      .selectFrom('members')
      .select('id')
      .where('id', '=', memberId)
      .executeTakeFirstOrThrow(() => new ApiError('not_found', `member ${memberId} does not exist`));
    await deleteAccount(transaction, memberId, now);
    return {};
  });
}
