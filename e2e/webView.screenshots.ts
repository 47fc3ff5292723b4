import { test } from './webViewFixtures';
import { WEB_VIEW_STATES } from './webViewStates';

const OUTPUT_DIRECTORY = 'screenshots/web';
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];
const PRINTED_STATES = ['journal', 'day'];

for (const [name, openState] of Object.entries(WEB_VIEW_STATES)) {
  test(`web view: ${name}`, async ({ page, account, accountWithoutAddOn }) => {
    await openState({ page, account, accountWithoutAddOn });
    await page.mouse.move(0, 0);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        const path = `${OUTPUT_DIRECTORY}/${name}-${colorScheme}-${viewport.width}.png`;
        await page.screenshot({ path, fullPage: true, animations: 'disabled', caret: 'initial' });
      }
    }
    if (PRINTED_STATES.includes(name)) {
      await page.pdf({ path: `${OUTPUT_DIRECTORY}/${name}-print.pdf` });
    }
  });
}
