import { createStore, type StoreApi } from 'zustand/vanilla';

export type RuntimeState = {
  /** True once it is known whether a session is active. */
  isReady: boolean;
  isForeground: boolean;
  isVolumeLow: boolean;
  snoozeRemainingSec: number;
};

export function createRuntimeStore(): StoreApi<RuntimeState> {
  return createStore<RuntimeState>(() => ({
    isReady: false,
    isForeground: false,
    isVolumeLow: false,
    snoozeRemainingSec: 0,
  }));
}
