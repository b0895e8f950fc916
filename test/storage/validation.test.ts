import {
  alarmsEntry,
  getResultsEntry,
  getSessionsEntry,
  missionsEntry,
  openSessionsEntry,
  settingsEntry,
  streakEntry,
} from '../../src/storage/entries';
import fixture from '../fixtures/storage-v1.json';
import { createTestStorage } from '../support/testStorage';

const QUIZ_PROGRESS = fixture['v1/open-sessions']
  .map(({ progress }) => progress)
  .find(({ kind }) => kind === 'quiz');

async function readStoredValue(entry, value) {
  const { storage } = await createTestStorage({ [entry.key]: value });
  const validValue = await storage.readEntry(entry);
  await storage.flushWrites();
  return validValue;
}

describe.each([
  {
    entry: alarmsEntry,
    invalidChanges: [
      { hour: 24 },
      { minute: 0.5 },
      { repeatDays: [7] },
      { soundId: 'unknown' },
      { id: null },
    ],
  },
  {
    entry: missionsEntry,
    invalidChanges: [
      { type: 'maze' },
      { count: 0 },
      { count: 51 },
      { difficulty: 'unknown' },
    ],
  },
  {
    entry: getSessionsEntry(2026),
    invalidChanges: [
      { state: 'unknown' },
      { durationSec: 0 },
      { scheduledAt: 9e15 },
    ],
  },
  {
    entry: getResultsEntry(2026),
    invalidChanges: [{ attempts: -1 }, { type: 'unknown' }],
  },
  {
    entry: openSessionsEntry,
    invalidChanges: [
      { missions: [] },
      { progress: { kind: 'quiz' } },
      { progress: { kind: 'maze', size: 10, seed: 1, cell: 100 } },
    ],
  },
])('$entry.key', ({ entry, invalidChanges }) => {
  it.each(invalidChanges)('drops only the record with %j', async (changes) => {
    const [firstRecord, ...otherRecords] = fixture[entry.key];
    const records = [{ ...firstRecord, ...changes }, ...otherRecords];

    expect(await readStoredValue(entry, records)).toEqual(otherRecords);
  });
});

it.each([
  { entry: settingsEntry, changes: { volumeRamp: 'yes' } },
  { entry: streakEntry, changes: { lastCompletedDate: 'yesterday' } },
])(
  'replaces an invalid $entry.key with the default',
  async ({ entry, changes }) => {
    const value = { ...fixture[entry.key], ...changes };

    expect(await readStoredValue(entry, value)).toEqual(entry.defaultValue);
  },
);

it('drops an active session whose quiz accepts no more answers', async () => {
  const quiz = { ...QUIZ_PROGRESS.quiz, solvedCount: 50 };
  const session = {
    ...fixture['v1/open-sessions'][0],
    state: 'inMissions',
    progress: { kind: 'quiz', quiz },
  };

  expect(await readStoredValue(openSessionsEntry, [session])).toEqual([]);
});
