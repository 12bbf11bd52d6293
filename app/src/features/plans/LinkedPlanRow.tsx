import { getHomeEndpoint, unlinkPlanEndpoint, type PlanType } from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { useApiMutation } from '../../query/useApiMutation';
import { ConfirmSheet, ListRow, useToast } from '../../ui';
import { getPlanNumber, type Plan } from './planLabels';
import { PLAN_TYPE_ICONS } from './PlanTypeRows';

export function LinkedPlanRow({ type, plan }: { type: PlanType; plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const unlinkPlan = useApiMutation(unlinkPlanEndpoint, [getHomeEndpoint]);
  const unlink = useAsyncAction(async () => {
    await unlinkPlan({ params: { planId: plan.id } });
    setIsConfirming(false);
    showToast(t('plans.unlinked'));
  });

  return (
    <>
      <ListRow
        icon={PLAN_TYPE_ICONS[type]}
        tone={type === 'savings' ? 'savings' : 'primary'}
        title={plan.groupName}
        subtitle={`${t(`plans.${type}.name`)} · ${getPlanNumber(plan)}`}
        actionLabel={t('plans.unlink')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('plans.unlinkTitle')}
        message={t(`plans.${type}.unlinkMessage`, { groupName: plan.groupName })}
        confirmLabel={t('plans.unlinkThisPlan')}
        isLoading={unlink.isPending}
        onConfirm={unlink.run}
        onClose={() => setIsConfirming(false)}
      >
        <ErrorBanner error={unlink.error} />
      </ConfirmSheet>
    </>
  );
}
