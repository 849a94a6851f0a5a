/** A phone holds every screen in its bundle, so it has none to download. */
export const isFailedDownload = (_error: unknown) => false;
export const downloadAgain = () => {};
