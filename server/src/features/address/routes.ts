import { getAddressEndpoint, saveAddressEndpoint } from '@tandem/core';
import { runMemberRead } from '../../db/runMemberRead';
import { runMemberTransaction } from '../../db/transactions';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { findAddress, saveAddress } from './addresses';

export function addAddressRoutes(router: Router, { database }: Dependencies): void {
  router.addMemberRoute(getAddressEndpoint, async ({ session: { memberId } }) => ({
    address: await runMemberRead(database, memberId, (transaction) => findAddress(transaction, memberId)),
  }));

  router.addMemberRoute(saveAddressEndpoint, async ({ session: { memberId }, body }) => {
    await runMemberTransaction(database, memberId, (transaction) => saveAddress(transaction, memberId, body));
    return {};
  });
}
