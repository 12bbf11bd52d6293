import { formatBankAccount, isOpenMandate, type Mandate } from '@tandem/core';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow } from '../../ui';

/** Opens the member's open mandate, or starts a new one. */
export function MandateRow({ mandate }: { mandate: Mandate | null }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const language = useLanguage();
  const navigation = useStackNavigation();
  const row = { icon: FilePenLine, tone: 'savings', title: t('mandates.title') } as const;

  if (!mandate || !isOpenMandate(mandate)) {
    return <ListRow {...row} subtitle={t('mandates.notSetUp')} onPress={() => navigation.navigate('NewMandate')} />;
  }
  const subtitle =
    mandate.status === 'Active'
      ? formatBankAccount(mandate.bankAccount, language)
      : t('mandates.activatesOn', { date: formatShortDate(mandate.activatesOn) });
  return (
    <ListRow {...row} subtitle={subtitle} onPress={() => navigation.navigate('Mandate', { mandateId: mandate.id })} />
  );
}
