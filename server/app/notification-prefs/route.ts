import { portfolioQuerySchema } from '@family-office/core/schemas/common';
import {
  notificationPrefSchema,
  updateNotificationPrefSchema,
} from '@family-office/core/schemas/notificationPrefs';
import { portfolioIn } from '@/lib/http/portfolioSource';
import { route } from '@/lib/http/route';
import { readNotificationPref, saveNotificationPref } from '@/lib/reports/notificationPrefs';

export const GET = route({
  summary: 'Read which reports the caller gets by notification',
  role: 'viewer',
  portfolio: portfolioIn('query'),
  duringImports: true,
  query: portfolioQuerySchema,
  response: notificationPrefSchema,
  handler: ({ db, user, portfolioId }) => readNotificationPref(db, user.id, portfolioId),
});

export const PUT = route({
  summary: 'Choose which reports the caller gets by notification, and when',
  role: 'viewer',
  portfolio: [portfolioIn('query'), portfolioIn('body')],
  duringImports: true,
  query: portfolioQuerySchema.partial(),
  body: updateNotificationPrefSchema,
  response: notificationPrefSchema,
  handler: ({ db, user, portfolioId, body }) => saveNotificationPref(db, user.id, portfolioId, body),
});
