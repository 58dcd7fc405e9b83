import { roundTo } from '../numbers/maths';
import { flattened } from './contour';

/**
 * The straight passes of a roughing operation (see gcode/operations.js), before its pass along the
 * contour. Gives their `count`, and `most` of them at most, evenly chosen, as `{from, to}`.
 */
export function roughingPasses({ along, start, path, depth, allowanceX, allowanceZ }, most) {
  const stock = flattened(path).map(({ x, z }) => ({ x: x + allowanceX, z: z + allowanceZ }));
  const across = along === 'z' ? 'x' : 'z';
  const toCut = start[across] - stock[0][across];
  const step = Math.sign(toCut) * (across === 'x' ? 2 * depth : depth);
  const count = Math.max(0, roundTo(toCut / step, 1, 'up') - 1) || 0;
  const chosen = Math.min(count, most);
  const passes = [];
  let next = 1;
  // From the deepest pass outward, so that one walk along the contour serves them all.
  for (let index = chosen - 1; index >= 0; index--) {
    const level = start[across] - step * Math.ceil(((index + 0.5) * count) / chosen);
    while (next < stock.length && (stock[next][across] - level) * step < 0) {
      next++;
    }
    const [a, b] = [stock[next - 1], stock[next]];
    const end = b
      ? a[along] + ((b[along] - a[along]) * (level - a[across])) / (b[across] - a[across])
      : a[along];
    passes.push({ from: { ...start, [across]: level }, to: { [across]: level, [along]: end } });
  }
  return { count, passes };
}
