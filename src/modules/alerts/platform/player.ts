import { AppState, Platform } from 'react-native';
import Sound from 'react-native-sound';
import { SOUNDS, type SoundName } from '../../../../domain/device';

const loaded = new Map<SoundName, Promise<Sound | null>>();

function load(name: SoundName) {
  const loading =
    loaded.get(name) ??
    new Promise<Sound | null>((resolve) => {
      const sound: Sound = new Sound(`${name}.wav`, Sound.MAIN_BUNDLE, (error) => {
        if (error) loaded.delete(name);
        resolve(error ? null : sound);
      });
    });
  loaded.set(name, loading);
  return loading;
}

/**
 * In the background, notifications do the ringing. Under Control Centre or a system question, iOS
 * calls the app inactive, and still shows no alerts for it.
 */
export const mayPlay = () => ['active', 'inactive'].includes(AppState.currentState ?? '');

/** Loads the sounds. `onLocked` is for browsers: a phone never holds sound back. */
export function preparePlayer(_onLocked: (locked: boolean) => void): () => void {
  // Heard with the mute switch on or the media volume down, and over the kitchen's music.
  Sound.setCategory(Platform.OS === 'android' ? 'Alarm' : 'Playback', true);
  SOUNDS.forEach(load);
  return () => {};
}

/** Plays a sound, and returns what stops it. */
export function play(name: SoundName, { loop = false } = {}): () => void {
  let stopped = false;
  const loading = load(name);
  void loading.then((sound) => {
    if (!stopped) sound?.setNumberOfLoops(loop ? -1 : 0).play();
  });
  return () => {
    stopped = true;
    void loading.then((sound) => sound?.stop());
  };
}
