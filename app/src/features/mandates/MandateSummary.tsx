import { formatBankAccount, isOpenMandate, type Mandate, type MandateStatus } from '@tandem/core';
import Ban from 'lucide-react-native/icons/ban';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { OutboxEntryNotice } from '../../outbox/OutboxEntryNotice';
import { Banner, Button, ConfirmSheet, ListRow, RowGroup, type Tone } from '../../ui';
import { useHomeQuery } from '../plans/queries';
import { useMandateCancellation } from './useMandateCancellation';

const STATUS_TONES: Record<MandateStatus, Tone> = {
  PendingSubmission: 'warning',
  Active: 'success',
  Cancelled: 'neutral',
  Failed: 'error',
};

export function MandateSummary({ mandate }: { mandate: Mandate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatLongDate } = useFormat();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const isLatestMandate = useHomeQuery().data?.savingsPlans[0]?.mandate?.id === mandate.id;
  const { entry, cancel } = useMandateCancellation(mandate.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { status } = mandate;
  const canCancel = isOpenMandate(mandate) && !entry;

  return (
    <>
      {status !== 'Active' && (
        <Banner
          tone={STATUS_TONES[status]}
          message={t(`mandates.notices.${status}`, { date: formatLongDate(mandate.activatesOn) })}
        />
      )}
      {entry && !cancel.isPending && <OutboxEntryNotice entry={entry} />}
      <RowGroup>
        <ListRow
          icon={Landmark}
          tone="savings"
          title={formatBankAccount(mandate.bankAccount, language)}
          subtitle={t('mandates.acceptedOn', { date: formatDate(mandate.acceptedAt) })}
          badge={
            entry
              ? { label: t('mandates.cancelling'), tone: 'warning' }
              : { label: t(`mandates.statuses.${status}`), tone: STATUS_TONES[status] }
          }
        />
        {canCancel && (
          <ListRow isDestructive icon={Ban} title={t('mandates.cancel')} onPress={() => setIsConfirming(true)} />
        )}
      </RowGroup>
      {!isOpenMandate(mandate) && isLatestMandate && (
        <Button variant="tonal" label={t('mandates.setUp')} onPress={() => navigation.replace('NewMandate')} />
      )}
      <ConfirmSheet
        isOpen={isConfirming && (canCancel || cancel.isPending)}
        isDestructive
        isLoading={cancel.isPending}
        title={t('mandates.cancelTitle')}
        message={t('mandates.cancelMessage')}
        confirmLabel={t('mandates.confirmCancel')}
        cancelLabel={t('mandates.keep')}
        onConfirm={() => cancel.run(() => setIsConfirming(false))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
