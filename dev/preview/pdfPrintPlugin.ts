import type {IncomingMessage, ServerResponse} from 'node:http';
import {text as readText} from 'node:stream/consumers';

import {chromium, type Browser} from '@playwright/test';
import type {Plugin, PreviewServer, ViteDevServer} from 'vite';

import {getChromiumLaunchOptions} from '../Chromium';
import {PRINT_CONTENT_TYPE, PRINT_PATH, PRINT_TIMEOUT_MS} from './Services/BrowserPdfGenerator';

/** Answers a POST of HTML with the PDF that Chromium prints from it. */
export function createPdfPrintPlugin(): Plugin {
  return {name: 'pdf-print', configureServer: servePrinter, configurePreviewServer: servePrinter};
}

/** Like the phone's printer: A4, with the margins that the HTML sets. Runs no script and loads no URL. */
export async function printHtml(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({javaScriptEnabled: false, offline: true});
  try {
    await page.setContent(html, {timeout: PRINT_TIMEOUT_MS});
    return await page.pdf({preferCSSPageSize: true});
  } finally {
    await page.close();
  }
}

function servePrinter({middlewares, httpServer}: ViteDevServer | PreviewServer): void {
  let browserPromise: Promise<Browser> | null = null;

  async function launchBrowser(): Promise<Browser> {
    try {
      const browser = await chromium.launch(getChromiumLaunchOptions());
      browser.on('disconnected', () => (browserPromise = null));
      return browser;
    } catch (error) {
      browserPromise = null;
      throw error;
    }
  }

  async function handlePrintRequest(request: IncomingMessage, response: ServerResponse) {
    const html = await readText(request);
    browserPromise ??= launchBrowser();
    const pdf = await printHtml(await browserPromise, html);
    response.writeHead(200, {'content-type': 'application/pdf'}).end(pdf);
  }

  middlewares.use(PRINT_PATH, (request, response, next) => {
    // This content type needs a CORS preflight, so other sites cannot use the printer.
    if (request.method === 'POST' && request.headers['content-type'] === PRINT_CONTENT_TYPE) {
      handlePrintRequest(request, response).catch(next);
    } else {
      next();
    }
  });
  httpServer?.once('close', () => void browserPromise?.then(browser => browser.close()));
}
