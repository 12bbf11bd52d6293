import { deleteMemberEndpoint, findMemberEndpoint } from '@tandem/core/back-office';
import type { Router } from '../../http/Router';
import { deleteAccount } from './deleteAccount';
import { findMember } from './findMember';

export function addAccountBackOfficeRoutes(router: Router): void {
  router.addBackOfficeRoute(findMemberEndpoint, async ({ transaction, query }) => ({
    member: await findMember(transaction, query.email),
  }));

  router.addBackOfficeRoute(deleteMemberEndpoint, async ({ transaction, params, now }) => {
    await deleteAccount(transaction, params.memberId, now);
    return {};
  });
}
