import THREADS from '../../constants/tables/threads.json';
import { MM_PER_INCH } from '../../constants/units';
import { memoize } from '../form/memoize';
import { STANDARDS } from './threadForms';

const INCH_COLUMNS = ['major', 'e0', 'e1', 'l2'];

function inMm(standard, row) {
  const inches = STANDARDS[standard].inch ? INCH_COLUMNS.filter(column => column in row) : [];
  return {
    ...row,
    ...Object.fromEntries(inches.map(column => [column, row[column] * MM_PER_INCH])),
    standard,
    pitch: row.pitch ?? MM_PER_INCH / row.tpi,
  };
}

/** A standard's table, in mm. It is converted at its first use. */
export const sizesOf = memoize(standard => THREADS[standard].map(row => inMm(standard, row)));

/** The table's row for a size, which may have been typed as a custom one. */
export const tableSizeLike = (standard, size) =>
  size.size
    ? size
    : sizesOf(standard).find(
        ({ major, pitch }) =>
          Math.abs(major - size.major) < 0.002 && Math.abs(pitch - size.pitch) < 0.0002,
      );

/** Other ways in which the trade writes a size: M8 for M8x1.25, 1/2 NPT for 1/2-14 NPT. */
export function tradeNamesOf({ size, standard, major, coarse }) {
  const [, nominal, tpi, series] = size.match(/^(.*)-([\d.]+) (\w+)$/) ?? [];
  if (series) {
    return [`${nominal}-${tpi}`, `${nominal} ${series}`, `${series} ${nominal}`];
  }
  const pipe = size.slice(1);
  const others = {
    M: coarse ? [`M${major}`] : [],
    G: [`${pipe} BSP`, `${pipe} BSPP`, `PF${pipe}`],
    R: [`Rc${pipe}`, `${pipe} BSPT`, `PT${pipe}`, `ZG${pipe}`],
  };
  return others[standard] ?? [];
}
