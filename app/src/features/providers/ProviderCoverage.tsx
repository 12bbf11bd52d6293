import { BENEFIT_BY_SPECIALTY, findBenefit, isWithinPeriod, type InsurancePlan, type Provider } from '@tandem/core';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Banner, ListRow, RowGroup } from '../../ui';
import { usePlanToday } from '../plans/queries';

/** What the plan pays for a visit to `provider`, and how. */
export function ProviderCoverage({ plan, provider }: { plan: InsurancePlan; provider: Provider }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const navigation = useStackNavigation();
  const today = usePlanToday(plan);
  const planId = plan.id;
  const benefit = findBenefit(plan, BENEFIT_BY_SPECIALTY[provider.specialty]);

  if (!benefit || !isWithinPeriod(today, plan)) {
    return <Banner tone="neutral" icon={ShieldOff} message={t('errors.benefit_not_covered')} />;
  }
  return (
    <RowGroup>
      <ListRow
        icon={ShieldCheck}
        title={t('providers.covered', { percent: formatPercent(benefit.coveragePct) })}
        subtitle={benefit.requiresReferral ? t('providers.referralMessage') : t('providers.coveredMessage')}
        onPress={() => navigation.navigate('Coverage', { planId, patientId: null })}
      />
      {plan.card && provider.acceptsCard ? (
        <ListRow
          icon={CreditCard}
          title={t('providers.takesCard')}
          subtitle={t('providers.takesCardMessage')}
          onPress={() => navigation.navigate('PaymentCard', { planId })}
        />
      ) : (
        <ListRow
          icon={ReceiptText}
          title={t('providers.payFirst')}
          subtitle={t('providers.payFirstMessage')}
          onPress={() =>
            navigation.navigate('NewClaim', {
              planId,
              prefill: { providerName: provider.name, benefitCode: benefit.code },
            })
          }
        />
      )}
    </RowGroup>
  );
}
