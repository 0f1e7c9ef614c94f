import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Action,
  type ThunkAction,
  type TypedStartListening,
} from '@reduxjs/toolkit';
import type {Services} from '../types/services';
import {roundSlice} from './roundSlice';
import {saveSlice} from './saveSlice';
import {sessionSlice} from './sessionSlice';

const rootReducer = combineSlices(saveSlice, sessionSlice, roundSlice);

export type RootState = ReturnType<typeof rootReducer>;

interface ThunkContext {
  services: Services;
  startListening: TypedStartListening<RootState>;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  Action
>;

export function createAppStore(services: Services) {
  const {middleware, startListening} = createListenerMiddleware<RootState>();
  const extraArgument: ThunkContext = {services, startListening};
  return configureStore({
    reducer: rootReducer,
    // The development checks traverse the whole save on every key press.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
