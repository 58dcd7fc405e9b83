// The product's eleven acceptance checks, in Chromium with the network off, by taps on the smallest phone.
import assert from 'node:assert/strict';
import { appTest } from './support/suite.mjs';

const SMALL = { size: 'small' };
const SPEED = { vc: '200', diameter: '50' };

appTest('1. three taps from Home copy 1273 rpm', SMALL, async app => {
  await app.tap('tile-cutting');
  await app.keys('200');
  await app.tap('key-next');
  await app.keys('50');
  await app.shows('result-rpm', '1273 rpm');
  await app.tap('copy-all');
  await app.shows('toast', 'Copied all');
  assert.match(await app.clipboard(), /^Spindle speed n: 1273 rpm$/m);
});

appTest('2. a max rpm clamps the speed', SMALL, async app => {
  await app.tap('tile-cutting');
  await app.fill({ maxRpm: '1000', ...SPEED });
  await app.shows('result-rpm', '1000 rpm');
  await app.shows('notice-clamped', /Clamped to 1000 rpm/);
});

appTest('3. an M20 thread', SMALL, async app => {
  await app.tap('tile-thread');
  await app.choose({ size: 'M20x2.5' });
  await app.shows('result-depth', '1.534 mm');
  await app.shows('program-g76', /G76 X.* F2\.5$/);
});

appTest('4. four holes on a circle', SMALL, async app => {
  await app.tap('tile-boltCircle');
  await app.fill({ holes: '4', pcd: '100', startAngle: '0', centreX: '0', centreY: '0' });
  const rows = [
    '1 0.000 50.000 0.000',
    '2 90.000 0.000 50.000',
    '3 180.000 -50.000 0.000',
    '4 270.000 0.000 -50.000',
  ];
  for (const row of rows) {
    await app.shows(`result-hole-${row[0]}`, row);
  }
});

appTest('5. an impossible triangle', SMALL, async app => {
  await app.tap('tile-triangle', 'choice-mode-sss');
  await app.fill({ sideA: '1', sideB: '2', sideC: '5' });
  await app.shows('error-form', /No such triangle/);
  assert.equal(await app.find(/^result-/).count(), 0);
});

appTest('6. save, reopen, and swipe to delete', SMALL, async app => {
  await app.tap('tab-saved');
  await app.shows('empty', 'No saved calculations yet. Use Save on any result.');
  await app.tap('tab-calculators', 'tile-taper');
  await app.fill({ largeDiameter: '40', smallDiameter: '30', length: '50' });
  await app.saveAs('Pin');
  await app.tap('tab-saved');
  await app.shows('saved-row', /^Pin/);
  await app.tap('saved-row');
  await app.shows('result-halfAngle', '5.711°');
  assert.equal(await app.typed('smallDiameter'), '30');
  await app.tap('back');
  const { y } = await app.find('saved-row').boundingBox();
  await app.page.waitForTimeout(400);
  await app.page.mouse.move(240, y + 30);
  await app.page.mouse.down();
  await app.page.mouse.move(20, y + 30, { steps: 12 });
  await app.page.mouse.up();
  await app.tap('saved-delete', 'confirm');
  await app.shows('empty', /No saved/);
});

appTest('7. Copy all holds every result line with its unit', SMALL, async app => {
  await app.tap('tile-cutting');
  await app.fill({ ...SPEED, fr: '0.2', ap: '2', maxRpm: '3000' });
  await app.shows('result-clampDiameter', '21.221 mm');
  await app.tap('copy-all');
  await app.shows('toast', 'Copied all');
  const [pasted, shown] = [await app.clipboard(), await app.find(/^result-/).allInnerTexts()];
  assert.equal(shown.filter(value => pasted.includes(`: ${value}\n`)).length, 6);
});

appTest('8. a unit switch leaves the weight', SMALL, async app => {
  await app.tap('tile-weight');
  await app.fill({ diameter: '25.4', length: '1000' });
  await app.shows('result-total', '3.978 kg');
  await app.tap('unit-inch');
  assert.equal(await app.typed('diameter'), '1.000');
  await app.shows('result-total', '3.978 kg');
});

appTest('9. a custom material', SMALL, async app => {
  await app.tap('tab-settings', 'open-materials', 'material-add');
  await app.find('material-name').fill('Test alloy');
  await app.fill({ densityGcm3: '8.0' });
  await app.tap('material-save', 'tab-calculators', 'tile-weight', 'choice-shape-plate');
  await app.fill({ width: '100', thickness: '10', length: '1000' });
  await app.tap('picker-material');
  await app.page.getByRole('radio', { name: 'Test alloy' }).tap();
  await app.shows('result-total', '8.000 kg');
  await app.tap('tab-settings', 'open-materials', 'material-row');
  await app.fill({ densityGcm3: '4' });
  await app.tap('material-save', 'tab-calculators');
  await app.shows('result-total', '4.000 kg');
});

appTest('10. turned roughness', SMALL, async app => {
  await app.tap('tile-roughness');
  await app.fill({ feed: '0.2', noseRadius: '0.8' });
  await app.shows('result-rz', '6.250 µm');
});

appTest('11. History stops at 100', SMALL, async app => {
  await app.tap('tile-acrossCorners');
  for (let size = 1; size <= 101; size++) {
    await app.fill({ acrossFlats: String(size) });
    await app.tap('copy-all');
  }
  await app.tap('tab-history');
  await app.shows('history-row', /S 101 mm$/);
  await app.scrollTo(app.find('history-row').filter({ hasText: /S 2 mm$/ }));
  await app.page.mouse.wheel(0, 2000);
  await app.page.waitForTimeout(300);
  assert.match(await app.find('history-row').last().innerText(), /S 2 mm$/);
});
