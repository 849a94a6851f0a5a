import { fork } from 'node:child_process';
import { existsSync } from 'node:fs';
import { constants } from 'node:os';
import { dirname, join } from 'node:path';
import { installFromCondaForge, prependToPath, stop } from './shell.js';

// Left alone, V8 sizes its heap by the machine, and a busy server settles above 300 MB.
export const SERVER_FLAGS = ['--max-semi-space-size=8', '--heap-growing-percent=30'];

function isRecentEnough(version) {
  const [major, minor] = version.split('.').map(Number);
  return major > 22 || (major === 22 && minor >= 19);
}

/**
 * Returns once this script is on Node 22.19 or later. On an older one it never returns: it runs
 * the script again on Node 24, kept in `toolsDir`, and exits as that does. `flags` are Node's
 * own, which it reads only as it starts.
 */
export async function useRecentNode(toolsDir, flags = []) {
  const [, script, ...args] = process.argv;
  const execArgv = [...flags, ...process.execArgv];
  if (isRecentEnough(process.versions.node)) {
    const lacksFlags = flags.some((flag) => !process.execArgv.includes(flag));
    // This keeps the process id. It would drop a channel to a parent, and Windows cannot do it.
    if (lacksFlags && !process.channel && process.platform !== 'win32') {
      process.execve(
        process.execPath,
        [process.execPath, ...execArgv, script, ...args],
        process.env,
      );
    }
    // If the old Node that started this one is killed outright, do not outlive it.
    process.once('disconnect', () => process.kill(process.pid, 'SIGTERM'));
    process.channel?.unref();
    return;
  }

  const folder = join(toolsDir, 'node');
  const execPath = join(folder, 'bin', 'node');
  if (!existsSync(execPath) && !installFromCondaForge('nodejs=24', folder)) {
    stop(`Node ${process.versions.node} is too old. Install Node 24, or micromamba to fetch it.`);
  }
  prependToPath(dirname(execPath));
  await exitWith(fork(script, args, { execPath, execArgv }));
}

/** Passes signals on to `child`, and exits when and as it does. */
export function exitWith(child) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => child.kill(signal));
  }
  return new Promise((_resolve, reject) => {
    child.on('error', reject);
    child.on('exit', (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
  });
}
