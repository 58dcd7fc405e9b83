import { choice, diameterField, field, is, result, underMore, zField } from '../form/declare';
import { movesProgram } from '../gcode/operations';
import { checkCornerZ } from '../machining/slips';
import { difference, exceeds, tan } from '../numbers/maths';
import { amount, atMost, refuseIf } from '../text/messages';
import { noseRadiusField, slopeContour } from './shared/corner';

const EXAMPLE = { startX: 20, startZ: 0, angle: 45, length: 2 };

function chamferOf({ side, sizeBy, startX, diameter, startZ, angle, length, noseRadius }) {
  const [axial, leg] =
    sizeBy === 'axial' ? [length, length * tan(angle)] : [length / tan(angle), length];
  const bore = side === 'id';
  const known = startX ?? diameter;
  const shrinks = bore === (startX !== undefined);
  refuseIf(shrinks && exceeds(2 * leg, known), 'length', 'pastTheAxis', {
    leg: amount(leg),
    max: atMost((length * known) / 2 / leg),
  });
  const other = shrinks ? difference(known, 2 * leg) : known + 2 * leg;
  const start = { x: startX ?? other, z: startZ };
  const end = { x: diameter ?? other, z: startZ - axial };
  const contour = slopeContour(start, end, { bore, noseRadius, blame: 'length' });
  return { axial, leg, bore, start, end, ...contour };
}

function compute(values) {
  const { axial, leg, bore, start, end, tip } = chamferOf(values);
  const fromDrawing = values.given === 'finished';
  return {
    results: {
      startX: fromDrawing ? start.x : undefined,
      endX: end.x,
      endZ: end.z,
      axial,
      leg,
      direction: bore ? '-X, -Z' : '+X, -Z',
    },
    labels: { startX: 'start' },
    headline: [fromDrawing ? 'startX' : 'endX', 'endZ'],
    programs: [movesProgram('chamfer', tip, values.noseRadius)],
  };
}

function draw({ side, sizeBy }, solved = { ...EXAMPLE, side, sizeBy }) {
  const { bore, start, end, corners } = chamferOf(solved);
  return {
    kind: 'contour',
    bore,
    outline: corners,
    path: [start, end],
    dimensions: [
      { id: 'startX', type: 'diameter', at: start },
      { id: 'diameter', type: 'diameter', at: corners[3] },
      { id: 'length', type: sizeBy === 'axial' ? 'length' : 'height', from: start, to: end },
      { id: 'angle', type: 'angle', from: start, to: end },
      { id: 'startZ', type: 'z', at: start },
    ],
  };
}

export default {
  id: 'chamfer',
  inputs: [
    choice('side', ['od', 'id']),
    choice('given', ['face', 'finished'], { implied: true }),
    diameterField('startX', { symbol: 'X', when: is('given', 'face') }),
    diameterField('diameter', { symbol: 'D', when: is('given', 'finished') }),
    field('length', 'length', { symbol: 'L', marks: ['c'], label: 'size' }),
    choice('sizeBy', ['axial', 'leg'], { labelled: true }),
    field('angle', 'angle', { symbol: 'α', below: 90, default: 45 }),
    zField('startZ', { default: 0, check: checkCornerZ }),
    ...underMore([noseRadiusField()]),
  ],
  results: {
    startX: result('coordinate', 'X'),
    endX: result('coordinate', 'X'),
    endZ: result('coordinate', 'Z'),
    axial: result('size'),
    leg: result('size'),
    direction: result(),
  },
  compute,
  draw,
};
