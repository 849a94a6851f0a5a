import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

const running = new Set();
process.on('exit', () => running.forEach((child) => child.kill('SIGINT')));

async function runCommand([program, ...args], env, write) {
  const child = spawn(program, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  child.stdout.on('data', write);
  child.stderr.on('data', write);
  running.add(child);
  const [code] = await once(child, 'close');
  running.delete(child);
  return code === 0;
}

/** A runner that crashed leaves no report. */
function countTests(check) {
  try {
    return check.count?.();
  } catch {
    return undefined;
  }
}

async function runCheck(check) {
  const started = Date.now();
  const heading = `\n── ${check.name} ──\n`;
  // Output of checks that run side by side is held back, so that it does not interleave.
  const held = [];
  const write = (chunk) => (check.alone ? process.stdout.write(chunk) : held.push(chunk));
  write(Buffer.from(heading));

  let ok = true;
  for (const command of check.commands) ok &&= await runCommand(command, check.env, write);
  process.stdout.write(Buffer.concat(held));

  const tests = countTests(check);
  if (check.count && !tests?.passed) ok = false;
  return { name: check.name, ok, tests, seconds: Math.round((Date.now() - started) / 1000) };
}

/** Runs every check, also after one has failed. */
export async function runChecks(checks) {
  const results = [];
  const waiting = checks.filter((check) => !check.alone);
  const lane = async () => {
    while (waiting.length > 0) results.push(await runCheck(waiting.shift()));
  };
  await Promise.all(Array.from({ length: Math.min(availableParallelism(), 4) }, lane));
  for (const check of checks.filter(({ alone }) => alone)) results.push(await runCheck(check));
  return results;
}

export function summarise(results) {
  const rows = results.map(({ name, ok, seconds, tests }) => {
    const count = tests ? `  ${tests.passed + tests.failed} tests` : '';
    return `${ok ? 'ok    ' : 'FAILED'}  ${name.padEnd(8)} ${String(seconds).padStart(4)} s${count}`;
  });
  const total = (kind) => results.reduce((sum, { tests }) => sum + (tests?.[kind] ?? 0), 0);
  // A check that failed without a failing test still counts as a failure.
  const failed = total('failed') + results.filter(({ ok, tests }) => !ok && !tests?.failed).length;
  const closing = `${total('passed')} passed, ${failed} failed, ${total('skipped')} skipped`;
  return ['', ...rows, '', closing].join('\n');
}
