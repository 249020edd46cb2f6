import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Logs a run that ends now, starting from any tab. It returns with the run's review open. */
export async function logWorkout(app: AppDriver, { minutes, effort }) {
  await app.openQuickAction('Log a workout');
  await app.fillField('Minutes', String(minutes));
  await setEffort(app, effort);
  await app.pressButton('Save workout');
  await expect(app.page.getByText('Estimated effort', { exact: true })).toBeVisible();
}

/** Taps the effort slider near `effort`, and steps to the exact value. */
export async function setEffort(app: AppDriver, effort: number) {
  const slider = app.getByRole('slider', 'Effort');
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: ((width - 1) * effort) / 100, y: height / 2 } });
  const offset = effort - Number(await app.page.getByTestId('effort-value').textContent());
  for (let step = 0; step < Math.abs(offset); step += 1) {
    await app.pressButton(offset > 0 ? 'Increase effort' : 'Decrease effort');
  }
}
