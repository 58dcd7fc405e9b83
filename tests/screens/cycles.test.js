import { start, tap, texts, write } from '../support/app';
import { workedExamples } from '../support/workedExamples';

const M20 = { size: 'M20x2.5' };
const NPT = { standard: 'NPT', size: '1/2-14 NPT' };
const NPT_FIELDS = { length: '0.5337', startZ: '0.2' };

workedExamples('thread', {
  'M20 outside needs only its size': {
    choices: M20,
    shows: {
      'result-depth': '1.534 mm',
      'result-minor': '16.933 mm',
      'result-pitchDiameter': '18.376 mm',
      'notice-basicSizes': /basic/,
      'program-g76': [
        'G21',
        'G97 S480 M03',
        'G00 X22.5 Z5.',
        'G76 P020060 Q80 R0.05',
        'G76 X16.933 Z-30. P1534 Q400 F2.5',
      ],
    },
  },
  'M20 inside': {
    choices: { ...M20, side: 'internal' },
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
    choices: { standard: 'UN', size: '1/2-13 UNC' },
    fields: { length: '1' },
    shows: {
      'result-major': '0,50 in',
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
    shows: { 'result-pitchDiameter': '2.919 in', 'program-g76': /F0\.125$/ },
  },
  'a pitch too coarse': {
    choices: { size: 'custom' },
    fields: { majorDiameter: '3', pitch: '2.5' },
    shows: { 'error-pitch': /Too coarse/ },
  },
  'a start behind the face': {
    choices: M20,
    fields: { startZ: '-1' },
    shows: { 'error-startZ': /inside the part/ },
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
])('in %s, searching for %s finds %s first', async (standard, query, first) => {
  await start();
  await tap('tile-thread', `choice-standard-${standard}`, 'picker-size');
  await write('picker-search', query);
  expect(texts(/^choice-size-/)[0]).toBe(first);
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
        'G01 Z-30. F0.25',
        'N20 X52.',
        'G70 P10 Q20',
      ],
    },
  },
  'face roughing in system B': {
    settings: { gcodeSystem: 'B' },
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
        'G01 X20. F0.25',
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
        'G00 X24. Z5.',
        'G76 P011055 Q50 R0.02',
        'G76 X16.933 Z-30. R-0.5 P1534 Q300 F2.5',
      ],
    },
  },
  'a start below the profile': {
    fields: { ...ROUGH, startX: '38' },
    shows: { 'error-startX': /inside the part/ },
  },
  'a start behind the face': {
    fields: { ...ROUGH, startZ: '-2' },
    shows: { 'error-startZ': /inside the part/ },
  },
  'a forgotten minus on Z': {
    fields: { ...ROUGH, endZ: '30' },
    shows: { 'error-endZ': /below the start Z/ },
  },
  'a negative diameter': {
    fields: { ...ROUGH, endX: '-4' },
    shows: { 'error-endX': /greater than 0/ },
  },
  'an allowance that takes all the stock': {
    fields: { ...ROUGH, allowanceX: '12' },
    shows: { 'error-allowanceX': /12\.000 mm/ },
  },
  'blocks out of order': {
    fields: { ...ROUGH, lastBlock: '10' },
    shows: { 'error-lastBlock': /above the first/ },
  },
  'a start under the crest': {
    choices: G76,
    fields: { ...THREAD, startX: '19' },
    shows: { 'error-startX': /above 20\.001 mm/ },
  },
  'a first cut to full depth': {
    choices: G76,
    fields: { ...THREAD, firstCut: '1.534' },
    shows: { 'error-firstCut': /less than the thread depth/ },
  },
  'a smallest cut that would be Q0': {
    choices: G76,
    fields: { ...THREAD, smallestCut: '0.0001' },
    shows: { 'error-smallestCut': /Q0/ },
  },
});
