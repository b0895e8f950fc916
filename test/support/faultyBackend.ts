import AsyncStorage from '@react-native-async-storage/async-storage';

export const ALL_KEYS = /^/;

/** Wraps AsyncStorage. An operation rejects if a key matches `unreadableKeys` or `unwritableKeys`. */
export function createFaultyBackend() {
  function assertNoMatch(pattern, keys) {
    if (keys.some((key) => pattern?.test(key))) {
      throw new Error(`Injected storage failure for keys [${keys}]`);
    }
  }

  return {
    unreadableKeys: undefined,
    unwritableKeys: undefined,
    readByteCount: 0,
    writtenByteCount: 0,

    async getItem(key) {
      assertNoMatch(this.unreadableKeys, [key]);
      const text = await AsyncStorage.getItem(key);
      this.readByteCount += Buffer.byteLength(text ?? '');
      return text;
    },

    async getAllKeys() {
      assertNoMatch(this.unreadableKeys, ['']);
      return AsyncStorage.getAllKeys();
    },

    async multiSet(pairs) {
      const keys = pairs.map(([key]) => key);
      assertNoMatch(this.unwritableKeys, keys);
      this.writtenByteCount += Buffer.byteLength(pairs.flat().join(''));
      await AsyncStorage.multiSet(pairs);
    },

    async multiRemove(keys) {
      assertNoMatch(this.unwritableKeys, keys);
      await AsyncStorage.multiRemove(keys);
    },

    clearFaults() {
      this.unreadableKeys = undefined;
      this.unwritableKeys = undefined;
    },
  };
}
