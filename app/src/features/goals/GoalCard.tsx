import type { ProjectionTerms, SavingsPlan } from '@tandem/core';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { OutboxEntryNotice } from '../../outbox/OutboxEntryNotice';
import { Card, Column, IconButton, Row, Text } from '../../ui';
import { usePlanToday } from '../plans/queries';
import { ProjectedRange } from '../projection/ProjectedRange';
import { GoalGapBanner } from './GoalGapBanner';
import { GoalSummary } from './GoalSummary';
import type { GoalItem } from './queries';

interface GoalCardProps {
  plan: SavingsPlan;
  terms: ProjectionTerms;
  item: GoalItem;
}

export function GoalCard({ plan, terms, item }: GoalCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { goal, entry, isDeleting, projection } = item;
  const isUpcoming = goal.targetDate > usePlanToday(plan);
  const openEditor = (): void => navigation.navigate('EditGoal', { planId: plan.id, goalId: goal.id });

  return (
    <Card>
      <GoalSummary item={item} />
      {projection && (
        <Row>
          <Column isFlexible>
            {isUpcoming && projection.status !== 'reached' ? (
              <ProjectedRange projection={projection} />
            ) : (
              <Text variant="secondary">
                {t(projection.status === 'reached' ? 'goals.reached' : 'goals.datePassed')}
              </Text>
            )}
          </Column>
          <IconButton
            icon={Pencil}
            variant="neutral"
            size={36}
            label={t('goals.editNamed', { name: goal.name })}
            onPress={openEditor}
          />
        </Row>
      )}
      {isUpcoming && !entry && projection?.status === 'behind' && (
        <GoalGapBanner plan={plan} terms={terms} goal={goal} />
      )}
      {entry && <OutboxEntryNotice entry={entry} onEdit={isDeleting ? undefined : openEditor} />}
    </Card>
  );
}
