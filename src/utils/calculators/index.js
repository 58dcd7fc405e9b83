import cutting from './cutting';

/** In the order of Home's tiles. Ids are stored, so they never change. */
export const CALCULATORS = [cutting];

export const findCalculator = wanted => CALCULATORS.find(({ id }) => id === wanted);
