import type { DatabaseTransaction } from '../../db/Database';
import type { PaymentEvent } from '../../payments/PaymentEvent';
import { confirmPayments } from './confirmPayments';
import { failPayments } from './failPayments';
import { updateMandateStatus } from './updateMandateStatus';

/** Each handler decides from the current status, so a repeated or late event needs no record of earlier ones. */
export function handlePaymentEvent(transaction: DatabaseTransaction, event: PaymentEvent, now: Date): Promise<void> {
  switch (event.type) {
    case 'payment.confirmed':
      return confirmPayments(transaction, [event.data.paymentId], now);
    case 'payment.failed':
      return failPayments(transaction, [event.data.paymentId], now);
    case 'mandate.activated':
      return updateMandateStatus(transaction, event.data.mandateId, 'Active', now);
    case 'mandate.cancelled':
      return updateMandateStatus(transaction, event.data.mandateId, 'Cancelled', now);
    case 'mandate.failed':
      return updateMandateStatus(transaction, event.data.mandateId, 'Failed', now);
  }
}
