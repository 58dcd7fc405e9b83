import strings from '../../constants/strings/boltCircle';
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
  strings,
  glyph:
    'M2 16a14 14 0 1 0 28 0a14 14 0 1 0-28 0M14 7.5a2 2 0 1 0 4 0a2 2 0 1 0-4 0M14 24.5a2 2 0 1 0 4 0a2 2 0 1 0-4 0M5.5 16a2 2 0 1 0 4 0a2 2 0 1 0-4 0M22.5 16a2 2 0 1 0 4 0a2 2 0 1 0-4 0M16 14v4M14 16h4',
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
