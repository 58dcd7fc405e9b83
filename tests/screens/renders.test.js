import * as Body from '../../src/components/calculator/Body';
import * as Choice from '../../src/components/ui/Choice';
import * as Frame from '../../src/components/ui/FieldFrame';
import * as Header from '../../src/components/shell/Header';
import * as Picker from '../../src/components/form/Picker';
import * as TabRow from '../../src/components/shell/TabRow';
import * as Layout from '../../src/hooks/useLayout';
import { open, start, text, wait, write } from '../support/app';

test('a keystroke renders its own field and the results, and stores nothing', async () => {
  // A field renders a FieldBox, and a screen a Header, whenever it renders.
  const fields = jest.spyOn(Frame, 'FieldBox');
  const others = [
    jest.spyOn(Choice, 'Choice'),
    jest.spyOn(Picker, 'Picker'),
    jest.spyOn(Header, 'Header'),
    jest.spyOn(TabRow, 'TabRow'),
    jest.spyOn(Body, 'Body'),
    jest.spyOn(Layout, 'useLayout'),
  ];
  const storage = await start();
  await open(
    'cutting',
    { vc: '200', diameter: '5', fr: '0.2', ap: '2', maxRpm: '3000' },
    { material: 'steel-1045' },
  );
  await wait(5000);
  expect(others.every(spy => spy.mock.calls.length > 0)).toBe(true);
  jest.clearAllMocks();
  storage.writes.length = 0;

  await write('field-diameter', '50');

  expect(text('result-rpm')).toBe('1273 rpm');
  expect(fields.mock.calls.map(([{ children }]) => children[1].props.testID)).toEqual([
    'field-diameter',
  ]);
  expect(others.map(spy => spy.mock.calls.length)).toEqual([0, 0, 0, 0, 0, 0]);
  expect(storage.writes).toEqual([]);
});
