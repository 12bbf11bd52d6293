import Calculator from 'lucide-react-native/icons/calculator';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { StackScreenProps } from '../../navigation/routes';
import { QueryPlaceholder } from '../../query/QueryPlaceholder';
import { useStaleness } from '../../query/useStaleness';
import { Banner, Button, Screen, Skeleton } from '../../ui';
import { useInsurancePlanQuery } from '../plans/queries';
import { PaymentCardFace } from './PaymentCardFace';
import { useMaximumBrightness } from './useMaximumBrightness';

export function PaymentCardScreen({ route, navigation }: StackScreenProps<'PaymentCard'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const planQuery = useInsurancePlanQuery(route.params.planId);
  const staleness = useStaleness(planQuery);
  const plan = planQuery.data;
  useMaximumBrightness();

  return (
    <Screen header="close" title={t('card.title')} onRefresh={planQuery.refetch}>
      {plan?.card ? (
        <PaymentCardFace plan={plan} card={plan.card} />
      ) : (
        <QueryPlaceholder query={planQuery} skeleton={<Skeleton height={560} />} />
      )}
      {staleness && (
        <Banner
          tone="neutral"
          icon={CloudOff}
          message={t(`card.${staleness}`, { date: formatDate(planQuery.dataUpdatedAt) })}
        />
      )}
      {plan && plan.benefits.length > 0 && (
        <Button
          variant="text"
          icon={Calculator}
          label={t('coverage.costEstimate.title')}
          onPress={() => navigation.navigate('CostEstimate', { planId: plan.id, patientId: null })}
        />
      )}
    </Screen>
  );
}
