import { operation } from '../../gcode/operations';
import { passDepths, passX } from '../../machining/threadPasses';

const COLUMNS = [
  { id: 'pass', quantity: 'count' },
  { id: 'depth', quantity: 'coordinate' },
  { id: 'cut', quantity: 'coordinate' },
  { id: 'x', quantity: 'coordinate' },
];

/** The values of a thread operation that come straight from `cutInputs`. */
export const cutsOf = ({ firstCut, smallestCut, finishAllowance, finishPasses, pullOut }) => ({
  firstCut,
  smallestCut,
  finishAllowance,
  finishPasses,
  pullOut,
});

/**
 * One thread for each of `starts`, after the `opening` operations. It is under G97, since under G96
 * each pass would run at another rpm, and miss the groove.
 */
export function threadProgram(starts, { opening = [], rpm, reverse, asPasses, blame }) {
  const program = (id, kind) => ({
    id,
    blame,
    operations: [
      ...opening,
      operation('spindle', { rpm, reverse }),
      ...starts.map(thread => operation(kind, thread)),
    ],
  });
  const passes = program('passes', 'threadPasses');
  return asPasses ? passes : { ...program('g76', 'thread'), instead: passes };
}

export function passTable(thread) {
  const depths = passDepths(thread);
  const row = (depth, index) => ({
    pass: index + 1,
    depth,
    cut: depth - (depths[index - 1] ?? 0),
    x: passX(thread, depth),
  });
  return depths && { id: 'pass', columns: COLUMNS, rows: depths.map(row) };
}
