// Random sequences of everyday actions, played on the app and on a simple model of whose value is whose.
import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import {
  all,
  choose,
  fill,
  fire,
  has,
  start,
  restart,
  saveAs,
  tap,
  text,
  typed,
  wait,
  write,
} from '../support/app';

const FIELDS = {
  cutting: { vc: ['200', '90', ''], diameter: ['50', '8', ''], maxRpm: ['1000', '4000', ''] },
  thread: { length: ['9', '14', ''], startZ: ['13', '15', ''] },
  templates: { startX: ['52', '24', ''], endZ: ['-30', '-12', ''] },
};
const CHOICES = {
  thread: ['size', ['M6x1', 'M64x6', 'M20x2.5']],
  templates: ['cycle', ['g71', 'g72', 'g76']],
};
const IDS = Object.keys(FIELDS);

const pick = (list, number) => list[number % list.length];
const copy = value => JSON.parse(JSON.stringify(value));
const fresh = (id, unit) => ({
  id,
  unit,
  choice: id === 'templates' ? 'g71' : undefined,
  byMode: {},
});
const fieldsOf = form => (form.byMode[form.id === 'templates' ? form.choice : 'only'] ??= {});

/** Any edit makes the open form the one that its tile opens, less a stored job's own max rpm. */
function keep(model) {
  model.last[model.open.id] = { ...copy(model.open), ownMaxRpm: undefined };
}

// Each does the same to the app and to the model. `a` and `b` are random numbers.
const ACTIONS = {
  async type(model, a, b) {
    const { open } = model;
    const id = pick(Object.keys(FIELDS[open.id]), a);
    const value = pick(FIELDS[open.id][id], b);
    await fill({ [id]: value });
    if (id === 'maxRpm') {
      [model.maxRpm, open.ownMaxRpm] = [value, undefined];
    } else {
      fieldsOf(open)[id] = value;
    }
    keep(model);
  },
  async choose(model, a) {
    const { open } = model;
    const [id, values] = CHOICES[open.id] ?? [];
    if (id && pick(values, a) !== open.choice) {
      open.choice = pick(values, a);
      await choose({ [id]: open.choice });
      open.byMode = id === 'size' ? {} : open.byMode;
      keep(model);
    }
  },
  async reset(model) {
    await tap('reset');
    model.open = fresh(model.open.id, model.open.unit);
    keep(model);
  },
  async save(model) {
    if (has(/^result-/)) {
      const { open, saved } = model;
      await saveAs(`job${saved.length}.`);
      saved.push({ ...copy(open), ownMaxRpm: open.ownMaxRpm ?? model.maxRpm });
    }
  },
  async back(model, a) {
    await tap('back', ...(has('tile-cutting') ? [] : ['tab-calculators']));
    await openTile(model, a);
  },
  async reopen(model, a) {
    if (model.saved.length > 0) {
      const index = a % model.saved.length;
      await tap('tab-saved');
      await write('saved-search', `job${index}.`);
      await tap('saved-row');
      model.open = copy(model.saved[index]);
    }
  },
  async restart(model, a) {
    await wait(500);
    await restart(model.storage);
    await openTile(model, a);
  },
};

async function openTile(model, number) {
  if (!has('tile-cutting')) {
    await fire('tab-calculators', 'press');
  }
  const id = pick(IDS, number);
  await tap(`tile-${id}`);
  model.open = copy(model.last[id] ?? fresh(id, 'mm'));
}

function expectAgreement({ open, maxRpm }) {
  const wanted = { ...fieldsOf(open), maxRpm: open.ownMaxRpm ?? maxRpm };
  const ids = Object.keys(FIELDS[open.id]);
  expect(ids.map(typed)).toEqual(ids.map(id => wanted[id] ?? ''));
  if (open.id === 'cutting') {
    const asked = Math.round((1000 * wanted.vc) / (Math.PI * wanted.diameter));
    const rpm =
      wanted.vc && wanted.diameter ? [`${Math.min(asked, wanted.maxRpm || Infinity)} rpm`] : [];
    expect(all('result-rpm').length ? [text('result-rpm')] : []).toEqual(rpm);
    expect(has('program-g96') && text('program-g96').match(/G50 S(\d+)/)[1]).toBe(
      Boolean(wanted.vc && wanted.maxRpm) && wanted.maxRpm,
    );
  }
  if (open.id === 'thread') {
    expect(text('picker-size')).toBe(open.choice?.replace('x', '×') ?? 'Choose…');
  }
}

test('the app shows what the model holds, after each action', async () => {
  const action = fc.constantFrom(
    'type',
    'type',
    'type',
    'type',
    'choose',
    'choose',
    'save',
    'reopen',
    ...Object.keys(ACTIONS),
  );
  const steps = fc.array(fc.tuple(action, fc.nat(99), fc.nat(99)), {
    minLength: 40,
    maxLength: 40,
  });
  const played = new Set();
  await fc.assert(
    fc.asyncProperty(fc.nat(2), steps, async (first, sequence) => {
      const model = { storage: await start(), last: {}, saved: [], maxRpm: '' };
      await openTile(model, first);
      for (const [name, a, b] of sequence) {
        await ACTIONS[name](model, a, b);
        expectAgreement(model);
        played.add(name === 'reopen' && model.saved.length === 0 ? 'type' : name);
      }
      screen.unmount();
    }),
    { numRuns: Number(process.env.RUNS ?? 8), endOnFailure: true },
  );
  expect([...played].sort()).toEqual(Object.keys(ACTIONS).sort());
});
