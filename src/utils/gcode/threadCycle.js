import { axis, constantRpm, feed, increments, point } from './words';

const twoDigits = value => String(value).padStart(2, '0');

/** Fanuc's two-block G76. `blame(name)` gives the input at fault if that value rounds to zero. */
export function threadCycle(cycle, blame = name => name) {
  const cut = (letter, name) => increments(letter, cycle[name], blame(name));
  const { finishPasses, pullOut, toolAngle, taper } = cycle;
  return [
    // Under G96 each pass would run at another rpm, and miss the groove.
    constantRpm(cycle.rpm, 'rpm'),
    ['G00', ...point(cycle.startX, cycle.startZ)],
    [
      'G76',
      `P${[finishPasses, pullOut, toolAngle].map(twoDigits).join('')}`,
      cut('Q', 'smallestCut'),
      axis('R', cycle.finishAllowance),
    ],
    [
      'G76',
      ...point(cycle.endX, cycle.endZ),
      ...(taper === 0 ? [] : [axis('R', taper)]),
      cut('P', 'threadDepth'),
      cut('Q', 'firstCut'),
      feed(cycle.lead, blame('lead')),
    ],
  ];
}
