import { sql } from 'kysely';
import { DAY, iso, MINUTE, SECOND } from '../../domain/time';
import type { Context } from '../context';
import { metricsOf } from '../metrics';
import { RetryLater, type Failure, type Job, type Task } from './job';

export const DEFAULT_BATCH_SIZE = 50;

/** Leases due tasks, so that no other process takes them, and a crash gives them back. */
export async function claim(ctx: Context, job: Job, running: number[]): Promise<Task[]> {
  const now = ctx.now();
  const { rows } = await sql<Task>`
    update outbox set due_at = ${iso(now + (job.leaseMs ?? 15 * SECOND))}, attempts = attempts + 1
    where id = any(array(
      select id from outbox
      where kind = ${job.kind} and due_at <= ${iso(now)} and id <> all(${running}::bigint[])
      order by due_at limit ${job.batchSize ?? DEFAULT_BATCH_SIZE} for update skip locked))
    returning id, payload, attempts, created_at`.execute(ctx.db);
  return rows.sort((a, b) => a.id - b.id);
}

/** Doubles from a second up to five minutes, spread so that retries do not come all at once. */
function retryDelay({ task, error }: Failure): number {
  if (error instanceof RetryLater) return error.afterMs;
  return Math.min(5 * MINUTE, SECOND * 2 ** (task.attempts - 1)) * (0.75 + Math.random() / 4);
}

function measure(ctx: Context, { kind }: Job, tasks: Task[], failures: Failure[]) {
  const { taskDelay, taskFailures } = metricsOf(ctx);
  const failed = new Set(failures.map(({ task }) => task.id));
  const now = ctx.now();
  taskFailures.inc({ kind }, failed.size);
  for (const { id, createdAt } of tasks) {
    if (!failed.has(id)) taskDelay.observe({ kind }, (now - Date.parse(createdAt)) / SECOND);
  }
}

export async function deliver(ctx: Context, job: Job, tasks: Task[]): Promise<void> {
  const failures = await job
    .run(ctx, tasks)
    .catch((error: unknown) => tasks.map((task) => ({ task, error })));
  measure(ctx, job, tasks, failures);
  const now = ctx.now();
  const retries = failures.filter(
    ({ task }) => now - Date.parse(task.createdAt) < (job.giveUpAfterMs ?? 3 * DAY),
  );
  if (failures[0]) {
    const { error } = failures[0];
    const reason = error instanceof Error ? error.message : String(error);
    const dropped = failures.length - retries.length;
    ctx.log.warn({ kind: job.kind, failed: failures.length, dropped, reason }, 'Tasks failed');
  }

  const retryIds = new Set(retries.map(({ task }) => task.id));
  const doneIds = tasks.map((task) => task.id).filter((id) => !retryIds.has(id));
  if (doneIds.length > 0) {
    await sql`delete from outbox where id = any(${doneIds}::bigint[])`.execute(ctx.db);
  }
  if (retries.length > 0) {
    await sql`
      update outbox set due_at = retry.due_at
      from unnest(
        ${retries.map(({ task }) => task.id)}::bigint[],
        ${retries.map((failure) => iso(now + retryDelay(failure)))}::timestamptz[]
      ) as retry (id, due_at)
      where outbox.id = retry.id`.execute(ctx.db);
  }
}
