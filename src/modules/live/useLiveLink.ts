import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onlineChanged } from '../api';
import { selectStoreId } from '../session';
import { startListening, useAppSelector } from '../state';
import { reconnectLink, startLink, stopLink } from './link';

/** Keeps the live link up for as long as a store is on screen. */
export function useLiveLink() {
  const storeId = useAppSelector(selectStoreId);
  useEffect(() => {
    if (!storeId) return;
    startLink(storeId);
    const resume = AppState.addEventListener('change', (state) => {
      if (state === 'active') reconnectLink();
    });
    const stopListening = startListening({
      actionCreator: onlineChanged,
      effect: ({ payload: online }) => (online ? reconnectLink() : undefined),
    });
    return () => {
      resume.remove();
      stopListening();
      stopLink();
    };
  }, [storeId]);
}
