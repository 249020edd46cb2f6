import { buildManualUpload } from '@exerta/domain/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import { failAllRequests, listUploads, stubWorkoutApi } from '@/test/fakeWorkoutApi';
import { fillField, pressButton, pressControl } from '@/test/interactions';
import { renderScreen } from '@/test/renderApp';

async function pickStart(instant) {
  await pressButton(/Start time/);
  await fillField('time picker', instant);
}

beforeEach(async () => {
  stubWorkoutApi([buildManualUpload({ startedAt: '2027-01-02T15:00:00Z' })]);
  await renderScreen('ManualLog');
});

it('previews the points of the chosen effort and duration', async () => {
  fireEvent(screen.getByLabelText('Effort'), 'valueChange', 80);
  await fillField('Minutes', '45');

  expect(screen.getByLabelText('Points for 45m: 36.0')).toBeOnTheScreen();
});

it('uploads what was entered, ending now', async () => {
  await fillField('Distance', '5,2');

  await pressButton('Save workout');

  expect(listUploads()).toMatchObject([
    { source: 'manual', startedAt: '2027-01-06T11:30:00.000Z', durationSec: 1800, distanceM: 5200 },
  ]);
});

it('drops the distance when the type has none', async () => {
  await fillField('Distance', '5');

  await pressControl('radio', 'Strength');
  await pressButton('Save workout');

  expect(listUploads()).toMatchObject([{ type: 'strength', distanceM: null }]);
});

it('clears the error of a future end when the duration is shortened', async () => {
  await pickStart('2027-01-06T11:55:00Z');
  await pressButton('Save workout');
  expect(screen.getByText(/in the future/)).toBeOnTheScreen();

  await fillField('Minutes', '5');

  expect(screen.queryByText(/in the future/)).not.toBeOnTheScreen();
});

it('asks before saving an overlap, even offline', async () => {
  failAllRequests();
  await pickStart('2027-01-02T15:20:00Z');

  await pressButton('Save workout');

  expect(screen.getByText(/lasted from 10:00 AM to 10:30 AM/)).toBeOnTheScreen();
  expect(listUploads()).toEqual([]);
});

it('saves an overlap once it is confirmed', async () => {
  await pickStart('2027-01-02T15:20:00Z');
  await pressButton('Save workout');

  await pressButton('Save anyway');

  expect(listUploads()).toHaveLength(1);
});

it('asks before discarding what was entered', async () => {
  await fillField('Minutes', '45');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
