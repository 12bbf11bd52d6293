import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import type { IconAction } from '../../ui';
import { useUnreadCount } from './queries';

/** The header action that opens the inbox. */
export function useBellAction(): IconAction {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const count = useUnreadCount();
  return {
    icon: Bell,
    label: count > 0 ? t('notifications.bellLabel', { count }) : t('notifications.title'),
    badgeCount: count,
    onPress: () => navigation.navigate('Notifications'),
  };
}
