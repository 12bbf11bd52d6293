import { formatBankAccount, type Mandate } from '@tandem/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { useRefetchOnReturn } from '../../query/useRefetchOnReturn';
import { Banner, Button, EmptyState, Screen } from '../../ui';
import { MANDATE_ENDPOINTS } from '../mandates/mandateEndpoints';

interface MandateGateProps {
  mandate: Mandate | null;
  onRefresh: () => Promise<unknown>;
}

/** Replaces the contribution form for a member without an Active mandate. */
export function MandateGate({ mandate, onRefresh }: MandateGateProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormat();
  const language = useLanguage();
  const navigation = useStackNavigation();
  useRefetchOnReturn(MANDATE_ENDPOINTS, mandate?.status === 'PendingSubmission');
  const frame = { header: 'close', title: t('savings.contribute'), onRefresh } as const;

  if (mandate?.status === 'PendingSubmission') {
    const openMandate = (): void => navigation.navigate('Mandate', { mandateId: mandate.id });
    return (
      <Screen {...frame} footer={<Button variant="tonal" label={t('mandates.view')} onPress={openMandate} />}>
        <EmptyState
          icon={CalendarClock}
          title={t('mandates.pendingTitle', { date: formatLongDate(mandate.activatesOn) })}
          message={t('mandates.pendingMessage', { bankAccount: formatBankAccount(mandate.bankAccount, language) })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...frame}
      footer={<Button label={t('mandates.setUp')} onPress={() => navigation.navigate('NewMandate')} />}
    >
      {mandate?.status === 'Failed' && <Banner tone="error" message={t('mandates.notices.Failed')} />}
      <EmptyState icon={Landmark} title={t('mandates.requiredTitle')} message={t('mandates.requiredMessage')} />
    </Screen>
  );
}
