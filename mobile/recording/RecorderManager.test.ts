import { MINUTE_MS, SECOND_MS } from '@exerta/domain/clock';
import { buildManualUpload, buildUser, buildWorkout } from '@exerta/domain/test/builders';
import { buildSetup } from '@exerta/domain/test/recordingBuilders';

import { enqueueWorkoutCreate } from '@/store/outbox/workoutMutations';
import { createRuntime } from '@/store/runtime';
import { fakeApi } from '@/test/fakeApi';
import { FAKE_MONITOR_DEVICE } from '@/test/FakeHeartRateMonitor';
import { createFakeServices } from '@/test/fakeServices';
import { flushPromises } from '@/test/RecorderDriver';

const OWNER = buildUser();
const OTHER_USER = buildUser({ id: '00000000-0000-4000-8000-000000000002' });

async function signIn({ sessionManager, recorderManager }, user) {
  await sessionManager.startSession({ token: 'token', user });
  const { account } = sessionManager.store.getState();
  return { account, recorder: recorderManager.getRecorder(user.id) };
}

async function startOwnersWorkout() {
  const runtime = createRuntime(createFakeServices());
  await flushPromises();
  const { account, recorder } = await signIn(runtime, OWNER);
  await recorder.startWorkout(buildSetup());
  return { runtime, account, recorder };
}

async function expireSessionDuringWorkout() {
  const { runtime, account } = await startOwnersWorkout();
  await account.settingsStore.getState().updateSettings({ pairedMonitor: FAKE_MONITOR_DEVICE });
  fakeApi.onGet('/me').reply(401);
  await expect(account.api.get('/me')).rejects.toThrow('401');
  runtime.services.clock.advanceTime(MINUTE_MS);
  return runtime;
}

it('stops the location updates of a killed process at launch', async () => {
  const services = createFakeServices();
  services.recording.location.hasBackgroundUpdates = true;

  createRuntime(services);
  await flushPromises();

  expect(services.recording.location.hasBackgroundUpdates).toBe(false);
});

it('keeps the service of a workout that starts before the cleanup at launch has ended', async () => {
  const services = createFakeServices();
  const { backgroundExecution } = services.recording;
  backgroundExecution.stopService = async () => {
    await new Promise((resolve) => setTimeout(resolve, SECOND_MS));
    backgroundExecution.isServiceRunning = false;
  };
  const runtime = createRuntime(services);
  await flushPromises();
  const { recorder } = await signIn(runtime, OWNER);

  await Promise.all([
    recorder.startWorkout(buildSetup()),
    jest.advanceTimersByTimeAsync(SECOND_MS),
  ]);

  expect(backgroundExecution.isServiceRunning).toBe(true);
});

it('keeps recording between a 401 and the next sign-in', async () => {
  const runtime = await expireSessionDuringWorkout();
  runtime.services.recording.heartRateMonitor.emitHeartRate(124);

  const { recorder } = await signIn(runtime, OWNER);

  expect(recorder.store.getState().workout).toMatchObject({
    isInterrupted: false,
    figures: { durationSec: 60, hr: 124, isPaused: false },
  });
});

it('hides the workout from another account and stops its sensors', async () => {
  const runtime = await expireSessionDuringWorkout();

  const { recorder } = await signIn(runtime, OTHER_USER);
  await flushPromises();

  expect(recorder.store.getState().workout).toBeNull();
  expect(runtime.services.recording.location.hasBackgroundUpdates).toBe(false);
});

it('offers the workout to its owner after another account has used the phone', async () => {
  const runtime = await expireSessionDuringWorkout();
  await signIn(runtime, OTHER_USER);
  await flushPromises();
  await runtime.sessionManager.endSession();

  const { recorder } = await signIn(runtime, OWNER);
  await flushPromises();

  expect(recorder.store.getState().workout).toMatchObject({
    isInterrupted: true,
    figures: { durationSec: 60 },
  });
});

it.each([
  ['is waiting in the outbox', 400],
  ['was uploaded', 201],
])('does not offer to recover a workout that %s', async (_, uploadStatus) => {
  const { account, recorder } = await startOwnersWorkout();
  const id = recorder.store.getState().workout.setup.workoutId;
  fakeApi.onPost('/workouts').reply(uploadStatus, buildWorkout({ id }));
  await recorder.suspendWorkout();
  await enqueueWorkoutCreate(account, buildManualUpload({ id }));
  await flushPromises();

  const { recorderManager } = createRuntime(createFakeServices());
  await flushPromises();

  expect(recorderManager.getRecorder(OWNER.id).store.getState().workout).toBeNull();
});

it('uses a monitor that is paired during the workout', async () => {
  const { runtime, account, recorder } = await startOwnersWorkout();

  await account.settingsStore.getState().updateSettings({ pairedMonitor: FAKE_MONITOR_DEVICE });
  runtime.services.recording.heartRateMonitor.emitHeartRate(124);

  expect(recorder.store.getState().workout.figures.effort).toBe(50);
});
