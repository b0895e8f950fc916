import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { compareTimes, type AlarmWithMissions } from '../domain/alarm/alarm';
import {
  convertDraftToAlarm,
  validateAlarmDraft,
  type AlarmDraft,
} from '../domain/alarm/alarmDraft';
import { canScheduleAlarms } from '../services/alarmScheduler';
import { readAlarms, writeAlarms } from '../storage/alarmStorage';
import { createTaskQueue } from '../utils/taskQueue';
import { createLoader, type LoadState } from './loader';
import type { PermissionState } from './permissionStore';
import type { SettingsState } from './settingsStore';
import type { StoreDependencies } from './storeDependencies';
import {
  disableAlarm,
  scheduleAlarm,
  syncSystemAlarms,
} from './systemAlarmSync';

/** An action that fails reports the error, changes nothing and returns false. */
export type AlarmState = LoadState & {
  /** Sorted by time of day. */
  alarms: AlarmWithMissions[];
  /** The enabled alarms that have no system alarm. */
  unscheduledIds: string[];
  saveAlarm(draft: AlarmDraft): Promise<boolean>;
  setAlarmEnabled(alarmId: string, enabled: boolean): Promise<boolean>;
  deleteAlarm(alarmId: string): Promise<boolean>;
  syncAlarms(): Promise<boolean>;
};

export function createAlarmStore(
  dependencies: StoreDependencies,
  settingsStore: StoreApi<SettingsState>,
  permissionStore: StoreApi<PermissionState>,
): StoreApi<AlarmState> {
  const { alarmScheduler, clock, storage, reportError } = dependencies;
  // Each action reads the alarms, awaits the scheduler and then writes them.
  const enqueueTask = createTaskQueue();

  function getVolumeRamp(): boolean {
    return settingsStore.getState().settings.volumeRamp;
  }

  async function checkPermission(): Promise<boolean> {
    await permissionStore.getState().refreshPermission();
    return canScheduleAlarms(permissionStore.getState().status);
  }

  return createStore((set, get) => {
    function findAlarm(alarmId: string): AlarmWithMissions | undefined {
      return get().alarms.find(({ id }) => id === alarmId);
    }

    function commitAlarms(alarms: AlarmWithMissions[]): void {
      if (shallow(alarms, get().alarms)) return;
      set({ alarms });
      writeAlarms(storage, alarms);
    }

    function replaceAlarm(
      alarmId: string,
      replacements: AlarmWithMissions[],
    ): void {
      const others = get().alarms.filter(({ id }) => id !== alarmId);
      commitAlarms([...others, ...replacements].sort(compareTimes));
      set({
        unscheduledIds: get().unscheduledIds.filter((id) => id !== alarmId),
      });
    }

    async function scheduleAndStoreAlarm(
      alarm: AlarmWithMissions,
    ): Promise<boolean> {
      try {
        replaceAlarm(alarm.id, [
          await scheduleAlarm(dependencies, alarm, getVolumeRamp()),
        ]);
        return true;
      } catch {
        reportError(
          (await checkPermission()) ? 'scheduleFailed' : 'permissionMissing',
        );
        return false;
      }
    }

    async function cancelAndReplaceAlarm(
      { id, systemAlarmId }: AlarmWithMissions,
      replacements: AlarmWithMissions[],
    ): Promise<boolean> {
      try {
        if (systemAlarmId) await alarmScheduler.cancel(systemAlarmId);
        replaceAlarm(id, replacements);
        return true;
      } catch {
        reportError('cancelFailed');
        return false;
      }
    }

    return {
      alarms: [],
      unscheduledIds: [],

      ...createLoader(
        set,
        () => readAlarms(storage),
        (alarms) => set({ alarms }),
      ),

      saveAlarm: (draft) =>
        enqueueTask(async () => {
          const error = (await get().ensureLoaded())
            ? validateAlarmDraft(draft, get().alarms)
            : 'readFailed';
          if (error) {
            reportError(error);
            return false;
          }
          const updatedAt = clock.getNow();
          const createdAt = findAlarm(draft.id)?.createdAt ?? updatedAt;
          return scheduleAndStoreAlarm(
            convertDraftToAlarm(draft, { createdAt, updatedAt }),
          );
        }),

      setAlarmEnabled: (alarmId, enabled) =>
        enqueueTask(async () => {
          const alarm = findAlarm(alarmId);
          if (!alarm) return false;
          const updated = { ...alarm, updatedAt: clock.getNow() };
          return enabled
            ? scheduleAndStoreAlarm(updated)
            : cancelAndReplaceAlarm(alarm, [disableAlarm(updated)]);
        }),

      deleteAlarm: (alarmId) =>
        enqueueTask(async () => {
          const alarm = findAlarm(alarmId);
          return alarm ? cancelAndReplaceAlarm(alarm, []) : false;
        }),

      syncAlarms: () =>
        enqueueTask(async () => {
          const canSchedule = await checkPermission();
          // Syncing the default empty list would cancel every system alarm.
          if (get().loadStatus !== 'loaded') return false;
          try {
            const { alarms, unscheduledIds } = await syncSystemAlarms(
              dependencies,
              get().alarms,
              {
                canSchedule,
                volumeRamp: getVolumeRamp(),
                areSettingsLoaded:
                  settingsStore.getState().loadStatus === 'loaded',
              },
            );
            commitAlarms(alarms);
            set({ unscheduledIds });
            return true;
          } catch {
            reportError('syncFailed');
            return false;
          }
        }),
    };
  });
}
