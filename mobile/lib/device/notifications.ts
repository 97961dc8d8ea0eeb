import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier, Permission, ScheduledReport } from '@/lib/notifications/types';

const CHANNEL = 'reports';

function loadModule(): typeof ExpoNotifications | undefined {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing it throws in Expo Go on Android.
    return require('expo-notifications');
  } catch {
    return undefined;
  }
}

const system = loadModule();

system?.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function permissionOf(answer: ExpoNotifications.NotificationPermissionsStatus | undefined): Permission {
  if (!answer) return 'unavailable';
  if (answer.granted) return 'granted';
  return answer.status === 'denied' && !answer.canAskAgain ? 'denied' : 'undetermined';
}

function reportIn({ identifier, content }: ExpoNotifications.NotificationRequest): ScheduledReport {
  const details = content.data as Pick<ScheduledReport, 'portfolioId' | 'at' | 'showsAmounts'>;
  return { ...details, id: identifier, title: content.title ?? '', body: content.body ?? '' };
}

/** Android 13 shows its permission prompt only once a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await system?.setNotificationChannelAsync(CHANNEL, {
    name: 'Daily and weekly reports',
    importance: system.AndroidImportance.DEFAULT,
    lockscreenVisibility: system.AndroidNotificationVisibility.PRIVATE,
  });
}

export const notifier: Notifier = {
  permission: async () => permissionOf(await system?.getPermissionsAsync()),
  async askPermission() {
    await ensureChannel();
    const permission = permissionOf(await system?.requestPermissionsAsync());
    return permission === 'undetermined' ? 'denied' : permission;
  },
  scheduled: async () => ((await system?.getAllScheduledNotificationsAsync()) ?? []).map(reportIn),
  async schedule({ id, title, body, ...data }) {
    await ensureChannel();
    await system?.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data },
      trigger: { type: system.SchedulableTriggerInputTypes.DATE, date: data.at, channelId: CHANNEL },
    });
  },
  cancel: async (id) => system?.cancelScheduledNotificationAsync(id),
  dismissShown: async () => system?.dismissAllNotificationsAsync(),
  onTap(handler) {
    function hear(response: ExpoNotifications.NotificationResponse | null | undefined): void {
      if (!response) return;
      system?.clearLastNotificationResponse();
      handler(reportIn(response.notification.request).portfolioId);
    }
    hear(system?.getLastNotificationResponse());
    const subscription = system?.addNotificationResponseReceivedListener(hear);
    return () => subscription?.remove();
  },
};
