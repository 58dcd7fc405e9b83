import { COMMON_WRITERS, roughingWith, threadApproach, twoDigits } from '../commonBlocks';

const twoBlockRoughing = ({ along, depth, retract }, words, { code, profile, feed }) => [
  [
    code,
    words.axis(along === 'z' ? 'U' : 'W', depth, 'depth'),
    words.axis('R', retract, 'retract'),
  ],
  [code, ...profile, feed],
];

function twoBlockThread(thread, words, codes) {
  const cut = (letter, name) => words.increments(letter, thread[name], name);
  const { finishPasses, pullOut, toolAngle, taper } = thread;
  return [
    ...threadApproach(thread, words, codes),
    [
      'G76',
      `P${[finishPasses, pullOut, toolAngle].map(twoDigits).join('')}`,
      cut('Q', 'smallestCut'),
      words.axis('R', thread.finishAllowance),
    ],
    [
      'G76',
      ...words.point(thread.end),
      taper !== 0 && words.axis('R', taper),
      cut('P', 'depth'),
      cut('Q', 'firstCut'),
      words.perRev(thread.lead, 'lead'),
    ],
  ];
}

const rigidTap = ({ rpm, startZ, endZ, lead }, words, codes) => [
  ['G97', codes.perRev],
  ['G00', ...words.point({ x: 0, z: startZ })],
  ['M29', words.rpm(rpm, 'rpm')],
  ['G84', words.axis('Z', endZ, 'endZ'), words.perRev(lead, 'lead')],
  ['G80'],
];

export default {
  id: 'fanucA',
  heading: 'FANUC G-CODE SYSTEM A',
  // X and Z are always absolute here, and G90 is a turning cycle.
  codes: { clamp: 'G50', perRev: 'G99', perMinute: 'G98', threadPass: 'G92' },
  writers: {
    ...COMMON_WRITERS,
    roughing: roughingWith(twoBlockRoughing),
    thread: twoBlockThread,
    tap: rigidTap,
  },
};
