import { fire, start, open, tap, text, typed, write } from '../support/app';
import { workedExamples } from '../support/workedExamples';

const OD = { diameter: '30', shoulderDiameter: '40', faceZ: '-20', radius: '3' };
const BORE = { ...OD, diameter: '40', shoulderDiameter: '30' };
const REMINDER = '(SET SPEED AND FEED FIRST)';
const arc = (...moves) => ['G21', REMINDER, 'G18', ...moves];

workedExamples('arc', {
  'OD, toward the chuck': {
    fields: OD,
    shows: {
      'result-startX': '30.000 mm',
      'result-startZ': '-17.000 mm',
      'result-endX': '36.000 mm',
      'result-endZ': '-20.000 mm',
      'result-centreX': '36.000 mm',
      'result-centreZ': '-17.000 mm',
      'program-arc': arc('G01 X30. Z-17.', 'G02 X36. Z-20. R3.'),
    },
  },
  'OD, away from it': {
    choices: { travel: 'fromChuck' },
    fields: OD,
    shows: { 'program-arc': arc('G01 X36. Z-20.', 'G03 X30. Z-17. R3.') },
  },
  'bore, toward the chuck': {
    choices: { feature: 'bore' },
    fields: BORE,
    shows: {
      'result-centreX': '34.000 mm',
      'result-centreZ': '-17.000 mm',
      'program-arc': arc('G01 X40. Z-17.', 'G03 X34. Z-20. R3.'),
    },
  },
  'a radius that just fills the shoulder': {
    fields: { ...OD, diameter: '30.1', shoulderDiameter: '30.3', radius: '0.1' },
    shows: { 'result-endX': '30.300 mm' },
  },
  'a radius that does not fit': {
    fields: { ...OD, radius: '5.1' },
    shows: { 'error-radius': /taller than the shoulder.*5\.000 mm/ },
  },
  'a shoulder on the wrong side': {
    fields: BORE,
    shows: { 'error-shoulderDiameter': /must end above/ },
  },
});

workedExamples('chamfer', {
  'an OD grows': {
    fields: { startX: '46', startZ: '0', angle: '45', length: '2' },
    shows: { 'result-endX': '50.000 mm', 'result-endZ': '-2.000 mm', 'result-direction': '+X, -Z' },
  },
  'a bore shrinks': {
    choices: { side: 'id' },
    fields: { startX: '32', startZ: '-10', angle: '30', length: '2' },
    shows: {
      'result-endX': '29.691 mm',
      'result-endZ': '-12.000 mm',
      'result-direction': '-X, -Z',
    },
  },
  'by its radial leg': {
    choices: { sizeBy: 'leg' },
    fields: { startX: '20', angle: '30', length: '1' },
    shows: { 'result-endX': '22.000 mm', 'result-axial': '1.732 mm' },
  },
  'through the axis': {
    choices: { side: 'id' },
    fields: { startX: '3', length: '2' },
    shows: { 'error-length': /negative diameter/ },
  },
  'at a right angle': {
    fields: { startX: '20', angle: '90', length: '1' },
    shows: { 'error-angle': /less than 90°/ },
  },
});

const PIN = { largeDiameter: '40', smallDiameter: '30', length: '50' };

workedExamples('taper', {
  'D, d and L': {
    fields: PIN,
    shows: {
      'result-ratio': '0.200',
      'result-ratioOneTo': '5.000',
      'result-halfAngle': '5.711°',
      'result-includedAngle': '11.421°',
      'program-taper': [
        'G21',
        REMINDER,
        'G00 X44. Z2.',
        'G00 X30.',
        'G01 Z0.',
        'G01 X40. Z-50.',
        'G01 X44.',
        'G00 Z2.',
      ],
    },
  },
  'D, L and 1 : 5': {
    fields: { largeDiameter: '40', length: '50', ratioOneTo: '5' },
    shows: { 'result-smallDiameter': '30.000 mm' },
  },
  'a ratio typed in full': {
    fields: { largeDiameter: '40', length: '50', ratioOneTo: '1：10' },
    shows: { 'result-smallDiameter': '35.000 mm' },
  },
  'd, L and an included angle': {
    choices: { angleIs: 'included' },
    fields: { smallDiameter: '10', length: '10', angle: '60' },
    shows: { 'result-largeDiameter': '21.547 mm' },
  },
  'D, d and a half angle': {
    fields: { largeDiameter: '40', smallDiameter: '30', angle: '45' },
    shows: { 'result-length': '5.000 mm' },
  },
  'ends the wrong way round': {
    fields: { ...PIN, largeDiameter: '30', smallDiameter: '40' },
    shows: { 'result-halfAngle': '5.711°', 'notice-swapped': /swapped/ },
  },
  'a cylinder': {
    fields: { ...PIN, smallDiameter: '40' },
    shows: {
      'result-halfAngle': '0.000°',
      'notice-cylinder': /cylinder/,
      'result-ratioOneTo': null,
    },
  },
  'a fourth value that agrees': {
    fields: { ...PIN, angle: '5.71' },
    shows: { 'result-halfAngle': '5.711°' },
  },
  'a fourth value that does not': {
    fields: { ...PIN, angle: '6' },
    shows: { 'error-angle': /5\.711°/ },
  },
  'ratio and angle are one fact': {
    fields: { length: '50', ratioOneTo: '5', angle: '5.711' },
    shows: { 'error-form': /one more diameter/ },
  },
  'two values are too few': {
    fields: { largeDiameter: '40', length: '50' },
    shows: { prompt: /any three/, 'error-form': null },
  },
  'longer than its cone': {
    fields: { largeDiameter: '10', length: '60', ratioOneTo: '5' },
    shows: { 'error-length': /50\.000 mm/ },
  },
});

test('± gives a minus to type after, and flips a converted value exactly', async () => {
  await start();
  await open('arc', { ...OD, faceZ: '' });
  await tap('sign-faceZ');
  expect(typed('faceZ')).toBe('-');
  await write('field-faceZ', '-20');
  await fire('field-faceZ', 'blur');
  await tap('unit-inch', 'sign-faceZ', 'unit-mm');
  expect([typed('faceZ'), text('result-endZ')]).toEqual(['20', '20.000 mm']);
});
