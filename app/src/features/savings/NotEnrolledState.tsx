import type { SavingsPlan } from '@tandem/core';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui';

export function NotEnrolledState({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={Sprout}
      title={t('savings.notEnrolled')}
      message={t('savings.notEnrolledMessage', { groupName: plan.groupName })}
    />
  );
}
