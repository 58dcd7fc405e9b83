import {
  comment,
  COMMON_WRITERS,
  eachThreadPass,
  roughingWith,
  threadApproach,
} from '../commonBlocks';
import { LeftOut } from '../words';

const oneBlockRoughing = ({ depth }, words, { code, profile, feed }) => [
  comment('THE RETRACT IS SET ON THE CONTROL'),
  [code, ...profile, words.axis('D', depth, 'depth'), feed],
];

function oneBlockThread(thread, words, codes) {
  if (thread.taper !== 0) {
    throw new LeftOut('noTaperedCycle');
  }
  return [
    comment('SET SMALLEST CUT AND FINISH AND PULL-OUT ON THE CONTROL'),
    ...threadApproach(thread, words, codes),
    [
      'G76',
      ...words.point(thread.end),
      words.axis('K', thread.depth, 'depth'),
      words.axis('D', thread.firstCut, 'firstCut'),
      words.perRev(thread.lead, 'lead'),
    ],
  ];
}

/** The word for a taper is unconfirmed, so each move of a tapered pass is written out. */
function threadPasses(thread, words, codes) {
  const { start, end, taper, lead, pullOut } = thread;
  if (taper === 0) {
    return COMMON_WRITERS.threadPasses(thread, words, codes);
  }
  const passBlocks = x => [
    ['G00', words.axis('X', x + 2 * taper)],
    ['G32', ...words.point({ x, z: end.z }), words.perRev(lead, 'lead')],
    ['G00', words.axis('X', start.x)],
    ['G00', words.axis('Z', start.z)],
  ];
  return [
    pullOut > 0 && comment('NO PULL-OUT - EACH PASS LEAVES STRAIGHT IN X'),
    ...eachThreadPass(thread, words, codes, passBlocks),
  ];
}

const rigidTap = ({ rpm, startZ, endZ, lead }, words, codes) => [
  [codes.perRev],
  ['G97', words.rpm(rpm, 'rpm')],
  ['G00', ...words.point({ x: 0, z: startZ })],
  ['G84', words.axis('Z', endZ, 'endZ'), words.axis('R', startZ), words.perRev(lead, 'lead')],
  ['G80'],
];

export default {
  id: 'haas',
  heading: 'HAAS',
  codes: { clamp: 'G50', perRev: 'G99', perMinute: 'G98', threadPass: 'G92' },
  writers: {
    ...COMMON_WRITERS,
    roughing: roughingWith(oneBlockRoughing),
    thread: oneBlockThread,
    threadPasses,
    tap: rigidTap,
  },
};
