import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Morning } from '../domain/session/session';
import { appendMornings } from '../domain/stats/history';
import {
  readHistory,
  removeHistory,
  writeHistory,
} from '../storage/historyStorage';
import { createLoader, type LoadState } from './loader';
import type { StoreDependencies } from './storeDependencies';
import type { StreakStoreState } from './streakStore';

export type HistoryState = LoadState & {
  /** Newest first. */
  mornings: Morning[];
  /** Requires a loaded history. Adding a morning again has no effect. */
  addMornings(mornings: Morning[]): void;
  /** Also resets the streak and the records. Returns whether it succeeded. */
  deleteHistory(): Promise<boolean>;
};

export function createHistoryStore(
  { storage, reportError }: StoreDependencies,
  streakStore: StoreApi<StreakStoreState>,
): StoreApi<HistoryState> {
  return createStore((set, get) => ({
    mornings: [],

    ...createLoader(
      set,
      () => readHistory(storage),
      (mornings) => set({ mornings }),
    ),

    addMornings(additions) {
      const mornings = appendMornings(get().mornings, additions);
      set({ mornings });
      writeHistory(storage, mornings, additions);
    },

    async deleteHistory() {
      // A read that is still in progress would otherwise restore the history.
      await get().ensureLoaded();
      const isDeleted =
        (await streakStore.getState().ensureLoaded()) &&
        (await removeHistory(storage));
      if (!isDeleted) {
        reportError('deleteHistoryFailed');
        return false;
      }
      set({ mornings: [] });
      streakStore.getState().resetStreak();
      return true;
    },
  }));
}
