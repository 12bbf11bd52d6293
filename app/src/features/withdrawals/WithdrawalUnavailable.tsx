import type { WithdrawalBlock } from '@tandem/core';
import Lock from 'lucide-react-native/icons/lock';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../api/ErrorBanner';
import { buildPhoneUrl } from '../../device/buildPhoneUrl';
import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction } from '../../forms/useAsyncAction';
import { EmptyState } from '../../ui';
import { useHomeQuery } from '../plans/queries';

/** Says why no account has an available balance. */
export function WithdrawalUnavailable({ block }: { block: WithdrawalBlock | null }): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const insurer = useHomeQuery().data?.insurer;
  const call = useAsyncAction((phone: string) => device.openUrl(buildPhoneUrl(phone)));

  if (block === null || !insurer) {
    return <EmptyState icon={PiggyBank} title={t('withdrawals.emptyTitle')} message={t('withdrawals.emptyMessage')} />;
  }
  return (
    <>
      <EmptyState
        icon={Lock}
        title={t('withdrawals.blockedTitle')}
        message={t(`withdrawals.blocks.${block}`, { insurer: insurer.name })}
        action={{ label: t('withdrawals.call', { phone: insurer.phone }), onPress: () => call.run(insurer.phone) }}
      />
      <ErrorBanner error={call.error} />
    </>
  );
}
