import { MAX_LABEL_LENGTH } from '../domain/alarm/alarmDraft';
import type { ErrorCode } from '../state/storeDependencies';

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  duplicateTime: 'An alarm already exists at this time.',
  labelTooLong: `Keep the label to ${MAX_LABEL_LENGTH} characters.`,
  permissionMissing:
    'Dawnmaze needs permission to set alarms. Allow it in your phone’s settings.',
  scheduleFailed: 'Your phone couldn’t set this alarm. Please try again.',
  cancelFailed: 'Your phone couldn’t turn this alarm off. Please try again.',
  syncFailed: 'Couldn’t check your alarms with your phone. We’ll try again.',
  openSettingsFailed:
    'Couldn’t open settings. Look for Dawnmaze in your phone’s Settings app.',
  ringerFailed: 'Something went wrong with the alarm sound.',
  cameraDenied:
    'Camera access is off, so you’ll get hard math instead of push-ups.',
  readFailed:
    'Couldn’t load your alarms, so this one wasn’t saved. Please try again.',
  writeFailed: 'Couldn’t save to your phone. Check that it has free space.',
  invalidData: 'Some saved data couldn’t be read. Please check your alarms.',
  deleteHistoryFailed: 'Couldn’t delete your history. Please try again.',
};
