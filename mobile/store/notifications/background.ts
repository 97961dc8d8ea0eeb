import { defineBackgroundTask } from '@/lib/device/backgroundTask';
import { createStore } from '@/store';
import { restoreSession } from '@/store/session/lifecycle';
import { refreshReports } from './refreshing';

defineBackgroundTask(async () => {
  const { dispatch } = createStore();
  await dispatch(restoreSession());
  await dispatch(refreshReports({ askServer: true }));
});
