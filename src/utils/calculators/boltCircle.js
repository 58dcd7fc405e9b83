import { diameterField, field, result } from '../form/declare';
import { cos, sin } from '../numbers/maths';
import { note } from '../text/messages';

const COLUMNS = [
  { id: 'hole', quantity: 'count' },
  { id: 'angle', quantity: 'direction' },
  { id: 'x', quantity: 'coordinate' },
  { id: 'y', quantity: 'coordinate' },
];

function compute({ holes, pcd, startAngle, centreX, centreY }) {
  const rows = Array.from({ length: holes }, (_, index) => {
    const angle = (((startAngle + (index * 360) / holes) % 360) + 360) % 360;
    return {
      hole: index + 1,
      angle,
      x: centreX + (pcd / 2) * cos(angle),
      y: centreY + (pcd / 2) * sin(angle),
    };
  });
  return {
    results: { step: 360 / holes },
    headline: ['step'],
    notices: [note('plainCoordinates')],
    table: { id: 'hole', columns: COLUMNS, rows },
  };
}

export default {
  id: 'boltCircle',
  inputs: [
    field('holes', 'count', { symbol: 'n', min: 1, max: 360 }),
    diameterField('pcd', { symbol: 'PCD' }),
    field('centreX', 'coordinate', { symbol: 'X', signed: true, default: 0 }),
    field('centreY', 'coordinate', { symbol: 'Y', signed: true, default: 0 }),
    field('startAngle', 'angle', { symbol: 'θ', signed: true, default: 0 }),
  ],
  results: { step: result('angle') },
  compute,
  draw: (_, { holes = 6, startAngle = 30 } = {}) => ({ kind: 'holes', holes, startAngle }),
};
