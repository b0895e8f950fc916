import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { settingsEntry } from '../storage/entries';
import { serializeEntry } from '../storage/storage';
import { createLoader, type LoadState } from './loader';
import type { StoreDependencies } from './storeDependencies';

export type SettingsState = LoadState & {
  settings: Settings;
  /** Does nothing until the settings are loaded. */
  updateSettings(changes: Partial<Settings>): void;
};

export function createSettingsStore({
  storage,
}: StoreDependencies): StoreApi<SettingsState> {
  return createStore((set, get) => ({
    settings: DEFAULT_SETTINGS,

    ...createLoader(
      set,
      () => storage.readEntry(settingsEntry),
      (settings) => set({ settings }),
    ),

    updateSettings(changes) {
      if (get().loadStatus !== 'loaded') return;
      const settings = { ...get().settings, ...changes };
      set({ settings });
      storage.writeEntries(serializeEntry(settingsEntry, settings));
    },
  }));
}
