import type { Page } from '@playwright/test';

import { createI18n } from '@/i18n/createI18n';

import { test } from './support/fixtures';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

const OUTPUT_DIRECTORY = 'build/screenshots';
const MAX_HEIGHT = 2400;

/** Covers every pair of theme, language and width, and enlarged text in both languages. */
const VARIANTS = [
  { colorScheme: 'dark', language: 'en', width: 390, fontScale: 1 },
  { colorScheme: 'light', language: 'de', width: 390, fontScale: 1 },
  { colorScheme: 'light', language: 'en', width: 320, fontScale: 1 },
  { colorScheme: 'dark', language: 'de', width: 320, fontScale: 1 },
  { colorScheme: 'light', language: 'en', width: 390, fontScale: 2 },
  { colorScheme: 'dark', language: 'de', width: 320, fontScale: 2 },
] as const;

/** Grows the viewport by the hidden part of the tallest scroll view, to show all of it. */
async function expandViewport(page: Page, width: number, height: number) {
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...Array.from(document.querySelectorAll('#root div'))
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  if (hiddenHeight === 0 || (await page.getByRole('dialog').count()) > 0) return;
  await page.setViewportSize({ width, height: Math.min(MAX_HEIGHT, height + hiddenHeight) });
  await page.waitForTimeout(400);
}

for (const { colorScheme, language, width, fontScale } of VARIANTS) {
  const variantName = `${colorScheme}-${language}-${width}-x${fontScale}`;
  const height = width === 320 ? 640 : 844;

  test.describe(variantName, () => {
    test.use({
      colorScheme,
      locale: language === 'de' ? 'de-DE' : 'en-GB',
      viewport: { width, height },
      deviceScaleFactor: 2,
    });

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        await openScreenState(page, state, createI18n(language).t, fontScale);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variantName}/${state.name}.png` });
        await expandViewport(page, width, height);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${variantName}/full/${state.name}.png`,
        });
      });
    }
  });
}
