import { useEffect } from 'react';
import { onResumeOrReconnect } from '../api';
import { store } from '../state';
import { selectStoreId, storeChanged } from './account';
import { refreshSession } from './refresh';

const STORE_POLL_MS = 15_000;

/** Live events can be lost, so the session is also fetched on resume and reconnect, and the store polled. */
export function useFreshSession() {
  useEffect(() => {
    const stopListening = onResumeOrReconnect(() => void refreshSession().catch(() => {}));
    const poll = setInterval(() => {
      const storeId = selectStoreId(store.getState());
      if (storeId) store.dispatch(storeChanged({ storeId }));
    }, STORE_POLL_MS);
    return () => {
      stopListening();
      clearInterval(poll);
    };
  }, []);
}
