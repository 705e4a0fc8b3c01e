import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '~/services/Services';

import type { RootState } from './rootReducer';

export type { RootState };

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

/** A thunk's third parameter is the services. */
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

/** A listener's `extra` is the services. An error that it throws goes to crash reporting. */
export type AppStartListening = TypedStartListening<RootState, AppDispatch, Services>;
