import type { GoalStatus } from '@tandem/core';
import type { TFunction } from 'i18next';
import type { StatusBadgeProps } from '../../ui';

export function getGoalBadge(t: TFunction, status: GoalStatus): StatusBadgeProps | undefined {
  if (status === 'unknown') {
    return undefined;
  }
  return { label: t(`projection.statuses.${status}`), tone: status === 'behind' ? 'warning' : 'success' };
}
