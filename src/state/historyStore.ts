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
  // A session is added repeatedly until it is acknowledged, possibly after a deletion.
  const deletedIds = new Set<string>();

  return createStore((set, get) => ({
    mornings: [],

    ...createLoader(
      set,
      () => readHistory(storage),
      (mornings) => set({ mornings }),
    ),

    addMornings(candidates) {
      const additions = candidates.filter(({ id }) => !deletedIds.has(id));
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
      for (const { id } of get().mornings) deletedIds.add(id);
      set({ mornings: [] });
      streakStore.getState().resetStreak();
      return true;
    },
  }));
}
