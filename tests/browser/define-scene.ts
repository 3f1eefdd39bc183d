import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '@/i18n/i18n';
import { chooseLanguage } from '@/i18n/languages';
import { expect, test, type Preview } from './preview';

const SETTLE_DURATION_MS = 400;

interface SceneContext {
  preview: Preview;
  t: TFunction;
  /** Checks the screen with axe, or saves it as NAME-VARIANT.png if `SCREENSHOT_DIRECTORY` is set. */
  capture: (name: string) => Promise<void>;
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).include('.phone').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Defines a walk through the app, run once for each variant. Turkish and Spanish run at 360 wide. */
export function defineScene(title: string, runScene: (context: SceneContext) => Promise<void>): void {
  test(title, async ({ preview, page, locale }, { project }) => {
    const language = chooseLanguage([new Intl.Locale(locale ?? 'en').language]);
    await preview.selectControl('Width', language === 'en' ? '390' : '360');
    if (project.name === 'large-text')
      await Promise.all([page.waitForEvent('load'), preview.selectControl('Font scale', '1.5')]);

    async function capture(name: string): Promise<void> {
      await page.waitForTimeout(SETTLE_DURATION_MS);
      const directory = process.env.SCREENSHOT_DIRECTORY;
      if (directory)
        await preview.phone.screenshot({ path: path.join(directory, `${name}-${project.name}.png`) });
      else expect.soft(await listSeriousViolations(page), name).toEqual([]);
    }

    await runScene({ preview, t: i18n.getFixedT(language), capture });
  });
}
