import { Screen } from '../components';
import { useCurrentStore } from '../modules/session';
import { AccountSettings, DeviceSettings, OrderSettings, StoreSettings } from '../modules/settings';

export function SettingsScreen() {
  const { name, state } = useCurrentStore();
  return (
    <Screen title="Settings" subtitle={name} width="form">
      <StoreSettings />
      {state !== 'closed' && <OrderSettings />}
      <DeviceSettings />
      <AccountSettings />
    </Screen>
  );
}
