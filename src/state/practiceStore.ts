import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Mission } from '../domain/alarm/mission';
import {
  createFallbackProgress,
  createMissionProgress,
  type MissionProgress,
} from '../domain/session/missionProgress';
import type { MissionActions } from './sessionStore';

type PracticeState = MissionActions & { progress: MissionProgress };

/** Runs one mission in memory, without sound or a record. */
export function createPracticeStore(
  mission: Mission,
  seed: number,
): StoreApi<PracticeState> {
  return createStore((set) => ({
    progress: createMissionProgress(mission, seed),
    updateProgress: (progress) => set({ progress }),
    startFallback: (reason) =>
      set({ progress: createFallbackProgress(reason, seed) }),
  }));
}
