import type { StoreApi } from 'zustand/vanilla';

import type { FiredOccurrence } from '../../src/domain/session/occurrence';
import type {
  PermissionStatus,
  SystemAlarm,
} from '../../src/services/alarmScheduler';
import type { FakeCameraMode } from './fakePoseCamera';

export type PrimaryAlarm = SystemAlarm & { fireAt: number };

/** The state of the fake device. It outlives the app's process. */
export type DeviceState = {
  /** Time that has passed on both clocks in addition to real time. */
  skippedMs: number;
  /** The user's changes to the wall clock. */
  wallClockOffsetMs: number;
  schedulerMode: 'normal' | 'slow' | 'fail';
  /** The scheduler refuses while this is `undetermined` or `denied`. */
  permissionStatus: PermissionStatus;
  cameraMode: FakeCameraMode;
  mediaVolume: number;
  primaryAlarms: PrimaryAlarm[];
  /** The primary alarms that are unregistered until the permission returns. */
  suspendedAlarms: PrimaryAlarm[];
  backupFireAt?: number;
  backupFireCount: number;
  /** The unacknowledged occurrences. */
  occurrences: FiredOccurrence[];
  /** Every occurrence that has fired, so that none fires twice. */
  firedOccurrenceIds: string[];
  /** Stored, so that a clock rollback cannot make an occurrence live again. */
  timedOutOccurrenceIds: string[];
  scheduleCallCount: number;
};

export type DeviceStore = StoreApi<DeviceState>;

export const INITIAL_DEVICE_STATE: DeviceState = {
  skippedMs: 0,
  wallClockOffsetMs: 0,
  schedulerMode: 'normal',
  permissionStatus: 'undetermined',
  cameraMode: 'pushups',
  mediaVolume: 1,
  primaryAlarms: [],
  suspendedAlarms: [],
  backupFireCount: 0,
  occurrences: [],
  firedOccurrenceIds: [],
  timedOutOccurrenceIds: [],
  scheduleCallCount: 0,
};
