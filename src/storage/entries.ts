import * as v from 'valibot';

import type { Alarm } from '../domain/alarm/alarm';
import type { MissionConfig } from '../domain/alarm/mission';
import type {
  MissionResult,
  MorningSession,
  OpenSession,
} from '../domain/session/session';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { INITIAL_STREAK, type StreakState } from '../domain/stats/streak';
import {
  alarmSchema,
  missionConfigSchema,
  openSessionSchema,
  resultSchema,
  sessionSchema,
  settingsSchema,
  streakSchema,
} from './schemas';

/** Validation yields to the event loop after this many records, so that a long history does not block input. */
const VALIDATION_BATCH_SIZE = 400;

/** A storage key and the validation of its value. */
export type StorageEntry<Value> = {
  key: string;
  defaultValue: Value;
  /** Returns the valid part of `json`, and whether that is all of it. */
  validate(json: unknown): Promise<{ value: Value; isValid: boolean }>;
};

function createObjectEntry<Value>(
  key: string,
  schema: v.GenericSchema<Value>,
  defaultValue: Value,
): StorageEntry<Value> {
  return {
    key,
    defaultValue,
    async validate(json) {
      const result = v.safeParse(schema, json);
      return {
        value: result.success ? result.output : defaultValue,
        isValid: result.success,
      };
    },
  };
}

function createListEntry<Item>(
  key: string,
  schema: v.GenericSchema<Item>,
): StorageEntry<Item[]> {
  return {
    key,
    defaultValue: [],
    async validate(json) {
      if (!Array.isArray(json)) return { value: [], isValid: false };
      const validRecords: Item[] = [];
      for (const [index, record] of json.entries()) {
        if (index > 0 && index % VALIDATION_BATCH_SIZE === 0) {
          await new Promise((resolve) => setTimeout(resolve, 0));
        }
        const result = v.safeParse(schema, record);
        if (result.success) validRecords.push(result.output);
      }
      return {
        value: validRecords,
        isValid: validRecords.length === json.length,
      };
    },
  };
}

export const alarmsEntry = createListEntry<Alarm>('v1/alarms', alarmSchema);
export const missionsEntry = createListEntry<MissionConfig>(
  'v1/missions',
  missionConfigSchema,
);
export const openSessionsEntry = createListEntry<OpenSession>(
  'v1/open-sessions',
  openSessionSchema,
);
export const settingsEntry = createObjectEntry<Settings>(
  'v1/settings',
  settingsSchema,
  DEFAULT_SETTINGS,
);
export const streakEntry = createObjectEntry<StreakState>(
  'v1/streak',
  streakSchema,
  INITIAL_STREAK,
);

export const SESSIONS_KEY_PREFIX = 'v1/sessions/';
export const RESULTS_KEY_PREFIX = 'v1/results/';

export function getSessionsEntry(year: number): StorageEntry<MorningSession[]> {
  return createListEntry(`${SESSIONS_KEY_PREFIX}${year}`, sessionSchema);
}

export function getResultsEntry(year: number): StorageEntry<MissionResult[]> {
  return createListEntry(`${RESULTS_KEY_PREFIX}${year}`, resultSchema);
}
