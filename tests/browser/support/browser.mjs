// Serves dist/ from a subfolder of a local server, and opens it in Chromium.
import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import { preview } from 'vite';

const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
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
      page.on('request', request => problems.push(`Requested ${request.url()}`));
      await context.setOffline(true);
    }
    return { page, problems, ...driver(page), close: () => context.close() };
  }

  return { open, close: () => Promise.all([browser.close(), server.close()]) };
}

const exactly = text => new RegExp(`^${text.replace(/[^\w ]/g, '[$&]')}$`);

function driver(page) {
  // Screens lower in the stack stay in the page, hidden.
  const find = id => page.getByTestId(id).filter({ visible: true });
  const tap = async (...ids) => {
    for (const id of ids) {
      await find(id).first().tap();
    }
  };
  async function saveAs(name) {
    await tap('save');
    await find('save-name').fill(name);
    await tap('save-confirm');
    await find('toast').waitFor();
  }
  return {
    find,
    tap,
    saveAs,
    text: id => find(id).first().innerText(),
    /** Waits until the test id's text is `expected`, a whole string or a pattern. */
    shows: (id, expected) =>
      find(id)
        .filter({ hasText: typeof expected === 'string' ? exactly(expected) : expected })
        .first()
        .waitFor(),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
    /** Turns the wheel over the middle of the screen until a virtualised list renders `row`. */
    async scrollTo(row) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height / 2);
      for (let turn = 0; turn < 300 && (await row.count()) === 0; turn++) {
        await page.mouse.wheel(0, 600);
        await page.waitForTimeout(60);
      }
      await row.waitFor();
    },
    async fill(fields) {
      for (const [id, text] of Object.entries(fields)) {
        await find(`field-${id}`).fill(text);
      }
    },
    async choose(choices) {
      for (const [id, value] of Object.entries(choices)) {
        if ((await find(`picker-${id}`).count()) > 0) {
          await tap(`picker-${id}`);
          await find('picker-search').fill(value.replace(/^([a-z]+)-(\w+).*/, '$1 $2'));
        }
        await tap(`choice-${id}-${value}`);
      }
    },
  };
}
