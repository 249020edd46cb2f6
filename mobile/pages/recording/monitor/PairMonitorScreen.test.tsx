import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakeServices';
import { pressButton } from '@/test/interactions';
import { advanceTimers, renderScreen } from '@/test/renderApp';

async function renderPairedMonitor() {
  const { recording } = await renderScreen('PairMonitor');
  await pressButton('Pair Chest strap');
  return recording.heartRateMonitor;
}

it('shows the heart rate and battery of the paired monitor', async () => {
  const monitor = await renderPairedMonitor();

  act(() => monitor.emitHeartRate(72));

  expect(screen.getByLabelText('Heart rate: 72 bpm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Battery: 80%')).toBeOnTheScreen();
});

it('clears the heart rate 10 s after the last valid reading', async () => {
  const monitor = await renderPairedMonitor();
  act(() => monitor.emitHeartRate(72));

  await advanceTimers(5000);
  act(() => monitor.emitHeartRate(0));
  await advanceTimers(5000);

  expect(screen.getByLabelText('No heart rate yet')).toBeOnTheScreen();
});

it.each([
  ['off', 'bluetooth'],
  ['denied', 'app'],
])('leads from the Bluetooth status %s to the %s settings', async (status, expectedPage) => {
  const { recording } = await renderScreen('PairMonitor');
  act(() => recording.heartRateMonitor.setStatus(status));

  await pressButton('Settings');

  expect(recording.openedSettingsPages).toEqual([expectedPage]);
});

it('scans again on Retry after a scan error', async () => {
  const services = createFakeServices();
  services.recording.heartRateMonitor.hasScanError = true;
  await renderScreen('PairMonitor', undefined, { services });

  services.recording.heartRateMonitor.hasScanError = false;
  await pressButton('Retry');

  expect(screen.getByText('Chest strap')).toBeOnTheScreen();
});
