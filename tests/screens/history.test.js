import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import STORED from '../fixtures/storage-v2.json';
import {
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
  wait,
  write,
} from '../support/app';
import { createMemoryStorage } from '../support/memoryStorage';

const SPEED = { vc: '200', diameter: '50' };
const summaries = storage => (storage.parsed('history') ?? []).map(row => row.outputSummary);

test('typing makes one entry, once the result has stood for two seconds', async () => {
  const storage = await start();
  await open('cutting', { diameter: '50' });
  for (const soFar of ['2', '20', '200']) {
    await write('field-vc', soFar);
    await wait(1900);
    expect(storage.writes).not.toContain('history');
  }
  await wait(100);
  expect(summaries(storage)).toEqual(['n 1273 rpm']);
});

test.each([
  ['Copy', () => tap('copy-all')],
  ['Save', () => saveAs('Job')],
  ['Back', () => tap('back')],
  ['another tab', () => tap('tab-saved')],
  [
    'leaving the app',
    () => act(async () => AppState.addEventListener.mock.lastCall[1]('background')),
  ],
])('%s records at once', async (_, leave) => {
  const storage = await start();
  await open('cutting', SPEED);
  await leave();
  expect(summaries(storage)).toEqual(['n 1273 rpm']);
});

test('a result never enters twice in a row, and bad input never does', async () => {
  const storage = await start();
  await open('cutting', SPEED);
  await tap('copy-all', 'unit-inch', 'copy-all', 'unit-mm');
  await fill({ vc: '200.0' });
  await tap('copy-all');
  await fill({ vc: 'x' });
  await tap('back');
  expect(summaries(storage)).toEqual(['n 1273 rpm']);
});

test('half-finished work does not enter', async () => {
  const storage = await start();
  await open('cutting', { vc: '200', maxRpm: '3000' });
  await tap('copy-all', 'back');
  expect([text('toast'), summaries(storage)]).toEqual(['Copied all', []]);
});

test('the 101st result drops the oldest', async () => {
  const history = Array.from({ length: 100 }, (_, index) => ({
    ...STORED.history[0],
    id: `old-${index}`,
  }));
  const storage = await start(createMemoryStorage({ history }));
  await open('cutting', SPEED);
  await wait(2000);
  const rows = storage.parsed('history');
  expect([rows.length, rows[0].calcType, rows[99].id]).toEqual([100, 'cutting', 'old-98']);
});

test('a row restores its inputs, and Clear all asks first', async () => {
  const storage = await start();
  await open('cutting', SPEED);
  await tap('tab-history');
  expect(texts('history-row')).toEqual([
    expect.stringMatching(/^Cutting parameters.*\d\d:\d\dn 1273 rpmVc 200 m\/min · D 50 mm$/),
  ]);
  await tap('history-row');
  expect(typed('vc')).toBe('200');
  await tap('back', 'history-clear', 'cancel');
  expect(has('history-row')).toBe(true);
  await tap('history-clear', 'confirm');
  expect([has('history-row'), summaries(storage)]).toEqual([false, []]);
});

test('a tile opens with its last inputs, converted to the default unit', async () => {
  const storage = await start();
  await open('cutting', SPEED);
  await tap('tab-settings', 'choice-unit-inch');
  await restart(storage);
  await tap('tile-cutting');
  expect([typed('diameter'), text('result-rpm')]).toEqual(['1.9685', '1273 rpm']);
});

test('the max rpm outlives History, and an old job does not bring its own back', async () => {
  const storage = await start();
  await open('cutting', { ...SPEED, maxRpm: '5000' });
  await saveAs('Old chuck');
  await fill({ maxRpm: '2000' });
  await tap('back', 'tab-saved', 'saved-row', 'copy-all');
  expect(typed('maxRpm')).toBe('5000');
  await tap('tab-calculators', 'tile-cutting');
  expect(typed('maxRpm')).toBe('2000');
  await tap('tab-history', 'history-clear', 'confirm');
  await restart(storage);
  await tap('tile-cutting');
  expect([typed('vc'), typed('maxRpm')]).toEqual(['200', '2000']);
});
