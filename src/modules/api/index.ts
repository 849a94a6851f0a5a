export { API_URL } from './address';
export { api } from './api';
export { loadAppConfig, useAppConfig } from './appConfig';
export { onResumeOrReconnect } from './catchUp';
export { failure, showFailureOnForm, toFailure } from './failure';
export type { Failure, FailureKind } from './failure';
export { onlineChanged, selectOnline, useOnline } from './reachability';
export { provideCredentials, request, requestAll } from './request';
export { serverNow } from './serverClock';
