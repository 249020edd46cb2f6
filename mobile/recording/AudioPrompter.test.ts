import { DAY_MS } from '@exerta/domain/clock';
import { buildSetup, buildStep } from '@exerta/domain/test/recordingBuilders';

import { RecorderDriver } from '@/test/RecorderDriver';

import { AudioPrompter } from './AudioPrompter';

const ZONE_4 = { hr: 156 };
const ZONE_5 = { hr: 180 };
const NO_HEART_RATE = { hr: null };
const EVERY_MINUTE = { basis: 'time', amount: 1 };

async function startPrompting(settingOverrides = {}, setup = {}) {
  const driver = new RecorderDriver();
  const { speech } = driver.sensors;
  const settings = {
    isAudioEnabled: true,
    promptInterval: null,
    hasZonePrompts: false,
    units: 'metric',
    ...settingOverrides,
  };
  const prompter = new AudioPrompter(speech);
  driver.recorder.store.subscribe(({ workout }) => prompter.handleUpdate(workout, settings));
  await driver.recorder.startWorkout(buildSetup(setup));
  return { driver, settings, speech };
}

describe('progress', () => {
  it('is spoken at the chosen time interval', async () => {
    const { driver, speech } = await startPrompting({ promptInterval: EVERY_MINUTE });

    await driver.recordSeconds(130);

    expect(speech.spokenTexts).toEqual([
      '1 minute. 0.18 kilometers. Average pace 5 minutes 39 seconds per kilometer. Effort 50.',
      '2 minutes. 0.36 kilometers. Average pace 5 minutes 36 seconds per kilometer. Effort 50.',
    ]);
  });

  it('is spoken by the mile, with speed, on a ride in imperial units', async () => {
    const { driver, speech } = await startPrompting(
      { promptInterval: { basis: 'distance', amount: 1 }, units: 'imperial' },
      { type: 'cycle' },
    );

    await driver.recordSeconds(200, { speedMps: 10 });

    expect(speech.spokenTexts).toEqual([
      '2 minutes 42 seconds. 1 mile. Average speed 22.2 miles per hour. Effort 50.',
    ]);
  });

  it('is not caught up on when audio is turned back on', async () => {
    const { driver, settings, speech } = await startPrompting({
      promptInterval: EVERY_MINUTE,
      isAudioEnabled: false,
    });
    await driver.recordSeconds(70);

    settings.isAudioEnabled = true;
    await driver.recordSeconds(10);

    expect(speech.spokenTexts).toEqual([]);
  });
});

describe('a zone change', () => {
  it.each([
    { secondCount: 15, hasZonePrompts: true, expected: ['Zone 4, hard.'] },
    { secondCount: 9, hasZonePrompts: true, expected: [] },
    { secondCount: 15, hasZonePrompts: false, expected: [] },
  ])(
    'of $secondCount s with hasZonePrompts $hasZonePrompts says $expected',
    async ({ secondCount, hasZonePrompts, expected }) => {
      const { driver, speech } = await startPrompting({ hasZonePrompts });
      await driver.recordSeconds(20);

      await driver.recordSeconds(secondCount, ZONE_4);
      await driver.recordSeconds(8);

      expect(speech.spokenTexts).toEqual(expected);
    },
  );

  it('is dropped when it is reversed during another prompt', async () => {
    const { driver, speech } = await startPrompting({
      hasZonePrompts: true,
      promptInterval: EVERY_MINUTE,
    });
    speech.finishesImmediately = false;
    await driver.recordSeconds(60);
    await driver.recordSeconds(20, ZONE_4);
    await driver.recordSeconds(20);

    speech.stopSpeaking();
    await driver.recordSeconds(5);

    expect(speech.spokenTexts).toEqual([expect.stringMatching(/^1 minute\./)]);
  });
});

describe('a lost sensor', () => {
  it('is announced once, and so is its return', async () => {
    const { driver, speech } = await startPrompting();
    await driver.recordSeconds(5);

    await driver.recordSeconds(30, NO_HEART_RATE);
    await driver.recordSeconds(5);

    expect(speech.spokenTexts).toEqual(['Sensor lost.', 'Sensor is back.']);
  });

  it('interrupts another prompt', async () => {
    const { driver, speech } = await startPrompting({}, { planSteps: [buildStep()] });
    speech.finishesImmediately = false;
    await driver.recordSeconds(5);
    driver.recorder.applyAction('nextStep');

    await driver.recordSeconds(11, NO_HEART_RATE);

    expect(speech.spokenTexts.at(-1)).toBe('Sensor lost.');
  });

  it('is not announced during a pause', async () => {
    const { driver, speech } = await startPrompting();
    await driver.recordSeconds(5);
    driver.recorder.applyAction('pause');

    await driver.recordSeconds(30, NO_HEART_RATE);

    expect(speech.spokenTexts).toEqual([]);
  });
});

describe('a target', () => {
  it('is announced when the effort leaves it and returns', async () => {
    const { driver, speech } = await startPrompting({}, { targetZone: 4 });
    await driver.recordSeconds(20, ZONE_4);

    await driver.recordSeconds(20, ZONE_5);
    await driver.recordSeconds(20, ZONE_4);

    expect(speech.spokenTexts).toEqual(['Above target. Ease off.', 'On target.']);
  });

  it.each([
    { secondCount: 59, expected: [] },
    { secondCount: 90, expected: ['Below target. Pick it up.'] },
  ])('that is not reached in $secondCount s says $expected', async ({ secondCount, expected }) => {
    const { driver, speech } = await startPrompting({}, { targetZone: 4 });

    await driver.recordSeconds(secondCount);

    expect(speech.spokenTexts).toEqual(expected);
  });
});

it('announces each step of a plan and its end', async () => {
  const planSteps = [buildStep({ durationSec: 30 }), buildStep({ name: 'Squats', reps: 12 })];
  const { driver, speech } = await startPrompting({}, { planSteps });

  await driver.recordSeconds(40, ZONE_4);
  driver.recorder.applyAction('nextStep');

  expect(speech.spokenTexts).toEqual([
    'Tempo. 30 seconds. Target 70 to 80.',
    'Squats. 12 reps. Target 70 to 80.',
    'Plan complete. Finish when you’re ready.',
  ]);
});

it('asks the user to finish at 24 hours', async () => {
  const { driver, speech } = await startPrompting();

  driver.clock.advanceTime(DAY_MS);
  await driver.recordSeconds(1);

  expect(speech.spokenTexts).toEqual([
    'Recording paused after 24 hours. Finish your workout to save it.',
  ]);
});
