import type {Browser, Page} from 'playwright-core';
import {
  launchBrowser,
  listPageErrors,
  openApp,
  type AppOptions,
} from '../driver/browser';

/** Returns a function that opens the app. A console error or an exception fails the test. */
export function setUpBrowser() {
  let browser: Browser;
  const pages: Page[] = [];

  beforeAll(async () => {
    browser = await launchBrowser();
  });

  afterEach(async () => {
    const errors = pages.flatMap(listPageErrors);
    await Promise.all(pages.splice(0).map(page => page.close()));
    expect(errors).toEqual([]);
  });

  afterAll(() => browser.close());

  return async (options?: AppOptions) => {
    const page = await openApp(browser, options);
    pages.push(page);
    return page;
  };
}
