import * as v from 'valibot';
import { uuidSchema } from '../fields';
import { emptyResponseSchema, type Endpoint } from './endpoint';

const notificationSchema = v.object({
  id: v.string(),
  /** A plain string, so that an installed app can list the kinds of a newer server. */
  kind: v.string(),
  subjectId: v.string(),
  createdAt: v.string(),
  isRead: v.boolean(),
});

export type Notification = v.InferOutput<typeof notificationSchema>;

export const listNotificationsEndpoint = {
  method: 'GET',
  path: '/notifications',
  access: 'member',
  summary: 'List one page of notifications, newest first',
  query: v.object({ cursor: v.optional(uuidSchema) }),
  response: v.object({ notifications: v.array(notificationSchema), nextCursor: v.nullable(v.string()) }),
} satisfies Endpoint;

export const markNotificationsReadEndpoint = {
  method: 'POST',
  path: '/notifications/read',
  access: 'member',
  summary: 'Mark a notification as read, alone or with all earlier ones',
  body: v.object({ notificationId: uuidSchema, includesEarlier: v.boolean() }),
  response: emptyResponseSchema,
} satisfies Endpoint;
