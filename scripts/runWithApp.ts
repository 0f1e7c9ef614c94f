import {launchBrowser, openApp} from '../test/driver/browser';
import {startPreviewServer} from '../test/driver/previewServer';
import type {OpenApp} from '../test/driver/screenTour';

/** Runs `task` against the optimised build, or against the server that APP_URL names. */
export async function runWithApp(task: (open: OpenApp) => Promise<void>) {
  const server = process.env.APP_URL ? null : await startPreviewServer();
  const browser = await launchBrowser();
  try {
    await task(options => openApp(browser, {baseUrl: server?.url, ...options}));
  } finally {
    await browser.close();
    server?.stopServer();
  }
}
