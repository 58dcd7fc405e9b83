// A value belongs to the job that it was typed for.
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as cycleDefaults from '../../src/utils/machining/cycleDefaults';
import {
  blocks,
  choose,
  fill,
  focus,
  has,
  keys,
  open,
  restart,
  saveAs,
  start,
  tap,
  text,
  typed,
  wait,
  write,
} from '../support/app';

const SPEED = { vc: '200', diameter: '50' };

test('each cycle keeps what was typed for it, also over a restart', async () => {
  const storage = await start();
  await open('templates', {
    startX: '52',
    startZ: '2',
    endX: '40',
    endZ: '-12',
    depth: '2',
    retract: '1',
    allowanceX: '0',
    allowanceZ: '0',
    feed: '0.2',
    rpm: '1500',
  });
  const g71 = blocks('g71');
  await choose({ cycle: 'g76' });
  await fill({
    startX: '24',
    startZ: '5',
    endX: '18.16',
    endZ: '-30',
    threadDepth: '0.92',
    lead: '1.5',
  });
  expect(blocks('g76')).toContain('G97 S800 M03');
  await choose({ cycle: 'g72' });
  expect([typed('startX'), typed('endZ'), has('program-g72')]).toEqual(['', '', false]);
  await restart(storage);
  await tap('tile-templates', 'choice-cycle-g71');
  expect(blocks('g71')).toEqual(g71);
});

test('a new thread size brings its own defaults', async () => {
  await start();
  await open(
    'thread',
    { rpm: '2000', startZ: '2', length: '8', firstCut: '0.1', wire: '0.6' },
    { size: 'M6x1' },
  );
  await tap('back');
  await open('thread', {}, { size: 'M64x6' });
  expect(text('program-g76')).toMatch(
    /S200 M03\nG99\nG00 X70\. Z12\.\n.*\n.* Z-96\. P3681 Q400 F6\./,
  );
});

test('an old job keeps its own max rpm, and Reset goes back to the machine’s', async () => {
  const storage = await start();
  await open('cutting', { ...SPEED, maxRpm: '4000' });
  await saveAs('Old');
  await fill({ maxRpm: '1000' });
  expect(has('notice-aboveMachine')).toBe(false);
  await tap('back', 'tab-saved', 'saved-row');
  expect(text('program-g96')).toMatch(/CAUTION - ABOVE MACHINE[^]*G50 S4000/);
  await fill({ diameter: '40' });
  await tap('back', 'tab-calculators', 'tile-cutting');
  expect(typed('maxRpm')).toBe('1000');
  await tap('tab-saved', 'saved-row', 'reset');
  await fill(SPEED);
  expect([blocks('g96')[1], storage.parsed('settings').maxRpm]).toEqual(['G50 S1000', 1000]);
});

test('a keyed max rpm is stored within half a second, and so is a cleared one', async () => {
  const storage = await start();
  await open('cutting', { maxRpm: '4000' });
  await focus('maxRpm');
  await keys('1500');
  expect(storage.parsed('settings').maxRpm).toBe(4000);
  await wait(500);
  expect(storage.parsed('settings').maxRpm).toBe(1500);
  await write('field-maxRpm', '');
  await act(async () => AppState.addEventListener.mock.lastCall[1]('background'));
  expect(storage.parsed('settings').maxRpm).toBe(null);
});

test('Settings and Cutting edit the same max rpm, and a refused one changes neither', async () => {
  await start();
  await open('cutting', { ...SPEED, maxRpm: '4000' });
  await tap('tab-settings');
  expect(typed('maxRpm')).toBe('4000');
  await fill({ maxRpm: '900' });
  await focus('maxRpm');
  await keys('9000');
  await wait(1000);
  await keys('0');
  await tap('tab-calculators');
  expect([typed('maxRpm'), text('result-rpm')]).toEqual(['900', '900 rpm']);
});

test('a tile opens in the unit that it was left in, until the default unit changes', async () => {
  await start();
  await tap('tile-acrossCorners', 'unit-inch');
  await fill({ acrossFlats: '1' });
  await tap('back', 'tile-acrossCorners');
  await keys('1.5');
  expect(text('result-acrossFlats')).toBe('1.500 in');
  await tap(
    'back',
    'tab-settings',
    'choice-unit-inch',
    'choice-unit-mm',
    'tab-calculators',
    'tile-acrossCorners',
  );
  expect(text('result-acrossFlats')).toBe('38.100 mm');
});

test('a carried rpm is used as it shows', async () => {
  await start();
  await open('cutting', { vc: '30', diameter: '760', fr: '1' });
  await choose({ speedBy: 'rpm' });
  expect([typed('rpm'), text('result-vf')]).toEqual(['13', '13.000 mm/min']);
});

test('a cleared feed stays cleared, and one that could not be carried over is kept', async () => {
  await start();
  await open('cutting', { fr: '0.2' });
  await tap('choice-feedBy-vf', 'choice-feedBy-fr');
  expect(typed('fr')).toBe('0.2');
  await fill(SPEED);
  await tap('choice-feedBy-vf', 'choice-feedBy-fr');
  await fill({ fr: '' });
  await tap('choice-feedBy-vf', 'choice-feedBy-fr');
  expect([typed('fr'), has('result-vf')]).toEqual(['', false]);
});

test('a new material clears the speed that the last one filled in, and not a typed one', async () => {
  await start();
  await open('cutting', { diameter: '50' }, { material: 'aluminium-6061' });
  await choose({ speedBy: 'rpm', material: 'pvc' });
  expect(typed('rpm')).toBe('');
  await choose({ speedBy: 'vc' });
  expect(typed('vc')).toBe('');
  await fill({ vc: '120' });
  await choose({ material: 'hdpe' });
  expect(typed('vc')).toBe('120');
});

test('Reset is remembered, and a paste far too long is not stored whole', async () => {
  const storage = await start();
  await open('cutting', SPEED);
  await tap('copy-all', 'reset');
  await fill({ diameter: `50${' '.repeat(100000)}` });
  await restart(storage);
  await tap('tile-cutting');
  expect([typed('vc'), text('error-diameter')]).toEqual([
    '',
    expect.stringMatching(/32 characters/),
  ]);
  expect(storage.texts.get('lastInputs').length).toBeLessThan(400);
});

test('a stored job keeps its defaults when a release changes them, until what they follow is edited', async () => {
  const storage = await start();
  await open('thread', {}, { size: 'M20x2.5' });
  const program = text('program-g76');
  await saveAs('Nut');
  const changed = [
    jest.spyOn(cycleDefaults, 'startingRpm').mockReturnValue(111),
    jest.spyOn(cycleDefaults, 'smallestCutFor').mockImplementation(first => first / 10),
  ];
  await restart(storage);
  await tap('tab-saved', 'saved-row');
  expect(text('program-g76')).toBe(program);
  await fill({ firstCut: '0.3' });
  expect(text('program-g76')).toMatch(/S480[^]* Q30 /);
  changed.forEach(spy => spy.mockRestore());
});
