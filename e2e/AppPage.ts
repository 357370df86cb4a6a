import type { ParseKeys } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';

import type { ScenarioName } from '../dev/preview/scenarios';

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

type Role = Parameters<Page['getByRole']>[0];

/** The first page load waits for Metro's cold build, and a scan runs slowly on a busy machine. */
const LOAD_TIMEOUT_MS = 600_000;
const ACTION_TIMEOUT_MS = 180_000;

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
    const { url, scenario = 'default', size = { width: 390, height: 844 }, scale = 1 } = options;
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
    await page.goto(`${url}/?scenario=${scenario}`, { timeout: LOAD_TIMEOUT_MS });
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

  findControl(key: ParseKeys, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name: this.translate(key), exact: true }).last();
  }

  /** Waits until the control is enabled, then presses it. */
  press(key: ParseKeys, role?: Role): Promise<void> {
    return this.findControl(key, role).click();
  }

  waitForText(key: ParseKeys): Promise<void> {
    return this.page.getByText(this.translate(key)).filter({ visible: true }).first().waitFor();
  }
}
