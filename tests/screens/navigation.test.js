import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';
import { getNumberFormatSettings } from 'react-native-localize';
import cutting from '../../src/utils/calculators/cutting';
import { all, fill, has, open, restart, start, tap, text, typed, write } from '../support/app';

const ids = pattern => all(pattern).map(({ props }) => props.testID);

test.each([
  ['rpm', 'cutting'],
  ['G76', 'thread'],
  ['g71', 'templates'],
  ['H7', 'tolerance'],
  ['PCD', 'boltCircle'],
  ['螺纹', 'thread'],
  ['恒线速', 'cutting'],
  ['倒角', 'chamfer'],
  ['max rpm', 'cutting'],
  ['depth of cut', 'cutting'],
  ['G99', 'cutting'],
  ['最高转速', 'cutting'],
  ['切削深度', 'cutting'],
  ['挑扣', 'thread'],
  ['M8-1.25', 'thread'],
  ['inconel', 'cutting'],
  ['MT3', 'taper'],
])('searching Home for %s finds %s', async (query, id) => {
  await start();
  expect(all(/^tile-/)).toHaveLength(13);
  await write('home-search', query);
  expect(ids(/^tile-/)[0]).toBe(`tile-${id}`);
  expect(all(/^tile-/).length).toBeLessThan(5);
});

test('a query does not outlast the tile that it found', async () => {
  await start();
  await write('home-search', 'weight');
  await tap('tile-weight', 'pin', 'back');
  expect([all(/^tile-/).length, has('favorite-weight')]).toEqual([13, true]);
});

test('system B is asked about first', async () => {
  const storage = await start();
  await tap('tab-settings', 'choice-control-haas', 'choice-control-fanucB', 'cancel');
  expect(storage.parsed('settings').control).toBe('haas');
  await tap('choice-control-fanucB', 'confirm');
  expect(storage.parsed('settings').control).toBe('fanucB');
});

test('a fresh install takes its separator from the device', async () => {
  getNumberFormatSettings.mockReturnValueOnce({ decimalSeparator: ',' });
  await start();
  await open('acrossCorners', { acrossFlats: '24' });
  expect(text('result-circumscribed')).toBe('27,713 mm');
});

test('pinned calculators stand on Home in the order pinned, until unpinned', async () => {
  const storage = await start();
  await tap('tile-weight', 'pin', 'back', 'tile-arc', 'pin');
  await restart(storage);
  expect(ids(/^favorite-/)).toEqual(['favorite-weight', 'favorite-arc']);
  await tap('favorite-weight', 'pin', 'back');
  expect(ids(/^favorite-/)).toEqual(['favorite-arc']);
});

test('Back closes a picker, then the screen, then returns to the first tab', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await start();
  const back = async () => {
    let handled;
    await act(async () => {
      // While a Modal shows, Android sends Back to it alone.
      const [modal] = screen.UNSAFE_queryAllByType(Modal);
      handled = modal ? !modal.props.onRequestClose() : listen.mock.lastCall[1]();
    });
    return handled;
  };
  await tap('tile-cutting', 'picker-material');
  await back();
  expect([has('picker-search'), has('field-vc')]).toEqual([false, true]);
  await back();
  await tap('tab-history', 'tab-settings', 'open-materials', 'material-add');
  for (const nowShown of ['material-add', 'open-materials', 'tile-cutting']) {
    await back();
    expect([has(nowShown), has('material-name')]).toEqual([true, false]);
  }
  expect(await back()).toBe(false);
});

test('a calculator waits through a visit to Settings, whose changes apply at once', async () => {
  await start();
  await open('cutting', { vc: '200', diameter: '50', fr: '0.2' });
  await tap(
    'tab-settings',
    'choice-decimals-2',
    'choice-separator-comma',
    'choice-language-zh',
    'tab-calculators',
  );
  expect([text('result-vf'), text('copy-all')]).toEqual(['254,65 mm/min', '复制全部']);
  await fill({ diameter: '1,250' });
  await tap('tab-settings', 'choice-separator-point', 'tab-calculators');
  expect([typed('diameter'), text('result-rpm')]).toEqual(['1.25', '50930 r/min']);
  await tap('tab-calculators');
  expect(has('tile-cutting')).toBe(true);
});

test('the tab row gives way to the keyboard, and the readout stays', async () => {
  await start();
  await open('cutting', { vc: '200', diameter: '50' });
  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 500, height: 300 } }),
  );
  expect(['tab-saved', 'result-rpm', 'copy-all', 'reference-only'].map(has)).toEqual([
    false,
    true,
    true,
    true,
  ]);
});

test('the empty keyboard that iOS announces for a number field moves nothing', async () => {
  await start();
  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 800, height: 0 } }),
  );
  expect(has('tab-saved')).toBe(true);
});

test('About has the reference-only notice', async () => {
  await start();
  await tap('tab-settings', 'open-about');
  expect(text('about-notice')).toMatch(/never connects to or controls a machine/);
});

test('a render error offers a way back to Home', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  await start();
  await tap('tile-cutting');
  const broken = jest.spyOn(cutting, 'compute').mockImplementation(() => {
    throw new Error('broken');
  });
  await write('field-vc', '2');
  await tap('crash-home');
  expect(all(/^tile-/)).toHaveLength(13);
  broken.mockRestore();
  quiet.mockRestore();
});
