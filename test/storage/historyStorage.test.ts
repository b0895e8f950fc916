import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSampleMornings } from '../../dev/sampleHistory';
import {
  readHistory,
  removeHistory,
  writeHistory,
} from '../../src/storage/historyStorage';
import { EVENING } from '../support/builders';
import { createTestStorage, readStoredJson } from '../support/testStorage';

/** From 6 January 2027 back to 28 December 2026. */
const MORNINGS = createSampleMornings(EVENING, 10);

async function storeMornings(mornings, otherValues) {
  const context = await createTestStorage(otherValues);
  writeHistory(context.storage, mornings, mornings);
  await context.storage.flushWrites();
  return context;
}

it('partitions by the UTC year of scheduledAt', async () => {
  const newYear = Date.UTC(2027, 0);

  await storeMornings([
    { ...MORNINGS[0], scheduledAt: newYear },
    { ...MORNINGS[1], scheduledAt: newYear - 1 },
  ]);

  expect(await readStoredJson('v1/sessions/2027')).toMatchObject([
    { id: MORNINGS[0].id },
  ]);
  expect(await readStoredJson('v1/results/2026')).toEqual(MORNINGS[1].results);
});

it('writes only the partition of a changed morning', async () => {
  const { storage } = await createTestStorage();

  writeHistory(storage, MORNINGS, [MORNINGS[0]]);
  await storage.flushWrites();

  expect(await AsyncStorage.getAllKeys()).toEqual([
    'v1/sessions/2027',
    'v1/results/2027',
  ]);
});

it('reads ten years of mornings with their results, newest first', async () => {
  const mornings = createSampleMornings(EVENING, 3650);
  const { storage } = await storeMornings(mornings);

  expect(await readHistory(storage)).toEqual(mornings);
});

it('keeps a year of five-mission mornings under a quarter of the 2 MiB value limit', async () => {
  await storeMornings(createSampleMornings(EVENING, 400, 5));

  const text = await AsyncStorage.getItem('v1/results/2026');

  expect(Buffer.byteLength(text)).toBeLessThan(512 * 1024);
});

it('returns no history if one partition is unreadable', async () => {
  const { storage, backend } = await storeMornings(MORNINGS);
  backend.unreadableKeys = /results\/2026/;

  expect(await readHistory(storage)).toBeUndefined();
});

it('keeps the other years if one partition is invalid', async () => {
  const { storage } = await storeMornings(MORNINGS);
  await AsyncStorage.setItem('v1/sessions/2026', 'invalid');

  expect(await readHistory(storage)).toEqual(
    MORNINGS.filter(({ scheduledAt }) => scheduledAt >= Date.UTC(2027, 0)),
  );
  await storage.flushWrites();
});

it('removes every partition and its corrupt copies, and nothing else', async () => {
  const { storage } = await storeMornings(MORNINGS, {
    'v1/alarms': [],
    'corrupt/v1/alarms/1': 'invalid',
    'corrupt/v1/sessions/2026/1': 'invalid',
  });

  await removeHistory(storage);

  expect(await AsyncStorage.getAllKeys()).toEqual([
    'v1/alarms',
    'corrupt/v1/alarms/1',
  ]);
});
