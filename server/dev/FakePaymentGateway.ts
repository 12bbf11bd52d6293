import { randomUUID } from 'node:crypto';
import type { Clock, MandateStatus } from '@tandem/core';
import type { Database } from '../src/db/Database';
import type { Dependencies } from '../src/Dependencies';
import { applyNoticePeriod, getActivationDate } from '../src/payments/noticePeriod';
import type { GatewayMandate, GatewayPayment, PaymentGateway } from '../src/payments/PaymentGateway';

export const FAKE_NOTICE_DAYS = 10;

/** An in-memory gateway. `PaymentSimulator` decides the outcome of its mandates and payments on demand. */
export class FakePaymentGateway implements PaymentGateway {
  private readonly mandates = new Map<string, GatewayMandate>();
  private shouldRefuseNextPayment = false;

  constructor(private readonly clock: Clock) {}

  createMandate(): Promise<GatewayMandate> {
    const activatesOn = getActivationDate(FAKE_NOTICE_DAYS, this.clock.now());
    const mandate: GatewayMandate = { id: randomUUID(), status: 'PendingSubmission', activatesOn };
    this.mandates.set(mandate.id, mandate);
    return Promise.resolve(mandate);
  }

  getMandate(id: string): Promise<GatewayMandate> {
    const mandate = this.mandates.get(id);
    return mandate
      ? Promise.resolve(applyNoticePeriod(mandate, this.clock.now()))
      : Promise.reject(new RangeError(`gateway mandate ${id} does not exist`));
  }

  async createPayment(mandateId: string): Promise<GatewayPayment> {
    const { status } = await this.getMandate(mandateId);
    const isRefused = status !== 'Active' || this.shouldRefuseNextPayment;
    this.shouldRefuseNextPayment = false;
    return { id: randomUUID(), status: isRefused ? 'Failed' : 'Pending' };
  }

  refuseNextPayment(): void {
    this.shouldRefuseNextPayment = true;
  }

  setMandateStatus(id: string, status: MandateStatus): void {
    const mandate = this.mandates.get(id);
    if (mandate) {
      this.mandates.set(id, { ...mandate, status });
    }
  }

  /** Reloads the mandates of an earlier process, so that a restart of the development server keeps them usable. */
  async restoreMandates(database: Database): Promise<void> {
    const mandates = await database.owner
      .selectFrom('mandates')
      .select(['gatewayMandateId as id', 'status', 'activatesOn'])
      .execute();
    for (const mandate of mandates) {
      this.mandates.set(mandate.id, mandate);
    }
  }
}

export interface FakeGatewayDependencies extends Pick<Dependencies, 'createPaymentGateway'> {
  fakePaymentGateway: FakePaymentGateway;
}

export function createFakeGatewayDependencies(clock: Clock): FakeGatewayDependencies {
  const fakePaymentGateway = new FakePaymentGateway(clock);
  return { fakePaymentGateway, createPaymentGateway: () => fakePaymentGateway };
}
