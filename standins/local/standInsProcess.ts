import { buildStandIns } from '..';
import type { ClockMove, StandInOptions } from '../options';

export type ToStandIns =
  | { type: 'start'; host: string; port: number; options: Omit<StandInOptions, 'moveClock'> }
  | { type: 'moved'; now?: string; error?: string };

export type FromStandIns = { type: 'listening' } | { type: 'move'; move: ClockMove };

const send = (message: FromStandIns) => process.send?.(message);

// The server answers moves in the order in which they were asked.
const moves: PromiseWithResolvers<string>[] = [];

function moveClock(move: ClockMove) {
  const answer = Promise.withResolvers<string>();
  moves.push(answer);
  send({ type: 'move', move });
  return answer.promise;
}

let close = async (): Promise<unknown> => undefined;
// However the server ends, this process ends with it.
process.once('disconnect', () => void close().finally(() => process.exit()));
// A supervisor may signal both at once, and the server still needs its providers.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

process.on('message', async (message: ToStandIns) => {
  if (message.type === 'moved') {
    const answer = moves.shift();
    if (message.now) answer?.resolve(message.now);
    else answer?.reject(new Error(message.error));
    return;
  }
  const app = await buildStandIns({ ...message.options, moveClock });
  await app.listen({ host: message.host, port: message.port });
  close = () => app.close();
  send({ type: 'listening' });
});
