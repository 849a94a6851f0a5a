import { useEffect } from 'react';
import { onResumeOrReconnect } from '../api';
import { selectStoreId } from '../session';
import { useAppSelector } from '../state';
import { reconnectLink, startLink, stopLink } from './link';

/** Keeps the live link up for as long as a store is on screen. */
export function useLiveLink() {
  const storeId = useAppSelector(selectStoreId);
  useEffect(() => {
    if (!storeId) return;
    startLink(storeId);
    const stopListening = onResumeOrReconnect(reconnectLink);
    return () => {
      stopListening();
      stopLink();
    };
  }, [storeId]);
}
