// Every screen, at each size and in both languages: glove-sized, unclipped, and clean under axe-core.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import axe from 'axe-core';
import { appTest } from './support/suite.mjs';

const JOBS = JSON.parse(readFileSync('tests/fixtures/jobs.json', 'utf8'));

/** In the page: the targets that are too small, and the text that does not fit. */
function layoutFaults() {
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(element => element.checkVisibility());
  const name = element => element.dataset.testid ?? element.textContent.slice(0, 40);
  const small = shown('input, button, [role=button], [role=radio], [role=tab]').filter(element => {
    const { width, height } = element.getBoundingClientRect();
    const least = element.matches('input, [data-testid=copy-all], [data-testid=save]') ? 56 : 48;
    return Math.round(height) < least || Math.round(width) < 48;
  });
  const clipped = shown('[dir=auto]:not([data-testid$=-name]), svg text').filter(element => {
    const box = element.getBoundingClientRect();
    const frame = (element.closest('svg') ?? document.body).getBoundingClientRect();
    const overflows =
      element instanceof HTMLElement && element.scrollWidth > element.clientWidth + 1;
    return overflows || box.left < frame.left - 1 || box.right > frame.right + 1;
  });
  return [
    ...small.map(element => `small: ${name(element)}`),
    ...clipped.map(element => `clipped: ${name(element)}`),
  ];
}

async function tour(app, inspect) {
  const visit = async (screen, ...taps) => {
    await app.tap(...taps);
    await inspect(screen);
  };
  await visit('empty Saved', 'tab-saved');
  await visit('empty History', 'tab-history');
  await app.tap('tab-calculators');
  for (const [id, { choices = {}, fields }] of Object.entries(JOBS)) {
    await app.tap(`tile-${id}`);
    await app.choose(choices);
    await inspect(`${id}, empty`);
    await app.paste(fields);
    await visit(`${id}, typing`, 'unit-inch');
    await visit(id, 'readout', 'how');
    await app.tap('back');
  }
  await app.tap('tile-templates', 'choice-profile-points');
  await app.points([{ x: '20', z: '0', c: '1.5' }, { z: '-25', r: '1' }, { x: '10' }], app.paste);
  await visit('points', 'point-2');
  await app.tap('back');
  await visit('picker', 'tile-cutting', 'pin', 'picker-material');
  await visit('save dialog', 'picker-close', 'save');
  await app.find('save-name').fill('Drive-shaft-for-the-second-gearbox-op-20 传动轴第二道工序粗车');
  await app.tap('save-confirm');
  await app.paste({ vc: '1,250', diameter: '12abc' });
  await visit('errors');
  await visit('Home', 'back');
  await visit('Saved', 'tab-saved');
  await visit('row menu', 'saved-menu');
  await app.tap('cancel');
  await visit('History', 'tab-history');
  await visit('confirmation', 'history-clear');
  await visit('Settings', 'cancel', 'tab-settings');
  await visit('system B', 'choice-control-fanucB');
  await visit('machine', 'cancel', 'field-power');
  await visit('About', 'open-about');
  await visit('Materials', 'back', 'open-materials');
  await visit('material dialog', 'material-add', 'material-save');
  await visit('material keypad', 'field-densityGcm3');
}

for (const [size, locale] of [
  ['small', 'en-US'],
  ['small', 'zh-CN'],
  ['phone', 'en-US'],
  ['narrowSideways', 'en-US'],
  ['tablet', 'zh-CN'],
]) {
  appTest(`every screen, ${size}, ${locale}`, { size, locale }, async app => {
    const faults = [];
    await app.page.evaluate(axe.source);
    await tour(app, async screen => {
      // Long enough for text to be fitted to its measured box, and for a pressed control to undim.
      await app.page.waitForTimeout(250);
      const { violations } = await app.page.evaluate(() => window.axe.run({ preload: false }));
      const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
      faults.push(
        ...[...found, ...(await app.page.evaluate(layoutFaults))].map(
          fault => `${screen}: ${fault}`,
        ),
      );
    });
    assert.deepEqual(faults, []);
  });
}
