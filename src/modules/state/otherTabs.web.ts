/// <reference lib="dom" />

/** Reloads this tab when another one changes `key`, so that all of them show the same person. */
export function restartWhenChangedElsewhere(key: string, beforeRestart: () => void) {
  window.addEventListener('storage', (event) => {
    if (event.key !== key) return;
    beforeRestart();
    window.location.replace('/');
  });
}
