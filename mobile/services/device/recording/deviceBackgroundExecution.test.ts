import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import BackgroundService from 'react-native-background-actions';

import { describePlatform } from '@/test/platform';

import { deviceBackgroundExecution } from './deviceBackgroundExecution';

jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  scheduleNotificationAsync: jest.fn(async () => 'notification-1'),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));
jest.useFakeTimers();

beforeEach(() => jest.clearAllMocks());

it('releases the screen with the tag that kept it awake', () => {
  deviceBackgroundExecution.keepScreenAwake()();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('workout');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('workout');
});

describePlatform('android', () => {
  it('starts the service with the type and icon that the manifest declares', async () => {
    await deviceBackgroundExecution.startService();

    expect(BackgroundService.start.mock.lastCall[1]).toMatchObject({
      foregroundServiceType: ['health'],
      taskIcon: { name: 'notification_icon', type: 'drawable' },
    });
  });

  it('keeps the task pending, because the library stops the service when it ends', async () => {
    await deviceBackgroundExecution.startService();
    const [runTask] = BackgroundService.start.mock.lastCall;
    const onTaskEnd = jest.fn();

    runTask().finally(onTaskEnd);
    await jest.runAllTimersAsync();

    expect(onTaskEnd).not.toHaveBeenCalled();
  });

  it('rejects when the system refuses the service', async () => {
    BackgroundService.start.mockRejectedValueOnce(new Error('Not allowed'));

    await expect(deviceBackgroundExecution.startService()).rejects.toThrow('Not allowed');
  });

  it('stops the service', async () => {
    await deviceBackgroundExecution.stopService();

    expect(BackgroundService.stop).toHaveBeenCalledTimes(1);
  });

  it('schedules no notification, because the service keeps prompts audible', () => {
    deviceBackgroundExecution.scheduleSensorLostNotification(12);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describePlatform('ios', () => {
  it('starts no service', async () => {
    await deviceBackgroundExecution.startService();

    expect(BackgroundService.start).not.toHaveBeenCalled();
  });

  it('schedules an audible "Sensor lost" notification', () => {
    deviceBackgroundExecution.scheduleSensorLostNotification(12);

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      content: { title: 'Sensor lost', sound: true },
      trigger: { type: 'timeInterval', seconds: 12 },
    });
  });

  it('removes the notification, whether it is still scheduled or already shown', async () => {
    deviceBackgroundExecution.scheduleSensorLostNotification(12)();
    await jest.runAllTimersAsync();

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('notification-1');
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('notification-1');
  });
});
