import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { ListRow } from '../../../ui';
import type { Receipt } from './Receipt';

export function ReceiptsRow({ receipts, actionLabel }: { receipts: Receipt[]; actionLabel?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ListRow
      icon={Paperclip}
      tone="neutral"
      title={t('receipts.count', { count: receipts.length })}
      actionLabel={actionLabel}
      onPress={() => navigation.navigate('Receipts', { receipts, index: 0 })}
    />
  );
}
