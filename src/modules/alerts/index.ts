export { useDevicesQuery, useTestAlarmMutation } from './alarmTestApi';
export { AlarmTestRow } from './AlarmTestRow';
export { AlertBanners } from './AlertBanners';
export { DeviceRow } from './DeviceRow';
export { onAlertTap, registerBackgroundHandlers } from './pushes';
export { retireToken } from './registration';
export { chimeForMessage } from './ringer';
export { SoundButton, SoundSettings } from './SoundSettings';
export { useAlerts, useKeepAwake } from './useAlerts';
