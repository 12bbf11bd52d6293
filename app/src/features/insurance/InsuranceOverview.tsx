import type { InsurancePlan } from '@tandem/core';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button, ButtonRow } from '../../ui';

export function InsuranceOverview({ plan }: { plan: InsurancePlan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ButtonRow>
      {plan.card && (
        <Button
          isCompact
          variant="tonal"
          icon={CreditCard}
          label={t('card.show')}
          onPress={() => navigation.navigate('PaymentCard', { planId: plan.id })}
        />
      )}
    </ButtonRow>
  );
}
