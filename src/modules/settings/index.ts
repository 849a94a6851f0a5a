export { AccountButton } from './AccountButton';
export { AccountSettings } from './AccountSettings';
export { selectAppearance } from './appearance';
export { DeviceSettings } from './DeviceSettings';
export { OrderSettings } from './OrderSettings';
export { StoreSettings } from './StoreSettings';
export { StoreSwitcher } from './StoreSwitcher';
