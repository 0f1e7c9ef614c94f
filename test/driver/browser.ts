import {accessSync, constants} from 'node:fs';
import path from 'node:path';
import {chromium, type Browser, type Page} from 'playwright-core';

export const VIEWPORTS = {
  tablet: {width: 1180, height: 820},
  phone: {width: 844, height: 390},
  smallPhone: {width: 667, height: 375},
  smallestPhone: {width: 568, height: 320},
  portraitTablet: {width: 820, height: 1180},
  smallPortraitTablet: {width: 600, height: 960},
};

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(isExecutable);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set.');
  }
  return executablePath;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}

export interface AppOptions {
  /** Defaults to the APP_URL environment variable. */
  baseUrl?: string;
  viewport?: {width: number; height: number};
  language?: 'el' | 'en';
  seed?: number;
  /** The name of a sample save. Without one the app starts as a fresh install. */
  save?: string;
  /** Overrides the settings of a sample save. */
  settings?: Record<string, unknown>;
  /** The system's reduce-motion preference. */
  hasReducedMotion?: boolean;
  /** Runs before the app loads. */
  preparePage?(page: Page): Promise<unknown> | void;
}

const errorsByPage = new WeakMap<Page, string[]>();

/** Lists the uncaught exceptions and console errors of a page opened by openApp. */
export function listPageErrors(page: Page): string[] {
  return errorsByPage.get(page) ?? [];
}

/** Opens the app on a touch device with empty storage. Closing the page closes its context. */
export async function openApp(
  browser: Browser,
  options: AppOptions = {},
): Promise<Page> {
  const {
    baseUrl = process.env.APP_URL,
    viewport = VIEWPORTS.tablet,
    language = 'el',
    seed = 1,
  } = options;
  const page = await browser.newPage({
    viewport,
    hasTouch: true,
    reducedMotion: options.hasReducedMotion ? 'reduce' : 'no-preference',
  });

  const errors: string[] = [];
  errorsByPage.set(page, errors);
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });

  const parameters = new URLSearchParams({lang: language, seed: String(seed)});
  if (options.save) {
    parameters.set('save', options.save);
    parameters.set('settings', JSON.stringify(options.settings ?? {}));
  }
  await options.preparePage?.(page);
  await page.goto(`${baseUrl}?${parameters}`);
  // With an entry to go back to, Chromium can take a sideways drag for its Back gesture.
  const session = await page.context().newCDPSession(page);
  await session.send('Page.resetNavigationHistory');
  return page;
}
