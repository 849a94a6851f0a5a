import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import { deviceName, keepAwake } from './device';

test('the screen stays on until it is let go', () => {
  const letGo = keepAwake();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  letGo();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('a device is named by its kind', () => {
  const constants = { Brand: 'Lenovo', Model: 'Tab M10', interfaceIdiom: 'pad' };
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue(constants);
  expect(deviceName()).toBe(Platform.OS === 'ios' ? 'iPad' : 'Lenovo Tab M10');
});
