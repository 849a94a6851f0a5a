import type { LinkingOptions } from '@react-navigation/native';
import type { RootParams } from './params';
import { stackScreens, tabs } from './screens';

const pathsOf = (entries: { name: string; path: string }[]) =>
  Object.fromEntries(entries.map(({ name, path }) => [name, path]));

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['drivethru://'],
  config: {
    // A link straight to an order still has Orders behind it to go back to.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(stackScreens) },
  },
};
