import type { Settings } from '../server/settings';

export type ClockMove = { now: string } | { advanceSec: number };

/** What every stand-in is given. */
export interface StandInOptions {
  /** Where the stand-ins are served. */
  url: string;
  /** The server's settings: its address, and the keys that the stand-ins check. */
  settings: Settings;
  /** Where a stand-in keeps what must survive a restart. */
  dataDir: string;
  /** Moves the server's business time, and gives the new time once all that fell due has run. */
  moveClock: (move: ClockMove) => Promise<string>;
}
