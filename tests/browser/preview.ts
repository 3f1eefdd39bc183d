import { test as base, expect, type Locator, type Page } from '@playwright/test';

/** Drives the preview: the app inside `phone`, and the fakes through the control panel. */
export class Preview {
  readonly phone: Locator;
  private readonly panel: Locator;

  constructor(readonly page: Page) {
    this.phone = page.locator('.phone');
    this.panel = page.getByLabel('Preview controls');
  }

  async selectControl(label: string, option: string): Promise<void> {
    await this.panel.getByLabel(label, { exact: true }).selectOption(option);
  }

  async clickControl(name: string): Promise<void> {
    await this.panel.getByRole('button', { name, exact: true }).click();
  }

  /** Presses the first visible control whose accessible name contains `name`. */
  async press(name: string | RegExp, role: 'button' | 'radio' | 'switch' | 'tab' = 'button'): Promise<void> {
    await this.phone.getByRole(role, { name }).first().click();
  }

  /** Erases everything, as a fresh install does. */
  async startOnboarding(): Promise<void> {
    await Promise.all([this.page.waitForEvent('load'), this.clickControl('Reset to a fresh install')]);
    await this.phone.getByRole('progressbar').waitFor();
  }

  async goBack(): Promise<void> {
    await this.phone.getByLabel(/back$/i).filter({ visible: true }).click();
  }

  getField(label: string): Locator {
    return this.phone.getByRole('textbox', { name: label, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.phone.getByText(text).filter({ visible: true }).first();
  }
}

/** Sample history ends at the current time, so a fixed start gives the same screens on any day. */
const START_TIME = new Date('2027-01-20T22:00:00-08:00');

/** Opens the preview with no data and onboarding skipped. Any console error, warning or exception fails the test. */
export const test = base.extend<{ preview: Preview }>({
  preview: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on(
      'console',
      (message) => ['error', 'warning'].includes(message.type()) && errors.push(message.text()),
    );
    await page.clock.setSystemTime(START_TIME);
    await page.goto('/');
    const preview = new Preview(page);
    await preview.clickControl('Skip onboarding');
    await provide(preview);
    expect(errors).toEqual([]);
  },
});

export { expect };
