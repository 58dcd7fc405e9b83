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
    shows: { 'result-drill': '0.268 in (6.8 mm)' },
  },
  'a number drill': {
    unit: 'inch',
    choices: inch('1/4-20 UNC'),
    shows: { 'result-drill': '0.201 in (#7)', 'result-feed': '0.050 in/rev' },
  },
  'a letter drill': {
    unit: 'inch',
    choices: inch('5/16-18 UNC'),
    shows: { 'result-drill': '0.257 in (F)' },
  },
  'the nearest fractional drill': {
    unit: 'inch',
    choices: inch('1/2-13 UNC'),
    fields: { engagement: '75' },
    shows: { 'result-drill': '0.422 in (27/64)' },
  },
  'a size that no chart lists': {
    unit: 'inch',
    choices: inch('1-1/8-18 UNEF'),
    shows: { 'result-drill': '1.063 in (1-1/16)', 'notice-noChartDrill': /no drill/ },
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
