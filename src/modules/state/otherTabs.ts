/** A phone runs one copy of the app, so nothing else writes its storage. */
export function restartWhenChangedElsewhere(_key: string, _beforeRestart: () => void) {}
