import type { SavingsPlan } from '@tandem/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Card, Column, Icon, IconTile, Row, SPACING, Text } from '../../ui';
import { getPlanLabel } from '../plans/planLabels';
import { useHomeQuery } from '../plans/queries';
import { formatAccountList } from '../savings/accountLabels';
import { getGrowthColor } from '../savings/getGrowthColor';
import { useCanEnrol } from '../savings/useCanEnrol';
import { Sparkline } from './Sparkline';

export function SavingsPlanCard({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const plans = useHomeQuery().data?.savingsPlans ?? [];
  const canEnrol = useCanEnrol(plan);

  return (
    <Card padding="xl" onPress={() => navigation.navigate('Tabs', { screen: 'Savings', params: { planId: plan.id } })}>
      <Row>
        <Column gap="xxs" isFlexible>
          <Text variant="bodyStrong">{t('home.retirementSavings')}</Text>
          {plans.length > 1 && <Text variant="secondary">{getPlanLabel(plan, plans)}</Text>}
          <Text variant="secondary">{formatAccountList(t, plan.accounts)}</Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="onSurfaceVariant" />
      </Row>
      {canEnrol && plan.balanceCents === 0 ? <Invitation plan={plan} /> : <Balance plan={plan} />}
    </Card>
  );
}

function Invitation({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const key = plan.completedEnrolmentSteps.length > 0 ? 'resumeInvitation' : 'invitation';

  return (
    <Row>
      <IconTile icon={Sprout} tone="savings" />
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong" color="savings">
          {t(`savings.${key}`)}
        </Text>
        <Text variant="secondary">{t(`savings.${key}Message`)}</Text>
      </Column>
    </Row>
  );
}

function Balance({ plan }: { plan: SavingsPlan }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatSignedAmount } = useFormat();

  return (
    <Row isWrapping style={styles.balance}>
      <Column gap="none" style={styles.amounts}>
        <Text variant="displaySmall" numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(plan.balanceCents)}
        </Text>
        {plan.yearGrowthCents !== 0 && (
          <Text variant="secondaryStrong" color={getGrowthColor(plan.yearGrowthCents)}>
            {t('savings.yearChange', { amount: formatSignedAmount(plan.yearGrowthCents) })}
          </Text>
        )}
      </Column>
      {plan.sparklineCents.length > 1 && <Sparkline values={plan.sparklineCents} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  balance: { marginTop: -SPACING.xs },
  amounts: { flexShrink: 1 },
});
