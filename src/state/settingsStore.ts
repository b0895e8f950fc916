import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { settingsEntry } from '../storage/entries';
import { serializeEntry } from '../storage/storage';
import { createLoader, type LoadState } from './loader';
import type { StoreDependencies } from './storeDependencies';

export type SettingsState = LoadState & {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
};

export function createSettingsStore({
  storage,
  reportError,
}: StoreDependencies): StoreApi<SettingsState> {
  return createStore((set, get) => {
    /** Changes made before the stored settings were readable. */
    let pendingChanges: Partial<Settings> | undefined;

    return {
      settings: DEFAULT_SETTINGS,

      ...createLoader(
        set,
        () => storage.readEntry(settingsEntry),
        (settings) => {
          set({ settings });
          if (pendingChanges) get().updateSettings(pendingChanges);
        },
      ),

      updateSettings(changes) {
        const settings = { ...get().settings, ...changes };
        set({ settings });
        if (get().loadStatus === 'loaded') {
          storage.writeEntries(serializeEntry(settingsEntry, settings));
        } else {
          pendingChanges = { ...pendingChanges, ...changes };
          reportError('writeFailed');
        }
      },
    };
  });
}
