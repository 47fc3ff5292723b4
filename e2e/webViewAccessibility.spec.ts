import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test } from './webViewFixtures';
import { WEB_VIEW_STATES } from './webViewStates';

const NARROW_VIEWPORT = { width: 320, height: 568 };

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

test.use({ viewport: NARROW_VIEWPORT, reducedMotion: 'reduce' });

for (const [name, openState] of Object.entries(WEB_VIEW_STATES)) {
  test(`${name} is accessible at 320 px in both themes`, async ({
    page,
    account,
    accountWithoutAddOn,
  }) => {
    await openState({ page, account, accountWithoutAddOn });

    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', NARROW_VIEWPORT.width);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      expect(await listSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}
