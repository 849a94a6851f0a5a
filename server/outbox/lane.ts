import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { claim, DEFAULT_BATCH_SIZE, deliver } from './batch';
import type { Job, Task } from './job';

/** More than one, so that a call that hangs does not hold up the next alert. */
const BATCHES_AT_ONCE = 8;

/** Runs one job's tasks, apart from every other job's. */
export function createLane(ctx: Context, job: Job) {
  const running = new Map<Task[], Promise<void>>();
  let claiming: Promise<void> | null = null;
  let wanted = false;
  let stopped = false;

  const report = (err: unknown) => ctx.log.error({ err, kind: job.kind }, 'The outbox failed');

  async function claimWhileWanted() {
    while (wanted && !stopped) {
      wanted = false;
      if (running.size >= BATCHES_AT_ONCE) await Promise.race(running.values());
      const busy = [...running.keys()].flat().map((task) => task.id);
      const tasks = await claim(ctx, job, busy);
      if (tasks.length === 0) continue;
      const delivery = deliver(ctx, job, tasks).catch(report);
      running.set(
        tasks,
        delivery.finally(() => running.delete(tasks)),
      );
      if (tasks.length === (job.batchSize ?? DEFAULT_BATCH_SIZE)) wanted = true;
      else if (job.gapMs) await sleep(job.gapMs);
    }
  }

  function wake() {
    wanted = true;
    if (claiming || stopped) return;
    claiming = claimWhileWanted()
      .catch(report)
      .finally(() => {
        claiming = null;
        if (wanted) wake();
      });
  }

  const isBusy = () => claiming !== null || running.size > 0;

  async function idle() {
    while (isBusy()) await Promise.all([claiming, ...running.values()]);
  }

  function stop() {
    stopped = true;
    return idle();
  }

  return { wake, isBusy, idle, stop };
}
