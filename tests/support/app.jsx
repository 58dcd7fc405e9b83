// Drives the whole app through its test ids, as a user would.
import Clipboard from '@react-native-clipboard/clipboard';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../src/App';
import { createMemoryStorage } from './memoryStorage';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function start(storage = createMemoryStorage()) {
  render(<App storage={storage} />);
  await wait();
  return storage;
}

export async function restart(storage) {
  screen.unmount();
  await wait();
  await start(storage);
}

export const all = id => screen.queryAllByTestId(id);
export const has = id => all(id).length > 0;

const textOf = node => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
export const text = id => textOf(screen.getByTestId(id));
export const texts = id => all(id).map(textOf);
export const typed = id => screen.getByTestId(`field-${id}`).props.value;
export const copied = () => Clipboard.setString.mock.lastCall?.[0];

export async function fire(id, ...event) {
  fireEvent(screen.getAllByTestId(id)[0], ...event);
  await wait();
}

export async function tap(...ids) {
  for (const id of ids) {
    await fire(id, 'press');
  }
}

export const write = (id, value) => fire(id, 'changeText', value);

/** Types each field's text, and leaves the field. */
export async function fill(fields) {
  for (const [id, value] of Object.entries(fields)) {
    await write(`field-${id}`, value);
    await fire(`field-${id}`, 'blur');
  }
}

export async function choose(choices) {
  for (const [id, value] of Object.entries(choices)) {
    if (has(`picker-${id}`)) {
      await tap(`picker-${id}`);
      if (!has(`choice-${id}-${value}`)) {
        await write('picker-search', value.replace(/^([a-z]+)-/, '$1 '));
      }
    }
    await tap(`choice-${id}-${value}`);
  }
}

export async function open(calculator, fields = {}, choices = {}) {
  await tap(`tile-${calculator}`);
  await choose(choices);
  await fill(fields);
}

export async function saveAs(name) {
  await tap('save');
  await write('save-name', name);
  await tap('save-confirm');
}

export async function addMaterial(name, fields) {
  await tap('material-add');
  await write('material-name', name);
  await fill(fields);
  await tap('material-save');
}
