import { readAlarms } from '../../src/storage/alarmStorage';
import fixture from '../fixtures/storage-v1.json';
import { createTestStorage } from '../support/testStorage';

it('sorts the missions of an alarm by order', async () => {
  const { storage } = await createTestStorage({
    ...fixture,
    'v1/missions': [...fixture['v1/missions']].reverse(),
  });

  const [alarm] = await readAlarms(storage);

  expect(alarm.missions.map(({ order }) => order)).toEqual([0, 1, 2, 3, 4]);
});
