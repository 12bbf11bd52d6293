import type { SavingsAccount } from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { ListRow, OptionSheet } from '../../ui';
import { ACCOUNT_ICONS } from './accountLabels';

interface AccountPickerRowProps {
  title: string;
  subtitle?: string;
  accounts: SavingsAccount[];
  account: SavingsAccount;
  onChange: (accountId: string) => void;
}

/** Shows `account`, and offers the other `accounts` when there are any. */
export function AccountPickerRow({
  title,
  subtitle,
  accounts,
  account,
  onChange,
}: AccountPickerRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={ACCOUNT_ICONS[account.type]}
        tone="savings"
        title={title}
        subtitle={subtitle}
        onPress={accounts.length > 1 ? () => setIsOpen(true) : undefined}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('savings.whichAccount')}
        tone="savings"
        options={accounts.map(({ id, type, balanceCents }) => ({
          value: id,
          label: t(`savings.accountNames.${type}`),
          description: formatAmount(balanceCents),
          icon: ACCOUNT_ICONS[type],
        }))}
        value={account.id}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
