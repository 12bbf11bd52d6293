import { isNotificationKind, type Notification } from '@tandem/core';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow } from '../../ui';
import { NOTIFICATION_PRESENTATIONS } from './notificationKinds';
import { useMarkRead } from './queries';

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { id, kind, subjectId, createdAt, isRead } = notification;
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const navigation = useStackNavigation();
  const markRead = useMarkRead();
  const presentation = isNotificationKind(kind) ? NOTIFICATION_PRESENTATIONS[kind] : undefined;

  function openNotification(): void {
    if (!isRead) {
      markRead({ notificationId: id, includesEarlier: false });
    }
    presentation?.open(navigation, subjectId);
  }

  return (
    <ListRow
      icon={presentation?.icon ?? Bell}
      tone={presentation?.tone}
      title={isNotificationKind(kind) ? t(`notifications.kinds.${kind}`) : t('notifications.unknownKind')}
      subtitle={formatDateTime(createdAt)}
      badge={isRead ? undefined : { label: t('notifications.new'), tone: 'info' }}
      onPress={openNotification}
    />
  );
}
