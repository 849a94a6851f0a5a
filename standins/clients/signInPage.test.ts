import { AppState, Linking } from 'react-native';
import { openPage } from './signInPage';

const listener = (emitter) => emitter.addEventListener.mock.calls.at(-1)[1];
const open = () => openPage('http://127.0.0.1:4001/oauth2/authorize', ['drivethru://signed-in']);

beforeEach(() => {
  jest.useFakeTimers();
  Linking.openURL.mockResolvedValue(undefined);
  Linking.addEventListener.mockReturnValue({ remove() {} });
});

test('the link back wins, even just after the app became active', async () => {
  const outcome = open();
  listener(AppState)('active');
  listener(Linking)({ url: 'drivethru://orders/1' });
  listener(Linking)({ url: 'drivethru://signed-in?code=c' });
  expect(await outcome).toEqual({ type: 'success', url: 'drivethru://signed-in?code=c' });
});

test('coming back without a link cancels', async () => {
  const outcome = open();
  listener(AppState)('active');
  jest.runAllTimers();
  expect(await outcome).toEqual({ type: 'canceled' });
});
