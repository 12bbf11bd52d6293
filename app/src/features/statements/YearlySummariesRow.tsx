import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow } from '../../ui';

export function YearlySummariesRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ListRow
      icon={CalendarRange}
      title={t('statements.summaries')}
      subtitle={t('statements.summariesSubtitle')}
      onPress={() => navigation.navigate('YearlySummaries')}
    />
  );
}
