import { start, tap, text, texts, write } from '../support/app';
import { workedExamples } from '../support/workedExamples';

const M20 = { size: 'M20x2.5' };
const NPT = { standard: 'NPT', size: '1/2-14 NPT' };
const NPT_FIELDS = { length: '0.5337', startZ: '0.2' };

workedExamples('thread', {
  'M20x2.5 is 6g unless told': {
    choices: M20,
    shows: {
      'result-blankMax': '19.958 mm',
      'result-blankMin': '19.623 mm',
      'result-pitchMax': '18.334 mm',
      'result-pitchMin': '18.164 mm',
      'result-rootX': '16.806 mm',
      'result-minor': '16.933 mm',
      'notice-classShift': /-0\.127/,
      'program-g76': /CLASS 6G[^]*G76 X16\.806 Z-30\. P1534/,
    },
  },
  'M20x1.5 over wires': {
    choices: { size: 'M20x1.5' },
    fields: { wire: '0.866' },
    shows: {
      'result-wiresMax': '20.293 mm',
      'result-wiresMin': '20.153 mm',
      'result-rootX': '18.058 mm',
    },
  },
  'M20x2.5-6H': {
    choices: { ...M20, side: 'internal' },
    shows: { 'result-blankMax': '17.744 mm', 'result-rootX': '20.112 mm', 'field-wire': null },
  },
  'Tr20x4-7e': {
    choices: { standard: 'Tr', size: 'Tr20x4' },
    shows: { 'result-pitchMin': '17.640 mm', 'program-g76': /P020030[^]*X15\.273 Z-30\. P2250/ },
  },
  'G1/2': {
    choices: { standard: 'G', size: 'G1/2', class: 'basic' },
    shows: { 'result-pitchDiameter': '19.793 mm', 'program-g76': /P020055[^]*P1162 Q\d+ F1\.8143/ },
  },
  'R1/2 is smaller at its face than at its gauge plane': {
    choices: { standard: 'R', size: 'R1/2' },
    shows: {
      'result-blankFace': '20.443 mm',
      'result-blankEnd': '21.268 mm',
      'program-g76': /P021055/,
      'picker-class': null,
    },
  },
  'the blank for NPT inside': {
    unit: 'inch',
    choices: { ...NPT, side: 'internal' },
    shows: { 'result-blankFace': '0.7213 in', 'result-blankEnd': '0.6879 in' },
  },
  'two left-hand starts': {
    choices: { size: 'M30x2', class: 'basic', hand: 'left' },
    fields: { starts: '2', startZ: '10', rpm: '300' },
    shows: {
      'program-g76': /S300 M04[^]*Z10\.[^]*X27\.546 .*F4\.[^]*Z12\.[^]*X27\.546 .*F4\.$/,
      'notice-leftHand': /M04/,
    },
  },
  'pass by pass, in system B': {
    settings: { control: 'fanucB' },
    choices: { ...M20, class: 'basic', cycle: 'passes' },
    shows: {
      'program-passes': /G78 X19\.2 Z-30\. F2\.5\nX18\.869\n/,
      'result-pass-2': '2 0.566 0.166 18.869',
      'program-g76': null,
    },
  },
  'a size outside the tables is cut to basic': {
    choices: { size: 'custom' },
    fields: { majorDiameter: '20', pitch: '1.1' },
    shows: { 'notice-cutToBasic': /basic/, 'result-toolAngle': '60.000°', 'result-pitchMax': null },
  },
  'M20 outside, at its basic size': {
    choices: { ...M20, class: 'basic' },
    shows: {
      'result-depth': '1.534 mm',
      'result-minor': '16.933 mm',
      'result-pitchDiameter': '18.376 mm',
      'notice-basicSizes': /basic/,
      'program-g76': [
        'G21',
        'G97 S480 M03',
        'G99',
        'G00 X22.5 Z5.',
        'G76 P020060 Q80 R0.05',
        'G76 X16.933 Z-30. P1534 Q400 F2.5',
      ],
    },
  },
  'M20 inside': {
    choices: { ...M20, side: 'internal', class: 'basic' },
    fields: { length: '30' },
    shows: {
      'result-depth': '1.353 mm',
      'result-minor': '17.294 mm',
      'program-g76': /G76 X20\. Z-30\. P1353 Q\d+ F2\.5$/,
    },
  },
  'a 13 TPI lead, whatever the display settings': {
    settings: { decimals: 2, separator: 'comma', language: 'zh' },
    unit: 'inch',
    choices: { standard: 'UN', size: '1/2-13 UNC', class: 'basic' },
    fields: { length: '1' },
    shows: {
      'result-major': '0,5000 in',
      'program-g76': /G20\n[^,]*G76 X0\.4056 Z-1\. P472 Q\d+ F0\.076923$/,
    },
  },
  'NPT outside': {
    unit: 'inch',
    choices: NPT,
    fields: NPT_FIELDS,
    shows: { 'program-g76': /G76 X0\.7346 Z-0\.5337 R-0\.0229 P571 Q\d+ F0\.071429$/ },
  },
  'NPT inside': {
    unit: 'inch',
    choices: { ...NPT, side: 'internal' },
    fields: NPT_FIELDS,
    shows: { 'program-g76': /G76 X0\.8022 Z-0\.5337 R0\.0229 P571 Q\d+ F0\.071429$/ },
  },
  'a custom metric size': {
    choices: { size: 'custom' },
    fields: { majorDiameter: '100', pitch: '2' },
    shows: { 'result-minor': '97.546 mm' },
  },
  'a custom inch size': {
    unit: 'inch',
    choices: { standard: 'UN', size: 'custom' },
    fields: { majorDiameter: '3', tpi: '8' },
    shows: { 'result-pitchDiameter': '2.9188 in', 'program-g76': /F0\.125$/ },
  },
  'a pitch too coarse': {
    choices: { size: 'custom' },
    fields: { majorDiameter: '3', pitch: '2.5' },
    shows: { 'error-pitch': /Too coarse/ },
  },
  'a start behind the face': {
    choices: M20,
    fields: { startZ: '-1' },
    shows: { 'notice-behindFace': /behind Z0/ },
  },
  'another standard asks for a size again': {
    choices: M20,
    then: ['choice-standard-UN'],
    shows: { prompt: /Size/, 'program-g76': null },
  },
});

test.each([
  ['M', 'm20', 'M20×2.5Coarse'],
  ['M', 'M20×2.5', 'M20×2.5Coarse'],
  ['M', 'm20 * 1,5', 'M20×1.5'],
  ['UN', '1/2-13', '1/2-13 UNC'],
  ['UN', '1/4', '1/4-20 UNC'],
  ['M', 'M6x1.0', 'M6×1Coarse'],
  ['M', 'M8-1.25', 'M8×1.25Coarse'],
  ['M', 'M1', 'M1×0.25Coarse'],
  ['UN', '1/4x20', '1/4-20 UNC'],
  ['UN', '1 1/2-6', '1-1/2-6 UNC'],
  ['UN', '10-32', '#10-32 UNF'],
  ['M', '1/2NPT', '1/2-14 NPT'],
  ['R', 'Rc3/4', 'R3/4'],
])('in %s, searching for %s finds %s first', async (standard, query, first) => {
  await start();
  await tap('tile-thread', `choice-standard-${standard}`, 'picker-size');
  await write('picker-search', query);
  expect(texts(/^choice-size-/)[0]).toBe(first);
});

test.each([
  ['M20x1.5-6h', '6h', '19.026 mm'],
  ['M20x1.5-6G', '6G', '19.248 mm'],
  ['1/4-20 UNC-2B', '2B', '5.649 mm'],
])('searching for %s picks its standard, class and side', async (query, name, pitchMax) => {
  await start();
  await tap('tile-thread', 'picker-size');
  await write('picker-search', query);
  await tap(/^choice-size-/);
  expect([text('picker-class'), text('result-pitchMax')]).toEqual([name, pitchMax]);
});

const ROUGH = {
  depth: '2',
  retract: '0.5',
  allowanceX: '0.4',
  allowanceZ: '0.1',
  startX: '52',
  startZ: '2',
  endX: '40',
  endZ: '-30',
  feed: '0.25',
  rpm: '600',
  firstBlock: '10',
  lastBlock: '20',
};
const THREAD = {
  startX: '24',
  startZ: '5',
  endX: '16.933',
  endZ: '-30',
  threadDepth: '1.534',
  lead: '2.5',
};
const G76 = { cycle: 'g76' };

workedExamples('templates', {
  'OD roughing': {
    fields: ROUGH,
    shows: {
      'program-g71': [
        'G21',
        'G97 S600 M03',
        'G99',
        'G00 X52. Z2.',
        'G71 U2. R0.5',
        'G71 P10 Q20 U0.4 W0.1 F0.25',
        'N10 G00 X40.',
        'G01 Z-30. F0.125',
        'N20 X52.',
        'G70 P10 Q20',
      ],
    },
  },
  'face roughing in system B': {
    settings: { control: 'fanucB' },
    choices: { cycle: 'g72' },
    fields: { ...ROUGH, endX: '20', endZ: '-10' },
    shows: {
      'program-g72': [
        'G21',
        'G90',
        'G97 S600 M03',
        'G95',
        'G00 X52. Z2.',
        'G72 W2. R0.5',
        'G72 P10 Q20 U0.4 W0.1 F0.25',
        'N10 G00 Z-10.',
        'G01 X20. F0.125',
        'N20 Z2.',
        'G70 P10 Q20',
      ],
    },
  },
  'each word of G76': {
    choices: G76,
    fields: {
      ...THREAD,
      firstCut: '0.3',
      smallestCut: '0.05',
      finishAllowance: '0.02',
      taper: '-0.5',
      finishPasses: '1',
      pullOut: '10',
      toolAngle: '55',
      rpm: '400',
    },
    shows: {
      'program-g76': [
        'G21',
        'G97 S400 M03',
        'G99',
        'G00 X24. Z5.',
        'G76 P011055 Q50 R0.02',
        'G76 X16.933 Z-30. R-0.5 P1534 Q300 F2.5',
      ],
    },
  },
  'a bore': {
    choices: { side: 'bore' },
    fields: { ...ROUGH, startX: '20', endX: '30', tool: '3' },
    shows: {
      'program-g71': /T0303[^]*U-0\.4 W0\.1[^]*N10 G00 X30\.[^]*N20 X20\./,
      'result-passes': '3',
    },
  },
  'G76 by threads per inch': {
    unit: 'inch',
    choices: { ...G76, leadBy: 'tpi' },
    fields: {
      startX: '0.6',
      startZ: '0.2',
      endX: '0.4056',
      endZ: '-1',
      threadDepth: '0.0472',
      tpi: '13',
    },
    shows: { 'program-g76': /F0\.076923$/ },
  },
  'a start below the profile': {
    fields: { ...ROUGH, startX: '38' },
    shows: { 'error-startX': /inside the part/ },
  },
  'a start behind the face': {
    fields: { ...ROUGH, startZ: '-2' },
    shows: { 'notice-behindFace': /behind Z0/ },
  },
  'a forgotten minus on Z': {
    fields: { ...ROUGH, endZ: '30' },
    shows: { 'error-endZ': /below the start Z/ },
  },
  'a negative diameter': {
    fields: { ...ROUGH, endX: '-40' },
    shows: { 'error-endX': /at least -10 mm/ },
  },
  'an allowance that takes all the stock': {
    fields: { ...ROUGH, allowanceX: '12' },
    shows: { 'error-allowanceX': /11\.999 mm/ },
  },
  'blocks out of order': {
    fields: { ...ROUGH, lastBlock: '10' },
    shows: { 'error-lastBlock': /above the first/ },
  },
  'a start under the crest': {
    choices: G76,
    fields: { ...THREAD, startX: '19' },
    shows: { 'error-startX': /20\.002 mm or more/ },
  },
  'a first cut to full depth': {
    choices: G76,
    fields: { ...THREAD, firstCut: '1.534' },
    shows: { 'error-firstCut': /1\.484 mm/ },
  },
  'a smallest cut that would be Q0': {
    choices: G76,
    fields: { ...THREAD, smallestCut: '0.0001' },
    shows: { 'error-smallestCut': /Q0/ },
  },
});
