import { QUANTITIES } from '../../constants/quantities';

const unitSize = (quantity, unit) => (unit === 'inch' && QUANTITIES[quantity].inchSize) || 1;

/** From a number as typed in `unit` mode to the metric value that formulas use. */
export const toMetric = (number, quantity, unit) => number * unitSize(quantity, unit);

export const fromMetric = (value, quantity, unit) => value / unitSize(quantity, unit);
