import type { ParseKeys } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';

import { AR_CANVAS_ID, PAUSE_KEY } from '../dev/preview/controls';
import type { ScenarioName } from '../dev/preview/scenarios';

import type { SessionMode } from '~/core/session/types';
import { i18n } from '~/i18n/i18n';
import { FALLBACK_LANGUAGE, type Language } from '~/i18n/languages';

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface AppPageOptions {
  readonly url: string;
  readonly scenario?: ScenarioName;
  readonly size?: Size;
  readonly scale?: number;
}

type Point = readonly [x: number, y: number];
type Role = Parameters<Page['getByRole']>[0];

/** For Metro's cold build and for a whole walk, on a slow or busy machine. */
const LONG_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 180_000;
const LAYOUT_DELAY_MS = 200;
const DEFAULT_SIZE: Size = { width: 390, height: 844 };

/** One tab of the dev entry. It finds controls by role and by the key of their text. */
export class AppPage {
  /** Uncaught errors and console errors so far. */
  readonly errors: string[] = [];
  private language: Language = FALLBACK_LANGUAGE;

  private constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        this.errors.push(message.text());
      }
    });
  }

  static async open(browser: Browser, options: AppPageOptions): Promise<AppPage> {
    const { url, scenario = 'default', size = DEFAULT_SIZE, scale = 1 } = options;
    const page = await browser.newPage({
      viewport: size,
      deviceScaleFactor: scale,
      locale: FALLBACK_LANGUAGE,
      reducedMotion: 'reduce',
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    // Without Metro's sockets, an edit cannot reload the page in mid-run.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    const app = new AppPage(page);
    await page.goto(`${url}/?scenario=${scenario}`, { timeout: LONG_TIMEOUT_MS });
    return app;
  }

  /** Changes the system language, which the app follows at once. */
  async setLanguage(language: Language): Promise<void> {
    this.language = language;
    await this.page.evaluate((tag) => {
      Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
      window.dispatchEvent(new Event('languagechange'));
    }, language);
  }

  translate(key: ParseKeys, values: Record<string, string> = {}): string {
    return i18n.t(key, { lng: this.language, replace: values });
  }

  /** The topmost control with this name, alone or followed by a value, as in "Language, Deutsch". */
  findControl(key: ParseKeys, role: Role = 'button'): Locator {
    const name = this.translate(key);
    return this.page
      .getByRole(role, { name, exact: true })
      .or(this.page.getByRole(role, { name: `${name}, ` }))
      .last();
  }

  findSessionRow(mode: SessionMode): Locator {
    return this.page.getByRole('button', { name: this.translate(`mode.${mode}`) }).first();
  }

  /** Waits until the control is enabled, then presses it. */
  press(key: ParseKeys, role?: Role): Promise<void> {
    return this.findControl(key, role).click();
  }

  waitForText(key: ParseKeys): Promise<void> {
    return this.page.getByText(this.translate(key)).filter({ visible: true }).first().waitFor();
  }

  /** Positions are fractions of the window, from (0, 0) at its top left. */
  async drag(from: Point, to: Point): Promise<void> {
    const { mouse } = this.page;
    await mouse.move(...this.toPixels(from));
    await mouse.down();
    await mouse.move(...this.toPixels(to), { steps: 8 });
    await mouse.up();
  }

  async swipeLeft(row: Locator): Promise<void> {
    const { mouse } = this.page;
    await row.hover();
    const { x = 0, y = 0, height = 0 } = (await row.boundingBox()) ?? {};
    await mouse.down();
    await mouse.move(x, y + height / 2, { steps: 8 });
    await mouse.up();
  }

  tap(point: Point): Promise<void> {
    return this.page.mouse.click(...this.toPixels(point));
  }

  async scrollToEnd(): Promise<void> {
    await this.page.mouse.move(...this.toPixels([0.5, 0.6]));
    await this.page.mouse.wheel(0, 10_000);
  }

  /** Sends the app to the background and back. A headless tab is never hidden by itself. */
  async switchAppAndReturn(): Promise<void> {
    for (const state of ['hidden', 'visible']) {
      await this.page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, state);
    }
  }

  togglePause(): Promise<void> {
    return this.page.keyboard.press(PAUSE_KEY);
  }

  waitForWalkEnd(): Promise<void> {
    return this.page
      .locator(`#${AR_CANVAS_ID}[data-walking=false]`)
      .waitFor({ state: 'attached', timeout: LONG_TIMEOUT_MS });
  }

  /** Waits for fonts, layout and the AR view to catch up with the last change. */
  async waitUntilDrawn(): Promise<void> {
    await this.page.waitForTimeout(LAYOUT_DELAY_MS);
    await this.page.evaluate(() =>
      document.fonts.ready.then(() => new Promise(requestAnimationFrame))
    );
    await this.page.locator(`#${AR_CANVAS_ID}[data-current=false]`).waitFor({ state: 'detached' });
  }

  private toPixels([x, y]: Point): [number, number] {
    const { width, height } = this.page.viewportSize() ?? DEFAULT_SIZE;
    return [x * width, y * height];
  }
}
