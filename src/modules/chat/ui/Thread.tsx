import { Suspense, useEffect } from 'react';
import { AfterPaint, Loaded, LoadingState, onDemand } from '../../../components';
import { useOnline } from '../../api';
import { useOrder } from '../../orders';

// The composer brings the validation library, which the first screen does without.
const Conversation = onDemand(async () => (await import('./Conversation')).Conversation);

const PRELOAD_AFTER_MS = 500;

/** Fetches the thread's code ahead, since a browser that has gone offline no longer can. */
export function usePreloadedThread() {
  useEffect(() => {
    const timer = setTimeout(() => Conversation.preload().catch(() => {}), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}

/** An order's messages with the box to write in. It fills its parent. */
export function Thread({ orderId }: { orderId: string }) {
  const { order, failure, refetch } = useOrder(orderId);
  const online = useOnline();
  return (
    <Loaded data={order} error={failure?.message} offline={!online} onRetry={refetch}>
      {(loaded) => (
        <Suspense fallback={<LoadingState />}>
          <AfterPaint>
            <Conversation key={orderId} order={loaded} />
          </AfterPaint>
        </Suspense>
      )}
    </Loaded>
  );
}
