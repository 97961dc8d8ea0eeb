import {
  DEFAULT_SEND_TIME,
  type NotificationPref,
  type UpdateNotificationPref,
} from '@family-office/core/schemas/notificationPrefs';
import { and, eq } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { notificationPrefs } from '@/db/schema/notifications';
import { nextVersion, withConflict } from '@/lib/http/versioning';

export async function readNotificationPref(
  db: Db,
  userId: string,
  portfolioId: string,
): Promise<NotificationPref> {
  const [stored] = await db
    .select()
    .from(notificationPrefs)
    .where(and(eq(notificationPrefs.userId, userId), eq(notificationPrefs.portfolioId, portfolioId)));
  const unset = {
    daily: false,
    weekly: false,
    sendAtLocal: DEFAULT_SEND_TIME,
    deviceToken: null,
    version: 0,
  };
  return stored ?? { userId, portfolioId, ...unset };
}

export async function saveNotificationPref(
  db: Db,
  userId: string,
  portfolioId: string,
  { baseVersion, ...changes }: UpdateNotificationPref,
): Promise<NotificationPref> {
  const [saved] = await db
    .insert(notificationPrefs)
    .values({ ...changes, userId, portfolioId })
    .onConflictDoUpdate({
      target: [notificationPrefs.userId, notificationPrefs.portfolioId],
      set: { ...changes, version: nextVersion(notificationPrefs) },
    })
    .returning();
  return withConflict(saved, baseVersion);
}
