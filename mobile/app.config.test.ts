import { execFileSync } from 'node:child_process';

const configJson = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: __dirname,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  encoding: 'utf8',
});
const { ios, android } = JSON.parse(configJson)._internal.modResults;

describe('iOS', () => {
  it.each(['audio', 'bluetooth-central', 'location'])('has the background mode %s', (mode) => {
    expect(ios.infoPlist.UIBackgroundModes).toContain(mode);
  });

  it.each([
    ['NSBluetoothAlwaysUsageDescription', 'to read your heart rate'],
    ['NSLocationWhenInUseUsageDescription', 'to record your route'],
    ['NSMotionUsageDescription', 'to record your steps'],
    ['NSPhotoLibraryUsageDescription', 'in your posts'],
    ['NSMicrophoneUsageDescription', 'never records audio'],
  ])('gives a reason in %s', (key, expectedReason) => {
    expect(ios.infoPlist[key]).toContain(expectedReason);
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissions = manifest['uses-permission'].map((permission) => permission.$);

  function findPermissions(name) {
    return permissions.filter((entry) => entry['android:name'] === `android.permission.${name}`);
  }

  it('declares the workout service with the type health, and no media service', () => {
    expect(application.service.map((service) => service.$)).toEqual([
      {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'health',
      },
    ]);
  });

  it.each([
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH_CONNECT',
    'FOREGROUND_SERVICE_HEALTH',
    'FOREGROUND_SERVICE_LOCATION',
    'HIGH_SAMPLING_RATE_SENSORS',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ])('requests %s on every version', (name) => {
    expect(findPermissions(name)).toEqual([{ 'android:name': `android.permission.${name}` }]);
  });

  it.each(['RECORD_AUDIO', 'CAMERA'])('removes %s, whichever library adds it', (name) => {
    expect(findPermissions(name)).toMatchObject([{ 'tools:node': 'remove' }]);
  });

  it('does not request background location', () => {
    expect(findPermissions('ACCESS_BACKGROUND_LOCATION')).toEqual([]);
  });

  it('scans for monitors without deriving a location', () => {
    expect(findPermissions('BLUETOOTH_SCAN')).toMatchObject([
      { 'android:usesPermissionFlags': 'neverForLocation' },
    ]);
  });

  it('has the notification icon that the workout service names', () => {
    const resources = application['meta-data'].map((entry) => entry.$['android:resource']);

    expect(resources).toContain('@drawable/notification_icon');
  });

  it('allows 512 MB of stored data', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });
});
