import type { PreviewServer } from '@exerta/dev/preview/previewServer';
import { createSeedUser } from '@exerta/dev/seed/accounts';
import { TEST_LOGINS, TEST_PASSWORD } from '@exerta/dev/seed/testLogins';
import { getSeedTime, saveSeedWorkout } from '@exerta/dev/seed/workouts';
import { expect, type Locator, type Page } from '@playwright/test';

/** Arranges data on the server and operates the app as a user does. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly server: PreviewServer,
    readonly timeZone: string,
  ) {}

  /** The default user is 30, with a heart rate range of 60 to 187. */
  createUser(account = {}, signUpTime?: number) {
    return createSeedUser(
      this.server.context,
      { ...TEST_LOGINS.runner, ...account },
      this.timeZone,
      signUpTime,
    );
  }

  /** The default workout is a manual run at 07:00 that earns 24 points. */
  saveWorkout(user, localDate: string, content = {}) {
    return saveSeedWorkout(this.server.context, user, getSeedTime(user, localDate, '07:00'), {
      type: 'run',
      source: 'manual',
      indoor: false,
      durationSec: 1800,
      estimatedEffort: 80,
      ...content,
    });
  }

  async createSession({ email }) {
    const response = await this.server.app.inject({
      method: 'POST',
      url: '/auth/password',
      payload: { email, password: TEST_PASSWORD },
    });
    return response.json();
  }

  /** Calls the API as `user`, as another phone would. */
  async callApi(user, method, url: string, payload?) {
    const { token } = await this.createSession(user);
    return this.server.app.inject({
      method,
      url,
      payload,
      headers: { authorization: `Bearer ${token}` },
    });
  }

  async openSignedOut() {
    await this.page.goto(this.server.url);
  }

  async openAs(user) {
    const session = JSON.stringify(await this.createSession(user));
    await this.page.goto(`${this.server.url}/metadata.json`);
    await this.page.evaluate((value) => localStorage.setItem('session', value), session);
    await this.page.goto(this.server.url);
    await expect(this.getByRole('tab', 'Home')).toBeVisible();
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Ignores the screens and tabs that stay mounted under the current one. */
  getByText(text: string | RegExp) {
    const exposedElements = this.page.locator(':visible:not([aria-hidden=true] *, [inert] *)');
    return this.page.getByText(text, { exact: true }).and(exposedElements);
  }

  pressButton(name: string | RegExp) {
    return this.getByRole('button', name).click();
  }

  chooseOption(name: string | RegExp) {
    return this.getByRole('radio', name).click();
  }

  openTab(name: string) {
    return this.getByRole('tab', name).click();
  }

  fillField(label: string, text: string) {
    return this.getByRole('textbox', label).fill(text);
  }

  async openQuickAction(title: string) {
    await this.pressButton('Quick actions');
    const sheet = this.getByRole('dialog', 'What’s next?');
    await sheet.getByRole('button', { name: title }).click();
    await expect(sheet).toBeHidden();
  }

  async changeSimulation(applyChange: (panel: Locator) => Promise<unknown>) {
    await this.pressButton('Open simulation');
    await applyChange(this.getByRole('dialog', 'Simulation'));
    // A dialog that the change opened may cover the panel.
    await this.getByRole('button', 'Close simulation').dispatchEvent('click');
  }

  /** Presses clock buttons of the simulation panel, such as "+5 min". */
  advanceClocks(...labels: string[]) {
    return this.changeSimulation(async (panel) => {
      for (const label of labels) {
        const button = panel.getByRole('button', { name: label, exact: true });
        await button.click();
        await expect(button).toBeEnabled();
      }
    });
  }

  setSimulationSwitch(name: string, isOn: boolean) {
    return this.changeSimulation(async (panel) => {
      const control = panel.getByRole('switch', { name, exact: true });
      await control.click();
      await expect(control).toBeChecked({ checked: isOn });
    });
  }
}
