import type { StaticScreenProps } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { may, type Permission, type Role } from '../../domain/roles';
import { onDemand, type IconName } from '../components';
import type { StackParams, TabParams } from './params';

/** A permission in the current store, or one of the two rules that need no store. */
type Access = Permission | 'signedIn' | 'noStore';

type Loader<Params extends Record<string, unknown> | undefined> = () => Promise<
  ComponentType<StaticScreenProps<Params>>
>;

function entry<Name, Params extends Record<string, unknown> | undefined>(
  name: Name,
  path: string,
  access: Access,
  load: Loader<Params>,
) {
  const component = onDemand(load as () => Promise<ComponentType>);
  return { name, path, access, component };
}

export const stackScreen = <Name extends keyof StackParams>(
  name: Name,
  path: string,
  access: Access,
  load: Loader<StackParams[Name]>,
) => entry<keyof StackParams, StackParams[Name]>(name, path, access, load);

export const tab = <Name extends keyof TabParams>(
  name: Name,
  path: string,
  access: Permission,
  icon: IconName,
  load: Loader<TabParams[Name]>,
) => ({ ...entry<keyof TabParams, TabParams[Name]>(name, path, access, load), icon });

/** `role` is null for someone who is in no store. */
export const openTo =
  (role: Role | null) =>
  ({ access }: { access: Access }) => {
    if (access === 'signedIn') return true;
    if (access === 'noStore') return role === null;
    return role !== null && may(role, access);
  };
