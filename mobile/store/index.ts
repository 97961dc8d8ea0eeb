import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from './api';
import './cache/persistence';
import { connectionSlice } from './connection';
import { importsSlice } from './imports/slice';
import { listeners } from './listeners';
import { lockSlice } from './lock/slice';
import './notifications/refreshing';
import './outbox/settling';
import { outboxSlice } from './outbox/slice';
import './session/access';
import './session/persistence';
import { sessionSlice } from './session/slice';
import './sync';

const reducer = combineSlices(api, connectionSlice, importsSlice, lockSlice, outboxSlice, sessionSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export function createStore(): AppStore {
  return configureStore({
    reducer,
    // The development checks would walk every cached report on each action.
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    devTools: false,
  });
}
