import { sharedWorkoutDetailSchema } from '@exerta/domain/schemas/sharedWorkout';
import { buildManualUpload, buildSensorUpload, buildWorkout } from '@exerta/domain/test/builders';
import { buildTimeline } from '@exerta/domain/workout/timeline';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as coloredLines from '@/components/charts/coloredLines';
import { fakeApi } from '@/test/fakeApi';
import { stubWorkoutApi } from '@/test/fakeWorkoutApi';
import { fillField, pressButton } from '@/test/interactions';
import { advanceTimers, renderScreen } from '@/test/renderApp';

/** With this width the plot spans x = 36 to 336. */
const LAYOUT_EVENT = { nativeEvent: { layout: { width: 340 } } };

/** Moves north at 4 m/s. */
function buildRunUpload(segments = [{ durationSec: 600, effort: 60 }], overrides = {}) {
  const upload = buildSensorUpload(segments, overrides);
  const samples = upload.samples.map((sample) => ({
    ...sample,
    lat: 52 + sample.t * 0.000036,
    lon: 13,
    distanceM: 4 * (sample.t + 1),
  }));
  return { ...upload, samples, distanceM: 4 * samples.length };
}

function getChart() {
  return screen.getByLabelText(/chart, ranging/);
}

function getRoute() {
  return screen.getByLabelText(/Route map/);
}

async function renderWorkouts(screenName, uploads, options?) {
  stubWorkoutApi(uploads);
  await renderScreen(screenName, { workoutId: uploads[0].id }, options);
  await advanceTimers();
  for (const drawing of screen.queryAllByLabelText(/chart, ranging|Route map/)) {
    fireEvent(drawing, 'layout', LAYOUT_EVENT);
  }
  await advanceTimers();
}

function scrubChart(x) {
  act(() => fireGestureHandler(getByGestureTestId('chart-scrub'), [{ x }, { x }]));
}

describe('Workout review', () => {
  it('does not show a cached workout that was deleted on another phone', async () => {
    const upload = buildManualUpload();
    stubWorkoutApi([upload]);
    const message = 'This workout is no longer available.';
    fakeApi.onGet(`/workouts/${upload.id}/summary`).reply(404, { code: 'not_found', message });

    await renderScreen('WorkoutReview', { workoutId: upload.id });

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('draws a 10-hour workout with every zone, gaps and targets in at most 32 SVG nodes', async () => {
    const efforts = [30, 55, 65, 75, 95, null];
    const segments = Array.from({ length: 600 }, (_, index) => ({
      durationSec: 60,
      effort: efforts[index % efforts.length],
    }));
    const targets = [{ startT: 0, endT: 600, targetLow: 70, targetHigh: 84 }];

    await renderWorkouts('WorkoutReview', [buildRunUpload(segments, { targets })]);

    const svgNodes = [getRoute(), getChart()].flatMap((drawing) =>
      drawing.findAll(({ type }) => typeof type === 'string' && type.startsWith('RNSVG')),
    );
    expect(svgNodes.length).toBeGreaterThan(0);
    expect(svgNodes.length).toBeLessThanOrEqual(32);
  });

  it('draws the one-second peak and the short gap of a 10-hour workout', async () => {
    const upload = buildSensorUpload([
      { durationSec: 12_060, effort: 50 },
      { durationSec: 1, effort: 100 },
      { durationSec: 12_000, effort: 50 },
      { durationSec: 5, effort: null },
      { durationSec: 11_934, effort: 50 },
    ]);

    await renderWorkouts('WorkoutReview', [upload]);

    const peakPosition = '136.5,8';
    expect(screen.getAllByTestId('chart-line').at(-1).props.d).toContain(peakPosition);
    expect(screen.getByTestId('signal-gaps')).toBeOnTheScreen();
  });

  it('rebuilds no path while scrubbing', async () => {
    const buildLinePath = jest.spyOn(coloredLines, 'buildLinePath');
    await renderWorkouts('WorkoutReview', [buildRunUpload()]);
    expect(buildLinePath).toHaveBeenCalled();
    buildLinePath.mockClear();

    scrubChart(186);

    expect(getChart()).toHaveAccessibilityValue({ text: '5:00, Effort 60, 136 bpm, 4:10 /km' });
    expect(buildLinePath).not.toHaveBeenCalled();
  });

  it('moves the route marker with the cursor', async () => {
    await renderWorkouts('WorkoutReview', [buildRunUpload()]);

    scrubChart(336);

    const northEnd = [{ translateX: 161 }, { translateY: 1 }];
    expect(within(getRoute()).getByTestId('point-marker')).toHaveStyle({ transform: northEnd });
  });

  it('steps the cursor for a screen reader, in the user’s units', async () => {
    await renderWorkouts('WorkoutReview', [buildRunUpload()], { user: { units: 'imperial' } });

    fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(getChart()).toHaveAccessibilityValue({ text: '0:30, Effort 60, 136 bpm, 6:42 /mi' });
  });

  it('shows the target band and the time in target', async () => {
    const targets = [{ startT: 0, endT: 120, targetLow: 60, targetHigh: 69 }];

    await renderWorkouts('WorkoutReview', [buildRunUpload(undefined, { targets })]);

    expect(screen.getByTestId('target-band')).toBeOnTheScreen();
    expect(screen.getByLabelText('On target: 2:00, 100%')).toBeOnTheScreen();
  });

  it('shows an edit before the server has it', async () => {
    await renderWorkouts('WorkoutReview', [buildManualUpload()]);
    fakeApi.onPatch().networkError();
    await pressButton(/Add notes/);

    await fillField('Title', ' Hill repeats ');
    await fillField('Notes', 'Heavy legs');
    await pressButton('Save changes');

    expect(screen.getByRole('heading', { name: 'Hill repeats' })).toBeOnTheScreen();
    expect(screen.getByText('Heavy legs')).toBeOnTheScreen();
  });

  it('sends only the edited field', async () => {
    await renderWorkouts('WorkoutReview', [buildManualUpload()]);
    fakeApi.onPatch().reply(200);
    await pressButton(/Add notes/);

    await fillField('Title', 'Hill repeats');
    await pressButton('Save changes');

    expect(fakeApi.history.patch[0].data).toBe('{"title":"Hill repeats"}');
  });

  it('removes a deleted workout’s points before the server has the deletion', async () => {
    await renderWorkouts('WorkoutReview', [buildManualUpload()]);
    fakeApi.onDelete().networkError();

    await pressButton('Workout options');
    await pressButton('Delete workout');
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: '0.0 Points today' })).toBeOnTheScreen();
  });

  it('shows another user’s workout without actions', async () => {
    const upload = buildRunUpload();
    const detail = { ...buildWorkout(upload), ...buildTimeline(upload) };
    fakeApi.onGet(`/workouts/${upload.id}`).reply(200, sharedWorkoutDetailSchema.parse(detail));

    await renderScreen('SharedWorkout', { workoutId: upload.id, authorName: 'Jonas' });

    expect(screen.getByLabelText('Distance: 2.40 km')).toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  });
});

describe('Compare', () => {
  const uploads = [
    buildManualUpload({ startedAt: '2027-01-06T08:00:00Z', estimatedEffort: 80 }),
    buildManualUpload({ startedAt: '2027-01-05T08:00:00Z', estimatedEffort: 60, durationSec: 600 }),
    buildManualUpload({
      startedAt: '2027-01-04T08:00:00Z',
      estimatedEffort: 40,
      title: 'Recovery',
    }),
  ];

  it('reads both workouts at one cursor', async () => {
    await renderWorkouts('Compare', uploads);

    scrubChart(86);

    expect(getChart()).toHaveAccessibilityValue({ text: '5:00, Effort 80, Effort 60' });
  });

  it('swaps the two workouts', async () => {
    await renderWorkouts('Compare', uploads);

    await pressButton('Swap workouts');

    expect(screen.getByLabelText('Avg effort: 60 and 80')).toBeOnTheScreen();
  });

  it('replaces a workout from the picker', async () => {
    await renderWorkouts('Compare', uploads);

    await pressButton(/Change second workout/);
    await pressButton(/Recovery/);

    expect(screen.getByLabelText('Avg effort: 80 and 40')).toBeOnTheScreen();
  });

  it('explains that it needs two workouts of one type', async () => {
    await renderWorkouts('Compare', [buildManualUpload({ type: 'hike' }), ...uploads]);

    expect(screen.getByRole('heading', { name: 'Nothing to compare yet' })).toBeOnTheScreen();
  });
});
