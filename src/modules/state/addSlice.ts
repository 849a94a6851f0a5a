import type { Reducer } from '@reduxjs/toolkit';
import { keepSlice, type Persistence } from './persistence';
import { addReducer, deviceSlices, type RootState } from './store';

interface Options<State> {
  /** Keeps the slice in AsyncStorage across restarts. */
  persist?: Persistence<State>;
  /** The slice belongs to the device, not the person, and outlives a sign-out. */
  device?: boolean;
}

/** Adds a module's slice to the store, and returns the selector of its state. */
export function addSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State>; getInitialState: () => State },
  { persist, device = false }: Options<NoInfer<State>> = {},
): (state: RootState) => State {
  const { name } = slice;
  const initial = slice.getInitialState();
  addReducer(name, slice.reducer);
  if (device) deviceSlices.add(name);
  if (persist) keepSlice({ ...persist, name, device });
  // A slice enters the state with the first action after it was added.
  return (state) => (state[name] as State | undefined) ?? initial;
}
