import type { NotificationPref } from '@family-office/core/schemas/notificationPrefs';

/** `unavailable` is a build without the module, such as Expo Go on Android. */
export type Permission = 'granted' | 'undetermined' | 'denied' | 'unavailable';

/** A report waiting on the device. Its text is fixed from the moment it is scheduled. */
export interface ScheduledReport {
  id: string;
  portfolioId: string;
  /** When it is due, in milliseconds. */
  at: number;
  title: string;
  body: string;
  showsAmounts: boolean;
}

export interface Notifier {
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  scheduled(): Promise<ScheduledReport[]>;
  /** Replaces one with the same id. */
  schedule(report: ScheduledReport): Promise<void>;
  cancel(id: string): Promise<void>;
  dismissShown(): Promise<void>;
  /** Also hears of a tap that launched the app, or came while it was locked. */
  onTap(handler: (portfolioId: string) => void): () => void;
}

/** How reports reach a user. The one here schedules them on the device; another could use a push service. */
export interface PushGateway {
  /** Asks for permission, and gives this device's token, or null if it was refused. */
  register(): Promise<string | null>;
  /** Calls `handler` with the portfolio of each report that the user opens. Returns the way to stop. */
  onReceive(handler: (portfolioId: string) => void): () => void;
  schedule(pref: NotificationPref): Promise<void>;
}
