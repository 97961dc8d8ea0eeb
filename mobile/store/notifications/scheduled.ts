import { keepBackgroundTask } from '@/lib/device/backgroundTask';
import { notifier } from '@/lib/device/notifications';
import type { ScheduledReport } from '@/lib/notifications/types';
import type { RootState } from '@/store';
import { selectMe, selectStealth } from '@/store/session/selectors';

// One change at a time, so that a sign-out or Stealth is never overtaken by a change that began before it.
let lastChange: Promise<unknown> = Promise.resolve();

/** Makes the device's scheduled reports equal to what `decide` gives for the present ones. */
export function changeScheduled(decide: (present: ScheduledReport[]) => ScheduledReport[]): Promise<void> {
  const change = lastChange.then(async () => {
    const present = await notifier.scheduled();
    const wanted = decide(present);
    for (const { id } of present.filter((report) => !wanted.some(({ id }) => id === report.id)))
      await notifier.cancel(id);
    for (const report of wanted.filter((report) => !present.some((other) => isSame(other, report))))
      await notifier.schedule(report);
    await keepBackgroundTask(wanted.length > 0);
  });
  lastChange = change.catch(() => undefined);
  return change;
}

function isSame(first: ScheduledReport, second: ScheduledReport): boolean {
  return (
    first.id === second.id &&
    first.at === second.at &&
    first.title === second.title &&
    first.body === second.body
  );
}

/** Revealing amounts on screen for a while does not reveal them in reports. */
export function selectMasksReports(state: RootState): boolean {
  return selectStealth(state) || selectMe(state)?.stealthDefault === true;
}

/** For a day that the device has no figures of. An older figure would pass for a new one. */
export const WITHOUT_FIGURES = { body: 'Open the app for the latest figures.', showsAmounts: false };

export function withoutAmounts(report: ScheduledReport): ScheduledReport {
  return report.showsAmounts ? { ...report, ...WITHOUT_FIGURES } : report;
}
