import { MAX_GOAL_COUNT, type SavingsPlan } from '@tandem/core';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Card, ListRow, RowGroup, SectionHeader } from '../../ui';
import { GoalSummary } from './GoalSummary';
import { useGoals } from './queries';

/** The goals on the Savings tab. */
export function GoalsSection({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { items } = useGoals(plan);
  const params = { planId: plan.id };
  const addGoal = (): void => navigation.navigate('EditGoal', params);

  return (
    <>
      <SectionHeader
        title={t('goals.title')}
        action={items.length < MAX_GOAL_COUNT ? { label: t('common.add'), onPress: addGoal } : undefined}
      />
      {items.length === 0 && (
        <RowGroup>
          <ListRow
            icon={Target}
            tone="savings"
            title={t('goals.emptyTitle')}
            subtitle={t('goals.invitation')}
            onPress={addGoal}
          />
        </RowGroup>
      )}
      {items.map((item) => (
        <Card key={item.goal.id} onPress={() => navigation.navigate('Goals', params)}>
          <GoalSummary item={item} />
        </Card>
      ))}
    </>
  );
}
