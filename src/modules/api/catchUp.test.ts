import { onResumeOrReconnect } from './catchUp';
import { setOnline } from './reachability';

jest.useFakeTimers();

function reconnect() {
  setOnline(false);
  setOnline(true);
}

test('a connection that flaps is caught up with at once, and then once a second', async () => {
  const catchUp = jest.fn();
  const stop = onResumeOrReconnect(catchUp);
  for (let flaps = 0; flaps < 50; flaps++) reconnect();
  expect(catchUp).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(catchUp).toHaveBeenCalledTimes(2);

  reconnect();
  stop();
  await jest.advanceTimersByTimeAsync(5000);
  expect(catchUp).toHaveBeenCalledTimes(2);
});
