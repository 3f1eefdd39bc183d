import path from 'node:path';
import type { TFunction } from 'i18next';
import { i18n } from '@/i18n/i18n';
import { chooseLanguage } from '@/i18n/languages';
import { test, type Preview } from '@tests/browser/preview';

const SETTLE_DURATION_MS = 400;

interface SceneContext {
  preview: Preview;
  t: TFunction;
  /** Saves the phone's screen as NAME-VARIANT.png. */
  capture: (name: string) => Promise<void>;
}

/** Defines a walk through the app, run once for each variant. Turkish and Spanish run at 360 wide. */
export function defineScene(title: string, runScene: (context: SceneContext) => Promise<void>): void {
  test(title, async ({ preview, locale }, { project }) => {
    const language = chooseLanguage([new Intl.Locale(locale ?? 'en').language]);
    await preview.selectControl('Width', language === 'en' ? '390' : '360');
    await runScene({
      preview,
      t: i18n.getFixedT(language),
      async capture(name) {
        await preview.page.waitForTimeout(SETTLE_DURATION_MS);
        await preview.phone.screenshot({
          path: path.join(process.env.SCREENSHOT_DIRECTORY ?? '', `${name}-${project.name}.png`),
        });
      },
    });
  });
}
