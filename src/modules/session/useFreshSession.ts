import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onlineChanged } from '../api';
import { startListening, store } from '../state';
import { selectStoreId, storeChanged } from './account';
import { refreshSession } from './refresh';

const STORE_POLL_MS = 15_000;

/** Live events can be lost, so the session is also fetched on resume and reconnect, and the store polled. */
export function useFreshSession() {
  useEffect(() => {
    const refresh = () => void refreshSession().catch(() => {});
    const resume = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    const stopListening = startListening({
      actionCreator: onlineChanged,
      effect: ({ payload: online }) => (online ? refresh() : undefined),
    });
    const poll = setInterval(() => {
      const storeId = selectStoreId(store.getState());
      if (storeId) store.dispatch(storeChanged({ storeId }));
    }, STORE_POLL_MS);
    return () => {
      resume.remove();
      stopListening();
      clearInterval(poll);
    };
  }, []);
}
