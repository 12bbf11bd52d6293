import { getToday, shiftDate, type IsoDate } from '@tandem/core';
import type { GatewayMandate } from './PaymentGateway';

/** The payment system's days follow Eastern time. */
export function getBankingDate(now: Date): IsoDate {
  return getToday('ON', now);
}

export function getActivationDate(noticeDays: number, now: Date): IsoDate {
  return shiftDate(getBankingDate(now), { days: noticeDays });
}

/** Returns `mandate` as Active once its notice period has ended. */
export function applyNoticePeriod(mandate: GatewayMandate, now: Date): GatewayMandate {
  const isDue = mandate.status === 'PendingSubmission' && mandate.activatesOn <= getBankingDate(now);
  return isDue ? { ...mandate, status: 'Active' } : mandate;
}
