import type { SavingsPlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui';
import { StatementsLink } from '../statements/StatementsLink';
import { AccountRow } from './AccountRow';
import { NotEnrolledState } from './NotEnrolledState';
import { SavingsBalance } from './SavingsBalance';
import { SavingsNotice } from './SavingsNotice';

export function SavingsOverview({ plan }: { plan: SavingsPlan }): ReactElement {
  if (!plan.enrolled && plan.balanceCents === 0) {
    return <NotEnrolledState plan={plan} />;
  }

  return (
    <>
      <SavingsBalance plan={plan} />
      <SavingsNotice plan={plan} />
      <RowGroup>
        {plan.accounts.map((account) => (
          <AccountRow key={account.id} plan={plan} account={account} />
        ))}
      </RowGroup>
      <RowGroup>{plan.features.includes('statements') && <StatementsLink plan={plan} />}</RowGroup>
    </>
  );
}
