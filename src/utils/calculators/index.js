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

const CALCULATORS = [
  acrossCorners,
  arc,
  boltCircle,
  chamfer,
  cutting,
  roughness,
  tapDrill,
  taper,
  templates,
  thread,
  tolerance,
  triangle,
  weight,
];

export const findCalculator = wanted => CALCULATORS.find(({ id }) => id === wanted);
