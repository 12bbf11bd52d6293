import type { IsoDate, MandateStatus } from '@tandem/core';

export interface GatewayMandate {
  id: string;
  status: MandateStatus;
  /** The end of the notice period, on which a PendingSubmission mandate becomes Active. */
  activatesOn: IsoDate;
}

export interface GatewayPayment {
  id: string;
  /** Failed is a refusal. The outcome of a Pending payment arrives as an event. */
  status: 'Pending' | 'Failed';
}

/** Debits members' bank accounts. Each method that takes a mandate's id rejects when that mandate does not exist. */
export interface PaymentGateway {
  createMandate(memberId: string): Promise<GatewayMandate>;
  getMandate(id: string): Promise<GatewayMandate>;
  createPayment(mandateId: string, amountCents: number): Promise<GatewayPayment>;
}
