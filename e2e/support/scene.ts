import { expect, test, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { DEMO_AGENTS } from '@/dev/seed/agents';
import type { Language } from '@/domain/language';
import { en } from '@/lib/i18n/locales/en';
import { zh } from '@/lib/i18n/locales/zh';

import { openApp } from './preview';
import { findTextFaults } from './textFaults';
import { emulateTextScale, shrinkTextToFit } from './textScale';

const TRANSITION_DURATION_MS = 800;
const MAX_FULL_HEIGHT = 2400;
const LOCALES = { zh: { locale: 'zh-CN', translation: zh }, en: { locale: 'en-GB', translation: en } };

interface SceneStart {
  url?: string;
  /** Defaults to the demo store's manager. Null starts signed out. */
  agentId?: string | null;
}

interface Scene extends SceneStart {
  /** Seeds data of the scene's own. Scenes must not change the demo store, which they share. */
  seedData?: () => Promise<SceneStart>;
  /** Brings the screen into the state to capture, and waits for it. */
  prepareScreen?: (page: Page, t: TFunction, language: Language) => Promise<unknown>;
  /** Captures a skeleton or a spinner instead of waiting for it to end. */
  isLoading?: boolean;
}

/** Lengthens the viewport to the content of the scroller at its centre, if there is one, and captures it. */
async function captureScrolledContent(page: Page, path: string) {
  const hiddenHeight = await page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto') element = element.parentElement;
    return element ? element.scrollHeight - element.clientHeight : 0;
  });
  if (hiddenHeight === 0) return;
  const { width, height } = page.viewportSize()!;
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_FULL_HEIGHT) });
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await shrinkTextToFit(page);
  await page.screenshot({ path, scale: 'css' });
}

/** Captures `screenshots/<name>.<language>.<theme>.png` in both languages and both themes. */
export function defineScene(name: string, scene: Scene) {
  for (const [language, { locale, translation }] of Object.entries(LOCALES)) {
    test.describe(() => {
      test.use({ locale });

      test(`${name} ${language}`, async ({ page }) => {
        const t = await createInstance().init({
          lng: language,
          resources: { [language]: { translation } },
          interpolation: { escapeValue: false },
        });
        const { url, agentId = DEMO_AGENTS.chenJing.id } = { ...scene, ...(await scene.seedData?.()) };
        await emulateTextScale(page);
        await openApp(page, { url, agentId: agentId ?? undefined });
        await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible();
        await scene.prepareScreen?.(page, t, language);
        if (!scene.isLoading) await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
        await page.waitForTimeout(TRANSITION_DURATION_MS);
        await shrinkTextToFit(page);

        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(TRANSITION_DURATION_MS / 4);
          await page.screenshot({ path: `screenshots/${name}.${language}.${colorScheme}.png` });
        }
        await captureScrolledContent(page, `screenshots/${name}.${language}.full.png`);
        expect(await page.getByText(t('common.crashed')).count(), 'The crash screen is shown').toBe(0);
        expect(await findTextFaults(page)).toEqual([]);
      });
    });
  }
}
