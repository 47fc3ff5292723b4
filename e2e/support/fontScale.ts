import type { Page } from '@playwright/test';

/**
 * Emulates the phone's text size setting, which react-native-web ignores. As on a phone, each text
 * scales up to its own `maxFontSizeMultiplier`, read here from the element's React props.
 */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    interface Fiber {
      return: Fiber | null;
      memoizedProps: { maxFontSizeMultiplier?: number } | null;
    }
    const texts = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input'),
    ];
    for (const element of texts.filter((text) => text.dataset.unscaledStyle !== undefined)) {
      Object.assign(element.style, JSON.parse(element.dataset.unscaledStyle ?? '{}'));
      delete element.dataset.unscaledStyle;
    }
    if (scale === 1) return;

    // Children first, so that a nested text is measured before its parent has grown.
    for (const element of texts.reverse()) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$')) ?? '';
      let fiber: Fiber | null = Reflect.get(element, fiberKey);
      let maxScale: number | undefined;
      for (let depth = 0; fiber && depth < 12; depth += 1, fiber = fiber.return) {
        maxScale ??= fiber.memoizedProps?.maxFontSizeMultiplier;
      }
      const factor = Math.min(scale, maxScale ?? 1);
      const { fontSize, lineHeight } = element.style;
      const computed = getComputedStyle(element);
      element.dataset.unscaledStyle = JSON.stringify({ fontSize, lineHeight });
      Object.assign(element.style, {
        fontSize: `${parseFloat(computed.fontSize) * factor}px`,
        lineHeight: `${parseFloat(computed.lineHeight) * factor}px`,
      });
    }
  }, fontScale);
}
