import { useCallback, useEffect, useState } from 'react';
import { failure, toFailure, useOnline, type Failure } from '../../api';
import { useAppDispatch, useAppSelector } from '../../state';
import { fetchOrder } from './fetching';
import { selectOrder } from './selectors';

/** One order for a screen of its own: as cached at once, then as the server has it. */
export function useOrder(orderId: string) {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const held = useAppSelector((state) => selectOrder(state, orderId));
  const [failed, setFailed] = useState<{ orderId: string; failure: Failure }>();

  // An earlier day's order is pruned from the slice, and must not vanish while it is being read.
  const [last, setLast] = useState(held);
  if (held && held !== last) setLast(held);

  const refetch = useCallback(() => {
    dispatch(fetchOrder(orderId)).then(
      () => setFailed(undefined),
      (error) => {
        // The only input is the id, so a link that was cut short is an order that is not there.
        const why = toFailure(error);
        setFailed({ orderId, failure: why.kind === 'invalid' ? failure('notFound') : why });
      },
    );
  }, [dispatch, orderId]);
  useEffect(refetch, [refetch, online]);

  return {
    order: held ?? (last?.id === orderId ? last : undefined),
    failure: failed?.orderId === orderId ? failed.failure : undefined,
    refetch,
  };
}
