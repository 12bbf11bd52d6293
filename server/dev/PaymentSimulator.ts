import type { FastifyInstance } from 'fastify';
import { ApiError } from '../src/http/ApiError';
import { PAYMENT_EVENT_PATH, type PaymentEvent } from '../src/payments/PaymentEvent';
import type { ApiResponse } from './ApiClient';
import type { DevDependencies } from './createLocalDependencies';
import { signPaymentEvent } from './signPaymentEvent';

const STATUS_BY_OUTCOME = { activated: 'Active', cancelled: 'Cancelled', failed: 'Failed' } as const;

/** Simulates the bank: it decides an outcome and posts the signed event to the server's own endpoint. */
export class PaymentSimulator {
  constructor(
    private readonly app: FastifyInstance,
    private readonly dependencies: DevDependencies,
  ) {}

  /** `mandateId` is the id that the member's request chose. */
  async sendMandateEvent(mandateId: string, outcome: keyof typeof STATUS_BY_OUTCOME): Promise<ApiResponse> {
    const { gatewayMandateId } = await this.dependencies.database.owner
      .selectFrom('mandates')
      .select('gatewayMandateId')
      .where('id', '=', mandateId)
      .executeTakeFirstOrThrow(() => new ApiError('not_found', `mandate ${mandateId} does not exist`));
    this.dependencies.fakePaymentGateway.setMandateStatus(gatewayMandateId, STATUS_BY_OUTCOME[outcome]);
    return this.sendEvent({ type: `mandate.${outcome}`, data: { mandateId: gatewayMandateId } });
  }

  async sendPaymentEvent(transactionId: string, outcome: 'confirmed' | 'failed'): Promise<ApiResponse> {
    const contribution = await this.dependencies.database.owner
      .selectFrom('transactions')
      .select('gatewayPaymentId')
      .where('id', '=', transactionId)
      .executeTakeFirst();
    if (!contribution?.gatewayPaymentId) {
      throw new ApiError('not_found', `transaction ${transactionId} has no payment`);
    }
    return this.sendEvent({ type: `payment.${outcome}`, data: { paymentId: contribution.gatewayPaymentId } });
  }

  /** The receiver compares `signedAt` with the system time, not with the injected clock. */
  async sendEvent(
    event: PaymentEvent,
    { signedAt = new Date(), secret = this.dependencies.config.paymentEventSecret } = {},
  ): Promise<ApiResponse> {
    const request = signPaymentEvent(event, secret, signedAt);
    const response = await this.app.inject({ method: 'POST', url: PAYMENT_EVENT_PATH, ...request });
    return { status: response.statusCode, body: response.json() };
  }
}
