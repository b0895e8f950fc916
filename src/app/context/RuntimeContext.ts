import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Services } from '../../services/services';
import type { Runtime } from '../../state/runtime';

type RuntimeContextValue = Runtime & { services: Services };

type StoreHook<State> = <Selection>(
  selector: (state: State) => Selection,
) => Selection;

export const RuntimeContext = createContext<RuntimeContextValue | undefined>(
  undefined,
);

export function useRuntime(): RuntimeContextValue {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime must be called inside RuntimeProvider');
  }
  return runtime;
}

function createStoreHook<State>(
  getStore: (runtime: Runtime) => StoreApi<State>,
): StoreHook<State> {
  return function useSelection(selector) {
    return useStore(getStore(useRuntime()), selector);
  };
}

export const useAlarmStore = createStoreHook((runtime) => runtime.alarmStore);
export const useHistoryStore = createStoreHook(
  (runtime) => runtime.historyStore,
);
export const usePermissionStore = createStoreHook(
  (runtime) => runtime.permissionStore,
);
export const useRuntimeStore = createStoreHook(
  (runtime) => runtime.runtimeStore,
);
export const useSessionStore = createStoreHook(
  (runtime) => runtime.sessionStore,
);
export const useSettingsStore = createStoreHook(
  (runtime) => runtime.settingsStore,
);
export const useStreakStore = createStoreHook((runtime) => runtime.streakStore);

export function useNow(): number {
  return useStore(useRuntime().timeStore, (state) => state.now);
}
