import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/Database';

/** Settles the Exported payouts among `payoutIds`, and their withdrawals. It changes no balance, so it locks no plan. */
export async function settlePayouts(transaction: DatabaseTransaction, payoutIds: string[], now: Date): Promise<void> {
  await sql`
    WITH settled AS (
      UPDATE payouts SET status = 'Settled', closed_at = ${now}
      WHERE id = ANY (${payoutIds}::uuid[]) AND status = 'Exported'
      RETURNING withdrawal_id
    )
    UPDATE transactions SET status = 'Settled' FROM settled WHERE id = withdrawal_id
  `.execute(transaction);
}
