import { createStore, type StoreApi } from 'zustand/vanilla';

import { getSnoozeRemainingMs } from '../domain/session/mercySnooze';
import type { ClockReading, OpenSession } from '../domain/session/session';
import { SESSION_TIMEOUT_MS } from '../domain/session/timing';
import { readClock } from '../services/clock';
import { createTaskQueue } from '../utils/taskQueue';
import { acknowledgeSessions, archiveSessions } from './archiveSessions';
import { syncRinger } from './ringerSync';
import {
  selectActiveSession,
  selectFinishedSessions,
  selectVisibleSessionState,
  type SessionState,
} from './sessionStore';
import type { StoreDependencies } from './storeDependencies';
import { createStores, type Stores } from './stores';
import { createCountdown, createTimer } from './timers';

/** Sessions are reconciled at least this often, to detect a lost event or a clock change. */
const POLL_INTERVAL_MS = 30_000;

type RuntimeState = {
  /** True once it is known whether a session is active. */
  isReady: boolean;
  isForeground: boolean;
  isVolumeLow: boolean;
  snoozeRemainingSec: number;
};

/** Connects the stores to each other, to native events and to timers. */
export type Runtime = Stores & {
  runtimeStore: StoreApi<RuntimeState>;
  /** Subscribes to events, and returns the function that stops the runtime. */
  start(isForeground: boolean): () => void;
  setForeground(isForeground: boolean): void;
  /** Retries failed reads and writes, and brings every store up to date with the native side. */
  refreshStores(): Promise<void>;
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

export function createRuntime(dependencies: StoreDependencies): Runtime {
  const { alarmRinger, alarmScheduler, clock, storage, reportError } =
    dependencies;
  const stores = createStores(dependencies);
  const {
    alarmStore,
    historyStore,
    permissionStore,
    sessionStore,
    settingsStore,
    streakStore,
    timeStore,
  } = stores;
  const runtimeStore = createStore<RuntimeState>(() => ({
    isReady: false,
    isForeground: false,
    isVolumeLow: false,
    snoozeRemainingSec: 0,
  }));

  // Separate queues, so that ringing never waits for the history.
  const enqueueSessionTask = createTaskQueue();
  const enqueueHistoryTask = createTaskQueue();
  const pollTimer = createTimer(clock);
  const snoozeCountdown = createCountdown(clock, (snoozeRemainingSec) =>
    runtimeStore.setState({ snoozeRemainingSec }),
  );

  /** Makes the ringer and the timers match the session state. */
  function applySessionEffects(): void {
    syncRinger(
      dependencies,
      sessionStore.getState(),
      settingsStore.getState().settings.volumeRamp,
    );

    const session = selectActiveSession(sessionStore.getState());
    const time = readClock(clock);
    snoozeCountdown.start(session ? getSnoozeRemainingMs(session, time) : 0);
    pollTimer.start(getPollDelayMs(session, time), () =>
      enqueueSessionTask(refreshSessions),
    );
  }

  async function refreshSessions(): Promise<void> {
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

  async function refreshHistory(): Promise<void> {
    const archivedSessions = await archiveSessions(dependencies, stores);
    // In the session queue, because reconciling an occurrence list that was
    // read before the acknowledgement would create the session again.
    await enqueueSessionTask(() =>
      acknowledgeSessions(dependencies, stores, archivedSessions),
    );
    if (selectActiveSession(sessionStore.getState())) return;
    await streakStore.getState().ensureLoaded();
    await historyStore.getState().ensureLoaded();
  }

  async function refreshStores(): Promise<void> {
    timeStore.getState().startUpdates();
    await enqueueSessionTask(refreshSessions);
    await Promise.all([
      alarmStore.getState().syncAlarms(),
      enqueueHistoryTask(refreshHistory),
    ]);
    await storage.flushWrites();
  }

  function handleSessionChange(
    state: SessionState,
    previousState: SessionState,
  ): void {
    // A stored session may have timed out, so it must not ring before it is reconciled.
    if (!runtimeStore.getState().isReady) return;
    if (
      selectVisibleSessionState(state) !==
      selectVisibleSessionState(previousState)
    ) {
      applySessionEffects();
    }
    if (
      selectFinishedSessions(state).length >
      selectFinishedSessions(previousState).length
    ) {
      void refreshStores();
    }
  }

  function setForeground(isForeground: boolean): void {
    runtimeStore.setState({ isForeground });
    // The system can end a background process without notice.
    void (isForeground ? refreshStores() : storage.flushWrites());
  }

  function start(isForeground: boolean): () => void {
    const { syncAlarms } = alarmStore.getState();
    const cleanupFunctions = [
      alarmScheduler.addAlarmFiredListener(refreshStores),
      alarmRinger.addLowVolumeListener((isVolumeLow) =>
        runtimeStore.setState({ isVolumeLow }),
      ),
      sessionStore.subscribe(handleSessionChange),
      alarmStore.subscribe(({ loadStatus }, previous) => {
        if (loadStatus === 'loaded' && previous.loadStatus === 'failed')
          void syncAlarms();
      }),
      settingsStore.subscribe(({ settings }, previous) => {
        if (settings.volumeRamp !== previous.settings.volumeRamp)
          void syncAlarms();
      }),
      permissionStore.subscribe(({ status }, previous) => {
        if (status !== previous.status) void syncAlarms();
      }),
      timeStore.getState().stopUpdates,
      pollTimer.cancel,
      snoozeCountdown.cancel,
    ];
    runtimeStore.setState({ isForeground });
    void refreshStores();
    return () => cleanupFunctions.forEach((cleanUp) => cleanUp());
  }

  return { ...stores, runtimeStore, start, setForeground, refreshStores };
}
