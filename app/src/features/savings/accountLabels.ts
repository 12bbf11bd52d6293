import type { SavingsAccount, SavingsAccountType } from '@tandem/core';
import type { TFunction } from 'i18next';
import Armchair from 'lucide-react-native/icons/armchair';
import Briefcase from 'lucide-react-native/icons/briefcase';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Sprout from 'lucide-react-native/icons/sprout';
import type { IconComponent } from '../../ui';

export const ACCOUNT_ICONS: Record<SavingsAccountType, IconComponent> = {
  RRSP: Sprout,
  TFSA: PiggyBank,
  DPSP: Briefcase,
  pension: Armchair,
};

/** `Group RRSP and TFSA`. Hermes has no `Intl.ListFormat`. */
export function formatAccountList(t: TFunction, accounts: SavingsAccount[]): string {
  if (accounts.length < 2) {
    return accounts.map(({ type }) => t(`savings.accountNames.${type}`)).join('');
  }
  const types = accounts.map(({ type }) => t(`savings.accountTypes.${type}`));
  return t('savings.accountList', { types: types.slice(0, -1).join(', '), lastType: types.at(-1) });
}
