import { ACTIVITIES, type ActivityType } from '@exerta/domain/activity';
import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

interface WorkoutSetup {
  type?: ActivityType;
  indoor?: boolean;
  /** Pairs the simulated monitor, unless it is paired already. */
  hasMonitor?: boolean;
  targetZone?: number;
}

/** Starts a workout from any tab: by default an outdoor run with the monitor. */
export async function startWorkout(app: AppDriver, setup: WorkoutSetup = {}) {
  await app.openQuickAction('Start workout');
  await submitStartScreen(app, setup);
}

/** Starts a workout from the open Start workout screen. */
export async function submitStartScreen(
  app: AppDriver,
  { type = 'run', indoor = false, hasMonitor = true, targetZone }: WorkoutSetup = {},
) {
  await app.chooseOption(ACTIVITIES[type].label);
  await app.chooseOption(indoor ? 'Indoor' : 'Outdoor');
  if (targetZone) await app.chooseOption(new RegExp(`^Zone ${targetZone},`));
  if (hasMonitor && (await app.getByRole('button', 'Pair a monitor').isVisible())) {
    await pairMonitor(app);
  }
  await app.pressButton(`Start ${ACTIVITIES[type].noun}`);
  await expect(app.getByRole('radiogroup', 'Where')).toBeHidden();
}

/** Pairs the simulated monitor from the Start workout screen, and returns there. */
export async function pairMonitor(app: AppDriver) {
  await app.pressButton('Pair a monitor');
  await app.pressButton('Pair Simulated monitor');
  await app.pressButton('Done');
}

/** Makes the monitor report exactly `hr` from its next reading on. */
export function setHeartRate(app: AppDriver, hr: number) {
  return app.changeSimulation(() => app.fillField('Fixed heart rate', String(hr)));
}

export function setMonitorOn(app: AppDriver, isOn: boolean) {
  return app.setSimulationSwitch('Monitor', isOn);
}

/** Chooses an `option` of the simulation panel, such as "Denied". */
export function setSensorAccess(
  app: AppDriver,
  sensor: 'Bluetooth' | 'Location' | 'Step counter',
  option: string,
) {
  return app.changeSimulation((panel) =>
    panel
      .getByRole('radiogroup', { name: sensor })
      .getByRole('radio', { name: option, exact: true })
      .click(),
  );
}

/** Returns the latest prompts, oldest first. */
export async function readSpokenPrompts(app: AppDriver) {
  let prompts: string[] = [];
  await app.changeSimulation(async (panel) => {
    const list = panel.getByRole('list', { name: 'Spoken prompts' });
    await list.waitFor({ state: 'attached' });
    prompts = await list.getByRole('listitem').allTextContents();
  });
  return prompts.reverse();
}
