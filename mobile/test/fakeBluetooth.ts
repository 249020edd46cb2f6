import { FakeEmitter } from './FakeEmitter';

/** One monitor, and the `BleManager` methods that reach it as react-native-ble-plx documents them. */
export function createFakeBluetooth() {
  const stateEvents = new FakeEmitter();
  const disconnections = new FakeEmitter();
  const notifications = new FakeEmitter();
  const monitor = { isInRange: true, isConnected: false };
  let adapterState = 'PoweredOn';
  let pendingConnection = null;

  function completeConnection() {
    if (!pendingConnection || !monitor.isInRange) return;
    monitor.isConnected = true;
    pendingConnection.resolve();
    pendingConnection = null;
  }

  function dropConnection() {
    monitor.isConnected = false;
    disconnections.emitEvent(null);
    notifications.emitEvent(new Error('Device was disconnected'), null);
  }

  const manager = {
    state: async () => adapterState,
    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) Promise.resolve(adapterState).then(listener);
      return stateEvents.addListener(listener);
    },
    connectedDevices: jest.fn(async () => []),
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    connectToDevice: jest.fn(
      (_id, { timeout }) =>
        new Promise((resolve, reject) => {
          pendingConnection = { resolve, reject };
          if (timeout) setTimeout(() => reject(new Error('Operation timed out')), timeout);
          completeConnection();
        }),
    ),
    async cancelDeviceConnection() {
      pendingConnection?.reject(new Error('Operation was cancelled'));
      pendingConnection = null;
      if (!monitor.isConnected) throw new Error('Device is not connected');
      dropConnection();
    },
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => {}),
    readCharacteristicForDevice: jest.fn(async () => buildCharacteristic([64])),
    onDeviceDisconnected: (_id, listener) => disconnections.addListener(listener),
    monitorCharacteristicForDevice: (_id, _service, _characteristic, listener) =>
      notifications.addListener(listener),
  };

  return {
    manager,
    monitor,
    setAdapterState(state) {
      adapterState = state;
      stateEvents.emitEvent(state);
    },
    setInRange(isInRange) {
      monitor.isInRange = isInRange;
      if (isInRange) completeConnection();
      else dropConnection();
    },
    sendMeasurement: (bytes) => notifications.emitEvent(null, buildCharacteristic(bytes)),
    failNotifications: () => notifications.emitEvent(new Error('Notify change failed'), null),
  };
}

function buildCharacteristic(bytes) {
  return { value: Buffer.from(bytes).toString('base64') };
}
