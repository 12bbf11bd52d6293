import type { SavingsPlan } from '@tandem/core';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow } from '../../ui';

export function StatementsRow({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ListRow
      icon={FileText}
      tone="savings"
      title={t('statements.title')}
      subtitle={t('statements.subtitle')}
      onPress={() => navigation.navigate('Statements', { planId: plan.id })}
    />
  );
}
