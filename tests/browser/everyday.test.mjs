// What only a real page can show: reloads, focus, scrolling, double taps and the clipboard.
import assert from 'node:assert/strict';
import { appTest } from './support/suite.mjs';

const SMALL = { size: 'small' };

appTest(
  'everything survives a reload, and a repeat job is two taps',
  { ...SMALL, offline: false },
  async app => {
    await app.tap(
      'tab-settings',
      'choice-control-fanucB',
      'confirm',
      'open-materials',
      'material-add',
    );
    await app.find('material-name').fill('合金 "A"');
    await app.fill({ densityGcm3: '8' });
    await app.tap('material-save', 'tab-calculators', 'tile-cutting', 'pin');
    await app.fill({ maxRpm: '3000', vc: '200', diameter: '50' });
    await app.saveAs('Shaft 🔧');
    await app.tap('copy-all', 'tab-saved', 'saved-menu', 'saved-rename', 'save-confirm');
    await app.shows('toast', 'Renamed');
    await app.page.reload();

    await app.tap('favorite-cutting');
    await app.keys('40');
    await app.tap('copy-all');
    await app.shows('toast', 'Copied all');
    assert.match(await app.clipboard(), /n: 1592 rpm[^]*G92 S3000/);
    await app.tap('tab-saved');
    await app.shows('saved-row', /^Shaft 🔧n 1273 rpm/);
    await app.tap('tab-history');
    await app.shows('history-row', /n 1273 rpm/);
    await app.tap('tab-settings', 'open-materials');
    await app.shows('material-row', /^合金 "A"/);
  },
);

appTest('a shaft, from its drawing to a copied G71', SMALL, async app => {
  await app.tap('tile-templates', 'choice-profile-points');
  await app.fill({ startX: '52', startZ: '2' });
  await app.points([
    { x: '20', z: '0', c: '1.5' },
    { z: '-25', r: '1' },
    { x: '30' },
    { z: '-40', angle: '2°51′45″' },
  ]);
  await app.fill({
    noseRadius: '0.8',
    depth: '2',
    retract: '1/2',
    allowanceX: '0.4',
    allowanceZ: '0.1',
    feed: '0.25',
  });
  await app.tap('copy-code');
  await app.shows('toast', 'Program copied');
  assert.match(
    await app.clipboard(),
    /^\(REFERENCE[^]*N10 G00 X16\.063\n[^]*G01 X29\.922\n[^]*G70 P10 Q20$/,
  );
});

appTest('at a desk, typing, Tab, Enter and paste work as usual', { hasTouch: false }, async app => {
  const { keyboard } = app.page;
  const texts = () =>
    Promise.all(['diameter', 'shoulderDiameter', 'faceZ', 'radius'].map(app.typed));
  await app.find('tile-arc').click();
  await app.find('field-diameter').waitFor();
  await keyboard.type('30\n40');
  await keyboard.press('Tab');
  await keyboard.type('-20');
  await keyboard.press('Tab');
  await app.page.evaluate(() => navigator.clipboard.writeText('R3'));
  await keyboard.press('ControlOrMeta+v');
  assert.deepEqual(await texts(), ['30', '40', '-20', 'R3']);
  await keyboard.press('Shift+Tab');
  await keyboard.type('-5');
  await app.find('field-diameter').click();
  await keyboard.type('2');
  await app.find('key-8').click();
  await keyboard.type('.5');
  assert.deepEqual(await texts(), ['28.5', '40', '-5', 'R3']);
});

appTest('after a pick, a keyboard types into the field that the keypad is on', {}, async app => {
  await app.tap('tile-cutting');
  await app.choose({ material: 'steel-1045' });
  await app.page.waitForTimeout(100);
  await app.page.keyboard.type('50');
  assert.equal(await app.typed('diameter'), '50');
});

/** The page's clock stands still, so that a busy machine cannot pull the two taps apart. */
async function doubleTap({ page, find }, id) {
  await page.getByTestId('tap-shield').first().waitFor({ state: 'detached' });
  const { x, y, width, height } = await find(id).first().boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  for (const gap of [120, 400]) {
    await page.touchscreen.tap(x + 0.75 * width, y + height / 2);
    await page.clock.runFor(gap);
  }
  await page.clock.resume();
}

appTest('a double tap does not reach what its first half brought up', {}, async app => {
  await app.page.clock.install();
  await app.page.waitForTimeout(1000);
  await doubleTap(app, 'tile-cutting');
  await doubleTap(app, 'key-2');
  await app.tap('key-next', 'key-5');
  assert.deepEqual([await app.typed('vc'), await app.typed('diameter')], ['22', '5']);
  await app.saveAs('Keep me');
  await app.tap('tab-saved', 'saved-menu');
  await doubleTap(app, 'saved-delete');
  await app.tap('cancel');
  await app.shows('saved-row', /^Keep me/);
});

for (const size of ['small', 'narrowSideways', 'tablet']) {
  appTest(
    `the active field and its message stay in view, and nothing moves: ${size}`,
    { size },
    async app => {
      await app.tap('tile-arc');
      const places = () =>
        Promise.all(
          ['field-radius', 'field-diameter', 'key-1', 'copy-all'].map(id =>
            app.find(id).boundingBox(),
          ),
        );
      for (const digits of ['30', '40', '-20']) {
        await app.keys(digits);
        await app.tap('key-next');
      }
      await app.page.waitForTimeout(200);
      const before = await places();
      await app.keys('3');
      await app.shows('result-endX', '36.000 mm');
      assert.deepEqual(await places(), before);
      await app.keys('0');
      await app.shows('error-radius', /taller than the shoulder/);
      assert.deepEqual(await places(), before);
      const [field, message, pane] = [
        before[0],
        await app.find('error-radius').boundingBox(),
        await app.find(size === 'tablet' ? 'inputs' : 'results').boundingBox(),
      ];
      assert.ok(field.y >= pane.y && field.y + field.height <= pane.y + pane.height);
      assert.ok(message.y + message.height <= app.page.viewportSize().height);
    },
  );
}

appTest('a tap on the readout brings up the results, as they now are', SMALL, async app => {
  await app.tap('tile-cutting');
  await app.fill({ fr: '0.2', vc: '200', diameter: '50' });
  await app.tap('readout');
  assert.deepEqual(
    [await app.has('keypad'), await app.text('result-vf')],
    [false, '254.648 mm/min'],
  );
  assert.ok((await app.find('line-vf').boundingBox()).y < 400);
});

appTest('a long press copies one line', SMALL, async app => {
  await app.tap('tile-acrossCorners');
  await app.keys('24');
  await app.tap('readout');
  await app.find('result-acrossCorners').click({ delay: 800 });
  await app.shows('toast', 'Line copied');
  assert.equal(await app.clipboard(), 'Across corners: 27.713 mm');
});

appTest(
  'a clipboard that the browser refuses says Copy failed',
  { ...SMALL, permissions: [] },
  async app => {
    await app.tap('tile-acrossCorners');
    await app.keys('24');
    await app.tap('copy-all');
    await app.shows('toast', 'Copy failed');
  },
);

appTest('a picker scrolls to its end, and Escape closes it', SMALL, async app => {
  await app.tap('tile-cutting', 'picker-material');
  await app.scrollTo(app.find('choice-material-pmma'));
  await app.page.keyboard.press('Escape');
  await app.find('picker-search').waitFor({ state: 'detached' });
});

appTest('the last of 360 holes can be scrolled to', SMALL, async app => {
  await app.tap('tile-boltCircle');
  await app.fill({ holes: '360', pcd: '100' });
  await app.tap('readout');
  await app.scrollTo(app.find('result-hole-360'));
  await app.shows('result-hole-360', '360 359.000 49.992 -0.873');
});

appTest(
  'a tablet shows results beside inputs, and the keypad under those',
  { size: 'tablet' },
  async app => {
    await app.tap('tile-cutting');
    await app.fill({ vc: '200', diameter: '50' });
    const [field, line, keypad] = await Promise.all(
      ['field-diameter', 'line-rpm', 'keypad'].map(id => app.find(id).boundingBox()),
    );
    assert.ok(line.x > field.x + field.width && line.y < field.y);
    assert.ok(keypad.y > field.y && keypad.x + keypad.width <= line.x);
  },
);
