import type { MissionConfig } from './mission';

/** Each id is also the base name of a file in assets/sounds/. */
export const SOUND_IDS = ['sunrise', 'bells', 'siren'] as const;
export type SoundId = (typeof SOUND_IDS)[number];

/** Timestamps here and in every other type are epoch milliseconds. */
export type Alarm = {
  id: string;
  hour: number;
  minute: number;
  /** Weekdays with 0 for Sunday. Empty for a one-time alarm. */
  repeatDays: number[];
  label?: string;
  soundId: SoundId;
  enabled: boolean;
  mercyEnabled: boolean;
  systemAlarmId?: string;
  createdAt: number;
  updatedAt: number;
};

/** `missions` is sorted by `order` and excludes the maze, which always follows. */
export type AlarmWithMissions = Alarm & { missions: MissionConfig[] };

export type TimeOfDay = Pick<Alarm, 'hour' | 'minute'>;

export function compareTimes(a: TimeOfDay, b: TimeOfDay): number {
  return a.hour - b.hour || a.minute - b.minute;
}
