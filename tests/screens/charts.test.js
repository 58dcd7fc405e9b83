import { workedExamples } from '../support/workedExamples';

const inch = size => ({ standard: 'UN', size });

workedExamples('tapDrill', {
  'a blind M8': {
    choices: { size: 'M8x1.25' },
    fields: { threadDepth: '12', allowance: '3' },
    shows: {
      'result-theoretical': '6.750 mm',
      'result-drill': '6.800 mm',
      'result-pointLength': '2.043 mm',
      'result-drillDepth': '17.043 mm',
      'result-feed': '1.250 mm/rev',
    },
  },
  'M10 at a given engagement': {
    choices: { size: 'M10x1.5' },
    fields: { engagement: '65' },
    shows: {
      'result-theoretical': '8.733 mm',
      'result-drill': '8.700 mm',
      'result-drillDepth': null,
    },
  },
  'finer steps under 3 mm': {
    choices: { size: 'M3x0.5' },
    fields: { engagement: '70' },
    shows: { 'result-drill': '2.550 mm' },
  },
  'a metric drill is named in inch mode': {
    unit: 'inch',
    choices: { size: 'M8x1.25' },
    shows: { 'result-drill': '0.2677 in (6.8 mm)' },
  },
  'a number drill': {
    unit: 'inch',
    choices: inch('1/4-20 UNC'),
    shows: { 'result-drill': '0.2010 in (#7)', 'result-feed': '0.050 in/rev' },
  },
  'a letter drill': {
    unit: 'inch',
    choices: inch('5/16-18 UNC'),
    shows: { 'result-drill': '0.2570 in (F)' },
  },
  'the nearest fractional drill': {
    unit: 'inch',
    choices: inch('1/2-13 UNC'),
    fields: { engagement: '75' },
    shows: { 'result-drill': '0.4219 in (27/64)' },
  },
  'a size that no chart lists': {
    unit: 'inch',
    choices: inch('1-1/8-18 UNEF'),
    shows: { 'result-drill': '1.0625 in (1-1/16)', 'notice-noChartDrill': /no drill/ },
  },
  'a 6 TPI feed is as exact as its F word': {
    unit: 'inch',
    settings: { decimals: 2 },
    choices: inch('1-1/2-6 UNC'),
    shows: { 'result-feed': '0.166667 in/rev' },
  },
  'stock drills go by 0.5 mm above 14': {
    choices: { size: 'M20x2.5' },
    fields: { engagement: '70' },
    shows: { 'result-theoretical': '17.727 mm', 'result-drill': '17.500 mm' },
  },
  'a custom size': {
    choices: { size: 'custom' },
    fields: { majorDiameter: '9', pitch: '0.5' },
    shows: { 'result-drill': '8.500 mm' },
  },
  'a pipe taper': {
    unit: 'inch',
    choices: { standard: 'NPT', size: '1/2-14 NPT' },
    shows: { 'result-drill': '0.7188 in (23/32)', 'field-engagement': null },
  },
  'a parallel pipe': {
    choices: { standard: 'G', size: 'G1/4' },
    shows: { 'result-drill': '11.800 mm', 'result-feed': '1.3368 mm/rev' },
  },
  'a rigid tap': {
    choices: { size: 'M8x1.25' },
    fields: { threadDepth: '16', rpm: '400' },
    shows: {
      'program-tap': ['G21', 'G97 G99', 'G00 X0. Z5.', 'M29 S400', 'G84 Z-16. F1.25', 'G80'],
    },
  },
  'a flat drill': {
    choices: { size: 'M8x1.25' },
    fields: { threadDepth: '12', pointAngle: '180°' },
    shows: { 'result-drillDepth': '12.000 mm' },
  },
  'a fraction typed for a percentage': {
    choices: { size: 'M8x1.25' },
    fields: { engagement: '0.75' },
    shows: { 'error-engagement': /10 to 100/ },
  },
});

workedExamples('roughness', {
  turned: {
    fields: { feed: '0.2', noseRadius: '0.8' },
    shows: { 'result-rz': '6.250 µm', 'result-ra': '1.563 µm', 'line-ra': /^Empirical/ },
  },
  'turned in inch': {
    unit: 'inch',
    fields: { feed: '0.008', noseRadius: '0.031' },
    shows: { 'result-rz': '258.065 µin' },
  },
  'Rz to Ra': {
    choices: { mode: 'convert' },
    fields: { rz: '6.4' },
    shows: { 'result-ra': '1.600 µm' },
  },
  'Ra to Rz': {
    choices: { mode: 'convert', from: 'ra' },
    fields: { ra: '3.2' },
    shows: { 'result-rz': '12.800 µm', 'line-rz': /^Empirical/ },
  },
  'the largest feed for an Ra': {
    choices: { mode: 'feed' },
    fields: { ra: '0.8', noseRadius: 'R0.8' },
    shows: { 'result-feed': '0.143 mm/rev' },
  },
  'a feed wider than the nose': {
    fields: { feed: '2', noseRadius: '0.4' },
    shows: { 'error-feed': /twice the nose radius/ },
  },
});

const BAR = { diameter: '25.4', length: '1000' };

workedExamples('weight', {
  'a steel bar': {
    choices: { material: 'steel-1045' },
    fields: BAR,
    shows: { 'result-total': '3.978 kg', 'result-totalLb': '8.769 lb' },
  },
  'the same bar in inch': {
    fields: BAR,
    then: ['unit-inch'],
    shows: { 'field-diameter': '1.000', 'result-total': '3.978 kg' },
  },
  tubes: {
    choices: { shape: 'tube' },
    fields: { diameter: '50', innerDiameter: '40', length: '1000', quantity: '10' },
    shows: { 'result-each': '5.549 kg', 'result-total': '55.488 kg' },
  },
  'a brass hex': {
    choices: { shape: 'hex', material: 'brass' },
    fields: { acrossFlats: '20', length: '1000' },
    shows: { 'result-total': '2.944 kg' },
  },
  'an aluminium plate': {
    choices: { shape: 'plate', material: 'aluminium-6061' },
    fields: { width: '100', thickness: '10', length: '1000' },
    shows: { 'result-volume': '1000.000 cm³', 'result-total': '2.700 kg' },
  },
  'bars for 500 parts': {
    choices: { material: 'steel-4140' },
    fields: {
      diameter: '50',
      length: '122',
      quantity: '500',
      barLength: '3m',
      cutOff: '3',
      remnant: '150',
    },
    shows: {
      'result-perBar': '22',
      'result-bars': '23',
      'result-bought': /^1063\.5/,
      more: 'More3 set',
    },
  },
  'a bar that takes its parts exactly': {
    fields: { diameter: '10', length: '0.1', barLength: '0.3' },
    shows: { 'result-perBar': '3' },
  },
  'a bore as large as the tube': {
    choices: { shape: 'tube' },
    fields: { diameter: '40', innerDiameter: '40', length: '100' },
    shows: { 'error-innerDiameter': /no wall/ },
  },
});

const MANUAL = { mode: 'manual' };
const G6 = {
  'result-max': '49.991 mm',
  'result-min': '49.975 mm',
  'result-width': '0.016 mm',
  'result-mid': '49.983 mm',
};

workedExamples('tolerance', {
  'g6 keeps its microns at two decimals': {
    settings: { decimals: 2 },
    choices: { kind: 'shaft', letter: 'g', grade: '6' },
    fields: { nominal: '50' },
    shows: G6,
  },
  'H7 at the top of a step, switched to inch': {
    fields: { nominal: '50' },
    then: ['unit-inch'],
    shows: { 'result-upper': '+0.00098 in' },
  },
  'half microns': {
    choices: { letter: 'JS', grade: '6' },
    fields: { nominal: '25' },
    shows: { 'result-max': '25.0065 mm' },
  },
  'a hole’s letter follows it to the shaft': {
    choices: { letter: 'G', grade: '6', kind: 'shaft' },
    fields: { nominal: '50' },
    shows: G6,
  },
  'only the grades that a letter has': {
    choices: { letter: 'J' },
    then: ['picker-grade'],
    shows: { 'choice-grade-8': '8', 'choice-grade-5': null, 'choice-grade-9': null },
  },
  'a zone is written as on a drawing': {
    choices: { kind: 'shaft', letter: 'k', grade: '6' },
    fields: { nominal: '25' },
    shows: { 'result-zone': 'Ø25 k6 (+0.015/+0.002)' },
  },
  'H7/g6': {
    choices: { mode: 'fit' },
    fields: { nominal: '30' },
    shows: {
      'result-maxClearance': '0.041 mm',
      'result-minClearance': '0.007 mm',
      'result-fit': 'Clearance',
      'result-holeZone': 'Ø30 H7 (+0.021/0)',
      'result-shaftMin': '29.980 mm',
    },
  },
  'H7/k6': {
    choices: { mode: 'fit', shaftLetter: 'k' },
    fields: { nominal: '30' },
    shows: { 'result-minClearance': '-0.015 mm', 'result-fit': 'Transition' },
  },
  'H7/p6': {
    choices: { mode: 'fit', shaftLetter: 'p' },
    fields: { nominal: '30' },
    shows: { 'result-maxClearance': '-0.001 mm', 'result-fit': 'Interference' },
  },
  'a fit with a zone that is not in the table': {
    choices: { mode: 'fit', shaftLetter: 'j', shaftGrade: '8' },
    fields: { nominal: '30' },
    shows: { 'error-nominal': /^Not in table: j8/ },
  },
  'over 500 mm': { fields: { nominal: '600' }, shows: { 'error-nominal': /^Not in table/ } },
  'a zone that stops at 3 mm': {
    choices: { letter: 'K', grade: '9' },
    fields: { nominal: '10' },
    shows: { 'error-nominal': /^Not in table: K9/ },
  },
  'both deviations below zero': {
    choices: MANUAL,
    fields: { nominal: '50', upper: '-0.009', lower: '-0.025' },
    shows: G6,
  },
  'deviations the wrong way round': {
    choices: MANUAL,
    fields: { nominal: '50', upper: '-0.025', lower: '-0.009' },
    shows: { 'error-upper': /below the lower/ },
  },
});
