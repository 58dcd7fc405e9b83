import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import {
  copied,
  fill,
  fire,
  focus,
  has,
  keys,
  open,
  start,
  tap,
  text,
  typed,
  wait,
} from '../support/app';
import { createMemoryStorage } from '../support/memoryStorage';

test('a first job is the tile, Next and Copy, and a repeat job the tile and Copy', async () => {
  await start();
  await tap('tile-cutting');
  await keys('200');
  await tap('key-next');
  await keys('50');
  await tap('copy-code');
  expect(copied()).toMatch(/G97 S1273 M03$/);
  expect(trigger).toHaveBeenCalledWith('clockTick');
  await tap('back', 'tile-cutting');
  await keys('40');
  await tap('copy-code');
  expect(copied()).toMatch(/G97 S1592 M03$/);
});

// The old text, the keys, and the text after them.
test.each([
  ['20', '32', '32'],
  ['20', '.5', '.5'],
  ['20', '+3', '20+3'],
  ['20', '−2×1.5', '20 − 2×1.5'],
  ['20', '+×2', '20×2'],
  ['20', '-', '-20'],
  ['20', '-32', '-32'],
  ['-20', '-32', '-32'],
  ['20', '--32', '32'],
  ['', '-32', '-32'],
  ['', '−32', '-32'],
  ['', '32-', '-32'],
  ['', '1 1/4', '1 1/4'],
  ['', '1..5', '1.5'],
  ['Z-20.', '-', 'Z20.'],
])('on %j, the keys %j give %j', async (old, pressed, after) => {
  await start();
  await open('arc', { faceZ: old });
  await focus('faceZ');
  await keys(pressed);
  expect(typed('faceZ')).toBe(after);
});

test('each field has the one key that it calls for, and the separator follows the setting', async () => {
  await start(createMemoryStorage({ settings: { separator: 'comma' } }));
  await tap('tile-taper');
  await focus('ratioOneTo');
  await keys('0.6:12');
  await tap('key-next');
  expect(['key-space', 'key-colon'].map(has)).toEqual([false, false]);
  await keys('1°26°16°');
  expect(['ratioOneTo', 'angle'].map(typed)).toEqual(['0,6:12', '1°26′16″']);
  expect(text('reading-angle')).toBe('= 1,4378°');
});

test('delete takes off one key’s worth, and a long press clears', async () => {
  await start();
  await tap('tile-cutting');
  await keys('200−');
  await tap('key-delete', 'key-delete');
  expect(typed('vc')).toBe('20');
  await fire('key-delete', 'longPress');
  expect(typed('vc')).toBe('');
});

test('Next skips what More hides, and closes the keypad after the last field', async () => {
  await start();
  await tap('tile-weight', 'key-next', 'key-next');
  await keys('7');
  await tap('key-next');
  expect([typed('quantity'), has('keypad'), has('field-barLength')]).toEqual(['7', false, false]);
});

test('More stands open while anything in it is set', async () => {
  await start();
  await open('weight', { cutOff: '3' });
  await tap('back', 'tile-weight', 'more');
  expect([text('more'), typed('cutOff')]).toEqual(['More1 set', '3']);
  await fill({ cutOff: '' });
  await tap('more');
  expect(has('field-cutOff')).toBe(false);
});

test('a half-typed number shows no result, and no error until the user stops', async () => {
  await start();
  await open('cutting', { vc: '200', diameter: '50' });
  await focus('fr');
  await keys('0');
  expect([has('error-fr'), has('result-rpm'), has('line-rpm')]).toEqual([false, false, true]);
  await tap('copy-all');
  expect(copied()).toBeUndefined();
  await wait(1000);
  expect(has('error-fr')).toBe(true);
  await keys('.');
  await wait(5000);
  expect([has('error-fr'), text('prompt')]).toEqual([false, 'Enter: Feed per rev fr']);
  await tap('key-next');
  expect(text('error-fr')).toBe('Must be greater than 0.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Must be greater than 0.',
  );
});

test('a field raises no keyboard, and does not lean on a phone’s select-on-focus', async () => {
  await start();
  await tap('tile-cutting');
  const { showSoftInputOnFocus, selectTextOnFocus, editable } =
    screen.getByTestId('field-vc').props;
  expect([showSoftInputOnFocus, selectTextOnFocus, editable]).toEqual([
    false,
    undefined,
    undefined,
  ]);
});

test('what a tap brings up is shielded until a double tap’s time is up, and a key is not', async () => {
  await start();
  await tap('tile-cutting');
  await wait(349);
  expect(has('tap-shield')).toBe(true);
  await wait(1);
  await keys('1');
  expect(has('tap-shield')).toBe(false);
});
