import {
  getHomeEndpoint,
  listNotificationsEndpoint,
  markNotificationsReadEndpoint,
  type Notification,
} from '@tandem/core';
import { useEnqueueSetting } from '../../outbox/useEnqueueSetting';
import { useQueuedMutations } from '../../outbox/useQueuedMutations';
import { useHomeQuery } from '../plans/queries';

interface ReadMark {
  notificationId: string;
  includesEarlier: boolean;
}

function useQueuedReadMarks(): ReadMark[] {
  return useQueuedMutations(markNotificationsReadEndpoint).map(({ body }) => body);
}

/** The server's count, less what the member has read since. */
export function useUnreadCount(): number {
  const serverCount = useHomeQuery().data?.unreadNotificationCount ?? 0;
  const marks = useQueuedReadMarks();
  return marks.some(({ includesEarlier }) => includesEarlier) ? 0 : Math.max(0, serverCount - marks.length);
}

/** Applies the marks that wait in the outbox to `notifications`, which are ordered newest first. */
export function useQueuedReadState(notifications: Notification[]): Notification[] {
  const marks = useQueuedReadMarks().map(({ notificationId, includesEarlier }) => ({
    includesEarlier,
    markedIndex: notifications.findIndex(({ id }) => id === notificationId),
  }));
  return notifications.map((notification, index) => ({
    ...notification,
    isRead:
      notification.isRead ||
      marks.some(({ markedIndex, includesEarlier }) =>
        includesEarlier ? index >= markedIndex : index === markedIndex,
      ),
  }));
}

export function useMarkRead(): (mark: ReadMark) => void {
  const enqueueSetting = useEnqueueSetting();
  return (body) =>
    enqueueSetting(markNotificationsReadEndpoint, { body }, [listNotificationsEndpoint, getHomeEndpoint]);
}
