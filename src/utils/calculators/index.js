import arc from './arc';
import chamfer from './chamfer';
import cutting from './cutting';
import taper from './taper';
import templates from './templates';
import thread from './thread';

/** In the order of Home's tiles. Ids are stored, so they never change. */
export const CALCULATORS = [cutting, arc, chamfer, taper, thread, templates];

export const findCalculator = wanted => CALCULATORS.find(({ id }) => id === wanted);
