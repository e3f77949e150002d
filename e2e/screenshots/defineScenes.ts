import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test, type AppDriver } from '../AppDriver';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

interface Scene {
  name: string;
  /** A main scene is also captured in every layout variant, so it must use `app.texts`. */
  isMain?: boolean;
  /** Goes from Home to the state, and waits until the state is shown. */
  arrange(app: AppDriver): Promise<unknown>;
}

const THEME_VARIANTS = { light: { colorScheme: 'light' }, dark: { colorScheme: 'dark' } } as const;
const LAYOUT_VARIANTS = {
  small: { viewport: { width: 320, height: 568 } },
  german: { locale: 'de-DE' },
  'large-text': {},
  keyboard: { viewport: { width: 390, height: 844 - 302 } },
  tablet: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
};

const MIN_TARGET_SIZE = 44;
/** Covers the longest animation, and the reads of the visible glosses. */
const RENDER_DELAY_MS = 600;

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}

function findSmallTargets(page: Page) {
  return page
    .locator(
      '[role=button], [role=tab], [role=radio], [role=checkbox], [role=link], input[type=text], textarea',
    )
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE,
    );
}

function defineVariant(variant: string, scenes: Scene[]) {
  for (const { name, arrange } of scenes) {
    test(name, async ({ app, page }) => {
      if (variant === 'large-text') {
        await page.evaluate(() => localStorage.setItem('controls.textScale', '2'));
        await app.launchApp();
      }
      await arrange(app);
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });

      if (variant in THEME_VARIANTS) {
        expect.soft(await findSmallTargets(page)).toEqual([]);
        expect(await findAxeViolations(page)).toEqual([]);
      }
    });
  }
}

/** Captures each scene in both themes, and checks its accessibility and its touch targets. */
export function defineScenes(scenes: Scene[]) {
  for (const [variant, options] of Object.entries({ ...THEME_VARIANTS, ...LAYOUT_VARIANTS })) {
    test.describe(variant, () => {
      test.use(options);
      defineVariant(
        variant,
        variant in THEME_VARIANTS ? scenes : scenes.filter(({ isMain }) => isMain),
      );
    });
  }
}
