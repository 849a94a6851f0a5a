/** Ends the command with a message and no stack. */
export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

/** The listeners stay, because npm and a shell may each pass on the same Ctrl-C. */
export const stopRequested = () =>
  new Promise<void>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
