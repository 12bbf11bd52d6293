import { isNotificationKind, type Notification } from '@tandem/core';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ListRow } from '../../ui';
import { useHomeQuery } from '../plans/queries';
import { NOTIFICATION_PRESENTATIONS } from './notificationKinds';
import { useMarkRead } from './queries';

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const { id, kind, subjectId, createdAt, isRead } = notification;
  const { t } = useTranslation();
  const { formatDateTime, formatShortDate } = useFormat();
  const navigation = useStackNavigation();
  const markRead = useMarkRead();
  const claim = useHomeQuery()
    .data?.insurancePlans.flatMap((plan) => plan.claims)
    .find((candidate) => candidate.id === subjectId);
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
      subtitle={claim ? `${claim.providerName} · ${formatShortDate(createdAt)}` : formatDateTime(createdAt)}
      badge={isRead ? undefined : { label: t('notifications.new'), tone: 'info' }}
      onPress={openNotification}
    />
  );
}
