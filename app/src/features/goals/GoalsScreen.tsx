import { MAX_GOAL_COUNT, type SavingsPlan } from '@tandem/core';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackScreenProps } from '../../navigation/routes';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { StaleDataBanner } from '../../query/StaleDataBanner';
import { EmptyState, Screen, Text } from '../../ui';
import { useHomeQuery } from '../plans/queries';
import { SavingsPlanScreen } from '../plans/SavingsPlanScreen';
import { AssumptionsLink } from '../projection/AssumptionsLink';
import { GoalCard } from './GoalCard';
import { useGoals } from './queries';

function GoalList({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const homeQuery = useHomeQuery();
  const { items, terms } = useGoals(plan);
  const addAction = { label: t('goals.add'), onPress: () => navigation.navigate('EditGoal', { planId: plan.id }) };
  const canAddFromHeader = items.length > 0 && items.length < MAX_GOAL_COUNT;

  return (
    <Screen
      title={t('goals.title')}
      action={canAddFromHeader ? { ...addAction, icon: Plus } : undefined}
      onRefresh={homeQuery.refetch}
    >
      <StaleDataBanner query={homeQuery} />
      {items.length === 0 && (
        <EmptyState icon={Target} title={t('goals.emptyTitle')} message={t('goals.emptyMessage')} action={addAction} />
      )}
      {items.map((item) => (
        <GoalCard key={item.goal.id} plan={plan} terms={terms} item={item} />
      ))}
      {items.length > 1 && <Text variant="secondary">{t('goals.fillOrder')}</Text>}
      {items.length >= MAX_GOAL_COUNT && <Text variant="secondary">{t('errors.too_many_goals')}</Text>}
      {items.length > 0 && <AssumptionsLink terms={terms} />}
    </Screen>
  );
}

export function GoalsScreen({ route }: StackScreenProps<'Goals'>): ReactElement {
  const { t } = useTranslation();

  return (
    <SavingsPlanScreen planId={route.params.planId} title={t('goals.title')}>
      {(plan) => <GoalList plan={plan} />}
    </SavingsPlanScreen>
  );
}
