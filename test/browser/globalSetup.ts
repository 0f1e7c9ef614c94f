import {startPreviewServer} from '../driver/previewServer';

/** Serves the optimised build, unless APP_URL names a running server. */
export default async function setUpServer() {
  if (!process.env.APP_URL) {
    const {url, stopServer} = await startPreviewServer();
    process.env.APP_URL = url;
    globalThis.stopServer = stopServer;
  }
}
