/// <reference lib="dom" />

/** A screen's code did not arrive: the network dropped, or a new release has replaced the file. */
export const isFailedDownload = (error: unknown) =>
  error instanceof Error &&
  /dynamically imported module|module script|preload/i.test(error.message);

/** A browser remembers a failed import for as long as the page lives. */
export const downloadAgain = () => window.location.reload();
