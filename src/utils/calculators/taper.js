import MACHINE_TAPERS from '../../constants/tables/machineTapers.json';
import {
  choice,
  diameterField,
  field,
  is,
  picker,
  result,
  underMore,
  zField,
} from '../form/declare';
import { operation } from '../gcode/operations';
import { solveTaper } from '../geometry/solveTaper';
import { clearOfBore } from '../machining/cycleDefaults';
import { checkCornerZ } from '../machining/slips';
import { roundLength, toMetric } from '../numbers/units';
import { caution, message, note } from '../text/messages';
import { noseRadiusField, slopeContour } from './shared/corner';

const CLEARANCE = 2;
const EXAMPLE = { largeDiameter: 40, smallDiameter: 24, length: 50, startZ: 0 };
const ANGLE = { minutesAndSeconds: true };

const PRESETS = [
  { value: 'none', blank: true },
  ...MACHINE_TAPERS.map(taper => ({
    value: taper.id,
    label: taper.family === '7:24' ? `BT${taper.id}` : taper.id,
    terms: [
      `${taper.family} ${taper.id.replace(/^\D+/, '')}`,
      ...(taper.family === 'Morse' ? ['莫氏'] : []),
    ],
    detail: ({ t, withSeparator }) =>
      `${t(`families.${taper.family.replace(':', '')}`)} · ${withSeparator(taper.taper)}`,
    data: taper,
  })),
];

function presetFields({ data: preset }) {
  if (!preset) {
    return {};
  }
  const { unit, largeDiameter, length, taper } = preset;
  const size = text => text && { text, unit, value: toMetric(Number(text), 'length', unit) };
  const [rise, run] = taper.split(':');
  return {
    fields: {
      largeDiameter: size(largeDiameter),
      length: size(length),
      ratioOneTo: { text: taper, unit, value: run / rise },
      smallDiameter: undefined,
      angle: undefined,
    },
  };
}

/** An outside taper has its small end at the face, and a bore its large end. */
function contour({ large, small, length }, { side, startZ, noseRadius }) {
  const bore = side === 'bore';
  const [start, end] = [
    { x: bore ? large : small, z: startZ },
    { x: bore ? small : large, z: startZ - length },
  ];
  return { bore, start, end, ...slopeContour(start, end, { bore, noseRadius, blame: 'length' }) };
}

function toolPath({ bore, start, end, tip }, noseRadius = 0, unit) {
  const clearX = bore
    ? roundLength(clearOfBore(end.x), unit, { mm: 0.01, inch: 0.001 }, 'down')
    : end.x + 2 * CLEARANCE;
  const clearZ = Math.max(start.z, 0) + CLEARANCE;
  return {
    id: 'taper',
    moves: { noseRadius },
    operations: [
      operation('comment', { text: 'SET SPEED AND FEED FIRST' }),
      operation('rapid', { x: clearX, z: clearZ }),
      ...(start.z < 0 ? [operation('rapid', { z: start.z + CLEARANCE })] : []),
      // Behind the face there may be stock in the way, so the tool feeds in.
      operation(start.z < 0 ? 'line' : 'rapid', { x: tip[0].x }),
      operation('line', { z: tip[0].z }),
      operation('line', { x: tip.at(-1).x, z: tip.at(-1).z }),
      operation('line', { x: clearX }),
      operation('rapid', { z: clearZ }),
    ],
  };
}

function compute(values, { unit }) {
  const taper = solveTaper(values);
  if (!taper) {
    return { prompt: message('prompts.anyThree') };
  }
  const { large, small, length, ratio, halfAngle, swapped } = taper;
  const found = ['largeDiameter', 'smallDiameter', 'length'].filter(id => values[id] === undefined);
  return {
    results: {
      largeDiameter: large,
      smallDiameter: small,
      length,
      ratioOneTo: ratio === 0 ? undefined : 1 / ratio,
      ratio,
      perFoot: 12 * ratio,
      halfAngle,
      includedAngle: 2 * halfAngle,
    },
    headline: [...found, 'halfAngle'],
    notices: [swapped && caution('swapped'), ratio === 0 && note('cylinder')],
    programs: [toolPath(contour(taper, values), values.noseRadius, unit)],
  };
}

function draw({ side }, solved = { ...EXAMPLE, side }) {
  const { bore, start, end, corners } = contour(solveTaper(solved), solved);
  const [small, large] = bore ? [end, start] : [start, end];
  return {
    kind: 'contour',
    bore,
    outline: corners,
    path: [start, end],
    stretches: true,
    dimensions: [
      { id: 'largeDiameter', type: 'diameter', at: large },
      { id: 'smallDiameter', type: 'diameter', at: small },
      { id: 'length', type: 'length', from: start, to: end },
      { id: 'angle', type: 'angle', from: start, to: end },
      { id: 'ratioOneTo', type: 'slope', from: start, to: end },
      { id: 'startZ', type: 'z', at: start },
    ],
  };
}

// With another size or slope, it is no longer the preset's taper.
const ONE_OF = { anyOf: true, clears: ['preset'] };

export default {
  id: 'taper',
  inputs: [
    picker('preset', PRESETS, { default: 'none', narrow: true, onChoose: presetFields }),
    choice('side', ['od', 'bore'], { narrow: true, labelled: true }),
    diameterField('largeDiameter', { symbol: 'D', ...ONE_OF }),
    diameterField('smallDiameter', { symbol: 'd', min: 0, anyOf: true }),
    field('length', 'length', { symbol: 'L', anyOf: true }),
    field('ratioOneTo', 'taper', { symbol: '1 : x', ...ONE_OF }),
    choice('angleIs', ['half', 'included'], { implied: true }),
    field('angle', 'angle', {
      symbol: 'α/2',
      label: 'halfAngle',
      below: 90,
      when: is('angleIs', 'half'),
      ...ONE_OF,
    }),
    field('angle', 'angle', {
      symbol: 'α',
      label: 'includedAngle',
      below: 180,
      when: is('angleIs', 'included'),
      ...ONE_OF,
    }),
    ...underMore([zField('startZ', { default: 0, check: checkCornerZ }), noseRadiusField()]),
  ],
  results: {
    largeDiameter: result('size', 'D'),
    smallDiameter: result('size', 'd'),
    length: result('size', 'L'),
    ratioOneTo: result('taper', '1 : x'),
    ratio: result('ratio', 'C'),
    perFoot: result('taperPerFoot'),
    halfAngle: result('angle', 'α/2', ANGLE),
    includedAngle: result('angle', 'α', ANGLE),
  },
  compute,
  draw,
};
