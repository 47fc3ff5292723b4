import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { setFontScale } from './fontScale';

const VARIANTS = [
  { name: '390', width: 390, height: 844, fontScale: 1 },
  { name: '320', width: 320, height: 568, fontScale: 1 },
  { name: '320-large-text', width: 320, height: 844, fontScale: 2 },
  { name: 'tablet', width: 820, height: 1180, fontScale: 1 },
];
const ANIMATION_DURATION_MS = 300;

/** Lists the serious and critical axe-core findings of the current page. */
export async function listAccessibilityFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/**
 * Saves the current screen as `screenshots/<variant>-<theme>/<name>.png` in both themes, and checks
 * it with axe-core. `SCREENSHOT_VARIANTS=390,tablet` limits the variants.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
  const variants = VARIANTS.filter((variant) => selectedNames?.includes(variant.name) ?? true);
  const initialViewport = page.viewportSize();

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    for (const { name: variantName, width, height, fontScale } of variants) {
      await page.setViewportSize({ width, height });
      await setFontScale(page, fontScale);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${variantName}-${colorScheme}/${name}.png` });
    }
    await setFontScale(page, 1);
    if (initialViewport) await page.setViewportSize(initialViewport);
    expect.soft(await listAccessibilityFindings(page), `${name}, ${colorScheme}`).toEqual([]);
  }
}
