import { flattened } from '../geometry/contour';
import { roughingPasses } from '../geometry/roughingPasses';
import { same } from '../numbers/maths';
import { diameterAt, rpmAt } from './spindle';

// With more passes than this, a sample of them gives the time closely enough.
const TIMED_PASSES = 100;

/** The mean time of a revolution, in minutes, while the tool goes from one diameter to another. */
function meanRevolution(fromX, toX, { rpm, vc, maxRpm = Infinity }) {
  if (rpm) {
    return 1 / rpm;
  }
  if (same(fromX, toX)) {
    return 1 / Math.min(rpmAt(vc, Math.abs(toX)), maxRpm);
  }
  const knee = diameterAt(vc, maxRpm);
  const sumFromCentre = x => {
    const outer = Math.max(Math.abs(x), knee);
    const clamped = Math.min(Math.abs(x), knee) / maxRpm;
    return Math.sign(x) * (clamped + (Math.PI * (outer ** 2 - knee ** 2)) / (2000 * vc));
  };
  return (sumFromCentre(toX) - sumFromCentre(fromX)) / (toX - fromX);
}

/** Seconds for a straight cut at a `feed` per rev. `speed` is `{rpm}`, or `{vc, maxRpm}` for G96. */
export const cutTime = (from, to, feed, speed) =>
  (60 * Math.hypot((to.x - from.x) / 2, to.z - from.z) * meanRevolution(from.x, to.x, speed)) /
  feed;

/** A roughing operation's `passes`, the last along the contour, and its `time` in cut with the finish. */
export function roughingTime(roughing, speed) {
  const { start, along, path, feed, finishFeed } = roughing;
  const { count, passes } = roughingPasses(roughing, TIMED_PASSES);
  const straight = passes.reduce((sum, { from, to }) => sum + cutTime(from, to, feed, speed), 0);
  const across = along === 'z' ? 'x' : 'z';
  const points = [
    { ...path[0], [along]: start[along] },
    ...flattened(path),
    { ...path.at(-1), [across]: start[across] },
  ];
  const contourAtUnitFeed = points
    .slice(1)
    .reduce((sum, to, index) => sum + cutTime(points[index], to, 1, speed), 0);
  return {
    passes: count + 1,
    time:
      (count && (straight * count) / passes.length) +
      contourAtUnitFeed * (1 / feed + 1 / finishFeed),
  };
}
