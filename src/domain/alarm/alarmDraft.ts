import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { Settings } from '../settings';
import { compareTimes, type Alarm, type AlarmWithMissions } from './alarm';
import type { OptionalMission } from './mission';

export const MAX_LABEL_LENGTH = 40;

/** The fields of an alarm that the editor changes. */
export type AlarmDraft = Pick<
  Alarm,
  'id' | 'hour' | 'minute' | 'repeatDays' | 'soundId' | 'mercyEnabled'
> & { label: string; missions: OptionalMission[] };

export type AlarmDraftError = 'labelTooLong' | 'duplicateTime';

export function createAlarmDraft(id: string, settings: Settings): AlarmDraft {
  return {
    id,
    hour: 7,
    minute: 0,
    repeatDays: [],
    label: '',
    soundId: settings.defaultSoundId,
    mercyEnabled: false,
    missions: [],
  };
}

export function convertAlarmToDraft(alarm: AlarmWithMissions): AlarmDraft {
  const { id, hour, minute, repeatDays, soundId, mercyEnabled } = alarm;
  const { label = '', missions } = alarm;
  return {
    id,
    hour,
    minute,
    repeatDays,
    label,
    soundId,
    mercyEnabled,
    missions,
  };
}

/** Returns an enabled alarm that has no system alarm yet. */
export function convertDraftToAlarm(
  draft: AlarmDraft,
  timestamps: Pick<Alarm, 'createdAt' | 'updatedAt'>,
): AlarmWithMissions {
  return {
    ...draft,
    ...timestamps,
    label: draft.label.trim() || undefined,
    repeatDays: [...draft.repeatDays].sort(),
    enabled: true,
    missions: draft.missions.map((mission, order) => ({
      ...mission,
      id: `${draft.id}/${order}`,
      alarmId: draft.id,
      order,
    })),
  };
}

/** Counts grapheme clusters, so that a composed emoji is one character. */
export function isLabelTooLong(label: string): boolean {
  return countGraphemes(label.trim()) > MAX_LABEL_LENGTH;
}

export function validateAlarmDraft(
  draft: AlarmDraft,
  savedAlarms: Alarm[],
): AlarmDraftError | undefined {
  if (isLabelTooLong(draft.label)) return 'labelTooLong';
  const isDuplicate = savedAlarms.some(
    (alarm) => alarm.id !== draft.id && compareTimes(alarm, draft) === 0,
  );
  return isDuplicate ? 'duplicateTime' : undefined;
}
