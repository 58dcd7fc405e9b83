// Serves dist/ from a subfolder of a local server, and opens it in Chromium.
import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import { preview } from 'vite';
import { driver } from './driver.mjs';

const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  narrowSideways: { width: 568, height: 320 },
  sideways: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};

export async function launch(site) {
  const server = await preview({
    ...site,
    base: '/some/folder/',
    preview: { host: '127.0.0.1', port: 0 },
    logLevel: 'silent',
  });
  const [url] = server.resolvedUrls.local;
  const browser = await chromium.launch({
    executablePath:
      process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: ['--disable-gpu', '--disable-quic'],
  });

  /** A fresh install. `problems` collects page errors, and requests made after the app has loaded. */
  async function open({
    size = 'phone',
    offline = true,
    waitFor = 'tile-cutting',
    ...options
  } = {}) {
    const context = await browser.newContext({
      viewport: SIZES[size],
      locale: 'en-US',
      hasTouch: true,
      permissions: ['clipboard-read', 'clipboard-write'],
      ...options,
    });
    context.setDefaultTimeout(15000);
    const page = await context.newPage();
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => message.type() === 'error' && problems.push(message.text()));
    await page.goto(url);
    await page.getByTestId(waitFor).waitFor();
    if (offline) {
      await page.waitForLoadState('networkidle');
      page.on('request', request => problems.push(`Requested ${request.url()}`));
      await context.setOffline(true);
    }
    return { page, problems, ...driver(page), close: () => context.close() };
  }

  const stopServer = () => server.close();
  return { url, open, stopServer, close: () => Promise.all([browser.close(), stopServer()]) };
}
