/// <reference lib="dom" />

/** A page served without HTTPS has no locks. There, ids still keep a message from doubling. */
export async function inOneTab(work: () => Promise<void>): Promise<void> {
  await (window.isSecureContext ? navigator.locks.request('chat-queue', work) : work());
}

export function onOtherTabWrite(listener: (key: string) => void) {
  const onStorage = ({ key }: StorageEvent) => listener(key ?? '');
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
