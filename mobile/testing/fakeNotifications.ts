// Stands in for expo-notifications.
import { device, type NotificationRequest } from './device';

type Response = { notification: { request: NotificationRequest } };
const tapListeners = new Set<(response: Response) => void>();

export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { DEFAULT: 5 };
export const AndroidNotificationVisibility = { PRIVATE: 2 };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();

export async function getPermissionsAsync() {
  const { status } = device.notifications;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export function requestPermissionsAsync() {
  if (device.notifications.status === 'undetermined')
    device.notifications.status = device.notifications.answer;
  return getPermissionsAsync();
}

export const getAllScheduledNotificationsAsync = async () => [...device.notifications.scheduled.values()];
export const scheduleNotificationAsync = async (request: NotificationRequest) =>
  void device.notifications.scheduled.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (id: string) =>
  void device.notifications.scheduled.delete(id);
export const dismissAllNotificationsAsync = async () => void (device.notifications.dismissals += 1);

export function getLastNotificationResponse(): Response | null {
  const request = device.notifications.lastTapped;
  return request && { notification: { request } };
}

export const clearLastNotificationResponse = () => void (device.notifications.lastTapped = null);

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}

export function tapNotification(request: NotificationRequest): void {
  device.notifications.lastTapped = request;
  tapListeners.forEach((listener) => listener({ notification: { request } }));
}
