/**
 * The boundary between one app process and the device. Each call awaits
 * `onTransfer` twice: before it takes effect and before its result arrives.
 * After `disconnect`, no call takes effect and no pending call settles.
 */
export function createNativeBridge(onTransfer) {
  let isConnected = true;

  async function transferMessage(methodName, direction) {
    if (isConnected) await onTransfer(methodName, direction);
    if (!isConnected) await new Promise(() => {});
  }

  async function callMethod(service, methodName, parameters) {
    await transferMessage(methodName, 'request');
    try {
      return isConnected && (await service[methodName](...parameters));
    } finally {
      await transferMessage(methodName, 'response');
    }
  }

  return {
    wrapService: (service) =>
      Object.fromEntries(
        Object.keys(service).map((methodName) => [
          methodName,
          (...parameters) => callMethod(service, methodName, parameters),
        ]),
      ),

    disconnect() {
      isConnected = false;
    },
  };
}
