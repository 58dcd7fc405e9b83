import { QUANTITIES } from '../../constants/quantities';
import { roundTo, roundToDigits } from './maths';

export const unitSize = (quantity, unit) => (unit === 'inch' && QUANTITIES[quantity].inchSize) || 1;

/** From a number as typed in `unit` mode to the metric value that formulas use. */
export const toMetric = (number, quantity, unit) => number * unitSize(quantity, unit);

export const fromMetric = (value, quantity, unit) => value / unitSize(quantity, unit);

/** A length that is round in `unit`: a multiple of `steps.mm` mm or `steps.inch` in. */
export const roundLength = (length, unit, steps, rounding) =>
  roundTo(length, toMetric(steps[unit], 'length', unit), rounding);

/** The metric value of an estimate as it shows in `unit`, with three significant digits. */
export const roundEstimate = (value, quantity, unit, rounding) =>
  toMetric(roundToDigits(fromMetric(value, quantity, unit), 3, rounding), quantity, unit);
