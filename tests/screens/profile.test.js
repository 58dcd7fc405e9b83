import {
  blocks,
  choose,
  fill,
  fillPoints,
  has,
  keys,
  open,
  restart,
  saveAs,
  start,
  tap,
  text,
  texts,
  typed,
  wait,
} from '../support/app';
import { workedExamples } from '../support/workedExamples';

const POINTS = { profile: 'points' };
const CUTS = {
  startX: '52',
  startZ: '2',
  depth: '2',
  retract: '0.5',
  allowanceX: '0.4',
  allowanceZ: '0.1',
  feed: '0.25',
  noseRadius: '0',
};
const SHAFT = [
  { x: '20', z: '0', c: '1.5' },
  { z: '-25', r: '1' },
  { x: '30' },
  { x: '34', z: '-65', r: '3' },
  { x: '45', r: '2' },
  { z: '-80' },
];
const FACE = { x: '20', z: '0' };

const refused = (points, at, message, fields) => ({
  choices: POINTS,
  fields: { ...CUTS, ...fields },
  points,
  shows: { [`error-point-${at}`]: message },
});

workedExamples('templates', {
  'a shaft with a 0.8 nose, under G96': {
    settings: { maxRpm: 3000 },
    choices: { ...POINTS, speedBy: 'vc' },
    fields: { ...CUTS, noseRadius: '0.8', vc: '165', finishFeed: '0.1' },
    points: SHAFT,
    shows: {
      'program-g71': [
        ...[
          'G21',
          'G50 S3000',
          'G96 S165 M03',
          'G99',
          'G40',
          'G00 X52. Z2.',
          'G71 U2. R0.5',
          'G71 P10 Q20 U0.4 W0.1 F0.25',
        ],
        ...[
          'N10 G00 X16.063',
          'G01 Z0. F0.1',
          'G01 X20. Z-1.969',
          'G01 Z-24.8',
          'G02 X20.4 Z-25. R0.2',
          'G01 X29.922',
        ],
        ...[
          'G01 X33.713 Z-62.91',
          'G02 X38.107 Z-65. R2.2',
          'G01 X39.4',
          'G03 X45. Z-67.8 R2.8',
          'G01 Z-80.',
          'N20 X52.',
          'G70 P10 Q20',
        ],
      ],
      'result-tangent-4': '4 22.000 -25.000 1.000',
      'readout-caution': null,
    },
  },
  'a bush with a 0.4 nose': {
    choices: { ...POINTS, side: 'bore' },
    fields: { ...CUTS, startX: '22', noseRadius: '0.4' },
    points: [
      { x: '40', z: '0', c: '1' },
      { z: '-15', r: '2' },
      { x: '30', r: '1' },
      { z: '-30' },
      { x: '24', z: '-35' },
    ],
    shows: {
      'program-profile': [
        'G01 X42.469 Z0.',
        'G01 X40. Z-1.234',
        'G01 Z-13.4',
        'G03 X36.8 Z-15. R1.6',
        'G01 X32.8',
        'G02 X30. Z-16.4 R1.4',
        'G01 Z-30.289',
        'G01 X24.347 Z-35.',
      ],
    },
  },
  'G72 runs the profile from the chuck': {
    choices: { cycle: 'g72', ...POINTS },
    fields: CUTS,
    points: [FACE, { z: '-10', r: '2' }, { x: '40' }, { z: '-15' }],
    shows: {
      'program-g72':
        /N30 G00 Z-15\.\nG01 X40\. F0\.125\nG01 Z-10\.\nG01 X24\.\nG03 X20\. Z-8\. R2\.\nG01 Z0\.\nN40 Z2\./,
    },
  },
  'an angle stands in for an X or a Z': {
    choices: POINTS,
    fields: CUTS,
    points: [FACE, { z: '-10', angle: '30' }, { x: '41.547', angle: '45°' }],
    shows: { 'program-profile': ['G01 X20. Z0.', 'G01 X31.547 Z-10.', 'G01 X41.547 Z-15.'] },
  },
  'a slope needs the nose radius': {
    choices: POINTS,
    fields: { ...CUTS, noseRadius: '' },
    points: SHAFT,
    shows: { prompt: /Nose radius/, 'program-g71': null },
  },
  'square steps do not': {
    choices: POINTS,
    fields: { ...CUTS, noseRadius: '' },
    points: [FACE, { z: '-10' }],
    shows: { 'program-g71': /Z-10\./ },
  },
  'G96 needs its clamp': {
    choices: { ...POINTS, speedBy: 'vc' },
    fields: { ...CUTS, vc: '165' },
    points: SHAFT,
    shows: { prompt: /Max rpm/, 'program-g71': null },
  },
  'a groove': refused([FACE, { z: '-10' }, { x: '16', z: '-12' }], '3-x', /turns back in X/),
  'a forgotten minus': refused([FACE, { z: '10' }], '2-z', /turns back in Z/),
  'corners that overlap': refused(
    [{ ...FACE, c: '3' }, { z: '-4', r: '2' }, { x: '40' }],
    '2-corner',
    /The most is 1 mm/,
  ),
  'a radius smaller than the nose': refused(SHAFT, '2-corner', /smaller than the nose/, {
    noseRadius: '1.2',
  }),
  'a start inside the part': refused(SHAFT, '5-x', /inside the part/, { startX: '44' }),
  'a row with too little': refused([FACE, { angle: '30' }], '2-x', /Enter an X, a Z/),
  'a row with too much': refused(
    [FACE, { x: '30', z: '-5', angle: '45' }],
    '2-angle',
    /one too many/,
  ),
  'a corner on a straight line': refused(
    [FACE, { z: '-5', r: '1' }, { z: '-9' }],
    '2-corner',
    /no corner/,
  ),
});

const rows = () => texts(/^point-\d+$/);

test('Next runs through each row and on to a new one, and out of the list after a blank one', async () => {
  await start();
  await tap('tile-templates', 'choice-profile-points');
  await wait(400);
  for (const digits of ['52', '2', '20', '0', '', '', '-25', '1', '30', '', '', '', '', '0.8']) {
    await keys(digits);
    await tap('key-next');
    // A new row must not cost a quick typist the next digit.
    expect(has('tap-shield')).toBe(false);
  }
  expect([rows(), typed('noseRadius')]).toEqual([
    ['1X20  Z0', '2Z-25  R1', '3X30', '4Empty'],
    '0.8',
  ]);
});

test('rows can be inserted and deleted, and two lists are never a repeat', async () => {
  const storage = await start();
  await open('templates', CUTS, POINTS);
  await fillPoints([FACE, { z: '-10' }]);
  await tap('copy-all', 'insert-point-2');
  await fill({ 'point-2-x': '24', 'point-2-z': '-2' });
  expect(blocks('profile')).toEqual(['G01 X20. Z0.', 'G01 X24. Z-2.', 'G01 Z-10.']);
  await tap('copy-all', 'point-1', 'delete-point-1', 'copy-all');
  expect([rows(), storage.parsed('history').length]).toEqual([['1X24  Z-2', '2Z-10'], 3]);
});

test('a list survives a unit switch, Save, History and a restart exactly', async () => {
  const storage = await start();
  await open('templates', CUTS, POINTS);
  await fillPoints(SHAFT);
  const program = text('program-g71');
  await tap('unit-inch');
  await saveAs('Shaft');
  await choose({ cycle: 'g76' });
  await wait(500);
  for (const way of [
    ['tile-templates', 'choice-cycle-g71'],
    ['tab-saved', 'saved-row'],
    ['tab-history', 'history-row'],
  ]) {
    await restart(storage);
    await tap(...way, 'unit-mm');
    expect([text('program-g71').replace('F0.1252', 'F0.125'), has('point-6')]).toEqual([
      program,
      true,
    ]);
  }
});
