import { hashString } from '../domain/random';
import { createTaskQueue } from '../utils/taskQueue';
import type { StorageEntry } from './entries';

type KeyValuePair = [key: string, text: string];

/** The part of AsyncStorage that the app uses. */
export type StorageBackend = {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  multiSet(pairs: KeyValuePair[]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
};

export type StorageErrorCode = 'invalidData' | 'writeFailed';

/** No method rejects. Writes and removals run in call order. */
export type Storage = {
  /** Returns undefined if the read throws. The caller must then not write `entry`. */
  readEntry<Value>(entry: StorageEntry<Value>): Promise<Value | undefined>;
  /** Returns undefined if the read throws. */
  listKeys(): Promise<readonly string[] | undefined>;
  /** Writes `pairs` with one `multiSet`. A failure is reported and kept for `flushWrites`. */
  writeEntries(...pairs: KeyValuePair[]): void;
  /** Waits for queued writes, retries failed ones, and returns whether everything is stored. */
  flushWrites(): Promise<boolean>;
  /** Returns whether the matching keys were removed. */
  removeKeys(isMatch: (key: string) => boolean): Promise<boolean>;
};

export function serializeEntry<Value>(
  entry: StorageEntry<Value>,
  value: Value,
): KeyValuePair {
  return [entry.key, JSON.stringify(value)];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function createStorage(
  backend: StorageBackend,
  reportError: (code: StorageErrorCode) => void,
): Storage {
  const enqueueTask = createTaskQueue();
  const invalidTexts = new Map<string, string>();
  const unsavedTexts = new Map<string, string>();

  async function backUpInvalidText(key: string): Promise<void> {
    const text = invalidTexts.get(key);
    if (text === undefined) return;
    await backend.multiSet([[`corrupt/${key}/${hashString(text)}`, text]]);
    invalidTexts.delete(key);
  }

  async function writePairs(pairs: KeyValuePair[]): Promise<boolean> {
    try {
      for (const [key] of pairs) await backUpInvalidText(key);
      await backend.multiSet(pairs);
      for (const [key] of pairs) unsavedTexts.delete(key);
      return true;
    } catch {
      for (const [key, text] of pairs) unsavedTexts.set(key, text);
      reportError('writeFailed');
      return false;
    }
  }

  function writeEntries(...pairs: KeyValuePair[]): void {
    void enqueueTask(() => writePairs(pairs));
  }

  return {
    async readEntry(entry) {
      const text = await backend.getItem(entry.key).catch(() => undefined);
      if (text === undefined) return undefined;
      if (text === null) return entry.defaultValue;

      const { value, isValid } = await entry.validate(parseJson(text));
      if (!isValid) {
        // Writing the valid part back means that the user is told only once.
        invalidTexts.set(entry.key, text);
        writeEntries(serializeEntry(entry, value));
        reportError('invalidData');
      }
      return value;
    },

    listKeys: () => backend.getAllKeys().catch(() => undefined),

    writeEntries,

    flushWrites: () =>
      enqueueTask(
        async () => unsavedTexts.size === 0 || writePairs([...unsavedTexts]),
      ),

    removeKeys: (isMatch) =>
      enqueueTask(async () => {
        const storedKeys = await backend.getAllKeys();
        const keys = [...storedKeys, ...unsavedTexts.keys()].filter(isMatch);
        // AsyncStorage rejects an empty key list on Android.
        if (keys.length > 0) await backend.multiRemove(keys);
        for (const key of keys) {
          unsavedTexts.delete(key);
          invalidTexts.delete(key);
        }
        return true;
      }).catch(() => false),
  };
}
