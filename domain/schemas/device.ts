import { string } from 'yup';
import { ALARM_SOUNDS, DEVICE_PLATFORMS } from '../device';
import { shape, words } from './fields';

export const deviceSchema = shape({
  // Longer than any that Firebase issues, and short enough for a database index.
  token: words(600).required(),
  platform: string().oneOf(DEVICE_PLATFORMS).required(),
  name: words(60),
  sound: string().oneOf(ALARM_SOUNDS),
});
