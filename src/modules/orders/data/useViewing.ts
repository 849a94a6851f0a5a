import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../../state';
import { arrivalSeen, selectCounter, viewed } from './counter';
import { selectOrder } from './selectors';

/** While an order's detail is in front, its card is ringed and it needs no strip. */
export function useViewing(orderId: string) {
  const dispatch = useAppDispatch();
  const arrived = useAppSelector((state) => selectOrder(state, orderId)?.state === 'arrived');
  useFocusEffect(
    useCallback(() => {
      dispatch(viewed(orderId));
      if (arrived) dispatch(arrivalSeen(orderId));
      return () =>
        dispatch((_, getState) => {
          if (selectCounter(getState()).viewing === orderId) dispatch(viewed(null));
        });
    }, [dispatch, orderId, arrived]),
  );
}
