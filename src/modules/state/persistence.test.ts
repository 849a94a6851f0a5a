import { createSlice } from '@reduxjs/toolkit';

const disk = require('@react-native-async-storage/async-storage');

/** Starts the app anew on the same disk, with one slice for the person and one for the device. */
async function launch(persist = { version: 1 }) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => disk);
  const state = require('.');
  const slice = (name) =>
    createSlice({
      name,
      initialState: { text: '', draft: '' },
      reducers: { set: (now, { payload }) => ({ ...now, ...payload }) },
    });
  const [notes, sound] = [slice('notes'), slice('sound')];
  const selectNotes = state.addSlice(notes, { persist });
  const selectSound = state.addSlice(sound, { device: true, persist: { version: 1 } });
  await state.stateRestored();
  return {
    ...state,
    notes: () => selectNotes(state.store.getState()),
    sound: () => selectSound(state.store.getState()),
    async write(fields) {
      state.store.dispatch(notes.actions.set(fields));
      state.store.dispatch(sound.actions.set(fields));
      await state.saveState();
    },
  };
}

async function leaveBehind(fields, persist?) {
  const app = await launch(persist);
  await app.claimState('ana');
  await app.write(fields);
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
  return disk.clear();
});

test('the chosen fields of a slice survive a restart', async () => {
  await leaveBehind({ text: 'kept', draft: 'dropped' }, { version: 1, keys: ['text'] });
  expect((await launch()).notes()).toEqual({ text: 'kept', draft: '' });
});

test('an older format is migrated, or dropped when nothing can read it', async () => {
  await leaveBehind({ text: 'old' });
  const migrate = (saved, version) => ({ text: `${saved.text} from ${version}` });
  expect((await launch({ version: 2, migrate })).notes().text).toBe('old from 1');
  expect((await launch({ version: 2 })).notes().text).toBe('');
});

test('a damaged record is an empty cache, and is replaced', async () => {
  await leaveBehind({ text: 'lost' });
  await disk.setItem('state/user/ana/notes', '{"version":1,"da');
  const app = await launch();
  expect(app.notes().text).toBe('');
  await app.write({ text: 'new' });
  expect((await launch()).notes().text).toBe('new');
});

test("a sign-out wipes the person's slices and keeps the device's", async () => {
  const app = await leaveBehind({ text: 'mine' });
  const signal = app.sessionSignal();
  await app.wipeState();
  await app.saveState();

  expect([app.notes().text, app.sound().text, signal.aborted]).toEqual(['', 'mine', true]);
  expect(await disk.getAllKeys()).toEqual(['state/device/sound']);
});

test('the same person keeps their cache, and anyone else starts empty', async () => {
  const app = await leaveBehind({ text: 'mine' });
  await app.claimState('ana');
  expect(app.notes().text).toBe('mine');
  await app.claimState('ben');
  expect(app.notes().text).toBe('');
  expect((await launch()).notes().text).toBe('');
});

test("a forgotten browser tab cannot write into the next person's cache", async () => {
  const forgotten = await leaveBehind({ text: 'mine' });
  await (await launch()).claimState('ben');
  await forgotten.write({ text: 'still mine' });
  expect((await launch()).notes().text).toBe('');
  expect(await disk.getAllKeys()).not.toContain('state/user/ana/notes');
});
