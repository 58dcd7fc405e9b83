import { screen } from '@testing-library/react-native';
import STORED from '../fixtures/storage-v2.json';
import {
  all,
  fill,
  has,
  open,
  restart,
  saveAs,
  start,
  tap,
  text,
  texts,
  typed,
  write,
} from '../support/app';
import { createMemoryStorage } from '../support/memoryStorage';

const PIN = { largeDiameter: '40', smallDiameter: '30', length: '50' };
const names = () => all('saved-row').map(row => row.props.accessibilityLabel?.split(', ')[0]);

test('a calculation is saved, reopened, renamed and deleted', async () => {
  const storage = await start();
  await tap('tab-saved');
  expect(text('empty')).toBe('No saved calculations yet. Use Save on any result.');
  await tap('tab-calculators');
  await open('taper', PIN);
  await tap('save');
  expect(screen.getByTestId('save-name').props.value).toBe('Taper · D 40 mm · d 30 mm · L 50 mm');
  await write('save-name', 'Pin');
  await tap('save-confirm');
  expect(text('toast')).toBe('Saved');

  await restart(storage);
  await tap('tab-saved', 'saved-row');
  expect([typed('largeDiameter'), typed('length'), text('result-halfAngle')]).toEqual([
    '40',
    '50',
    '5.711°',
  ]);
  await tap('back', 'saved-menu', 'saved-rename');
  await write('save-name', 'Dowel');
  await tap('save-confirm', 'saved-menu', 'saved-delete', 'cancel');
  expect(names()).toEqual(['Dowel']);
  await tap('saved-menu', 'saved-delete', 'confirm');
  expect([has('empty'), storage.parsed('saved')]).toEqual([true, []]);
});

test('a saved job shows its name, outlasts a visit to Settings, and can be updated or saved anew', async () => {
  const storage = await start();
  await open('taper', PIN);
  await saveAs('Pin');
  await tap('back', 'tab-saved', 'saved-row', 'tab-settings', 'tab-calculators');
  expect([text('job-name'), has('keypad')]).toEqual(['Pin', false]);
  await fill({ length: '60' });
  await tap('save', 'save-update');
  await fill({ length: '70' });
  await tap('save', 'save-confirm');
  expect(
    storage.parsed('saved').map(({ name, inputs }) => [name, inputs.fields.length.value]),
  ).toEqual([
    ['Pin (2)', 70],
    ['Pin', 60],
  ]);
  await tap('reset');
  expect(has('job-name')).toBe(false);
});

test('suggested names tell zones apart, and a search finds them', async () => {
  await start();
  for (const nominal of ['50', '80']) {
    await open('tolerance', { nominal });
    await tap('save', 'save-confirm', 'back');
  }
  await tap('tab-saved');
  await write('saved-search', 'H7');
  expect(names().sort()).toEqual(['Tolerance · Ø50 H7', 'Tolerance · Ø80 H7']);
});

test('a row reopens in its own unit, with the exact values behind its fields', async () => {
  await start();
  await open('tolerance', { nominal: '50' });
  await tap('unit-inch');
  await saveAs('Bore');
  await tap('tab-saved', 'saved-row');
  expect([typed('nominal'), text('result-upper')]).toEqual(['1.9685', '+0.00098 in']);
  await tap('unit-mm');
  expect(typed('nominal')).toBe('50');
});

test('rows are grouped by calculator, newest first, and can be searched', async () => {
  await start();
  for (const [name, id, fields] of [
    ['First', 'taper', PIN],
    ['Hex', 'acrossCorners', { acrossFlats: '24' }],
    ['Last', 'taper', {}],
  ]) {
    await open(id, fields);
    await saveAs(name);
    await tap('back');
  }
  await tap('tab-saved');
  expect(names()).toEqual(['Last', 'First', 'Hex']);
  await write('saved-search', 'hex');
  expect(names()).toEqual(['Hex']);
  await write('saved-search', '锥度');
  expect(names()).toEqual(['Last', 'First']);
});

test.each(['"轴" <b>&amp;</b> 🔧', '{{name}} $t(save) $&', '007', '🔧'.repeat(80)])(
  'the name %s stays as typed',
  async name => {
    const storage = await start();
    await open('taper', PIN);
    await saveAs(name);
    await restart(storage);
    await tap('tab-saved');
    expect(names()).toEqual([name]);
  },
);

test.each([
  ['  ', /Enter a name/],
  ['x'.repeat(81), /81 characters. The most is 80/],
])('the name %j is refused and kept', async (name, message) => {
  const storage = await start();
  await open('taper', PIN);
  await saveAs(name);
  expect(text('error-name')).toMatch(message);
  expect([screen.getByTestId('save-name').props.value, storage.parsed('saved')]).toEqual([
    name,
    null,
  ]);
});

test('a save past 1.5 MB is refused, and a long list renders only its top', async () => {
  const row = { ...STORED.saved[0], name: '轴'.repeat(80) };
  const count = Math.floor(1.5e6 / (Buffer.byteLength(JSON.stringify(row)) + 1));
  const saved = Array.from({ length: count }, (_, index) => ({
    ...row,
    id: String(index).padStart(row.id.length, '0'),
  }));
  const storage = await start(createMemoryStorage({ saved }));
  await open('taper', PIN);
  await saveAs('轴'.repeat(80));
  await write('save-name', '🔧'.repeat(80));
  await tap('save-confirm');
  expect(text('error-name')).toMatch(/Saved is full/);
  expect(storage.parsed('saved')).toHaveLength(count);
  await tap('cancel', 'tab-saved');
  expect(texts('saved-row').length).toBeLessThan(50);
});
