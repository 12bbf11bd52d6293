import type { SavingsPlan } from '@tandem/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Card, Column, Icon, Row, Text } from '../../ui';

export function SavingsPlanCard({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const navigation = useStackNavigation();

  return (
    <Card padding="xl" onPress={() => navigation.navigate('Tabs', { screen: 'Savings', params: { planId: plan.id } })}>
      <Row>
        <Column gap="xxs" isFlexible>
          <Text variant="bodyStrong">{t('home.retirementSavings')}</Text>
          <Text variant="secondary">{plan.groupName}</Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="onSurfaceVariant" />
      </Row>
      <Text variant="displaySmall">{formatAmount(plan.balanceCents)}</Text>
    </Card>
  );
}
