import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { AlarmWithMissions, SoundId } from '../domain/alarm/alarm';
import { combineSessions } from '../domain/session/combineSessions';
import { startSnooze } from '../domain/session/mercySnooze';
import type {
  FallbackReason,
  MissionProgress,
} from '../domain/session/missionProgress';
import type { FiredOccurrence } from '../domain/session/occurrence';
import { reconcileSessions } from '../domain/session/reconcileSessions';
import { isSessionActive, type OpenSession } from '../domain/session/session';
import {
  restoreSession,
  startFallbackMission,
  startMissions,
  updateMissionProgress,
} from '../domain/session/sessionTransitions';
import { readClock } from '../services/clock';
import { openSessionsEntry } from '../storage/entries';
import { serializeEntry } from '../storage/storage';
import { createLoader, type LoadState } from './loader';
import type { StoreDependencies } from './storeDependencies';

/** The actions of a running mission. A practice run implements them too. */
export type MissionActions = {
  updateProgress(progress: MissionProgress): void;
  startFallback(reason: FallbackReason): void;
};

export type SessionState = LoadState &
  MissionActions & {
    sessions: OpenSession[];
    /** The session that the completion screen shows. */
    completedSession?: OpenSession;
    startMissions(): void;
    startSnooze(): void;
    dismissCompletion(): void;
    reconcileOccurrences(
      occurrences: FiredOccurrence[],
      alarms: AlarmWithMissions[],
      defaultSoundId: SoundId,
    ): void;
    removeSessions(sessions: OpenSession[]): void;
  };

export function selectActiveSession({
  sessions,
}: SessionState): OpenSession | undefined {
  return sessions.find(isSessionActive);
}

/** The state that selects the wake-up screen. Undefined if none is shown. */
export function selectVisibleSessionState(
  state: SessionState,
): OpenSession['state'] | undefined {
  return (selectActiveSession(state) ?? state.completedSession)?.state;
}

export function selectFinishedSessions({
  sessions,
}: SessionState): OpenSession[] {
  return sessions.filter((session) => !isSessionActive(session));
}

export function createSessionStore({
  clock,
  storage,
}: StoreDependencies): StoreApi<SessionState> {
  return createStore((set, get) => {
    let storedSessions: OpenSession[] = [];
    let newlyCompletedId: string | undefined;

    function commitSessions(sessions: OpenSession[]): void {
      set({ sessions });
      if (get().loadStatus !== 'loaded' || shallow(sessions, storedSessions)) {
        return;
      }
      storedSessions = sessions;
      storage.writeEntries(serializeEntry(openSessionsEntry, sessions));
    }

    function updateActiveSession(
      applyTransition: (session: OpenSession) => OpenSession,
    ): void {
      const active = selectActiveSession(get());
      if (!active) return;
      const updated = applyTransition(active);
      if (updated.state === 'completed') {
        newlyCompletedId = updated.id;
        set({ completedSession: updated });
      }
      commitSessions(
        get().sessions.map((session) =>
          session === active ? updated : session,
        ),
      );
    }

    return {
      sessions: [],

      ...createLoader(
        set,
        () => storage.readEntry(openSessionsEntry),
        (sessions) => {
          storedSessions = sessions;
          commitSessions(
            combineSessions(sessions.map(restoreSession), get().sessions),
          );
        },
      ),

      startMissions: () => updateActiveSession(startMissions),

      startSnooze: () =>
        updateActiveSession((session) =>
          startSnooze(session, readClock(clock)),
        ),

      updateProgress: (progress) =>
        updateActiveSession((session) =>
          updateMissionProgress(session, progress, clock.getNow()),
        ),

      startFallback: (reason) =>
        updateActiveSession((session) => startFallbackMission(session, reason)),

      dismissCompletion: () => set({ completedSession: undefined }),

      reconcileOccurrences(occurrences, alarms, defaultSoundId) {
        const sessions = reconcileSessions(get().sessions, {
          occurrences,
          alarms,
          defaultSoundId,
          time: readClock(clock),
          newlyCompletedId,
        });
        newlyCompletedId = undefined;
        commitSessions(sessions);
        if (selectActiveSession(get())) get().dismissCompletion();
      },

      removeSessions: (sessions) =>
        commitSessions(
          get().sessions.filter((session) => !sessions.includes(session)),
        ),
    };
  });
}
