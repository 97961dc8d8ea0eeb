import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'refresh-reports';
// A lower bound: the system picks the moment, often overnight.
const INTERVAL_MINUTES = 60;

/** Must run as the bundle loads, since the system may start the app for the task alone. */
export function defineBackgroundTask(work: () => Promise<void>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(TASK, () =>
    work().then(
      () => Success,
      () => Failed,
    ),
  );
}

export async function keepBackgroundTask(wanted: boolean): Promise<void> {
  if (wanted === (await TaskManager.isTaskRegisteredAsync(TASK))) return;
  if (wanted) await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
  else await BackgroundTask.unregisterTaskAsync(TASK);
}
