import acrossCorners from './strings/acrossCorners';
import arc from './strings/arc';
import boltCircle from './strings/boltCircle';
import chamfer from './strings/chamfer';
import cutting from './strings/cutting';
import roughness from './strings/roughness';
import tapDrill from './strings/tapDrill';
import taper from './strings/taper';
import templates from './strings/templates';
import thread from './strings/thread';
import tolerance from './strings/tolerance';
import triangle from './strings/triangle';
import weight from './strings/weight';

/**
 * All that Home knows of the calculators, in its order. A `glyph` is path data in a box of 32 by 32.
 * Ids are stored, so they never change.
 */
export const TILES = [
  {
    id: 'cutting',
    strings: cutting,
    glyph:
      'M4 15a10 10 0 1 0 20 0a10 10 0 1 0-20 0M14 12v6M11 15h6M24 15l6 3v6l-5-2zM19 1.5a15 15 0 0 1 8.5 7M28.5 4l-1 4.5-4.5-1',
  },
  {
    id: 'arc',
    strings: arc,
    glyph: 'M3 5h7v7a10 10 0 0 0 10 10h9v6H3M20 12l-6.5 6.5M20 10v4M18 12h4',
  },
  { id: 'chamfer', strings: chamfer, glyph: 'M3 7h17l8 8v11H3M23.5 7H28v4.5' },
  { id: 'taper', strings: taper, glyph: 'M5 6l22 5v10L5 26zM1 16h7M12 16h1M17 16h7M28 16h3' },
  {
    id: 'thread',
    strings: thread,
    glyph:
      'M3 11l3.25-5 3.25 5 3.25-5L16 11l3.25-5 3.25 5 3.25-5L29 11v15l-3.25-5-3.25 5-3.25-5L16 26l-3.25-5-3.25 5-3.25-5L3 26zM9.5 11l3.25 10M16 11l3.25 10M22.5 11l3.25 10M3 11l3.25 10',
  },
  {
    id: 'templates',
    strings: templates,
    glyph: 'M3 5h8v14h18v8H3M15 6h14M15 10.3h14M15 14.6h14M17.5 4L15 6l2.5 2',
  },
  {
    id: 'triangle',
    strings: triangle,
    glyph: 'M3 26h25V6zM23 26v-5h5M11.5 26a8.5 8.5 0 0 0-1.9-5.3',
  },
  {
    id: 'acrossCorners',
    strings: acrossCorners,
    glyph: 'M2 16L9 4h14l7 12-7 12H9zM6 16h20M9 13l-3 3 3 3M23 13l3 3-3 3',
  },
  {
    id: 'boltCircle',
    strings: boltCircle,
    glyph:
      'M2 16a14 14 0 1 0 28 0a14 14 0 1 0-28 0M14 7.5a2 2 0 1 0 4 0a2 2 0 1 0-4 0M14 24.5a2 2 0 1 0 4 0a2 2 0 1 0-4 0M5.5 16a2 2 0 1 0 4 0a2 2 0 1 0-4 0M22.5 16a2 2 0 1 0 4 0a2 2 0 1 0-4 0M16 14v4M14 16h4',
  },
  {
    id: 'tapDrill',
    strings: tapDrill,
    glyph: 'M11 2v23l5 4 5-4V2zM11 13l10-5M11 19l10-5M11 25l10-5',
  },
  {
    id: 'roughness',
    strings: roughness,
    glyph: 'M2 23q3.5 6 7 0q3.5 6 7 0q3.5 6 7 0q3.5 6 7 0M7 11l5 8 9-15h8M7 11h9.8',
  },
  { id: 'weight', strings: weight, glyph: 'M8 12h16l4 16H4zM12 7.5a4 4 0 1 0 8 0a4 4 0 1 0-8 0' },
  {
    id: 'tolerance',
    strings: tolerance,
    glyph: 'M3 4v24M29 4v24M3 24h26M7 21l-4 3 4 3M25 21l4 3-4 3M16 5v8M12 9h8M12 17h8',
  },
];

export const findTile = wanted => TILES.find(({ id }) => id === wanted);
