import acrossCorners from '../../constants/strings/acrossCorners';
import arc from '../../constants/strings/arc';
import boltCircle from '../../constants/strings/boltCircle';
import chamfer from '../../constants/strings/chamfer';
import cutting from '../../constants/strings/cutting';
import roughness from '../../constants/strings/roughness';
import tapDrill from '../../constants/strings/tapDrill';
import taper from '../../constants/strings/taper';
import templates from '../../constants/strings/templates';
import thread from '../../constants/strings/thread';
import tolerance from '../../constants/strings/tolerance';
import triangle from '../../constants/strings/triangle';
import weight from '../../constants/strings/weight';

/**
 * In the order of Home's tiles. Ids are stored, so they never change. A calculator's module, with its
 * tables, runs only once it is needed.
 */
export const TILES = [
  { id: 'cutting', strings: cutting, load: () => require('./cutting') },
  { id: 'arc', strings: arc, load: () => require('./arc') },
  { id: 'chamfer', strings: chamfer, load: () => require('./chamfer') },
  { id: 'taper', strings: taper, load: () => require('./taper') },
  { id: 'thread', strings: thread, load: () => require('./thread') },
  { id: 'templates', strings: templates, load: () => require('./templates') },
  { id: 'triangle', strings: triangle, load: () => require('./triangle') },
  { id: 'acrossCorners', strings: acrossCorners, load: () => require('./acrossCorners') },
  { id: 'boltCircle', strings: boltCircle, load: () => require('./boltCircle') },
  { id: 'tapDrill', strings: tapDrill, load: () => require('./tapDrill') },
  { id: 'roughness', strings: roughness, load: () => require('./roughness') },
  { id: 'weight', strings: weight, load: () => require('./weight') },
  { id: 'tolerance', strings: tolerance, load: () => require('./tolerance') },
];

export const findTile = wanted => TILES.find(({ id }) => id === wanted);

export const findCalculator = id => findTile(id)?.load().default;
