import { useEffect, useId } from 'react';
import { answer, ConfirmDialog } from './confirm';
import { createSignal } from './createSignal';
import { hideToast, ToastView } from './toast';

const layers = createSignal<string[]>([]);

/**
 * The app and each open sheet hold one of these, and the uppermost shows the toast and the
 * question: a sheet covers all that is outside it.
 */
export function Overlays({ root }: { root?: boolean }) {
  const id = useId();
  const open = layers.useValue();
  useEffect(() => {
    if (root) return;
    layers.set([...layers.get(), id]);
    return () => layers.set(layers.get().filter((layer) => layer !== id));
  }, [id, root]);

  const uppermost = root ? open.length === 0 : open.at(-1) === id;
  if (!uppermost) return null;
  return (
    <>
      <ToastView />
      <ConfirmDialog />
    </>
  );
}

/** Drops the toast, and answers an open question with no. */
export function clearOverlays(): void {
  hideToast();
  answer(false);
}
