import type { PermissionState } from '../../services/device/permission';
import { createDevStore } from '../devStore';

export type PermissionName = 'location' | 'notifications' | 'exactAlarms';

export const permissionStore = createDevStore<Record<PermissionName, PermissionState>>(
  'permissions',
  {
    location: 'undetermined',
    notifications: 'undetermined',
    exactAlarms: 'undetermined',
  },
);

export function getDevPermission(name: PermissionName): Promise<PermissionState> {
  return Promise.resolve(permissionStore.getState()[name]);
}

/** Simulates a user who accepts the system prompt. A denied permission shows no prompt. */
export function requestDevPermission(name: PermissionName): Promise<PermissionState> {
  if (permissionStore.getState()[name] === 'undetermined')
    permissionStore.setState({ [name]: 'granted' });
  return getDevPermission(name);
}
