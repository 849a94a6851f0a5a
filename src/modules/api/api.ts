import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { addMiddleware, addReducer, signedOut, startListening } from '../state';
import { foregroundChanged } from './catchUp';
import { toFailure, type Failure } from './failure';
import { onlineChanged } from './reachability';
import { request, type Request } from './request';

const baseQuery: BaseQueryFn<string | Request, unknown, Failure> = (call) =>
  request<unknown>(typeof call === 'string' ? { url: call } : call).then(
    (data) => ({ data }),
    (error) => ({ error: toFailure(error) }),
  );

/** Serves everything but orders. Modules add to it with `enhanceEndpoints` and `injectEndpoints`. */
export const api = createApi({
  baseQuery,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 30,
});

addReducer(api.reducerPath, api.reducer);
addMiddleware(api.middleware);

const { onFocus, onFocusLost, onOnline, onOffline } = api.internalActions;

startListening({
  actionCreator: foregroundChanged,
  effect: ({ payload }, { dispatch }) => void dispatch(payload ? onFocus() : onFocusLost()),
});
startListening({
  actionCreator: onlineChanged,
  effect: ({ payload }, { dispatch }) => void dispatch(payload ? onOnline() : onOffline()),
});
startListening({
  actionCreator: signedOut,
  effect: (_action, { dispatch }) => void dispatch(api.util.resetApiState()),
});
