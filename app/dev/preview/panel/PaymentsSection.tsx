import { formatAmount } from '@tandem/core';
import {
  listOpenPaymentsEndpoint,
  sendMandateEventEndpoint,
  sendPaymentEventEndpoint,
} from '@tandem/server/dev/paymentEndpoints';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActionButton } from './ActionButton';
import type { PanelProps } from './PanelProps';
import { returnToApp } from './returnToApp';

export function PaymentsSection({ api, controls }: Pick<PanelProps, 'api' | 'controls'>): ReactElement {
  const { data, error } = useQuery({
    queryKey: ['openPayments'],
    queryFn: () => api.callBackOffice(listOpenPaymentsEndpoint, { query: {} }),
  });

  async function sendPaymentEvent(transactionId: string, outcome: 'confirmed' | 'failed'): Promise<void> {
    await api.callBackOffice(sendPaymentEventEndpoint, { params: { transactionId, outcome } });
    returnToApp(controls);
  }

  async function sendMandateEvent(mandateId: string, outcome: 'activated' | 'cancelled' | 'failed'): Promise<void> {
    await api.callBackOffice(sendMandateEventEndpoint, { params: { mandateId, outcome } });
    returnToApp(controls);
  }

  return (
    <section>
      <h2>Payment events</h2>
      {error && <p role="alert">{error.message}</p>}
      {data?.contributions.length === 0 && <small>Pending contributions wait here for the bank’s answer.</small>}
      <ul>
        {data?.contributions.map(({ id, email, amountCents }) => (
          <li key={id}>
            Contribution, {formatAmount(amountCents, 'en-CA')}
            <small>{email}</small>
            <ActionButton label="Confirm payment" action={() => sendPaymentEvent(id, 'confirmed')} />
            <ActionButton label="Fail payment" action={() => sendPaymentEvent(id, 'failed')} />
          </li>
        ))}
        {data?.mandates.map(({ id, email, status }) => (
          <li key={id}>
            Mandate, {status}
            <small>{email}</small>
            {status !== 'Active' && <ActionButton label="Activate" action={() => sendMandateEvent(id, 'activated')} />}
            <ActionButton label="Fail mandate" action={() => sendMandateEvent(id, 'failed')} />
            <ActionButton label="Cancel mandate" action={() => sendMandateEvent(id, 'cancelled')} />
          </li>
        ))}
      </ul>
    </section>
  );
}
