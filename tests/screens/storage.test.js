import VERSION_1 from '../fixtures/storage-v1.json';
import STORED from '../fixtures/storage-v2.json';
import {
  addMaterial,
  all,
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
} from '../support/app';
import { createMemoryStorage } from '../support/memoryStorage';

const hexagon = () => open('acrossCorners', { acrossFlats: '24' }, { shape: 'hexagon' });

// For each key: a change made through the screens, and how to see it in the stored value.
const KEYS = {
  saved: {
    change: () => hexagon().then(() => saveAs('New')),
    isNew: ({ name }) => name === 'New',
  },
  history: {
    change: () => hexagon().then(() => tap('copy-all')),
    isNew: ({ calcType }) => calcType === 'acrossCorners',
  },
  materials: {
    change: () =>
      tap('tab-settings', 'open-materials').then(() => addMaterial('New', { densityGcm3: '3' })),
    isNew: ({ name }) => name === 'New',
  },
  favorites: { change: () => tap('tile-arc', 'pin'), isNew: ({ calcType }) => calcType === 'arc' },
  settings: {
    change: () => tap('tab-settings', 'choice-unit-inch'),
    isNew: ([name, value]) => name === 'unit' && value === 'inch',
  },
};

const rowsOf = value =>
  Array.isArray(value)
    ? value
    : Object.entries(value).filter(([name, setting]) => `${name} ${setting}` !== 'unit mm');
const refuse = wanted => key => (key === wanted ? Promise.reject(new Error('refused')) : undefined);

/** Holds up the next call for a key, until `release()`. */
function holdOnce(storage, call, wanted) {
  let release;
  const held = new Promise(resolve => (release = resolve));
  storage.before[call] = key => {
    if (key === wanted) {
      storage.before[call] = undefined;
      return held;
    }
  };
  return () => {
    release();
    return wait();
  };
}

describe.each(Object.entries(KEYS))('%s', (key, { change, isNew }) => {
  const original = JSON.stringify(STORED[key]);

  function expectOldAndNew(storage) {
    const rows = rowsOf(storage.parsed(key));
    expect(rows.filter(isNew)).toHaveLength(1);
    expect(rows.filter(row => !isNew(row))).toEqual(rowsOf(STORED[key]));
  }

  test('is not written after a failed read, and merges once a read works', async () => {
    const storage = createMemoryStorage(STORED);
    storage.before.get = refuse(key);
    await start(storage);
    await change();
    expect(text('storage-message')).toMatch(/Could not read/);
    expect([storage.texts.get(key), texts('toast').includes('Saved')]).toEqual([original, false]);
    storage.before.get = undefined;
    await tap('storage-retry');
    expectOldAndNew(storage);
    expect(has('storage-message')).toBe(false);
  });

  test.each([
    ['broken JSON', original.slice(0, -9)],
    ['the wrong shape', key === 'settings' ? '[1]' : '{"a":1}'],
    ['null', 'null'],
  ])('is backed up if it holds %s', async (_, damaged) => {
    const storage = await start(createMemoryStorage({ ...STORED, [key]: damaged }));
    expect(text('storage-message')).toMatch(/damaged/);
    await change();
    expect(storage.backups(key)).toEqual([damaged]);
    expect(rowsOf(storage.parsed(key)).filter(isNew)).toHaveLength(1);
    await restart(storage);
    expect(has('storage-message')).toBe(false);
  });

  test('is left alone if its backup cannot be written', async () => {
    const storage = createMemoryStorage({ ...STORED, [key]: '{broken' });
    storage.before.set = name =>
      name.includes('.backup.') ? Promise.reject(new Error('full')) : undefined;
    await start(storage);
    await change();
    expect([storage.texts.get(key), text('storage-message')]).toEqual([
      '{broken',
      expect.stringMatching(/Could not store/),
    ]);
  });

  test('keeps its good rows beside a bad one', async () => {
    const value =
      key === 'settings'
        ? { ...STORED.settings, language: 7 }
        : [null, ...STORED[key], { ...STORED[key][0], id: 5, calcType: 5 }];
    const storage = await start(createMemoryStorage({ ...STORED, [key]: value }));
    await change();
    expectOldAndNew(storage);
    expect(storage.backups(key)).toEqual([JSON.stringify(value)]);
    await tap('storage-dismiss');
    expect(has('storage-message')).toBe(false);
  });

  test('reports a failed write, and stores the change on a retry', async () => {
    const storage = await start(createMemoryStorage(STORED));
    storage.before.set = refuse(key);
    await change();
    expect(text('storage-message')).toMatch(/Could not store/);
    expect(texts('toast')).not.toContain('Saved');
    storage.before.set = undefined;
    await tap('storage-retry');
    expectOldAndNew(storage);
  });

  test('takes a change made before the load has ended', async () => {
    const storage = createMemoryStorage(STORED);
    const release = holdOnce(storage, 'get', key);
    await start(storage);
    await wait(1000);
    await change();
    expect(storage.writes).not.toContain(key);
    await release();
    expectOldAndNew(storage);
  });

  test('lands a slow write before the next one', async () => {
    const storage = await start(createMemoryStorage(STORED));
    const release = holdOnce(storage, 'set', key);
    await change();
    const undo = {
      saved: ['tab-saved', 'saved-menu', 'saved-delete', 'confirm'],
      history: ['tab-history', 'history-clear', 'confirm'],
      materials: ['material-delete', 'confirm'],
      favorites: ['pin'],
      settings: ['choice-unit-mm'],
    };
    await tap(...undo[key]);
    await release();
    const left = {
      saved: STORED.saved,
      history: [],
      materials: [
        ...STORED.materials.map(row => ({ ...row, deleted: true })),
        expect.objectContaining({ name: 'New' }),
      ],
      favorites: STORED.favorites,
      settings: STORED.settings,
    };
    expect(storage.parsed(key)).toEqual(left[key]);
  });

  test('is left untouched under a newer version', async () => {
    const storage = await start(createMemoryStorage({ ...STORED, version: 3 }));
    await change();
    await wait(5000);
    expect([text('storage-message'), storage.writes]).toEqual([
      expect.stringMatching(/newer version/),
      [],
    ]);
  });
});

beforeEach(() => jest.setSystemTime(new Date('2030-01-01')));

test('a failed save says so, and keeps the inputs', async () => {
  const storage = await start();
  storage.before.set = refuse('saved');
  await KEYS.saved.change();
  expect([text('toast'), typed('acrossFlats')]).toEqual([
    expect.stringMatching(/^Not stored/),
    '24',
  ]);
});

test('nothing is written while the version cannot be read', async () => {
  const storage = createMemoryStorage(STORED);
  storage.before.get = refuse('version');
  await start(storage);
  await KEYS.saved.change();
  expect([has('storage-message'), storage.writes]).toEqual([true, []]);
});

test('a calculator that this release does not know keeps its rows', async () => {
  const alien = key => ({ ...STORED[key][0], calcType: 'knurl' });
  const keys = ['saved', 'history', 'favorites'];
  const storage = await start(
    createMemoryStorage(Object.fromEntries(keys.map(key => [key, [alien(key)]]))),
  );
  await tap('tab-saved', 'saved-row');
  expect(text('toast')).toMatch(/Update the app/);
  await tap('tab-calculators');
  await KEYS.saved.change();
  await tap('pin');
  for (const key of keys) {
    expect([storage.parsed(key).length, storage.parsed(key)]).toEqual([
      2,
      expect.arrayContaining([alien(key)]),
    ]);
  }
  expect(storage.parsed('version')).toBe(2);
});

test('a save keeps what another browser tab stored meanwhile', async () => {
  const storage = await start();
  storage.texts.set('saved', JSON.stringify(STORED.saved));
  await KEYS.saved.change();
  expect(storage.parsed('saved')).toHaveLength(STORED.saved.length + 1);
});

test('another window’s change shows here', async () => {
  const storage = await start();
  await tap('tab-saved');
  storage.writeElsewhere('saved', STORED.saved.slice(0, 1));
  await wait();
  expect(all('saved-row')).toHaveLength(1);
});

test('no toast reports a change before it is stored', async () => {
  const storage = await start(createMemoryStorage(STORED));
  const release = holdOnce(storage, 'set', 'saved');
  await tap('tab-saved', 'saved-menu', 'saved-delete', 'confirm');
  expect(has('toast')).toBe(false);
  await release();
  expect(text('toast')).toBe('Deleted');
});

test('a stored choice that this release does not know is reported, and not replaced', async () => {
  const [row] = STORED.saved.filter(({ calcType }) => calcType === 'thread');
  const saved = [
    { ...row, inputs: { ...row.inputs, choices: { ...row.inputs.choices, class: '9z' } } },
  ];
  await start(createMemoryStorage({ saved }));
  await tap('tab-saved', 'saved-row');
  expect([text('error-class'), has(/^(result|program)-/)]).toEqual([
    expect.stringContaining('“9z”'),
    false,
  ]);
});

// A fixture is what its release wrote. It never changes: every later release must open it.
describe.each([
  [1, VERSION_1],
  [2, STORED],
])('version %d data', (version, fixture) => {
  test.each(fixture.saved.map(row => [row.name, row]))(
    'reopens %s with the result that it was saved with',
    async (_, row) => {
      await start(
        createMemoryStorage({
          ...fixture,
          saved: [row],
          settings: { ...fixture.settings, decimals: 3 },
        }),
      );
      await tap('tab-saved', 'saved-row');
      for (const output of row.outputs) {
        expect(texts(/^result-/).filter(shown => output.endsWith(` ${shown}`))).not.toEqual([]);
      }
    },
  );

  test('opens whole, and after that is not rewritten', async () => {
    const storage = await start(createMemoryStorage(fixture));
    storage.writes.length = 0;
    await restart(storage);
    expect(all(/^favorite-/)).toHaveLength(fixture.favorites.length);
    await tap('tile-cutting');
    expect(typed('maxRpm')).toBe(String(fixture.settings.maxRpm));
    await tap('tab-history');
    expect(all('history-row')).toHaveLength(fixture.history.length);
    await tap('tab-settings', 'open-materials');
    expect(texts('material-row')).toEqual(['Test alloy8 g/cm³ · Vc 90–150 m/min']);
    expect([has('storage-message'), storage.writes, storage.parsed('saved').length]).toEqual([
      false,
      [],
      fixture.saved.length,
    ]);
  });
});

test('a migration that cannot be written leaves version 1 untouched, and works on a retry', async () => {
  const storage = createMemoryStorage(VERSION_1);
  const before = new Map(storage.texts);
  storage.before.set = refuse('saved');
  await start(storage);
  await tap('tile-arc', 'pin');
  expect([text('storage-message'), storage.texts]).toEqual([
    expect.stringMatching(/untouched/),
    before,
  ]);
  storage.before.set = undefined;
  await tap('storage-retry');
  expect([storage.parsed('version'), storage.parsed('favorites').length]).toEqual([2, 3]);
});

test('damaged version 1 data is backed up as it was', async () => {
  const saved = JSON.stringify([7, ...VERSION_1.saved]);
  const storage = await start(createMemoryStorage({ ...VERSION_1, saved, history: '{broken' }));
  expect([storage.backups('saved'), storage.backups('history'), text('storage-message')]).toEqual([
    [saved],
    ['{broken'],
    expect.stringMatching(/damaged/),
  ]);
});
