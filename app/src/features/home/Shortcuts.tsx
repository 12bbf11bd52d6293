import type { Home } from '@tandem/core';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Row } from '../../ui';
import { usePlanChooser } from '../plans/usePlanChooser';
import { Shortcut } from './Shortcut';

export function Shortcuts({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { choosePlan, planSheet } = usePlanChooser();
  const plansWithCard = home.insurancePlans.filter((plan) => plan.card);

  return (
    <Row align="stretch" isWrapping>
      {plansWithCard.length > 0 && (
        <Shortcut
          icon={CreditCard}
          label={t('home.card')}
          onPress={() => choosePlan(plansWithCard, (planId) => navigation.navigate('PaymentCard', { planId }))}
        />
      )}
      {planSheet}
    </Row>
  );
}
