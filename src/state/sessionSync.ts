import { getSnoozeRemainingMs } from '../domain/session/mercySnooze';
import type { ClockReading, OpenSession } from '../domain/session/session';
import { SESSION_TIMEOUT_MS } from '../domain/session/timing';
import { readClock } from '../services/clock';
import type { EnqueueTask } from '../utils/taskQueue';
import { syncRinger } from './ringerSync';
import { selectActiveSession } from './sessionStore';
import type { StoreDependencies } from './storeDependencies';
import type { Stores } from './stores';
import { createCountdown, createTimer } from './timers';

/** Sessions are reconciled at least this often, to detect a lost event or a clock change. */
const POLL_INTERVAL_MS = 30_000;

type SessionSync = {
  /** Reconciles the sessions with the fired occurrences, then applies their effects. */
  refreshSessions(): Promise<void>;
  /** Makes the ringer and the timers match the session state. */
  applySessionEffects(): void;
  cancelTimers(): void;
};

function getPollDelayMs(
  session: OpenSession | undefined,
  time: ClockReading,
): number {
  if (!session) return POLL_INTERVAL_MS;
  const nextTransitionMs =
    session.state === 'snoozed'
      ? getSnoozeRemainingMs(session, time)
      : session.rangAt + SESSION_TIMEOUT_MS - time.now;
  return Math.min(nextTransitionMs, POLL_INTERVAL_MS);
}

/** Keeps the sessions, the ringer and the snooze countdown consistent with the native side and the clock. */
export function createSessionSync(
  dependencies: StoreDependencies,
  { alarmStore, runtimeStore, sessionStore, settingsStore }: Stores,
  enqueueSessionTask: EnqueueTask,
): SessionSync {
  const { alarmScheduler, clock, reportError } = dependencies;
  const pollTimer = createTimer(clock);
  const snoozeCountdown = createCountdown(clock, (snoozeRemainingSec) =>
    runtimeStore.setState({ snoozeRemainingSec }),
  );

  function applySessionEffects(): void {
    syncRinger(
      dependencies,
      sessionStore.getState(),
      settingsStore.getState().settings.volumeRamp,
    );

    const session = selectActiveSession(sessionStore.getState());
    const time = readClock(clock);
    snoozeCountdown.start(session ? getSnoozeRemainingMs(session, time) : 0);
    pollTimer.start(getPollDelayMs(session, time), refreshSessions);
  }

  async function loadAndReconcileSessions(): Promise<void> {
    const [areAlarmsLoaded] = await Promise.all(
      [alarmStore, sessionStore, settingsStore].map((store) =>
        store.getState().ensureLoaded(),
      ),
    );
    if (!areAlarmsLoaded) {
      // iOS can launch the app in the background before the first unlock. A
      // session created then would lack its missions.
      const { isForeground, isReady } = runtimeStore.getState();
      if (!isForeground && !isReady) return;
      await alarmStore.getState().ensureLoaded();
    }

    const occurrences = await alarmScheduler.getFiredOccurrences().catch(() => {
      reportError('syncFailed');
      return [];
    });
    const { alarms } = alarmStore.getState();
    const { defaultSoundId } = settingsStore.getState().settings;
    sessionStore
      .getState()
      .reconcileOccurrences(occurrences, alarms, defaultSoundId);
    applySessionEffects();
    runtimeStore.setState({ isReady: true });
  }

  function refreshSessions(): Promise<void> {
    return enqueueSessionTask(loadAndReconcileSessions);
  }

  function cancelTimers(): void {
    pollTimer.cancel();
    snoozeCountdown.cancel();
  }

  return { refreshSessions, applySessionEffects, cancelTimers };
}
