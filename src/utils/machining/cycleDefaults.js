// Cautious starting values for cycles. The screen shows each as a default that can be overtyped.
import { clamp } from '../numbers/maths';
import { rpmAt } from './spindle';

const SURFACE_SPEED = 80;
const MOST_RPM = 1000;
// In mm/min. A slide that lags at a faster lead spoils the first turns of a thread.
const MOST_THREAD_FEED = 1200;

export function startingRpm(diameter, lead) {
  if (!(diameter > 0)) {
    return undefined;
  }
  const rpm = Math.min(rpmAt(SURFACE_SPEED, diameter), lead ? MOST_THREAD_FEED / lead : Infinity);
  return clamp(10 * Math.floor(rpm / 10), 10, MOST_RPM);
}

export const FINISH_PASSES = 2;
export const TOOL_ANGLE = 60;
export const firstCutFor = depth => depth && Math.min(depth / 3, 0.4);
export const smallestCutFor = firstCut => firstCut && Math.min(firstCut / 2, 0.08);
export const finishAllowanceFor = depth => depth && Math.min(depth / 10, 0.05);
