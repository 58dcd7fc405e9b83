// What only a real page can show: reloads, focus, scrolling and the clipboard.
import assert from 'node:assert/strict';
import { appTest } from './support/suite.mjs';

appTest(
  'everything survives a reload, and a repeat job is three taps',
  { offline: false },
  async app => {
    await app.tap('tab-settings', 'choice-gcodeSystem-B', 'open-materials', 'material-add');
    await app.find('material-name').fill('合金 "A"');
    await app.fill({ densityGcm3: '8' });
    await app.tap('material-save', 'tab-calculators', 'tile-cutting', 'pin');
    await app.fill({ vc: '200', diameter: '50', maxRpm: '3000' });
    await app.saveAs('Shaft 🔧');
    await app.tap('copy-all', 'tab-saved', 'saved-menu', 'saved-rename', 'save-confirm');
    await app.shows('toast', 'Renamed');
    await app.page.reload();

    await app.tap('favorite-cutting', 'field-diameter');
    await app.page.keyboard.type('40');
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

appTest('a key that beats the focus timer is not overtyped', {}, async app => {
  await app.tap('tile-cutting');
  await app.fill({ diameter: '42', vc: '200' });
  await app.find('field-diameter').evaluate(field => {
    field.focus();
    document.execCommand('insertText', false, '1');
  });
  await app.page.waitForTimeout(50);
  await app.page.keyboard.type('50');
  assert.equal(await app.find('field-diameter').inputValue(), '150');
  await app.find('field-vc').click({ delay: 80 });
  await app.page.keyboard.type('90');
  assert.equal(await app.find('field-vc').inputValue(), '90');
});

appTest('a long press copies one line', {}, async app => {
  await app.tap('tile-acrossCorners');
  await app.fill({ acrossFlats: '24' });
  await app.find('result-circumscribed').click({ delay: 800 });
  await app.shows('toast', 'Line copied');
  assert.equal(await app.clipboard(), 'Circumscribed dia.: 27.713 mm');
});

appTest('a clipboard that the browser refuses says Copy failed', { permissions: [] }, async app => {
  await app.tap('tile-acrossCorners');
  await app.fill({ acrossFlats: '24' });
  await app.tap('copy-all');
  await app.shows('toast', 'Copy failed');
});

appTest('digits follow the ± key’s minus, and Enter moves on', {}, async app => {
  await app.tap('tile-arc', 'sign-faceZ');
  await app.page.waitForTimeout(50);
  await app.page.keyboard.type('20\n3', { delay: 50 });
  await app.tap('field-faceZ');
  assert.deepEqual(
    [await app.find('field-faceZ').inputValue(), await app.find('field-radius').inputValue()],
    ['-20', '3'],
  );
  await app.fill({ faceZ: '' });
  await app.tap('sign-faceZ');
  await app.page.keyboard.type('5', { delay: 50 });
  assert.equal(await app.find('field-faceZ').inputValue(), '-5');
});

appTest('a picker scrolls to its end, and Escape closes it', {}, async app => {
  await app.tap('tile-cutting', 'picker-material');
  await app.scrollTo(app.find('choice-material-pmma'));
  await app.page.keyboard.press('Escape');
  await app.find('picker-search').waitFor({ state: 'detached' });
});

appTest('the last of 360 holes can be scrolled to', {}, async app => {
  await app.tap('tile-boltCircle');
  await app.fill({ holes: '360', pcd: '100' });
  await app.scrollTo(app.find('result-hole-360'));
  await app.shows('result-hole-360', '360 359.000 49.992 -0.873');
});

appTest('a tablet shows results beside inputs', { size: 'tablet' }, async app => {
  await app.tap('tile-cutting');
  await app.fill({ vc: '200', diameter: '50' });
  const [field, line] = [
    await app.find('field-diameter').boundingBox(),
    await app.find('line-rpm').boundingBox(),
  ];
  assert.ok(line.x > field.x + field.width && line.y < field.y);
});
