import { ScanMode, type Device } from 'react-native-ble-plx';

import { getBleManager, requestBluetoothAccess, watchBluetoothStatus } from './bluetoothAdapter';
import { HEART_RATE_SERVICE } from './monitorConnection';
import { SharedConnection } from './SharedConnection';
import type { HeartRateMonitor, MonitorDevice } from '../../heartRateMonitor';
import type { Unsubscribe } from '../../subscription';

export function createDeviceHeartRateMonitor(): HeartRateMonitor {
  const connectionsByDeviceId = new Map<string, SharedConnection>();
  return {
    requestAccess: requestBluetoothAccess,
    watchStatus: watchBluetoothStatus,
    scanDevices,
    watchDevice(deviceId, listener) {
      const connection = connectionsByDeviceId.get(deviceId) ?? new SharedConnection(deviceId);
      connectionsByDeviceId.set(deviceId, connection);
      return connection.addListener(listener);
    },
  };
}

function scanDevices(onDevice: (device: MonitorDevice) => void, onError: () => void): Unsubscribe {
  const manager = getBleManager();

  function reportDevice({ id, name, localName }: Device): void {
    onDevice({ id, name: localName || name || 'Heart rate monitor' });
  }

  // A monitor that another app has connected stops advertising, but iOS can still share it.
  manager
    .connectedDevices([HEART_RATE_SERVICE])
    .then((devices) => devices.forEach(reportDevice), console.warn);
  manager
    .startDeviceScan([HEART_RATE_SERVICE], { scanMode: ScanMode.LowLatency }, (_error, device) =>
      device ? reportDevice(device) : onError(),
    )
    .catch(onError);

  return () => void manager.stopDeviceScan().catch(console.warn);
}
