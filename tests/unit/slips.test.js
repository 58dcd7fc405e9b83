import { calculate } from '../support/calculate';
import { STEP, THREAD } from '../support/cycleJobs';

const CUT = { vc: 200, diameter: 50 };
const FILLET = { diameter: 30, shoulderDiameter: 40, faceZ: -20, radius: 3 };
const [G72, G76, M20] = [{ cycle: 'g72' }, { cycle: 'g76' }, { size: 'M20x2.5' }];
const NPT = { standard: 'NPT', size: '1/2-14 NPT' };
const PER_MINUTE = { feedBy: 'vf' };

// Each: the calculator, its fields and choices, the field at fault, and what the message names.
const REFUSED = [
  ['cutting', { ...CUT, fr: 200 }, {}, 'fr', /200 mm\/rev: did you mean per minute/],
  ['cutting', { ...CUT, vf: 7000 }, PER_MINUTE, 'vf', /At 1273 rpm this is 5\.4978/],
  ['cutting', { rpm: 30001 }, { speedBy: 'rpm' }, 'rpm', /30000 rpm/],
  ['cutting', { ...CUT, maxRpm: 40000 }, {}, 'maxRpm', /30000 rpm/],
  ['cutting', { vc: 200, diameter: 100, ap: 26 }, {}, 'ap', /25 mm/],
  ['cutting', { ...CUT, ap: 25.0001 }, {}, 'ap', /25 mm/],
  [
    'cutting',
    { ...CUT, fr: 0.2, toDiameter: 60 },
    { operation: 'face' },
    'toDiameter',
    /runs inward/,
  ],
  ['roughness', { feed: 200, noseRadius: 0.8 }, {}, 'feed', /per minute/],
  ['templates', { ...STEP, feed: 200 }, {}, 'feed', /per minute/],
  ['templates', { ...STEP, finishFeed: 100 }, {}, 'finishFeed', /per minute/],
  ['templates', { ...STEP, depth: 2000 }, {}, 'depth', /microns/],
  ['templates', { ...STEP, endX: -10.1 }, G72, 'endX', /at least -10 mm/],
  ['templates', { ...STEP, allowanceX: 12 }, {}, 'allowanceX', /nothing to rough/],
  ['templates', { ...THREAD, lead: 40 }, G76, 'lead', /TPI/],
  ['templates', { ...THREAD, threadDepth: 1.84 }, G76, 'threadDepth', /on the diameter/],
  ['templates', { ...THREAD, firstCut: 0.9 }, G76, 'firstCut', /finish stock/],
  ['templates', { ...THREAD, endZ: -3, pullOut: 30 }, G76, 'pullOut', /Longer than the thread/],
  ['templates', { ...THREAD, startX: 19 }, G76, 'startX', /inside the thread/],
  ['thread', { rpm: 2000 }, { size: 'M64x6' }, 'rpm', /12000 mm\/min/],
  ['thread', { length: 60 }, NPT, 'length', /leave the pipe/],
  ['thread', { wire: 0.5 }, M20, 'wire', /cannot seat/],
  ['thread', { startX: 18 }, { ...M20, side: 'internal' }, 'startX', /bore is too small/],
  ['tapDrill', { rpm: 9000 }, { size: 'M8x1.25' }, 'rpm', /11250 mm\/min/],
  ['arc', { ...FILLET, shoulderDiameter: 33.3333 }, {}, 'radius', /taller/],
  [
    'chamfer',
    { startX: 3.3333, length: 2, angle: 50 },
    { side: 'id' },
    'length',
    /negative diameter/,
  ],
  [
    'taper',
    { largeDiameter: 10, length: 80, ratioOneTo: '3:20' },
    {},
    'length',
    /comes to a point/,
  ],
  ['triangle', { sideA: 6, sideB: 10, angleA: 45 }, { mode: 'ssa' }, 'sideA', /at least/],
  ['weight', { diameter: 50, length: 122, barLength: 100 }, {}, 'barLength', /longer than its bar/],
];

test.each(REFUSED)('%s refuses %j', (id, fields, choices, at, message) => {
  expect(calculate(id, fields, { choices }).refusal()).toMatchObject({
    at,
    text: expect.stringMatching(message),
  });
});

describe.each(['mm', 'inch'])('in %s', unit => {
  test.each(REFUSED)('%s, after %j, accepts each limit as printed', (id, fields, choices, at) => {
    const refused = () => {
      const calculation = calculate(id, fields, { choices, decimals: 2 });
      calculation.session.setUnit(unit);
      return calculation;
    };
    const { evaluation, session } = refused();
    const { key, params = {} } = evaluation().partsById.get(at).error;
    const { display } = session.current();
    // A limit per rev says nothing of what to type per minute.
    const limits = Object.values(params).filter(({ rounding }) => rounding && at !== 'vf');
    for (const limit of limits) {
      const again = refused();
      again.session.type(at, display.exact(limit.value, limit.quantity, limit));
      expect(again.refusal()?.key).not.toBe(key);
    }
    expect(limits.length > 0 || ['vf', 'lead'].includes(at)).toBe(true);
  });
});

test.each([
  ['cutting', { ...CUT, fr: 1.2 }, {}, ['heavyFeed']],
  ['cutting', { ...CUT, vf: 0.2 }, PER_MINUTE, ['lightFeed']],
  ['cutting', { ...CUT, ap: 6.5 }, {}, ['deepCut']],
  ['cutting', { ...CUT, fr: 1, ap: 6 }, {}, []],
  ['templates', { ...STEP, feed: 1.5, depth: 7 }, {}, ['deepCut', 'heavyFeed']],
  ['templates', { ...STEP, feed: 0.006 }, {}, []],
  ['templates', { ...STEP, startZ: -2 }, {}, ['behindFace']],
  ['templates', { ...STEP, startZ: 9, endZ: 3 }, {}, ['inFrontOfFace']],
  ['templates', { ...STEP, startZ: 3, endX: -1.6, endZ: 0 }, G72, []],
  ['templates', { ...THREAD, startZ: 1 }, G76, ['shortRunIn']],
  ['templates', { ...THREAD, startZ: 1.5 }, G76, []],
  ['thread', { rpm: 2000, startZ: 2 }, M20, ['fastThread', 'shortRunIn']],
  ['thread', { rpm: 2000 }, M20, ['fastThread']],
  ['thread', { startZ: -1 }, M20, ['behindFace']],
  ['arc', { ...FILLET, faceZ: 20 }, {}, ['inFrontOfFace']],
  ['chamfer', { startX: 20, length: 1, startZ: 5 }, {}, ['inFrontOfFace']],
  ['taper', { largeDiameter: 20, smallDiameter: 0, angle: 30 }, {}, []],
  ['tapDrill', { threadDepth: 10, pointAngle: 180 }, { size: 'M8x1.25' }, []],
])('%s with %j in %j cautions %j, also in each program', (id, fields, choices, expected) => {
  const { cautions, programs } = calculate(id, fields, { choices }).evaluation().sheet;
  expect(cautions.map(each => each.id)).toEqual(expected);
  expect(programs).not.toEqual([]);
  programs.forEach(({ text }) =>
    expect(text.match(/\(CAUTION - /g) ?? []).toHaveLength(expected.length),
  );
});

const SPINDLES = [
  ['thread', {}, { size: 'M3x0.5' }],
  ['templates', STEP, {}],
  ['templates', { ...THREAD, lead: 1, threadDepth: 0.6, startZ: 20 }, G76],
  ['tapDrill', { threadDepth: 6 }, { size: 'M3x0.5' }],
];

test.each(SPINDLES)('%s writes no S above the machine’s', (id, fields, choices) => {
  const { programs } = calculate(id, fields, { choices, maxRpm: 333 }).evaluation().sheet;
  expect(programs[0].text.match(/ S\d+/g)).toEqual([' S333']);
  expect(calculate(id, { ...fields, rpm: 334 }, { choices, maxRpm: 333 }).refusal().key).toBe(
    'errors.rpmAboveMachine',
  );
});

test.each([...SPINDLES, ['cutting', { diameter: 2 }, { speedBy: 'rpm' }]])(
  'above 6000 rpm, %s writes a program only if the max rpm is known',
  (id, fields, choices) => {
    const programs = maxRpm =>
      calculate(id, { ...fields, rpm: 6001 }, { choices, maxRpm }).evaluation().sheet.programs
        .length;
    expect([programs(undefined), programs(8000) > 0]).toEqual([0, true]);
  },
);
