import { listContributionAccounts, type SavingsFeature, type SavingsPlan } from '@tandem/core';
import type { ReactElement } from 'react';
import { RowGroup } from '../../ui';
import { BeneficiariesRow } from '../beneficiaries/BeneficiariesRow';
import { ContributionRateRow } from '../contributionRate/ContributionRateRow';
import { EmployerMatchBanner } from '../contributionRate/EmployerMatchBanner';
import { DirectDepositRow } from '../deposits/DirectDepositRow';
import { EnrolmentInvitation } from '../enrolment/EnrolmentInvitation';
import { GoalsSection } from '../goals/GoalsSection';
import { InvestmentsRow } from '../investments/InvestmentsRow';
import { MandateRow } from '../mandates/MandateRow';
import { usePlanToday } from '../plans/queries';
import { StatementsRow } from '../statements/StatementsRow';
import { OpenTransactions } from '../transactions/OpenTransactions';
import { AccountRow } from './AccountRow';
import { NotEnrolledState } from './NotEnrolledState';
import { SavingsActions } from './SavingsActions';
import { SavingsBalance } from './SavingsBalance';
import { SavingsNotice } from './SavingsNotice';
import { useCanEnrol } from './useCanEnrol';
import { useHasPlanEnded } from './useHasPlanEnded';

export function SavingsOverview({ plan }: { plan: SavingsPlan }): ReactElement {
  const canContribute = listContributionAccounts(plan, usePlanToday(plan)).length > 0;
  const canEnrol = useCanEnrol(plan);
  const canChangeRate = !useHasPlanEnded(plan) && plan.enrolled;
  const canManage = (feature: SavingsFeature): boolean => plan.enrolled && plan.features.includes(feature);
  if (!plan.enrolled && plan.balanceCents === 0) {
    return canEnrol ? <EnrolmentInvitation plan={plan} /> : <NotEnrolledState plan={plan} />;
  }

  return (
    <>
      <SavingsBalance plan={plan} />
      <SavingsActions plan={plan} />
      <SavingsNotice plan={plan} />
      {canChangeRate && <EmployerMatchBanner plan={plan} />}
      <RowGroup>
        {plan.accounts.map((account) => (
          <AccountRow key={account.id} plan={plan} account={account} />
        ))}
      </RowGroup>
      <OpenTransactions plan={plan} />
      {canManage('goals') && <GoalsSection plan={plan} />}
      <RowGroup>
        {canManage('investments') && <InvestmentsRow plan={plan} />}
        {canManage('beneficiaries') && <BeneficiariesRow plan={plan} />}
        {canChangeRate && <ContributionRateRow plan={plan} />}
        {plan.features.includes('statements') && <StatementsRow plan={plan} />}
        {(canContribute || plan.mandate?.status === 'Active') && <MandateRow mandate={plan.mandate} />}
        {plan.withdrawalsAllowed && <DirectDepositRow plan={plan} tone="savings" />}
      </RowGroup>
      {canEnrol && <EnrolmentInvitation plan={plan} />}
    </>
  );
}
