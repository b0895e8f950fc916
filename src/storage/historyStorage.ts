// The history is partitioned by year, because Android cannot read a value
// larger than 2 MiB.

import type { Morning } from '../domain/session/session';
import { extractSession, joinResults } from '../domain/stats/history';
import {
  getResultsEntry,
  getSessionsEntry,
  RESULTS_KEY_PREFIX,
  SESSIONS_KEY_PREFIX,
} from './entries';
import { serializeEntry, type Storage } from './storage';

/** Uses UTC, so that a morning's partition does not depend on the time zone. */
function getPartitionYear({ scheduledAt }: Morning): number {
  return new Date(scheduledAt).getUTCFullYear();
}

/** Returns every morning, newest first, or undefined if a read fails. */
export async function readHistory(
  storage: Storage,
): Promise<Morning[] | undefined> {
  const keys = await storage.listKeys();
  if (!keys) return undefined;
  const years = keys
    .filter((key) => key.startsWith(SESSIONS_KEY_PREFIX))
    .map((key) => Number(key.slice(SESSIONS_KEY_PREFIX.length)))
    .sort((a, b) => b - a);

  const partitions: Morning[][] = [];
  for (const year of years) {
    const sessions = await storage.readEntry(getSessionsEntry(year));
    const results = await storage.readEntry(getResultsEntry(year));
    if (!sessions || !results) return undefined;
    partitions.push(joinResults(sessions, results));
  }
  return partitions.flat();
}

/** Writes the partitions of `history` that contain one of `changedMornings`. */
export function writeHistory(
  storage: Storage,
  history: Morning[],
  changedMornings: Morning[],
): void {
  for (const year of new Set(changedMornings.map(getPartitionYear))) {
    const mornings = history.filter(
      (morning) => getPartitionYear(morning) === year,
    );
    const results = mornings.flatMap((morning) => morning.results);
    storage.writeEntries(
      serializeEntry(getSessionsEntry(year), mornings.map(extractSession)),
      serializeEntry(getResultsEntry(year), results),
    );
  }
}

/** Removes every partition and its `corrupt/` copies, and returns whether that succeeded. */
export function removeHistory(storage: Storage): Promise<boolean> {
  return storage.removeKeys(
    (key) =>
      key.includes(SESSIONS_KEY_PREFIX) || key.includes(RESULTS_KEY_PREFIX),
  );
}
