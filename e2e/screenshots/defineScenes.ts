import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test, type AppDriver } from '../AppDriver';
import { OUTPUT_DIRECTORY } from './outputDirectory';

interface Scene {
  name: string;
  /** A main scene is also captured in every layout variant, so it must use `app.texts`. */
  isMain?: boolean;
  /** Goes from Home to the state, and waits until the state is shown. */
  arrange(app: AppDriver): Promise<unknown>;
}

const KEYBOARD_HEIGHT = 302;
const VIEWPORTS = {
  small: { width: 320, height: 568 },
  keyboard: { width: 390, height: 844 - KEYBOARD_HEIGHT },
  tablet: { width: 820, height: 1180 },
};

const MIN_TARGET_SIZE = 44;
/** Longer than any animation or debounce that precedes a request. */
const IDLE_DURATION_MS = 600;

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('#system-bars')
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .setLegacyMode()
    .analyze();
  const clippedLabels = await findClippedLabels(page);
  // axe compares a label with only the text that is on the screen, which omits the middle of a clipped row.
  const isClippedRow = (id: string, html: string) =>
    id === 'label-content-name-mismatch' &&
    clippedLabels.some((label) => html.includes(`"${label}"`));

  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ html }) => !isClippedRow(id, html))
      .map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}

/** Returns the labels of the buttons that the bottom of the window cuts through. */
function findClippedLabels(page: Page) {
  return page.locator('button[aria-label]').evaluateAll((buttons) =>
    buttons
      .filter((button) => {
        const { top, bottom } = button.getBoundingClientRect();
        return top < innerHeight && bottom > innerHeight;
      })
      .map((button) => button.ariaLabel),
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

async function waitUntilIdle(page: Page) {
  let isBusy = true;
  while (isBusy) {
    isBusy = await page.waitForEvent('requestfinished', { timeout: IDLE_DURATION_MS }).then(
      () => true,
      () => false,
    );
  }
}

async function saveScreenshot(page: Page, variant: string, name: string) {
  await waitUntilIdle(page);
  // A no-break space holds the line of a gloss that is still being read.
  await page.waitForFunction(() => !document.body.innerHTML.includes('>&nbsp;<'));
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
}

function defineScene({ name, isMain, arrange }: Scene) {
  test(`${name} in both themes`, async ({ app, page }) => {
    await arrange(app);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, colorScheme, name);
      expect.soft(await findAxeViolations(page)).toEqual([]);
    }
    expect.soft(await findSmallTargets(page)).toEqual([]);

    for (const [variant, viewport] of Object.entries(isMain ? VIEWPORTS : {})) {
      await page.emulateMedia({ colorScheme: 'light' });
      await page.setViewportSize(viewport);
      await saveScreenshot(page, variant, name);
    }
  });
}

function defineTextVariants({ name, arrange }: Scene) {
  test(`${name} with large text`, async ({ app, page }) => {
    await page.evaluate(() => localStorage.setItem('controls.textScale', '2'));
    await app.launchApp();
    await arrange(app);
    await saveScreenshot(page, 'large-text', name);
  });

  test.describe(() => {
    test.use({ locale: 'de-DE' });
    test(`${name} in German`, async ({ app, page }) => {
      await arrange(app);
      await saveScreenshot(page, 'german', name);
    });
  });
}

/** Captures each scene in both themes, and checks its accessibility and its touch targets. */
export function defineScenes(scenes: Scene[]) {
  scenes.forEach(defineScene);
  scenes.filter(({ isMain }) => isMain).forEach(defineTextVariants);
}
