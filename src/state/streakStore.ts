import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MorningSession } from '../domain/session/session';
import {
  countSessions,
  INITIAL_STREAK,
  type StreakState,
} from '../domain/stats/streak';
import { streakEntry } from '../storage/entries';
import { serializeEntry } from '../storage/storage';
import { createLoader, type LoadState } from './loader';
import type { StoreDependencies } from './storeDependencies';

/** Both actions require a loaded streak. */
export type StreakStoreState = LoadState & {
  streak: StreakState;
  countSessions(finishedSessions: MorningSession[]): void;
  resetStreak(): void;
};

export function createStreakStore({
  storage,
}: StoreDependencies): StoreApi<StreakStoreState> {
  // An acknowledged session stays in storage if the write that removes it
  // fails, so its id must stay in countedSessionIds until the next launch.
  const sessionsById = new Map<string, MorningSession>();

  return createStore((set, get) => {
    function commitStreak(streak: StreakState): void {
      set({ streak });
      storage.writeEntries(serializeEntry(streakEntry, streak));
    }

    return {
      streak: INITIAL_STREAK,

      ...createLoader(
        set,
        () => storage.readEntry(streakEntry),
        (streak) => set({ streak }),
      ),

      countSessions(finishedSessions) {
        for (const session of finishedSessions) {
          sessionsById.set(session.id, session);
        }
        commitStreak(countSessions(get().streak, [...sessionsById.values()]));
      },

      resetStreak() {
        const { countedSessionIds } = get().streak;
        commitStreak({ ...INITIAL_STREAK, countedSessionIds });
      },
    };
  });
}
