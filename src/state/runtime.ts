import { createTaskQueue } from '../utils/taskQueue';
import { acknowledgeSessions, archiveSessions } from './archiveSessions';
import {
  selectActiveSession,
  selectFinishedSessions,
  selectVisibleSessionState,
  type SessionState,
} from './sessionStore';
import { createSessionSync } from './sessionSync';
import type { StoreDependencies } from './storeDependencies';
import { createStores, type Stores } from './stores';

/** Connects the stores to each other, to native events and to timers. */
export type Runtime = Stores & {
  /** Subscribes to events, and returns the function that stops the runtime. */
  start(isForeground: boolean): () => void;
  setForeground(isForeground: boolean): void;
  /** Retries failed reads and writes, and brings every store up to date with the native side. */
  refreshStores(): Promise<void>;
};

export function createRuntime(dependencies: StoreDependencies): Runtime {
  const { alarmRinger, alarmScheduler, storage } = dependencies;
  const stores = createStores(dependencies);
  const {
    alarmStore,
    historyStore,
    permissionStore,
    runtimeStore,
    sessionStore,
    settingsStore,
    streakStore,
    timeStore,
  } = stores;

  // Separate queues, so that ringing never waits for the history.
  const enqueueSessionTask = createTaskQueue();
  const enqueueHistoryTask = createTaskQueue();
  const sessionSync = createSessionSync(
    dependencies,
    stores,
    enqueueSessionTask,
  );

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
    await sessionSync.refreshSessions();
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
      sessionSync.applySessionEffects();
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
        if (loadStatus === 'loaded' && previous.loadStatus === 'failed') {
          void syncAlarms();
        }
      }),
      settingsStore.subscribe(({ settings }, previous) => {
        if (settings.volumeRamp !== previous.settings.volumeRamp) {
          void syncAlarms();
        }
      }),
      permissionStore.subscribe(({ status }, previous) => {
        if (status !== previous.status) void syncAlarms();
      }),
      timeStore.getState().stopUpdates,
      sessionSync.cancelTimers,
    ];
    runtimeStore.setState({ isForeground });
    void refreshStores();
    return () => cleanupFunctions.forEach((cleanUp) => cleanUp());
  }

  return { ...stores, start, setForeground, refreshStores };
}
