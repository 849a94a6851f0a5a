import { DAY, MINUTE } from '../../../domain/time';
import type { Feature } from '../../feature';
import { defineJob, eachTask } from '../../outbox';
import { sendMail, type Mail } from '../../providers/mail';

/** Enqueue `mailJob.task({to, subject, text})` in the transaction of the change that it tells of. */
export const mailJob = defineJob<Mail>({
  kind: 'mail',
  batchSize: 5,
  leaseMs: 2 * MINUTE,
  giveUpAfterMs: 3 * DAY,
  run: eachTask(async (ctx, message, task) => {
    // A closed store is still paid after its owner has deleted their account, address and all.
    if (!message.to) return;
    const taken = await sendMail(ctx, message, `${Date.parse(task.createdAt)}.${task.id}`);
    if (!taken) ctx.log.warn({ task: task.id }, 'A mail was refused by its recipient');
  }),
});

export const mail: Feature = { jobs: [mailJob] };
