import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { getEntryBadge } from '../../outbox/getEntryBadge';
import { ProgressBar } from '../../ui';
import { getGoalBadge } from '../projection/getGoalBadge';
import { GoalHeading } from '../projection/GoalHeading';
import type { GoalItem } from './queries';

/** A goal's name, status and progress, as the first children of a `Card`. */
export function GoalSummary({ item: { goal, entry, isDeleting, projection } }: { item: GoalItem }): ReactElement {
  const { t } = useTranslation();
  const { formatShortAmount, formatMonthYear } = useFormat();
  const target = { target: formatShortAmount(goal.targetCents), date: formatMonthYear(goal.targetDate) };
  const entryBadge = getEntryBadge(t, entry);

  if (!projection) {
    const caption = isDeleting ? t('goals.deletionRequested') : t('goals.targetByDate', target);
    return <GoalHeading name={goal.name} caption={caption} badge={entryBadge} />;
  }

  const saved = formatShortAmount(Math.floor(projection.savedCents / 100) * 100);
  return (
    <>
      <GoalHeading
        name={goal.name}
        caption={t('goals.progress', { ...target, saved })}
        badge={entryBadge ?? getGoalBadge(t, projection.status)}
      />
      <ProgressBar
        label={t('goals.progressLabel', { name: goal.name })}
        fraction={projection.progressRatio}
        color="savings"
      />
    </>
  );
}
