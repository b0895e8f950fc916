import type { ReactNode } from 'react';

import type { Alarm } from '../../domain/alarm/alarm';
import { formatTime } from '../../utils/formatTime';
import { useAlarmStore } from '../context/RuntimeContext';
import { useDeviceCalendar } from '../hooks/useDeviceCalendar';
import { ConfirmDialog } from './ConfirmDialog';

type Props = { alarm: Alarm; onClose: () => void; onDeleted?: () => void };

/** Deletes `alarm` after a confirmation. */
export function DeleteAlarmDialog({
  alarm,
  onClose,
  onDeleted,
}: Props): ReactNode {
  const deleteAlarm = useAlarmStore((state) => state.deleteAlarm);
  const { uses24HourClock } = useDeviceCalendar();

  async function confirmDeletion(): Promise<void> {
    onClose();
    if (await deleteAlarm(alarm.id)) onDeleted?.();
  }

  return (
    <ConfirmDialog
      title="Delete this alarm?"
      message={`The ${formatTime(alarm, uses24HourClock)} alarm and its missions will be removed.`}
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
