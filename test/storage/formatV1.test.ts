// The fixture is data that a release has stored. Never edit it to make a test
// pass: see "Changing the format" in docs/storage.md.

import { SOUND_IDS } from '../../src/domain/alarm/alarm';
import { DIFFICULTIES, MISSION_TYPES } from '../../src/domain/alarm/mission';
import { MAZE_SIZES } from '../../src/domain/maze/generateMaze';
import { LOGIC_KINDS } from '../../src/domain/quiz/problem';
import { FALLBACK_REASONS } from '../../src/domain/session/missionProgress';
import {
  isSessionActive,
  SESSION_STATES,
} from '../../src/domain/session/session';
import { readAlarms, writeAlarms } from '../../src/storage/alarmStorage';
import {
  openSessionsEntry,
  settingsEntry,
  streakEntry,
} from '../../src/storage/entries';
import { readHistory, writeHistory } from '../../src/storage/historyStorage';
import { serializeEntry } from '../../src/storage/storage';
import fixture from '../fixtures/storage-v1.json';
import { createHarness } from '../support/runtimeHarness';
import { createTestStorage, writeStoredJson } from '../support/testStorage';

it('loads whole, and is written back unchanged', async () => {
  const { storage, errors } = await createTestStorage(fixture);
  const writeEntries = jest.spyOn(storage, 'writeEntries');

  writeAlarms(storage, await readAlarms(storage));
  const mornings = await readHistory(storage);
  writeHistory(storage, mornings, mornings);
  for (const entry of [settingsEntry, streakEntry, openSessionsEntry]) {
    storage.writeEntries(serializeEntry(entry, await storage.readEntry(entry)));
  }
  await storage.flushWrites();

  const writtenValues = writeEntries.mock.calls
    .flat()
    .map(([key, text]) => [key, JSON.parse(text)]);
  expect(Object.fromEntries(writtenValues)).toEqual(fixture);
  expect(errors).toEqual([]);
});

// The fixture lists one open session for each variant. An install has at most one active session.
it.each(fixture['v1/open-sessions'].filter(isSessionActive))(
  'resumes and completes the session $id',
  async (session) => {
    const app = await createHarness();
    jest.setSystemTime(session.rangAt + 120_000);
    await writeStoredJson('v1/open-sessions', [session]);

    await app.launchApp();
    await app.completeSession();

    expect(app.mornings).toMatchObject([{ id: session.id, durationSec: 120 }]);
  },
);

it.each([
  ['soundId', SOUND_IDS],
  ['difficulty', DIFFICULTIES],
  ['type', MISSION_TYPES],
  ['state', SESSION_STATES],
  ['kind', ['quiz', 'pushups', 'maze', 'math', ...LOGIC_KINDS]],
  ['size', MAZE_SIZES],
  ['fallbackReason', FALLBACK_REASONS],
])('contains every value of %s', (field, values) => {
  for (const value of values) {
    expect(JSON.stringify(fixture)).toContain(
      `"${field}":${JSON.stringify(value)}`,
    );
  }
});
