const watched: string[] = [];

/** Notes that an order's thread is on screen, until the returned function is called. */
export function watch(orderId: string) {
  watched.push(orderId);
  return () => void watched.splice(watched.indexOf(orderId), 1);
}

export const isWatched = (orderId: string) => watched.includes(orderId);
export const watchedOrders = (): readonly string[] => watched;
