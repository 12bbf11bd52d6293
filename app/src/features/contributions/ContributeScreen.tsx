import { listContributionAccounts, type SavingsPlan } from '@tandem/core';
import Sprout from 'lucide-react-native/icons/sprout';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import type { StackParamList, StackScreenProps } from '../../navigation/routes';
import { useSession } from '../../session/SessionContext';
import { EmptyState, Screen } from '../../ui';
import { usePlanToday, useSavingsPlanQuery } from '../plans/queries';
import { AmountScreenPlaceholder } from '../savings/AmountScreenPlaceholder';
import { ContributionForm } from './ContributionForm';
import { ContributionOutcome } from './ContributionOutcome';
import { MandateGate } from './MandateGate';

export function ContributeScreen({ route }: StackScreenProps<'Contribute'>): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const { planId, draftId } = route.params;
  const planQuery = useSavingsPlanQuery(planId);
  useEffect(() => (draftId === undefined ? undefined : outbox.suspend(draftId)), [outbox, draftId]);

  return planQuery.data ? (
    <ContributionFlow plan={planQuery.data} params={route.params} onRefresh={planQuery.refetch} />
  ) : (
    <AmountScreenPlaceholder title={t('savings.contribute')} query={planQuery} />
  );
}

interface ContributionFlowProps {
  plan: SavingsPlan;
  params: StackParamList['Contribute'];
  onRefresh: () => Promise<unknown>;
}

function ContributionFlow({ plan, params, onRefresh }: ContributionFlowProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const [id] = useState(() => params.draftId ?? device.createUuid());
  const [submittedCents, setSubmittedCents] = useState<number>();
  const accounts = listContributionAccounts(plan, usePlanToday(plan));
  const initialAccount = accounts.find((account) => account.id === params.accountId) ?? accounts[0];

  if (submittedCents !== undefined) {
    return <ContributionOutcome plan={plan} id={id} amountCents={submittedCents} />;
  }
  if (!initialAccount) {
    return (
      <Screen header="close" title={t('savings.contribute')}>
        <EmptyState
          icon={Sprout}
          title={t('contributions.unavailableTitle')}
          message={t('contributions.unavailableMessage')}
        />
      </Screen>
    );
  }
  if (plan.mandate?.status !== 'Active') {
    return <MandateGate mandate={plan.mandate} onRefresh={onRefresh} />;
  }
  return (
    <ContributionForm
      id={id}
      plan={plan}
      mandate={plan.mandate}
      accounts={accounts}
      initialAccount={initialAccount}
      initialCents={params.amountCents}
      onSubmitted={setSubmittedCents}
    />
  );
}
