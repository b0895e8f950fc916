import {
  createSampleMornings,
  storeSampleHistory,
} from '../../dev/sampleHistory';
import { EVENING } from '../support/builders';
import { createHarness } from '../support/runtimeHarness';
import { createTestStorage } from '../support/testStorage';

/** Logic questions have the longest deduplication keys, so this alarm has the largest session. */
const LARGEST_ALARM = {
  id: 'V1StGXR8_Z5jdHi6B-myT',
  label: '👩‍👩‍👧‍👦'.repeat(40),
  missions: Array(5).fill({ type: 'logic', count: 10 }),
};

async function startMissionsWithHistory(morningCount) {
  const app = await createHarness();
  const { storage } = await createTestStorage();
  await storeSampleHistory(
    storage,
    createSampleMornings(EVENING, morningCount),
  );
  await app.launchApp();
  await app.saveAlarm(LARGEST_ALARM);
  await app.ringNextAlarm();
  await app.startMissions();
  return app;
}

async function measureBytesReadBeforeReady(morningCount) {
  const app = await startMissionsWithHistory(morningCount);
  app.backend.readByteCount = 0;
  let byteCount;

  const launch = app.launchApp();
  app.appProcess.runtime.runtimeStore.subscribe(({ isReady }) => {
    if (isReady) byteCount ??= app.backend.readByteCount;
  });
  await launch;
  return byteCount;
}

async function measureBytesWrittenPerAnswer(morningCount) {
  const app = await startMissionsWithHistory(morningCount);
  const byteCounts = [];
  while (app.activeSession.progress.kind === 'quiz') {
    app.backend.writtenByteCount = 0;
    await (byteCounts.length % 2 ? app.solveStep() : app.submitWrongAnswer());
    byteCounts.push(app.backend.writtenByteCount);
  }
  return byteCounts;
}

it('reads the same bytes before ringing with 0 and 3,650 mornings', async () => {
  const byteCount = await measureBytesReadBeforeReady(0);

  expect(byteCount).toBeGreaterThan(0);
  expect(await measureBytesReadBeforeReady(3650)).toBe(byteCount);
});

it('writes the same bytes per answer with 0 and 3,650 mornings', async () => {
  const byteCounts = await measureBytesWrittenPerAnswer(0);

  expect(await measureBytesWrittenPerAnswer(3650)).toEqual(byteCounts);
});

it('writes every answer in at most 8 KB', async () => {
  const byteCounts = await measureBytesWrittenPerAnswer(0);

  expect(Math.min(...byteCounts)).toBeGreaterThan(0);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(8000);
});
