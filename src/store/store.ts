import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import { authSlice } from './authSlice';
import { preferencesSlice } from './preferencesSlice';
import { savePreferences } from './preferencesStorage';

const rootReducer = combineSlices(authSlice, preferencesSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppThunk = ThunkAction<Promise<void>, RootState, Services, UnknownAction>;

export function createAppStore(services: Services) {
  const persistence = createListenerMiddleware<RootState>();
  persistence.startListening({
    predicate: (_action, state, previousState) => state.preferences !== previousState.preferences,
    effect: (_action, { getState }) => savePreferences(getState().preferences),
  });

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }).prepend(persistence.middleware),
  });
}
