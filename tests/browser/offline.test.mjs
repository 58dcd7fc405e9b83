// The installed app: starting with no server, updates, two windows and the browser's Back.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { test } from 'node:test';
import { launch } from './support/browser.mjs';
import { writeDatabase } from './support/database.mjs';
import { driver } from './support/driver.mjs';
import { appTest } from './support/suite.mjs';

const { stored, shown } = JSON.parse(
  readFileSync('tests/fixtures/storage-v1-defaults.json', 'utf8'),
);

/** Makes the files in `folder` those of a later release, which has a mark on its page. */
function publishUpdate(folder) {
  const change = (file, from, to) =>
    writeFileSync(`${folder}/${file}`, readFileSync(`${folder}/${file}`, 'utf8').replace(from, to));
  change('index.html', '<body', '<body data-release="next"');
  change('sw.js', /(url:"index\.html",revision:")/, '$1next');
}

test('jobs from 0.1 are whole after an update and a start with no network', async context => {
  const folder = mkdtempSync(`${tmpdir()}/lathe-`);
  cpSync('dist', folder, { recursive: true });
  const browser = await launch({ configFile: false, root: folder, build: { outDir: folder } });
  context.after(() => browser.close().then(() => rmSync(folder, { recursive: true })));
  const app = await browser.open({ size: 'small', offline: false });
  const { page } = app;
  await page.evaluate(() => navigator.serviceWorker.ready);
  await writeDatabase(page, stored);
  await page.reload();

  await app.tap('tile-acrossCorners');
  await app.fill({ acrossFlats: '2' });
  publishUpdate(folder);
  await page.evaluate(async () => {
    const taken = new Promise(resolve =>
      navigator.serviceWorker.addEventListener('controllerchange', resolve),
    );
    await (await navigator.serviceWorker.ready).update();
    await taken;
  });
  await app.keys('7');
  await page.waitForTimeout(500);

  await browser.stopServer();
  await page.context().setOffline(true);
  await page.reload();
  assert.equal(await page.locator('body').getAttribute('data-release'), 'next');
  await app.tap('tile-acrossCorners');
  assert.equal(await app.typed('acrossFlats'), '27');
  for (const [name, id] of [
    ['14 thread', 'g76'],
    ['25 templates', 'g71'],
  ]) {
    await app.tap('tab-saved');
    await app.find('saved-search').fill(name);
    await app.find('saved-row').filter({ hasText: name }).tap();
    const moves = text => text.split('\n').filter(line => /[XZS]-?\d/.test(line));
    assert.deepEqual(moves(await app.text(`program-${id}`)), moves(shown[name].programs[id]));
  }
  assert.equal(
    await page.evaluate(() => [...document.fonts].filter(font => font.status === 'loaded').length),
    3,
  );
  assert.deepEqual(app.problems, []);
});

appTest('the page has what a browser needs to install it', { offline: false }, async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  const { url, errors, data } = await devTools.send('Page.getAppManifest');
  const { icons, start_url: start, display } = JSON.parse(data);
  assert.deepEqual([errors, new URL(start, url).href, display], [[], page.url(), 'standalone']);
  for (const { src } of icons) {
    assert.equal(
      (await page.request.get(new URL(src, url).href)).headers()['content-type'],
      'image/png',
    );
  }
});

appTest(
  'two windows that save at once lose nothing, and each shows the other’s',
  { offline: false },
  async app => {
    const second = await app.page.context().newPage();
    await second.goto(app.page.url());
    const windows = [app, driver(second)];
    for (const [index, each] of windows.entries()) {
      await each.tap('tile-acrossCorners');
      await each.fill({ acrossFlats: String(20 + index) });
    }
    for (let round = 0; round < 3; round++) {
      for (const each of windows) {
        await each.tap('save');
        await each.find('save-name').waitFor();
      }
      const at = Date.now() + 600;
      await Promise.all(
        windows.map(each =>
          each
            .find('save-confirm')
            .evaluate(
              (button, time) =>
                new Promise(done => setTimeout(() => done(button.click()), time - Date.now())),
              at,
            ),
        ),
      );
    }
    for (const each of windows) {
      await each.tap('tab-saved');
      await each.find('saved-row').nth(5).waitFor();
    }
  },
);

appTest('Back closes a dialog, then the screen, and then leaves', { size: 'small' }, async app => {
  const { page } = app;
  const back = async nowShown => {
    await page.waitForTimeout(100);
    await page.evaluate(() => history.back());
    await app.find(nowShown).waitFor();
  };
  await app.tap('tile-cutting', 'picker-material', 'picker-close', 'picker-material');
  await back('field-vc');
  await app.find('picker-search').waitFor({ state: 'detached' });
  await app.tap('tab-history', 'tab-settings', 'open-materials');
  await back('open-materials');
  await back('field-vc');
  await back('tile-cutting');
  await app.tap('tile-arc', 'back');
  await page.waitForTimeout(200);
  await page.goBack();
  assert.equal(page.url(), 'about:blank');
});
