import { AppState } from 'react-native';
import * as firebase from './firebasePhone';

jest.mock('../../src/modules/api', () => ({ API_URL: 'http://localhost:4000' }));

test('with no Firebase project a phone gets a token, and its pushes by where the app is', async () => {
  const sockets = [];
  globalThis.WebSocket = function (url) {
    sockets.push(Object.assign(this, { url, close: jest.fn() }));
  };
  globalThis.fetch = jest.fn(async () => ({}));
  const messaging = firebase.getMessaging();
  const [inFront, behind] = [jest.fn(), jest.fn()];
  firebase.onMessage(messaging, inFront);
  firebase.setBackgroundMessageHandler(messaging, behind);

  const token = await firebase.getToken(messaging);
  expect(await firebase.getToken(messaging)).toBe(token);
  expect(sockets).toMatchObject([{ url: `ws://localhost:4001/push/connect?token=${token}` }]);
  for (const state of ['active', 'background']) {
    AppState.currentState = state;
    sockets[0].onmessage({ data: JSON.stringify({ message: { data: { state } } }) });
  }
  expect(inFront.mock.calls).toMatchObject([[{ data: { state: 'active' } }]]);
  expect(behind.mock.calls).toMatchObject([[{ data: { state: 'background' } }]]);

  await firebase.deleteToken(messaging);
  expect(await firebase.getToken(messaging)).not.toBe(token);
});
