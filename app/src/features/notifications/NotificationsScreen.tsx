import { listNotificationsEndpoint } from '@tandem/core';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { QueryPlaceholder } from '../../query/QueryPlaceholder';
import { StaleDataBanner } from '../../query/StaleDataBanner';
import { usePagingProps } from '../../query/usePagingProps';
import { usePagedApiQuery } from '../../query/usePagedApiQuery';
import { EmptyState, ListScreen, SkeletonRows } from '../../ui';
import { NotificationRow } from './NotificationRow';
import { useMarkRead, useQueuedReadState, useUnreadCount } from './queries';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMonthTitle } = useFormat();
  const query = usePagedApiQuery(listNotificationsEndpoint, (cursor) => ({ query: { cursor } }), {
    isRefetchedOnMount: true,
  });
  const notifications = useQueuedReadState(query.data?.pages.flatMap((page) => page.notifications) ?? []);
  const markRead = useMarkRead();
  const hasUnread = useUnreadCount() > 0 || notifications.some(({ isRead }) => !isRead);
  const [latest] = notifications;
  const markAllAction = latest && {
    icon: CheckCheck,
    label: t('notifications.markAllRead'),
    onPress: () => markRead({ notificationId: latest.id, includesEarlier: true }),
  };
  const pagingProps = usePagingProps(query);
  const placeholder = query.data ? (
    <EmptyState icon={Bell} title={t('notifications.emptyTitle')} message={t('notifications.emptyMessage')} />
  ) : (
    <QueryPlaceholder query={query} skeleton={<SkeletonRows rowCount={6} hasValue={false} />} />
  );

  return (
    <ListScreen
      title={t('notifications.title')}
      action={hasUnread ? markAllAction : undefined}
      items={notifications}
      getKey={({ id }) => id}
      getSectionTitle={({ createdAt }) => formatMonthTitle(createdAt)}
      renderItem={(notification) => <NotificationRow notification={notification} />}
      placeholder={placeholder}
      {...pagingProps}
    >
      <StaleDataBanner query={query} />
    </ListScreen>
  );
}
