import {
  choice,
  diameterField,
  field,
  is,
  radiusField,
  result,
  underMore,
  zField,
} from '../form/declare';
import { movesProgram } from '../gcode/operations';
import { contourOf, reversed } from '../geometry/contour';
import { checkCornerZ } from '../machining/slips';
import { exceeds, sin, tan } from '../numbers/maths';
import { atMost, refuseIf } from '../text/messages';
import { noseRadiusField, pointAlong } from './shared/corner';

const EXAMPLE = { diameter: 40, faceZ: -20, radius: 3, cylinderAngle: 0, faceAngle: 90 };

/** How far the tangent points lie from the sharp corner, for each mm of radius. */
const reachOf = ({ cylinderAngle, faceAngle }) => tan((faceAngle - cylinderAngle) / 2);

/** Toward the chuck, a fillet runs from the cylinder onto the face, and a round the other way. */
function contour(values) {
  const { feature, corner, diameter, faceZ, radius, cylinderAngle, faceAngle, noseRadius } = values;
  const bore = feature === 'bore';
  const sharp = { x: diameter, z: faceZ, radius };
  const [before, after] =
    corner === 'round' ? [faceAngle, cylinderAngle] : [cylinderAngle, faceAngle];
  const leg = radius * (reachOf(values) + 0.6);
  const corners = [
    pointAlong(sharp, before, -leg, bore),
    sharp,
    pointAlong(sharp, after, leg, bore),
  ];
  const refuse = (_, key) => refuseIf(true, 'radius', key === 'smallerThanNose' ? key : 'tooSmall');
  return { bore, corners, ...contourOf(corners, { bore, noseRadius, refuse }) };
}

function checkRoom(values) {
  const { feature, corner, diameter, shoulderDiameter, radius, cylinderAngle, faceAngle } = values;
  refuseIf(!exceeds(faceAngle, cylinderAngle), 'faceAngle', 'faceNotSteeper');
  const fits = (room, angle, key) => {
    const most = room / 2 / sin(angle) / reachOf(values);
    refuseIf(exceeds(radius, most), 'radius', key, { max: atMost(most) });
  };
  if (corner === 'fillet') {
    const [larger, smaller] =
      feature === 'od' ? [shoulderDiameter, diameter] : [diameter, shoulderDiameter];
    refuseIf(!exceeds(larger, smaller), 'shoulderDiameter', `noShoulder.${feature}`);
    fits(larger - smaller, faceAngle, 'tallerThanShoulder');
  }
  // One of the two legs may run in toward the axis.
  const inward = (corner === 'round') === (feature === 'od') ? faceAngle : cylinderAngle;
  if (inward > 0) {
    fits(diameter, inward, 'pastTheAxis');
  }
}

function compute(values) {
  checkRoom(values);
  const { part, tip } = contour(values);
  const inOrder = path => (values.travel === 'toChuck' ? path : reversed(path));
  refuseIf(part.length < 2, 'radius', 'tooSmall');
  const [start, end] = inOrder(part);
  return {
    results: {
      startX: start.x,
      startZ: start.z,
      endX: end.x,
      endZ: end.z,
      centreX: end.centre.x,
      centreZ: end.centre.z,
    },
    headline: ['endX', 'endZ'],
    programs: [movesProgram('arc', inOrder(tip), values.noseRadius)],
  };
}

function draw({ feature, corner, travel }, solved = { ...EXAMPLE, feature, corner }) {
  const { bore, corners, part } = contour({ ...solved, noseRadius: 0 });
  const [onCylinder, onFace] =
    corner === 'round' ? [corners[2], corners[0]] : [corners[0], corners[2]];
  return {
    kind: 'contour',
    bore,
    // A fillet's shoulder is drawn cut short.
    outline: [
      corners[0],
      ...part,
      corners[2],
      ...(corner === 'fillet' ? [pointAlong(corners[2], 0, solved.radius)] : []),
    ],
    path: travel === 'toChuck' ? part : reversed(part),
    dimensions: [
      { id: 'diameter', type: 'diameter', at: solved.cylinderAngle ? corners[1] : onCylinder },
      { id: 'shoulderDiameter', type: 'diameter', at: onFace },
      { id: 'faceZ', type: 'z', at: corners[1] },
      { id: 'radius', type: 'radius', from: part[0], to: part[1] },
      { id: 'cylinderAngle', type: 'angle', from: corners[1], to: onCylinder },
      { id: 'faceAngle', type: 'angle', from: corners[1], to: onFace },
    ],
  };
}

export default {
  id: 'arc',
  inputs: [
    choice('feature', ['od', 'bore'], { narrow: true }),
    choice('corner', ['fillet', 'round'], { narrow: true }),
    diameterField('diameter', { symbol: 'd', label: ({ feature }) => `diameters.${feature}` }),
    // Zero is the flat bottom of a blind bore.
    diameterField('shoulderDiameter', { symbol: 'D', min: 0, when: is('corner', 'fillet') }),
    zField('faceZ', { check: checkCornerZ }),
    radiusField('radius', { symbol: 'R' }),
    choice('travel', ['toChuck', 'fromChuck']),
    ...underMore([
      field('cylinderAngle', 'angle', { symbol: 'α', min: 0, below: 90, default: 0 }),
      field('faceAngle', 'angle', { symbol: 'β', min: 0, max: 90, default: 90 }),
      noseRadiusField(),
    ]),
  ],
  results: {
    startX: result('coordinate', 'X'),
    startZ: result('coordinate', 'Z'),
    endX: result('coordinate', 'X'),
    endZ: result('coordinate', 'Z'),
    centreX: result('coordinate', 'X'),
    centreZ: result('coordinate', 'Z'),
  },
  compute,
  draw,
};
