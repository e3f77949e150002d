import { expect, test as base, type Locator, type Page } from '@playwright/test';

import type { Controls } from '../apps/mobile/dev/preview/controls';
import { de } from '../apps/mobile/src/i18n/locales/de';
import { en } from '../apps/mobile/src/i18n/locales/en';

/** LokiJS writes to IndexedDB on a timer, where the phone's SQLite commits at once. */
const DATABASE_FLUSH_MS = 1000;

type Role = Parameters<Page['getByRole']>[0];

/** Operates the preview as a player does, by role and label. */
export class AppDriver {
  constructor(
    readonly page: Page,
    /** The interface's texts in the browser's language. */
    readonly texts = en,
  ) {}

  async launchApp() {
    await this.page.goto('/app.html?insets');
    await this.getControl(this.texts.settings.title).waitFor();
  }

  async restartApp() {
    await this.page.waitForTimeout(DATABASE_FLUSH_MS);
    await this.launchApp();
  }

  /** Changes the stand-ins, as the preview's panel does. */
  async setControls(controls: Partial<Controls>) {
    await this.page.evaluate((entries) => {
      entries.forEach(([name, value]) => localStorage.setItem(`controls.${name}`, value));
      window.dispatchEvent(new StorageEvent('storage'));
    }, Object.entries(controls));
  }

  /** Blocks the server too. Bundled files stay readable, as they do on a phone. */
  async setOffline(isOffline: boolean) {
    await (isOffline
      ? this.page.route('/api/**', (route) => route.abort())
      : this.page.unroute('/api/**'));
    await this.setControls({ network: isOffline ? 'offline' : 'online' });
  }

  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Returns the rendered rows of a result list. A label starts with the word; its last number is the score. */
  getResultRows() {
    return this.getControl(/^\p{Lu}{2,}, .*\d+ /u);
  }

  async getResults() {
    await expect(this.getResultRows().first()).toBeVisible();
    const rows = await this.getResultRows().evaluateAll((elements) =>
      elements.map((element) => ({
        label: element.ariaLabel ?? '',
        top: element.getBoundingClientRect().top,
      })),
    );
    // The list recycles rows, so their order in the document is not their order on the screen.
    return rows
      .sort((first, second) => first.top - second.top)
      .map(({ label }) => ({
        word: label.split(',')[0],
        score: Number(label.match(/\d+/g)?.at(-1)),
      }));
  }

  async tapControl(name: string | RegExp, role: Role = 'button') {
    await this.getControl(name, role).click();
  }

  async enterText(label: string | RegExp, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async openTool(tool: keyof typeof en.tools) {
    const title = tool === 'wordFinder' ? this.texts.home.heroTitle : this.texts.tools[tool].name;
    await this.tapControl(new RegExp(`^${title}`));
  }

  async openDictionaryPicker() {
    await this.tapControl(new RegExp(`^${this.texts.dictionary.chipLabel.split('{{')[0]}`));
  }

  /** Approximates a phone, so that a computation lasts long enough to observe. */
  async slowDownCpu() {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  }

  async selectDictionary(
    languageName: string,
    title: string | RegExp = this.texts.dictionary.variants.tournament,
  ) {
    await this.openDictionaryPicker();
    await this.getControl(languageName, 'group')
      .getByRole('radio', { name: title })
      .first()
      .click();
  }

  async chooseFile(
    buttonName: string | RegExp,
    file: string | { name: string; mimeType: string; buffer: Buffer },
  ) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapControl(buttonName);
    await (await fileChooser).setFiles(file);
  }

  async swipeLeft(row: Locator) {
    await row.hover({ position: { x: 200, y: 20 } });
    const { x, y } = (await row.boundingBox()) ?? { x: 0, y: 0 };
    await this.page.mouse.down();
    await this.page.mouse.move(x + 40, y + 20, { steps: 12 });
    await this.page.mouse.up();
  }
}

/** Provides `app`: a fresh install, opened at Home. */
export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const app = new AppDriver(page, locale === 'de-DE' ? de : en);
    await app.launchApp();
    await runTest(app);
    expect(pageErrors).toEqual([]);
  },
});
