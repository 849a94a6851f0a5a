import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { startListening, store } from '../state';
import { onlineChanged } from './reachability';

export const foregroundChanged = createAction<boolean>('api/foregroundChanged');

AppState.addEventListener('change', (state) =>
  store.dispatch(foregroundChanged(state === 'active')),
);

const isChange = isAnyOf(foregroundChanged, onlineChanged);

/** Calls back whenever something may have been missed: the app resumes, or our server is back. */
export const onResumeOrReconnect = (catchUp: () => void): (() => void) =>
  startListening({
    predicate: (action) => isChange(action) && action.payload,
    effect: () => catchUp(),
  });
