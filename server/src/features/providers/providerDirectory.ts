import type { DatabaseTransaction } from '../../db/Database';

export const PROVIDER_COLUMNS = ['id', 'name', 'specialty', 'address', 'phone', 'lat', 'lng', 'acceptsCard'] as const;

export async function isSampleDirectory(transaction: DatabaseTransaction): Promise<boolean> {
  const provider = await transaction.selectFrom('providers').select('isSample').limit(1).executeTakeFirst();
  return provider?.isSample ?? false;
}
