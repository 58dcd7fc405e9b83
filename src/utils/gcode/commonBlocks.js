// What every control that we know writes alike. A writer takes an operation, the `words` of words.js
// and its control's `codes`. It gives blocks, each a comment or a list of words. False ones are skipped.
import { MOST_THREAD_PASSES, passDepths, passX } from '../machining/threadPasses';
import { LeftOut } from './words';

export const comment = text => ({ comment: text });

export const twoDigits = value => String(value).padStart(2, '0');

/** A line names only the axes that move. A move too short to write is dropped. */
function movesAlong(path, words, from = []) {
  let [lastX, lastZ] = from;
  const blocks = [];
  for (const point of path) {
    const [x, z] = words.point(point);
    const radius = point.radius && words.axis('R', point.radius);
    if (radius && x !== lastX && z !== lastZ) {
      blocks.push([point.clockwise ? 'G02' : 'G03', x, z, radius]);
    } else if (x !== lastX || z !== lastZ) {
      blocks.push(['G01', x !== lastX && x, z !== lastZ && z]);
    }
    [lastX, lastZ] = [x, z];
  }
  return blocks;
}

/** `cycleBlocks(roughing, words, shared)` writes the cycle's own blocks from its `shared` words. */
export const roughingWith = cycleBlocks => (roughing, words, codes) => {
  const { along, start, path, noseRadius, firstBlock, lastBlock } = roughing;
  const across = along === 'z' ? 'x' : 'z';
  const profile = [`P${firstBlock}`, `Q${lastBlock}`];
  const entry = { ...start, [across]: path[0][across] };
  // A first move that runs straight on into the second needs no block of its own.
  const runsOn = path[1]?.[across] === entry[across];
  const [first = ['G01'], ...rest] = movesAlong(
    path.slice(runsOn ? 1 : 0),
    words,
    words.point(entry),
  );
  const endsOnArc = (rest.at(-1) ?? first)[0] !== 'G01';
  return [
    [codes.perRev],
    noseRadius > 0 && ['G40'],
    ['G00', ...words.point(start)],
    ...cycleBlocks(roughing, words, {
      code: along === 'z' ? 'G71' : 'G72',
      profile: [
        ...profile,
        words.axis('U', roughing.allowanceX),
        words.axis('W', roughing.allowanceZ),
      ],
      feed: words.perRev(roughing.feed, 'feed'),
    }),
    [`N${firstBlock}`, 'G00', ...words.point({ [across]: entry[across] })],
    // G70 takes its feed from within the profile.
    [...first, words.perRev(roughing.finishFeed, 'finishFeed')],
    ...rest,
    [`N${lastBlock}`, endsOnArc && 'G01', ...words.point({ [across]: start[across] })],
    ['G70', ...profile],
  ];
};

/** What comes before any form of a thread. */
export const threadApproach = ({ start }, words, codes) => [
  [codes.perRev],
  ['G00', ...words.point(start)],
];

/** `passBlocks(x, isFirst)` writes one pass, which ends at `x`. */
export function eachThreadPass(thread, words, codes, passBlocks) {
  const depths = passDepths(thread);
  if (!depths) {
    throw new LeftOut('tooManyPasses', { max: MOST_THREAD_PASSES });
  }
  words.axis('Q', thread.smallestCut, 'smallestCut');
  return [
    ...threadApproach(thread, words, codes),
    ...depths.flatMap((depth, index) => passBlocks(passX(thread, depth), index === 0)),
  ];
}

function cannedPasses(thread, words, codes) {
  const { start, end, taper, lead, pullOut } = thread;
  // R is repeated, since we could not confirm that every control keeps it from pass to pass.
  const taperWord = taper !== 0 && words.axis('R', taper);
  const passBlocks = (x, isFirst) => [
    isFirst
      ? [codes.threadPass, ...words.point({ x, z: end.z }), taperWord, words.perRev(lead, 'lead')]
      : [words.axis('X', x), taperWord],
  ];
  return [
    pullOut > 0 && comment('PULL-OUT IS SET ON THE CONTROL'),
    ...eachThreadPass(thread, words, codes, passBlocks),
    // The cycle is modal: without this, the next X in the user's program would cut another pass.
    ['G00', ...words.point(start)],
  ];
}

function spindle({ rpm, vc, maxRpm, reverse }, words, codes) {
  const direction = reverse ? 'M04' : 'M03';
  return rpm
    ? [['G97', words.rpm(rpm, 'rpm'), direction]]
    : [
        [codes.clamp, words.rpm(maxRpm, 'maxRpm')],
        ['G96', words.surfaceSpeed(vc, 'vc'), direction],
      ];
}

export const COMMON_WRITERS = {
  comment: ({ text }) => [comment(text)],
  // A number up to 99 is a station with the offset of the same number.
  tool: ({ number }) => [[`T${String(number < 100 ? 101 * number : number).padStart(4, '0')}`]],
  spindle,
  feed: ({ perRev, perMinute }, words, codes) => [
    perRev
      ? [codes.perRev, words.perRev(perRev, 'perRev')]
      : [codes.perMinute, words.perMinute(perMinute, 'perMinute')],
  ],
  rapid: (to, words) => [['G00', ...words.point(to)]],
  line: (to, words) => [['G01', ...words.point(to)]],
  path: ({ path }, words) => movesAlong(path, words),
  threadPasses: cannedPasses,
};
