import { Linking } from 'react-native';

import { describePlatform } from '@/test/platform';

import { openSystemSettings } from './systemSettings';

describePlatform('android', () => {
  it('opens the page that turns Bluetooth on', async () => {
    await openSystemSettings('bluetooth');

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
  });
});

describePlatform('ios', () => {
  it('opens the page of the app for any setting', async () => {
    await openSystemSettings('bluetooth');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
