import { choice, field, is, result } from '../form/declare';
import { cos } from '../numbers/maths';

// With an odd count no two flats face each other, so the size is the inscribed circle's.
const isOdd = ({ sides }) => sides % 2 === 1;

function compute(values) {
  const { shape, sides = 6, acrossFlats, width, height } = values;
  const headline = ['circumscribed'];
  if (shape === 'rectangle') {
    const diagonal = Math.hypot(width, height);
    return {
      results: {
        acrossCorners: diagonal,
        acrossFlats: Math.min(width, height),
        circumscribed: diagonal,
      },
      labels: { acrossFlats: 'narrowSide' },
      headline,
    };
  }
  const circumscribed = acrossFlats / cos(180 / sides);
  const odd = isOdd(values);
  return {
    results: {
      acrossCorners: odd ? circumscribed * cos(90 / sides) : circumscribed,
      acrossFlats,
      circumscribed,
    },
    labels: odd ? { acrossFlats: 'inscribed', acrossCorners: 'longestDiagonal' } : undefined,
    headline,
  };
}

export default {
  id: 'acrossCorners',
  inputs: [
    choice('shape', ['hexagon', 'rectangle', 'polygon']),
    field('sides', 'count', { symbol: 'n', min: 3, max: 360, when: is('shape', 'polygon') }),
    field('acrossFlats', 'length', {
      symbol: 'S',
      label: values => (isOdd(values) ? 'inscribed' : 'acrossFlats'),
      when: is('shape', 'hexagon', 'polygon'),
    }),
    field('width', 'length', { symbol: 'W', when: is('shape', 'rectangle') }),
    field('height', 'length', { symbol: 'H', when: is('shape', 'rectangle') }),
  ],
  results: {
    circumscribed: result('length'),
    acrossCorners: result('length'),
    acrossFlats: result('length'),
  },
  compute,
  draw: ({ shape }, { sides, width = 4, height = 3 } = {}) =>
    shape === 'rectangle'
      ? { kind: 'polygon', width, height }
      : { kind: 'polygon', sides: sides ?? (shape === 'hexagon' ? 6 : 8) },
};
