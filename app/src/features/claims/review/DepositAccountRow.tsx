import { formatBankAccount, type InsurancePlan } from '@tandem/core';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/useLanguage';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { ListRow } from '../../../ui';

/** Where the payment will go. A claim can be submitted without an account. */
export function DepositAccountRow({ plan: { id, depositAccount } }: { plan: InsurancePlan }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useStackNavigation();

  return (
    <ListRow
      icon={Landmark}
      tone={depositAccount ? 'neutral' : 'warning'}
      title={depositAccount ? formatBankAccount(depositAccount, language) : t('deposits.notSetUp')}
      subtitle={t('deposits.title')}
      actionLabel={t(depositAccount ? 'common.change' : 'common.add')}
      onPress={() => navigation.navigate('EditDepositAccount', { planId: id })}
    />
  );
}
