import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorage } from '../../src/storage/storage';
import { createFaultyBackend } from './faultyBackend';

export async function readStoredJson(key) {
  return JSON.parse(await AsyncStorage.getItem(key));
}

export function writeStoredJson(key, value) {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

/** Replaces the content of AsyncStorage with `storedValues`, a map from key to JSON value. */
export async function createTestStorage(storedValues = {}) {
  await AsyncStorage.clear();
  for (const [key, value] of Object.entries(storedValues)) {
    await writeStoredJson(key, value);
  }
  const errors = [];
  const backend = createFaultyBackend();
  const storage = createStorage(backend, (code) => errors.push(code));
  return { storage, backend, errors };
}
