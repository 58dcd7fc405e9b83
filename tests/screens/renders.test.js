import { fireEvent, screen } from '@testing-library/react-native';
import * as Touch from '../../src/components/ui/Touch';
import * as Frame from '../../src/components/ui/FieldFrame';
import * as Card from '../../src/components/ui/Card';
import * as CopyLine from '../../src/components/calculator/CopyLine';
import * as Layout from '../../src/hooks/useLayout';
import * as Context from '../../src/hooks/formContext';
import { all, focus, keys, open, start, text, wait } from '../support/app';

const JOB = { vc: '200', diameter: '50', fr: '0.2', ap: '2', maxRpm: '3000' };

async function startTyping(id) {
  // Each control renders a Touch, each field a FieldBox and each result row a CopyLine.
  const frames = [
    jest.spyOn(Touch, 'Touch'),
    jest.spyOn(Frame, 'FieldBox'),
    jest.spyOn(Card, 'Card'),
    jest.spyOn(CopyLine, 'CopyLine'),
    jest.spyOn(Layout, 'useLayout'),
  ];
  // Whatever shows a value calls this, once or twice a render.
  const subscribers = jest.spyOn(Context, 'useFormValue');
  const storage = await start();
  await open('cutting', JOB);
  await focus(id);
  await keys('4');
  await wait(5000);
  expect(frames.every(spy => spy.mock.calls.length > 0)).toBe(true);
  jest.clearAllMocks();
  storage.writes.length = 0;
  return {
    storage,
    frames: () => frames.map(spy => spy.mock.calls.length),
    renders: () => subscribers.mock.calls.length,
  };
}

afterEach(() => jest.restoreAllMocks());

/** Makes the form fill the pane, as on a phone with the keypad open. */
function layOutAsOnAPhone() {
  const layout = height => ({ nativeEvent: { layout: { width: 390, height } } });
  fireEvent(screen.getByTestId('results'), 'layout', layout(400));
  fireEvent(screen.getByTestId('form'), 'layout', layout(600));
}

test('a key renders text alone, and stores nothing', async () => {
  const { storage, frames } = await startTyping('vc');
  await keys('.1');
  expect([text('result-rpm'), text('result-vf')]).toEqual(['26 rpm', '5.220 mm/min']);
  expect([frames(), storage.writes]).toEqual([[0, 0, 0, 0, 0], []]);
});

test('rows and programs stay mounted through a half-typed value', async () => {
  await startTyping('diameter');
  const mounted = () => all(/^(line-|copy-program-|diagram)/);
  const before = mounted();
  await focus('fr');
  await keys('0');
  expect([all(/^(result|program)-/), text('line-vf')]).toEqual([[], 'Feed per min Vf']);
  await keys('.3');
  expect(
    before.filter(
      (node, index) => node !== mounted()[index] && !/askedRpm/.test(node.props.testID),
    ),
  ).toEqual([]);
});

test('off screen, results skip keys, and catch up as they scroll into view', async () => {
  const { renders } = await startTyping('vc');
  layOutAsOnAPhone();
  jest.clearAllMocks();
  await keys('0');
  // The field's text and the headline's digits.
  expect([renders(), text('result-rpm'), text('result-vf')]).toEqual([
    2,
    '255 rpm',
    '5.093 mm/min',
  ]);
  const size = { width: 390, height: 400 };
  fireEvent.scroll(screen.getByTestId('results'), {
    nativeEvent: { contentOffset: { y: 300 }, contentSize: size, layoutMeasurement: size },
  });
  expect(text('result-vf')).toBe('50.930 mm/min');
});
