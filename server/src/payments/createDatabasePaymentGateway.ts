import { randomUUID } from 'node:crypto';
import type { Clock } from '@tandem/core';
import type { DatabaseTransaction } from '../db/Database';
import { applyNoticePeriod, getActivationDate } from './noticePeriod';
import type { GatewayMandate, GatewayPayment, PaymentGateway } from './PaymentGateway';

/** The production gateway. It records mandates and payments in `transaction`, so they commit with their cause. */
export function createDatabasePaymentGateway(
  transaction: DatabaseTransaction,
  clock: Clock,
  noticeDays: number,
): PaymentGateway {
  async function getMandate(id: string): Promise<GatewayMandate> {
    const mandate = await transaction
      .selectFrom('gatewayMandates')
      .select(['id', 'status', 'activatesOn'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => new RangeError(`gateway mandate ${id} does not exist`));
    return applyNoticePeriod(mandate, clock.now());
  }

  async function createMandate(memberId: string): Promise<GatewayMandate> {
    const id = randomUUID();
    await transaction
      .insertInto('gatewayMandates')
      .values({ id, memberId, status: 'PendingSubmission', activatesOn: getActivationDate(noticeDays, clock.now()) })
      .execute();
    return getMandate(id);
  }

  async function createPayment(mandateId: string, amountCents: number): Promise<GatewayPayment> {
    const mandate = await getMandate(mandateId);
    const payment: GatewayPayment = { id: randomUUID(), status: mandate.status === 'Active' ? 'Pending' : 'Failed' };
    await transaction
      .insertInto('gatewayPayments')
      .values({ ...payment, gatewayMandateId: mandateId, amountCents, createdAt: clock.now() })
      .execute();
    return payment;
  }

  return { createMandate, getMandate, createPayment };
}
