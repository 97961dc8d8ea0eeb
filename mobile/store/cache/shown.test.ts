import { waitFor } from '@testing-library/react-native';
import { createStore } from '@/store';
import { reportsApi } from '@/store/endpoints/reports';
import { viewsApi } from '@/store/endpoints/views';
import { restoreSession } from '@/store/session/lifecycle';
import { createFamily, network, storeSession } from '@/testing/app';
import { refetchShown } from './shown';

test('refetches what is on screen from the first moment, even behind a request that is on its way', async () => {
  const family = await createFamily();
  await storeSession(family);
  const store = createStore();
  await store.dispatch(restoreSession());
  const asked = (path: string) => network.requests.filter((request) => request === `GET ${path}`).length;

  const closedScreen = store.dispatch(reportsApi.endpoints.getHome.initiate(family.portfolio.id));
  await closedScreen;
  closedScreen.unsubscribe();
  const showViews = () => store.dispatch(viewsApi.endpoints.getViews.initiate(family.portfolio.id));
  const firstAnswer = showViews();
  store.dispatch(refetchShown());
  await firstAnswer;

  await waitFor(() => expect(asked('/views')).toBe(2));
  await showViews();
  store.dispatch(refetchShown());
  await waitFor(() => expect(asked('/views')).toBe(3));
  await showViews();
  expect(asked('/home')).toBe(1);
});
