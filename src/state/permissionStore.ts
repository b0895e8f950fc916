import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '../services/alarmScheduler';
import type { StoreDependencies } from './storeDependencies';

export type PermissionState = {
  status: PermissionStatus;
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<void>;
  openPermissionSettings(): Promise<void>;
};

export function createPermissionStore({
  alarmScheduler,
  reportError,
}: StoreDependencies): StoreApi<PermissionState> {
  return createStore((set) => {
    function updateStatus(request: Promise<PermissionStatus>): Promise<void> {
      return request.then(
        (status) => set({ status }),
        () => reportError('syncFailed'),
      );
    }

    return {
      // Assumed until the first check, so that no banner flashes at launch.
      status: 'granted',
      refreshPermission: () =>
        updateStatus(alarmScheduler.getPermissionStatus()),
      requestPermission: () => updateStatus(alarmScheduler.requestPermission()),
      openPermissionSettings: () =>
        alarmScheduler
          .openPermissionSettings()
          .catch(() => reportError('openSettingsFailed')),
    };
  });
}
