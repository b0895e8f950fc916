import type { AlarmDraftError } from '../domain/alarm/alarmDraft';
import type { Services } from '../services/services';
import type { Storage, StorageErrorCode } from '../storage/storage';

export type ErrorCode =
  | AlarmDraftError
  | StorageErrorCode
  | 'readFailed'
  | 'permissionMissing'
  | 'scheduleFailed'
  | 'cancelFailed'
  | 'syncFailed'
  | 'openSettingsFailed'
  | 'ringerFailed'
  | 'cameraDenied'
  | 'deleteHistoryFailed';

export type StoreDependencies = Omit<Services, 'poseCamera'> & {
  storage: Storage;
  /** Tells the user about a failure. */
  reportError: (code: ErrorCode) => void;
};
