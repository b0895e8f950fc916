import type { StoreApi } from 'zustand/vanilla';

import { createAlarmStore, type AlarmState } from './alarmStore';
import { createHistoryStore, type HistoryState } from './historyStore';
import { createPermissionStore, type PermissionState } from './permissionStore';
import { createRuntimeStore, type RuntimeState } from './runtimeStore';
import { createSessionStore, type SessionState } from './sessionStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import type { StoreDependencies } from './storeDependencies';
import { createStreakStore, type StreakStoreState } from './streakStore';
import { createTimeStore, type TimeState } from './timeStore';

/** The stores that live as long as the process. */
export type Stores = {
  alarmStore: StoreApi<AlarmState>;
  historyStore: StoreApi<HistoryState>;
  permissionStore: StoreApi<PermissionState>;
  runtimeStore: StoreApi<RuntimeState>;
  sessionStore: StoreApi<SessionState>;
  settingsStore: StoreApi<SettingsState>;
  streakStore: StoreApi<StreakStoreState>;
  timeStore: StoreApi<TimeState>;
};

export function createStores(dependencies: StoreDependencies): Stores {
  const permissionStore = createPermissionStore(dependencies);
  const settingsStore = createSettingsStore(dependencies);
  const streakStore = createStreakStore(dependencies);
  return {
    alarmStore: createAlarmStore(dependencies, settingsStore, permissionStore),
    historyStore: createHistoryStore(dependencies, streakStore),
    permissionStore,
    runtimeStore: createRuntimeStore(),
    sessionStore: createSessionStore(dependencies),
    settingsStore,
    streakStore,
    timeStore: createTimeStore(dependencies.clock),
  };
}
