import type { DatabaseTransaction } from '../../db/Database';

/** Needs the owner role. */
export async function findMember(
  transaction: DatabaseTransaction,
  email: string,
): Promise<{ memberId: string; createdAt: string } | null> {
  const member = await transaction
    .selectFrom('members')
    .select(['id', 'createdAt'])
    .where('email', '=', email)
    .executeTakeFirst();
  return member ? { memberId: member.id, createdAt: member.createdAt.toISOString() } : null;
}
