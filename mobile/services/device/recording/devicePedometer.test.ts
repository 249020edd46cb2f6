import { Pedometer } from 'expo-sensors';

import { FakeEmitter } from '@/test/FakeEmitter';
import { describePlatform, setAppState } from '@/test/platform';

import { devicePedometer } from './devicePedometer';

jest.mock('expo-sensors', () => ({
  Pedometer: {
    isAvailableAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getStepCountAsync: jest.fn(),
    watchStepCount: jest.fn(),
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

function watchSteps() {
  const counter = new FakeEmitter();
  Pedometer.watchStepCount.mockImplementation(counter.addListener);
  const stepCounts = [];
  const unsubscribe = devicePedometer.watchSteps(({ stepCount }) => stepCounts.push(stepCount));
  const emitSteps = (...values) => values.forEach((steps) => counter.emitEvent({ steps }));
  return { counter, stepCounts, emitSteps, unsubscribe };
}

it('is unavailable on a phone without a step counter', async () => {
  Pedometer.isAvailableAsync.mockResolvedValue(false);

  expect(await devicePedometer.getAccess()).toBe('unavailable');
});

it('is denied after the user refuses the prompt', async () => {
  Pedometer.isAvailableAsync.mockResolvedValue(true);
  Pedometer.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await devicePedometer.requestAccess()).toBe('denied');
});

it('leaves no listener or timer after the subscription ends', () => {
  const { counter, unsubscribe } = watchSteps();
  setAppState('active');

  unsubscribe();

  expect(counter.listeners.size).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

describePlatform('ios', () => {
  it('polls the step count in the background', async () => {
    const { stepCounts } = watchSteps();
    Pedometer.getStepCountAsync.mockResolvedValue({ steps: 40 });

    setAppState('background');
    await jest.advanceTimersByTimeAsync(3000);

    expect(stepCounts).toEqual([40]);
  });

  it('keeps polling after a query fails', async () => {
    const { stepCounts } = watchSteps();
    Pedometer.getStepCountAsync
      .mockRejectedValueOnce(new Error('Query failed'))
      .mockResolvedValue({ steps: 40 });

    setAppState('background');
    await jest.advanceTimersByTimeAsync(6000);

    expect(stepCounts).toEqual([40]);
  });

  it('never reports a lower count', () => {
    const { stepCounts, emitSteps } = watchSteps();

    emitSteps(40, 38, 45);

    expect(stepCounts).toEqual([40, 45]);
  });
});

describePlatform('android', () => {
  it('does not count the step that the library reports on subscription', () => {
    const { stepCounts, emitSteps } = watchSteps();

    emitSteps(1, 11);

    expect(stepCounts).toEqual([0, 10]);
  });

  it('keeps a subscription that reports again after the screen is unlocked', () => {
    const { emitSteps } = watchSteps();

    setAppState('active');
    emitSteps(901);
    jest.advanceTimersByTime(60_000);

    expect(Pedometer.watchStepCount).toHaveBeenCalledTimes(1);
  });

  it('continues the total on a new subscription after the app was swiped away', () => {
    const { stepCounts, emitSteps } = watchSteps();
    emitSteps(101);

    setAppState('active');
    jest.advanceTimersByTime(15_000);
    emitSteps(1, 21);

    expect(stepCounts).toEqual([100, 120]);
  });
});
