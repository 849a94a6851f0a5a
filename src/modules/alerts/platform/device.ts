import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';

/** What the owner's list of devices calls this one. */
export function deviceName(): string {
  if (Platform.OS === 'android') return `${Platform.constants.Brand} ${Platform.constants.Model}`;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

/** Keeps the screen on, and returns what lets it sleep again. */
export function keepAwake(): () => void {
  activateKeepAwake();
  return deactivateKeepAwake;
}

/** Puts a count in the page's title until it is undone. A phone has no title. */
export const showCount = (_count: number) => () => {};
