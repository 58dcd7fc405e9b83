import acrossCorners from './acrossCorners';
import arc from './arc';
import boltCircle from './boltCircle';
import chamfer from './chamfer';
import cutting from './cutting';
import roughness from './roughness';
import tapDrill from './tapDrill';
import taper from './taper';
import templates from './templates';
import thread from './thread';
import tolerance from './tolerance';
import triangle from './triangle';
import weight from './weight';

/** In the order of Home's tiles. Ids are stored, so they never change. */
export const CALCULATORS = [
  cutting,
  arc,
  chamfer,
  taper,
  thread,
  templates,
  triangle,
  acrossCorners,
  boltCircle,
  tapDrill,
  roughness,
  weight,
  tolerance,
];

export const findCalculator = wanted => CALCULATORS.find(({ id }) => id === wanted);
