import { createI18n } from '@/i18n/createI18n';

import { expect, test } from './support/fixtures';
import { openScreenState, SCREEN_STATES } from './support/screenStates';

for (const state of SCREEN_STATES) {
  test(`${state.name} has no serious axe violation`, async ({ page }) => {
    await openScreenState(page, state, createI18n('en').t);
    await page.addScriptTag({ path: require.resolve('axe-core') });

    const { violations } = await page.evaluate(() => window.axe.run('#root'));

    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    expect(seriousViolations).toEqual([]);
  });
}
