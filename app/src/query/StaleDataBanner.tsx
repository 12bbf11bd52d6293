import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/useFormat';
import { useSession } from '../session/SessionContext';
import { Banner } from '../ui';
import type { QueryState } from './QueryState';
import { useStaleness } from './useStaleness';

interface StaleDataBannerProps {
  query: QueryState<unknown>;
  /** A further sentence, such as what is waiting to be sent. */
  note?: string;
}

export function StaleDataBanner({ query, note }: StaleDataBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const session = useSession();
  const staleness = useStaleness(query);
  if (!staleness) {
    return null;
  }

  const asOfText = t('states.asOf', { date: formatDateTime(query.dataUpdatedAt) });
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      lead={t(`states.${staleness}`)}
      message={note === undefined ? asOfText : `${note} ${asOfText}`}
      action={{ label: t('common.retry'), onPress: () => Promise.all([query.refetch(), session.synchronize()]) }}
    />
  );
}
