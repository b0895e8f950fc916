import { createRuntime } from '../../src/state/runtime';
import { createStorage } from '../../src/storage/storage';
import { createFakeLoopPlayer } from './fakeLoopPlayer';
import { createNativeBridge } from './nativeBridge';

/** Starts the real runtime on the device and the storage backend of `harness`. */
export function startAppProcess(harness) {
  const { device, backend } = harness;
  const bridge = createNativeBridge((methodName, direction) =>
    harness.onTransfer?.(methodName, direction),
  );
  const player = createFakeLoopPlayer();
  const { services, kill } = device.startProcess(
    player,
    () => harness.isForeground,
    {
      ...bridge.wrapService(device.scheduler),
      addAlarmFiredListener: (listener) =>
        device.scheduler.addAlarmFiredListener(() => {
          if (!harness.areEventsLost) listener();
        }),
    },
  );
  const reportError = (code) => harness.errors.push(code);
  const storage = createStorage(bridge.wrapService(backend), reportError);
  const runtime = createRuntime({ ...services, storage, reportError });
  const stopRuntime = runtime.start(harness.isForeground);

  return {
    runtime,
    services,
    player,
    isAlive: true,
    kill() {
      this.isAlive = false;
      bridge.disconnect();
      stopRuntime();
      kill();
    },
  };
}
