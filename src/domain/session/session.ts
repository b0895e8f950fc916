import type { Alarm } from '../alarm/alarm';
import type { Mission, MissionType } from '../alarm/mission';
import type { MissionProgress } from './missionProgress';

export const SESSION_STATES = [
  'ringing',
  'inMissions',
  'snoozed',
  'completed',
  'abandoned',
] as const;

export type MorningSession = {
  /** The id of the occurrence that started the session. */
  id: string;
  alarmId: string;
  scheduledAt: number;
  rangAt: number;
  stoppedAt?: number;
  state: (typeof SESSION_STATES)[number];
  mercyUsed: boolean;
  mazeSeed: number;
  durationSec?: number;
  currentMissionIndex: number;
};

export type MissionResult = {
  id: string;
  morningId: string;
  type: MissionType;
  /** Submitted answers for a quiz, repetitions for push-ups, 1 for the maze. */
  attempts: number;
  wrongAnswers: number;
  completedAt?: number;
};

/** A session with its results: one entry of the history. */
export type Morning = MorningSession & { results: MissionResult[] };

/** The wall clock and the monotonic clock, read together. */
export type ClockReading = { now: number; uptimeMs: number };

/** A session that is active, or finished but not yet moved to the history. */
export type OpenSession = Morning & {
  /** A snapshot, so that the session does not depend on the stored alarm. */
  alarm: Pick<Alarm, 'label' | 'soundId' | 'mercyEnabled'>;
  /** A snapshot of the alarm's missions, ending with the maze. */
  missions: Mission[];
  progress: MissionProgress;
  /** The deduplication window, which spans missions. */
  recentProblemKeys: string[];
  /** Other occurrences that fired during this session. */
  mergedOccurrenceIds: string[];
  snoozeStart?: ClockReading;
};

export function isSessionActive({ state }: MorningSession): boolean {
  return state !== 'completed' && state !== 'abandoned';
}

export function getOccurrenceIds(session: OpenSession): string[] {
  return [session.id, ...session.mergedOccurrenceIds];
}

export function getCompletedResults(morning: Morning): MissionResult[] {
  return morning.results.filter(({ completedAt }) => completedAt !== undefined);
}
