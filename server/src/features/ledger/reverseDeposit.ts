import type { DatabaseTransaction } from '../../db/Database';
import { postOrder, type Posting } from './postOrders';

/** Takes `amountCents` back out of the account by selling pro rata. Returns the part that the balance did not cover. */
export async function reverseDeposit(
  transaction: DatabaseTransaction,
  posting: Omit<Posting, 'isReversal' | 'order'>,
  amountCents: number,
): Promise<number> {
  const changeCents = await postOrder(transaction, {
    ...posting,
    isReversal: true,
    order: { type: 'sell', amountCents },
  });
  return amountCents + changeCents;
}
