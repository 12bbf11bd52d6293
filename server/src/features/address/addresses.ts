import type { Address } from '@tandem/core';
import type { DatabaseTransaction } from '../../db/Database';

export async function findAddress(transaction: DatabaseTransaction, memberId: string): Promise<Address | null> {
  const address = await transaction
    .selectFrom('addresses')
    .select(['street', 'unit', 'city', 'province', 'postalCode'])
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return address ?? null;
}

/** The member's province follows their address. */
export async function saveAddress(transaction: DatabaseTransaction, memberId: string, address: Address): Promise<void> {
  await transaction
    .insertInto('addresses')
    .values({ memberId, ...address })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet(address))
    .execute();
  await transaction.updateTable('members').set({ province: address.province }).where('id', '=', memberId).execute();
}
