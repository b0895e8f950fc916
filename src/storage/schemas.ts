import * as v from 'valibot';

import { SOUND_IDS } from '../domain/alarm/alarm';
import {
  COUNT_RANGES,
  DIFFICULTIES,
  MISSION_TYPES,
  OPTIONAL_MISSION_TYPES,
} from '../domain/alarm/mission';
import { MAZE_SIZES } from '../domain/maze/generateMaze';
import { getExitCell } from '../domain/maze/maze';
import { LOGIC_KINDS } from '../domain/quiz/problem';
import {
  FALLBACK_REASONS,
  isMissionComplete,
} from '../domain/session/missionProgress';
import { isSessionActive, SESSION_STATES } from '../domain/session/session';

const MAX_TIMESTAMP = Date.UTC(9999, 0);
const MAX_MISSION_COUNT = Math.max(
  ...Object.values(COUNT_RANGES).map(({ max }) => max),
);

function createIntegerSchema(
  min: number,
  max = Number.MAX_SAFE_INTEGER,
): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const nonNegativeInteger = createIntegerSchema(0);
const positiveInteger = createIntegerSchema(1);
const timestamp = createIntegerSchema(0, MAX_TIMESTAMP);
const strings = v.array(v.string());
const soundId = v.picklist(SOUND_IDS);
const difficulty = v.picklist(DIFFICULTIES);

export const alarmSchema = v.object({
  id: v.string(),
  hour: createIntegerSchema(0, 23),
  minute: createIntegerSchema(0, 59),
  repeatDays: v.array(createIntegerSchema(0, 6)),
  label: v.optional(v.string()),
  soundId,
  enabled: v.boolean(),
  mercyEnabled: v.boolean(),
  systemAlarmId: v.optional(v.string()),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const missionSchema = v.object({
  type: v.picklist(MISSION_TYPES),
  difficulty: v.optional(difficulty),
  count: createIntegerSchema(1, MAX_MISSION_COUNT),
});

export const missionConfigSchema = v.object({
  ...missionSchema.entries,
  type: v.picklist(OPTIONAL_MISSION_TYPES),
  id: v.string(),
  alarmId: v.string(),
  order: nonNegativeInteger,
});

export const settingsSchema = v.object({
  defaultDifficulty: difficulty,
  defaultSoundId: soundId,
  volumeRamp: v.boolean(),
  permissionsPrompted: v.boolean(),
});

export const streakSchema = v.object({
  current: nonNegativeInteger,
  best: nonNegativeInteger,
  lastCompletedDate: v.optional(v.pipe(v.string(), v.isoDate())),
  fastestSec: v.optional(positiveInteger),
  countedSessionIds: strings,
});

export const sessionSchema = v.object({
  id: v.string(),
  alarmId: v.string(),
  scheduledAt: timestamp,
  rangAt: timestamp,
  stoppedAt: v.optional(timestamp),
  state: v.picklist(SESSION_STATES),
  mercyUsed: v.boolean(),
  mazeSeed: nonNegativeInteger,
  durationSec: v.optional(positiveInteger),
  currentMissionIndex: nonNegativeInteger,
});

export const resultSchema = v.object({
  id: v.string(),
  morningId: v.string(),
  type: v.picklist(MISSION_TYPES),
  attempts: nonNegativeInteger,
  wrongAnswers: nonNegativeInteger,
  completedAt: v.optional(timestamp),
});

const quizSchema = v.object({
  mission: v.object({
    ...missionSchema.entries,
    type: v.picklist(['math', 'logic']),
  }),
  seed: nonNegativeInteger,
  problem: v.object({
    kind: v.picklist(['math', ...LOGIC_KINDS]),
    prompt: v.string(),
    choices: v.optional(strings),
    answer: v.string(),
    seed: nonNegativeInteger,
    key: v.string(),
  }),
  solvedCount: nonNegativeInteger,
  wrongAnswerCount: nonNegativeInteger,
  recentProblemKeys: strings,
});

const progressSchema = v.pipe(
  v.variant('kind', [
    v.object({
      kind: v.literal('quiz'),
      quiz: quizSchema,
      fallbackReason: v.optional(v.picklist(FALLBACK_REASONS)),
    }),
    v.object({
      kind: v.literal('pushups'),
      targetCount: positiveInteger,
      repCount: nonNegativeInteger,
      restoreCount: nonNegativeInteger,
    }),
    v.object({
      kind: v.literal('maze'),
      size: v.picklist(MAZE_SIZES),
      seed: nonNegativeInteger,
      cell: nonNegativeInteger,
    }),
  ]),
  v.check(
    (progress) =>
      progress.kind !== 'maze' || progress.cell <= getExitCell(progress.size),
  ),
);

export const openSessionSchema = v.pipe(
  v.object({
    ...sessionSchema.entries,
    alarm: v.pick(alarmSchema, ['label', 'soundId', 'mercyEnabled']),
    missions: v.pipe(v.array(missionSchema), v.nonEmpty()),
    progress: progressSchema,
    results: v.array(resultSchema),
    recentProblemKeys: strings,
    mergedOccurrenceIds: strings,
    snoozeStart: v.optional(v.object({ now: timestamp, uptimeMs: v.number() })),
  }),
  // A complete mission accepts no input, so the user could not stop the alarm.
  v.check(
    (session) =>
      !isSessionActive(session) || !isMissionComplete(session.progress),
  ),
);
