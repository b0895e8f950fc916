import { BACKUP_DELAY_MS } from '../../src/domain/session/timing';
import {
  canScheduleAlarms,
  type AlarmScheduler,
  type PermissionStatus,
} from '../../src/services/alarmScheduler';
import type { Clock } from '../../src/services/clock';
import { createTimer } from '../../src/state/timers';
import type { DeviceState, DeviceStore, PrimaryAlarm } from './deviceState';
import {
  findNextPrimaryAlarm,
  fireDueAlarms,
  getLiveOccurrences,
  moveToNextOccurrence,
} from './fireDueAlarms';

export const SLOW_SCHEDULE_MS = 3000;

export type FakeAlarmScheduler = AlarmScheduler & {
  stopOccurrences(occurrenceIds: string[]): Promise<void>;
  /** Emits the event although nothing fired, as a duplicate event does. */
  emitAlarmFiredEvent(): void;
  /** Revoking the permission unregisters every alarm. Granting it registers their next occurrences. */
  setPermissionStatus(status: PermissionStatus): void;
  /** Changes the wall clock, as the user can in the system settings. */
  shiftWallClock(offsetMs: number): void;
};

/** An in-memory alarm framework that fires on `clock`. */
export function createFakeAlarmScheduler(
  store: DeviceStore,
  clock: Clock,
): FakeAlarmScheduler {
  const listeners = new Set<() => void>();
  const timer = createTimer(clock);

  function emitAlarmFiredEvent(): void {
    listeners.forEach((listener) => listener());
  }

  function processDueAlarms(): void {
    const previous = store.getState();
    const state = fireDueAlarms(previous, clock.getNow());
    store.setState(state);

    const nextFireAt = Math.min(
      findNextPrimaryAlarm(state)?.fireAt ?? Infinity,
      state.backupFireAt ?? Infinity,
    );
    if (nextFireAt === Infinity) timer.cancel();
    else timer.start(nextFireAt - clock.getNow(), processDueAlarms);

    const hasFired =
      state.occurrences !== previous.occurrences ||
      state.backupFireCount > previous.backupFireCount;
    if (hasFired) emitAlarmFiredEvent();
  }

  /** Due alarms fire before the change, so that it cannot skip one. */
  function updateState(
    getChanges: (state: DeviceState) => Partial<DeviceState>,
  ): void {
    processDueAlarms();
    store.setState(getChanges);
    processDueAlarms();
  }

  function recomputeFireTimes(): void {
    updateState(({ primaryAlarms }) => ({
      primaryAlarms: primaryAlarms.map((alarm) =>
        moveToNextOccurrence(alarm, clock.getNow()),
      ),
    }));
  }

  function assertCanSchedule(): void {
    const { permissionStatus, schedulerMode } = store.getState();
    if (!canScheduleAlarms(permissionStatus) || schedulerMode === 'fail') {
      throw new Error(
        `Cannot schedule: permissionStatus is '${permissionStatus}', schedulerMode is '${schedulerMode}'`,
      );
    }
  }

  function setPermissionStatus(permissionStatus: PermissionStatus): void {
    updateState(({ primaryAlarms, suspendedAlarms }) => {
      const alarms = [...primaryAlarms, ...suspendedAlarms].map((alarm) =>
        moveToNextOccurrence(alarm, clock.getNow()),
      );
      return canScheduleAlarms(permissionStatus)
        ? { permissionStatus, primaryAlarms: alarms, suspendedAlarms: [] }
        : { permissionStatus, primaryAlarms: [], suspendedAlarms: alarms };
    });
  }

  processDueAlarms();

  return {
    async schedule({ label, ...alarm }, fireAt) {
      if (store.getState().schedulerMode === 'slow') {
        await new Promise<void>((resolve) =>
          clock.startTimer(SLOW_SCHEDULE_MS, resolve),
        );
      }
      assertCanSchedule();
      const scheduleCallCount = store.getState().scheduleCallCount + 1;
      const systemAlarmId = `system-${scheduleCallCount}`;
      updateState(({ primaryAlarms }) => ({
        scheduleCallCount,
        primaryAlarms: [
          ...primaryAlarms.filter(({ id }) => id !== alarm.id),
          { ...alarm, systemAlarmId, fireAt: fireAt.getTime() },
        ],
      }));
      return systemAlarmId;
    },

    async cancel(systemAlarmId) {
      const isOtherAlarm = (alarm: PrimaryAlarm): boolean =>
        alarm.systemAlarmId !== systemAlarmId;
      updateState(({ primaryAlarms, suspendedAlarms }) => ({
        primaryAlarms: primaryAlarms.filter(isOtherAlarm),
        suspendedAlarms: suspendedAlarms.filter(isOtherAlarm),
      }));
    },

    async rescheduleAll() {
      assertCanSchedule();
      recomputeFireTimes();
      return store.getState().primaryAlarms;
    },

    async pushBackup(sessionId, delayMs = BACKUP_DELAY_MS) {
      updateState((state) =>
        getLiveOccurrences(state).some(({ id }) => id === sessionId)
          ? { backupFireAt: clock.getNow() + delayMs }
          : {},
      );
    },

    async getFiredOccurrences() {
      processDueAlarms();
      return store.getState().occurrences;
    },

    async stopOccurrences(occurrenceIds) {
      const stoppedAt = clock.getNow();
      updateState(({ occurrences }) => ({
        occurrences: occurrences.map((occurrence) =>
          occurrenceIds.includes(occurrence.id)
            ? { stoppedAt, ...occurrence }
            : occurrence,
        ),
      }));
    },

    async acknowledgeOccurrence(occurrenceId) {
      updateState(({ occurrences }) => ({
        occurrences: occurrences.filter(({ id }) => id !== occurrenceId),
      }));
    },

    addAlarmFiredListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getPermissionStatus: async () => store.getState().permissionStatus,

    async requestPermission() {
      if (store.getState().permissionStatus === 'undetermined') {
        setPermissionStatus('granted');
      }
      return store.getState().permissionStatus;
    },

    openPermissionSettings: async () => setPermissionStatus('granted'),

    emitAlarmFiredEvent,
    setPermissionStatus,

    shiftWallClock(offsetMs) {
      updateState(({ wallClockOffsetMs, backupFireAt }) => ({
        wallClockOffsetMs: wallClockOffsetMs + offsetMs,
        backupFireAt: backupFireAt && backupFireAt + offsetMs,
      }));
      recomputeFireTimes();
    },
  };
}
