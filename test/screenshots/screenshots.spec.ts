import { copyFileSync } from 'node:fs';

import { test } from '@/test/e2e/fixtures';

import { DATA_TOURS } from './data-tours';
import { RULE_TOURS } from './rule-tours';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_MS = 900;
const HIDE_REFRESH_INDICATOR = '.__expo_fast_refresh { display: none !important }';

/** The screenshots that the README and the user guide show. */
const DOCUMENTATION_IMAGES: Record<string, string> = {
  'light/rules-list': 'docs/images/rules.png',
  'light/editor-fuzzy': 'docs/images/editor.png',
  'light/editor-when': 'docs/images/when.png',
  'dark/activity-no-match': 'docs/images/activity.png',
};

const VARIANTS = [
  { name: 'light', colorScheme: 'light', width: 390, fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', width: 390, fontScale: 1 },
  { name: 'large-text', colorScheme: 'light', width: 320, fontScale: 2 },
] as const;

/** Imitates Android's font scale, which a browser does not have. It runs in the app's iframe. */
function scaleFonts(fontScale: number) {
  const scaleElement = (element: HTMLElement) => {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    const isFixedSize =
      fontFamily.includes('material') || element.matches('[aria-hidden] > :only-child');
    const isScaled = element.style.getPropertyPriority('font-size') !== '';
    if (isFixedSize || isScaled || element.tagName === 'SPAN') return;
    // Titles and tab labels set `maxFontSizeMultiplier`.
    const isCapped = parseFloat(fontSize) >= 22 || element.closest('[role=tab]') !== null;
    const scale = isCapped ? Math.min(fontScale, 1.5) : fontScale;
    element.style.setProperty('font-size', `${parseFloat(fontSize) * scale}px`, 'important');
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  };
  if (window.parent === window || fontScale === 1) return;
  const observer = new MutationObserver(() =>
    document.querySelectorAll<HTMLElement>('[dir], input, textarea').forEach(scaleElement),
  );
  observer.observe(document, { childList: true, subtree: true });
}

for (const { name: variant, colorScheme, width, fontScale } of VARIANTS) {
  test.describe(variant, () => {
    test.use({ colorScheme, viewport: { width, height: 844 }, deviceScaleFactor: 2 });

    for (const [tourName, tour] of Object.entries({ ...RULE_TOURS, ...DATA_TOURS })) {
      test(tourName, async ({ preview, page }) => {
        await page.addInitScript(scaleFonts, fontScale);
        await preview.start(tour);
        await tour.visit(preview, async (stateName) => {
          await page.waitForTimeout(ANIMATION_MS);
          const name = `${variant}/${tourName}-${stateName}`;
          const path = `${OUTPUT_DIRECTORY}/${name}.png`;
          await page.getByTestId('phone').screenshot({ path, style: HIDE_REFRESH_INDICATOR });
          if (DOCUMENTATION_IMAGES[name]) copyFileSync(path, DOCUMENTATION_IMAGES[name]);
        });
      });
    }
  });
}
