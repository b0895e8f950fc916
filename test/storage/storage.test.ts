import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { alarmsEntry, settingsEntry } from '../../src/storage/entries';
import { ALL_KEYS } from '../support/faultyBackend';
import { createTestStorage } from '../support/testStorage';

async function readCorruptCopies() {
  const keys = await AsyncStorage.getAllKeys();
  const pairs = await AsyncStorage.multiGet(
    keys.filter((key) => key.startsWith('corrupt/v1/alarms/')),
  );
  return pairs.map(([, text]) => text);
}

async function readAlarmsFromText(storage, text) {
  await AsyncStorage.setItem('v1/alarms', text);
  const alarms = await storage.readEntry(alarmsEntry);
  await storage.flushWrites();
  return alarms;
}

describe('reading', () => {
  it('returns the default for a missing key', async () => {
    const { storage, errors } = await createTestStorage();

    expect(await storage.readEntry(settingsEntry)).toEqual(DEFAULT_SETTINGS);
    expect(errors).toEqual([]);
  });

  it('returns undefined if the backend throws', async () => {
    const { storage, backend } = await createTestStorage();
    backend.unreadableKeys = ALL_KEYS;

    expect(await storage.readEntry(settingsEntry)).toBeUndefined();
  });
});

describe('an invalid value', () => {
  it.each(['[{"id":', 'null', '{}', '[1]'])(
    'such as %s is reported and replaced with the default',
    async (text) => {
      const { storage, errors } = await createTestStorage();

      expect(await readAlarmsFromText(storage, text)).toEqual([]);
      expect(errors).toEqual(['invalidData']);
    },
  );

  it('is reported only once', async () => {
    const { storage, errors } = await createTestStorage();
    await readAlarmsFromText(storage, 'invalid');

    await storage.readEntry(alarmsEntry);

    expect(errors).toEqual(['invalidData']);
  });

  it('is copied without replacing an earlier copy', async () => {
    const { storage } = await createTestStorage();
    await readAlarmsFromText(storage, 'first');

    await readAlarmsFromText(storage, 'second');

    expect(await readCorruptCopies()).toEqual(['first', 'second']);
  });

  it('is not overwritten until its copy is stored', async () => {
    const { storage, backend } = await createTestStorage();
    backend.unwritableKeys = /^corrupt/;

    await readAlarmsFromText(storage, 'invalid');

    expect(await AsyncStorage.getItem('v1/alarms')).toBe('invalid');
  });
});

describe('writing', () => {
  it('stores related keys with one multiSet', async () => {
    const { storage, backend } = await createTestStorage();
    jest.spyOn(backend, 'multiSet');

    storage.writeEntries(['a', '1'], ['b', '2']);
    await storage.flushWrites();

    expect(backend.multiSet).toHaveBeenCalledTimes(1);
  });

  it('keeps the call order if the first write is slow', async () => {
    const { storage, backend } = await createTestStorage();
    jest.spyOn(backend, 'multiSet').mockImplementationOnce(async (pairs) => {
      await new Promise((resolve) => setTimeout(resolve, 5));
      await AsyncStorage.multiSet(pairs);
    });

    storage.writeEntries(['key', 'first']);
    storage.writeEntries(['key', 'second']);
    await storage.flushWrites();

    expect(AsyncStorage.multiSet.mock.calls.slice(-2).flat(2)).toEqual([
      ['key', 'first'],
      ['key', 'second'],
    ]);
  });
});

describe('a failed write', () => {
  async function failOneWrite() {
    const context = await createTestStorage();
    jest
      .spyOn(context.backend, 'multiSet')
      .mockRejectedValueOnce(new Error('Disk full'));
    context.storage.writeEntries(['key', 'unsaved']);
    return context;
  }

  it('is reported', async () => {
    const { storage, errors } = await failOneWrite();

    await storage.flushWrites();

    expect(errors).toEqual(['writeFailed']);
  });

  it('is retried by flushWrites', async () => {
    const { storage } = await failOneWrite();

    expect(await storage.flushWrites()).toBe(true);

    expect(await AsyncStorage.getItem('key')).toBe('unsaved');
  });

  it('makes flushWrites return false while the failure lasts', async () => {
    const { storage, backend } = await failOneWrite();
    backend.unwritableKeys = ALL_KEYS;

    expect(await storage.flushWrites()).toBe(false);
  });

  it('does not prevent the write of another key', async () => {
    const { storage, backend } = await failOneWrite();
    backend.unwritableKeys = /^key$/;

    storage.writeEntries(['other', 'later']);
    await storage.flushWrites();

    expect(await AsyncStorage.getAllKeys()).toEqual(['other']);
  });

  it('does not replace a later value', async () => {
    const { storage } = await failOneWrite();

    storage.writeEntries(['key', 'later']);
    await storage.flushWrites();

    expect(await AsyncStorage.getItem('key')).toBe('later');
  });

  it('does not restore a removed key', async () => {
    const { storage } = await failOneWrite();

    await storage.removeKeys((key) => key === 'key');
    await storage.flushWrites();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

it('passes no empty key list to multiRemove', async () => {
  const { storage, backend } = await createTestStorage();
  jest.spyOn(backend, 'multiRemove');

  expect(await storage.removeKeys(() => true)).toBe(true);

  expect(backend.multiRemove).not.toHaveBeenCalled();
});
