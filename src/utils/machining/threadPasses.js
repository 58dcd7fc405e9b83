import { exceeds } from '../numbers/maths';

export const MOST_THREAD_PASSES = 300;

/**
 * The depth of each pass that G76 would take in a thread operation, or nothing if there are too many
 * to list. Pass n is the first cut × √n deep, and at least the smallest cut deeper than the last.
 */
export function passDepths({ depth, firstCut, smallestCut, finishAllowance, finishPasses }) {
  const rough = depth - finishAllowance;
  const depths = [];
  for (let last = 0; exceeds(rough, last); depths.push(last)) {
    if (depths.length === MOST_THREAD_PASSES) {
      return undefined;
    }
    last = Math.min(Math.max(firstCut * Math.sqrt(depths.length + 1), last + smallestCut), rough);
  }
  return [...depths, ...Array(finishPasses).fill(depth)];
}

/** The X at the thread's end for a pass this deep. A start above the root means an outside thread. */
export const passX = ({ start, end, depth }, passDepth) =>
  end.x + 2 * Math.sign(start.x - end.x) * (depth - passDepth);
