import { canSubmitClaims, getPlanToday, listContributionAccounts, type Home } from '@tandem/core';
import Camera from 'lucide-react-native/icons/camera';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../device/useNow';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Row } from '../../ui';
import { usePlanChooser } from '../plans/usePlanChooser';
import { Shortcut } from './Shortcut';

export function Shortcuts({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { choosePlan, planSheet } = usePlanChooser();
  const now = useNow();
  const plansWithClaims = home.insurancePlans.filter((plan) => canSubmitClaims(plan, getPlanToday(plan, now)));
  const plansWithCard = home.insurancePlans.filter((plan) => plan.card);
  const plansWithContributions = home.savingsPlans.filter(
    (plan) => listContributionAccounts(plan, getPlanToday(plan, now)).length > 0,
  );

  return (
    <Row align="stretch" isWrapping>
      {plansWithClaims.length > 0 && (
        <Shortcut
          isPrimary
          icon={Camera}
          label={t('home.claim')}
          onPress={() => choosePlan(plansWithClaims, (planId) => navigation.navigate('NewClaim', { planId }))}
        />
      )}
      {plansWithCard.length > 0 && (
        <Shortcut
          icon={CreditCard}
          label={t('home.card')}
          onPress={() => choosePlan(plansWithCard, (planId) => navigation.navigate('PaymentCard', { planId }))}
        />
      )}
      {plansWithContributions.length > 0 && (
        <Shortcut
          icon={Plus}
          tone="savings"
          label={t('home.contribute')}
          onPress={() => choosePlan(plansWithContributions, (planId) => navigation.navigate('Contribute', { planId }))}
        />
      )}
      {planSheet}
    </Row>
  );
}
