import Toast from 'react-native-toast-message';
import type { Notifier, ScheduledReport } from '@/lib/notifications/types';
import { showToast } from '@/lib/toast';

// A browser cannot schedule a notification, so reports wait on timers and show inside the open app.

const waiting = new Map<string, { report: ScheduledReport; stop: () => void }>();
const tapHandlers = new Set<(portfolioId: string) => void>();
let mayBeShowing = false;

async function cancel(id: string): Promise<void> {
  waiting.get(id)?.stop();
  waiting.delete(id);
}

async function schedule(report: ScheduledReport): Promise<void> {
  function showOnceVisible(): void {
    if (document.hidden)
      return document.addEventListener('visibilitychange', showOnceVisible, { once: true });
    void cancel(report.id);
    mayBeShowing = true;
    showToast({
      message: `${report.title}\n${report.body}`,
      action: { label: 'Open', onPress: () => tapHandlers.forEach((handler) => handler(report.portfolioId)) },
    });
  }

  void cancel(report.id);
  const timer = setTimeout(showOnceVisible, report.at - Date.now());
  function stop(): void {
    clearTimeout(timer);
    document.removeEventListener('visibilitychange', showOnceVisible);
  }
  waiting.set(report.id, { report, stop });
}

export const notifier: Notifier = {
  permission: async () => 'granted',
  askPermission: async () => 'granted',
  scheduled: async () => [...waiting.values()].map(({ report }) => report),
  schedule,
  cancel,
  async dismissShown() {
    if (mayBeShowing) Toast.hide();
    mayBeShowing = false;
  },
  onTap(handler) {
    tapHandlers.add(handler);
    return () => void tapHandlers.delete(handler);
  },
};
