import { fontSize } from '../../../constants/theme';
import { clamp } from '../../../utils/numbers/maths';

const HEIGHT = 15;

// Chinese characters are a full em wide.
const widthOf = text =>
  4 + fontSize.caption * [...text].reduce((sum, each) => sum + (each > '\u2E80' ? 1 : 0.6), 0);

const overlap = (a, b) =>
  Math.max(0, Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x)) *
  Math.max(0, Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y));

/**
 * Gives each label a box inside the picture. Each has `spots` in order of preference: a point, and the
 * `side` of it to stand on, as -1, 0 or 1 across. It takes the first that no earlier label has, or
 * else moves up or down until it is clear.
 */
export function placeLabels(labels, size) {
  const placed = [];
  for (const label of labels) {
    const width = widthOf(label.text);
    const boxAt = ({ x, y, side = 0 }, lift) => ({
      x: Math.round(clamp(x + ((side - 1) * width) / 2, 1, size.width - width - 1)),
      y: Math.round(clamp(y + lift * HEIGHT - HEIGHT / 2, 1, size.height - HEIGHT - 1)),
      width,
      height: HEIGHT,
    });
    let best;
    for (const lift of [0, -1, 1, -2, 2]) {
      for (const spot of best?.covered === 0 ? [] : label.spots) {
        const box = boxAt(spot, lift);
        const covered = placed.reduce((sum, other) => sum + overlap(box, other), 0);
        best = !best || covered < best.covered ? { ...box, covered } : best;
      }
    }
    placed.push({ ...label, ...best });
  }
  return placed;
}

/** Spots on either side of a point. */
export const beside = ({ x, y }, gap = 5) => [
  { x: x + gap, y, side: 1 },
  { x: x - gap, y, side: -1 },
];
