import { createTaskQueue } from '../utils/taskQueue';

export type LoadState = {
  /** Until this is `loaded`, the store holds defaults and must write nothing. */
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Reads the stored value unless that has already succeeded, and returns whether it has. */
  ensureLoaded(): Promise<boolean>;
};

/** Returns the `LoadState` of a store. `readValue` returns undefined on failure. */
export function createLoader<Value>(
  setState: (state: Pick<LoadState, 'loadStatus'>) => void,
  readValue: () => Promise<Value | undefined>,
  applyValue: (value: Value) => void,
): LoadState {
  const enqueueTask = createTaskQueue();
  let isLoaded = false;

  async function loadValue(): Promise<boolean> {
    const value = await readValue();
    isLoaded = value !== undefined;
    setState({ loadStatus: isLoaded ? 'loaded' : 'failed' });
    if (value !== undefined) applyValue(value);
    return isLoaded;
  }

  return {
    loadStatus: 'loading',
    ensureLoaded: () => enqueueTask(async () => isLoaded || loadValue()),
  };
}
