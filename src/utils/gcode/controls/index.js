import fanucA from './fanucA';
import fanucB from './fanucB';
import gsk from './gsk';
import haas from './haas';

/** In the order of Settings. Ids are stored, so they never change. */
export const CONTROLS = [fanucA, fanucB, haas, gsk];

export const findControl = wanted => CONTROLS.find(({ id }) => id === wanted);
