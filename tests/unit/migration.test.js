import { findCalculator } from '../../src/utils/calculators';
import { storedForm } from '../../src/utils/form/edits';
import { evaluate } from '../../src/utils/form/evaluate';
import { migrate } from '../../src/utils/store/migrations';
import { selectContext } from '../../src/utils/store/selectors';
import PINNED from '../fixtures/storage-v1-defaults.json';
import VERSION_1 from '../fixtures/storage-v1.json';

const KEYS = ['version', 'settings', 'lastInputs', 'materials', 'favorites', 'history', 'saved'];
const migrated = stored =>
  migrate(
    Object.fromEntries(KEYS.map(key => [key, key in stored ? JSON.stringify(stored[key]) : null])),
  );

function opened(row, { settings, materials = [] }) {
  const state = { settings, materials, device: () => 'en' };
  return evaluate(
    findCalculator(row.calcType),
    storedForm(row),
    selectContext(state, row.calcType, row.unit),
  );
}

// Comments and modes are worded anew, and feed per minute has fewer places. Moves and speeds stay.
const movesOf = text => text.split('\n').filter(line => !/^(\(|G(18|20|21|99)$)/.test(line));
const numbersIn = text => text.match(/-?[\d.]+/g)?.map(Number) ?? [];

describe('each job that 0.1 saved on its defaults', () => {
  const { values, damaged } = migrated(PINNED.stored);

  test('is kept', () => {
    expect([damaged, values.saved.length, values.history.length]).toEqual([[], 41, 41]);
  });

  test.each(values.saved.map(row => [row.name, row]))(
    '%s gives the results and moves that it gave',
    (name, row) => {
      const { results, programs } = PINNED.shown[name];
      const { sheet } = opened(row, values);
      for (const [id, old] of Object.entries(results).filter(
        ([each]) => !each.startsWith('hole-'),
      )) {
        const now = sheet.rows.find(each => each.id === id);
        // A lead now has more places.
        expect([
          id,
          numbersIn(now.value).map(each => Number(each.toPrecision(12)).toFixed(4)),
        ]).toEqual([
          id,
          numbersIn(old)
            .slice(0, numbersIn(now.value).length)
            .map(each => each.toFixed(4)),
        ]);
        expect(old.endsWith(now.suffix)).toBe(true);
      }
      for (const [id, old] of Object.entries(programs)) {
        expect(movesOf(sheet.programs.find(each => each.id === id).text)).toEqual(movesOf(old));
      }
    },
  );

  test.each(values.saved.map(row => [row.name, row]))(
    '%s stands on no default of today’s that 0.1 had too',
    (_, row) => {
      const NEW = ['wire', 'starts', 'cylinderAngle', 'faceAngle', 'cutOff', 'remnant'];
      const NEW_IN = { taper: ['startZ'], tapDrill: ['rpm', 'startZ'] };
      const unfrozen = opened(row, values)
        .inputs.filter(
          ({ id, isSet, fallback }) =>
            !isSet && fallback !== undefined && row.inputs.defaults?.[id] === undefined,
        )
        .map(({ id }) => id);
      expect(
        unfrozen.filter(id => ![...NEW, ...(NEW_IN[row.calcType] ?? [])].includes(id)),
      ).toEqual([]);
    },
  );
});

test('settings keep their meaning, and tiles open on what they opened on', () => {
  const { settings, lastInputs } = migrated(VERSION_1).values;
  expect(settings).toEqual({
    unit: 'mm',
    decimals: 4,
    separator: 'point',
    control: 'fanucB',
    maxRpm: 2500,
  });
  expect(Object.keys(lastInputs)).toEqual(['weight', 'cutting', 'tolerance']);
  expect([lastInputs.cutting.unit, Object.keys(lastInputs.cutting.fields)]).toEqual([
    'mm',
    ['rpm', 'diameter', 'fr', 'ap'],
  ]);
});

test('each job keeps its own copy of a deleted material', () => {
  const [row] = VERSION_1.saved;
  const lighter = {
    ...row,
    id: 'lighter',
    inputs: { ...row.inputs, material: { ...row.inputs.material, densityGcm3: 2.5 } },
  };
  const { values } = migrated({ saved: [row, lighter] });
  const totals = values.saved.map(each => opened(each, values).outcome.results.total.toFixed(3));
  expect([totals, values.materials.map(({ deleted }) => deleted)]).toEqual([
    ['30.222', '15.111'],
    [true, true],
  ]);
});

test('names become unique and lose their tabs, and a density that 0.1 accepted is kept', () => {
  const material = (id, name, densityGcm3 = 8) => ({ id, name, densityGcm3 });
  const { values, damaged } = migrated({
    materials: [
      material('a', 'Alloy'),
      material('b', 'alloy'),
      material('c', 'x\t=1+1', 25.0000000001),
      material('d', 'Brass'),
    ],
  });
  expect([damaged, values.materials.map(({ name }) => name)]).toEqual([
    [],
    ['Alloy', 'alloy (2)', 'x =1+1', 'Brass (2)'],
  ]);
});

test('a bad row costs only itself', () => {
  const { values, damaged } = migrated({
    ...VERSION_1,
    saved: [null, { inputs: { choices: {}, fields: { a: null } } }, ...VERSION_1.saved],
  });
  expect([damaged, values.saved.length]).toEqual([['saved'], VERSION_1.saved.length]);
});

test('version 2 data whose version was lost comes through unchanged', () => {
  const { values } = migrated(VERSION_1);
  expect(migrated(values).values).toEqual(values);
});

test('a fresh install gets nothing, so that the device’s separator holds', () => {
  expect(migrated({}).values).toEqual({});
});
