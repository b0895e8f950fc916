import type { ReactNode } from 'react';

import { canScheduleAlarms } from '../../services/alarmScheduler';
import { usePermissionStore } from '../context/RuntimeContext';
import { Banner } from './Banner';

const ALARM_PERMISSION_MESSAGE = 'Dawnmaze needs permission to set alarms.';

const MESSAGES = {
  undetermined: ALARM_PERMISSION_MESSAGE,
  denied: ALARM_PERMISSION_MESSAGE,
  notificationsDenied:
    'They will ring, but Dawnmaze needs notifications to show them.',
  fullScreenDenied:
    'They will ring, but Dawnmaze needs full-screen alerts to open on the lock screen.',
};

/** Explains the missing alarm permission, if there is one, and leads to where it is granted. */
export function PermissionBanner(): ReactNode {
  const { status, requestPermission, openPermissionSettings } =
    usePermissionStore((state) => state);
  if (status === 'granted') return null;

  // The system settings have no switch for a permission that was never requested.
  const canPrompt = status === 'undetermined';
  return (
    <Banner
      title={
        canScheduleAlarms(status)
          ? 'Your alarms can’t appear'
          : 'Your alarms can’t ring'
      }
      message={MESSAGES[status]}
      actionLabel={canPrompt ? 'Allow alarms' : 'Open settings'}
      onAction={canPrompt ? requestPermission : openPermissionSettings}
    />
  );
}
