import type { WithdrawalBlock } from '@tandem/core';
import Lock from 'lucide-react-native/icons/lock';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoneCall } from '../../device/usePhoneCall';
import { EmptyState } from '../../ui';
import { useHomeQuery } from '../plans/queries';

/** Says why no account has an available balance. */
export function WithdrawalUnavailable({ block }: { block: WithdrawalBlock | null }): ReactElement {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  const insurer = useHomeQuery().data?.insurer;

  if (block === null || !insurer) {
    return <EmptyState icon={PiggyBank} title={t('withdrawals.emptyTitle')} message={t('withdrawals.emptyMessage')} />;
  }
  return (
    <EmptyState
      icon={Lock}
      title={t('withdrawals.blockedTitle')}
      message={t(`withdrawals.blocks.${block}`, { insurer: insurer.name })}
      action={{ label: t('withdrawals.call', { phone: insurer.phone }), onPress: () => callPhone(insurer.phone) }}
    />
  );
}
