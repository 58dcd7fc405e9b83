import { start, open, tap, text, typed, write } from '../support/app';
import { workedExamples } from '../support/workedExamples';

const OD = { diameter: '30', shoulderDiameter: '40', faceZ: '-20', radius: '3' };
const BORE = { ...OD, diameter: '40', shoulderDiameter: '30' };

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
      'program-arc': ['G01 X30. Z-17.', 'G02 X36. Z-20. R3.'],
    },
  },
  'OD, away from it': {
    choices: { travel: 'fromChuck' },
    fields: OD,
    shows: { 'program-arc': ['G01 X36. Z-20.', 'G03 X30. Z-17. R3.'] },
  },
  'bore, toward the chuck': {
    choices: { feature: 'bore' },
    fields: BORE,
    shows: {
      'result-centreX': '34.000 mm',
      'result-centreZ': '-17.000 mm',
      'program-arc': ['G01 X40. Z-17.', 'G03 X34. Z-20. R3.'],
    },
  },
  'a round': {
    choices: { corner: 'round' },
    fields: { diameter: '45', faceZ: '-65', radius: '2' },
    shows: {
      'program-arc': ['G01 X41. Z-65.', 'G03 X45. Z-67. R2.'],
      'field-shoulderDiameter': null,
    },
  },
  'a taper into a fillet': {
    fields: {
      diameter: '34',
      shoulderDiameter: '45',
      faceZ: '-65',
      radius: '3',
      cylinderAngle: '2.8624',
    },
    shows: { 'program-arc': ['G01 X33.715 Z-62.15', 'G02 X39.707 Z-65. R3.'] },
  },
  'a 0.8 nose moves the program, and not the results': {
    fields: { ...OD, noseRadius: '0.8' },
    shows: {
      'result-endX': '36.000 mm',
      'program-arc': /RADIUS 0\.8 INCLUDED\)\nG01 X30\. Z-17\.8\nG02 X34\.4 Z-20\. R2\.2$/,
    },
  },
  'a nose as large as its fillet': {
    fields: { ...OD, noseRadius: '3' },
    shows: { 'program-arc': ['G01 X30. Z-20.'] },
  },
  'a nose too large for its fillet': {
    fields: { ...OD, radius: '0.5', noseRadius: '0.8' },
    shows: { 'error-radius': /smaller than the nose/ },
  },
  'a radius that just fills the shoulder': {
    fields: { ...OD, diameter: '30.1', shoulderDiameter: '30.3', radius: '0.1' },
    shows: { 'result-endX': '30.300 mm' },
  },
  'a radius that does not fit': {
    fields: { ...OD, radius: '5.1' },
    shows: { 'error-radius': /taller than the shoulder.*5 mm/ },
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
  'C1.5 on Ø20, with a 0.8 nose': {
    choices: { given: 'finished' },
    fields: { diameter: 'Ø20', length: 'C1.5', noseRadius: '0.8' },
    shows: {
      'result-startX': '17.000 mm',
      'program-chamfer': ['G01 X16.063 Z0.', 'G01 X20. Z-1.969'],
    },
  },
  'C1 in a Ø30 bore': {
    choices: { side: 'id', given: 'finished' },
    fields: { diameter: '30', length: '1' },
    shows: { 'program-chamfer': ['G01 X32. Z0.', 'G01 X30. Z-1.'] },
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
  'a taper typed as a fraction': {
    fields: { largeDiameter: '50', smallDiameter: '40', ratioOneTo: '1/20' },
    shows: { 'result-length': '200.000 mm', 'reading-ratioOneTo': '= 1:20' },
  },
  'a decimal that could be either': {
    fields: { smallDiameter: '40', length: '50', ratioOneTo: '0.05' },
    shows: { 'error-ratioOneTo': /1:20.*20:1/ },
  },
  'degrees, minutes and seconds': {
    fields: { largeDiameter: '23.825', length: '81', angle: '1°26′16″' },
    shows: { 'result-smallDiameter': '19.759 mm', 'line-includedAngle': /2°52′32″/ },
  },
  'a cone’s point': {
    fields: { largeDiameter: '20', smallDiameter: '0', angle: '30' },
    shows: { 'result-length': '17.321 mm' },
  },
  'Morse 3': {
    unit: 'inch',
    choices: { preset: 'MT3' },
    shows: { 'result-smallDiameter': '0.7780 in', 'result-perFoot': '0.6023 in/ft' },
  },
  'another diameter is no longer the preset': {
    choices: { preset: 'MT3' },
    fields: { largeDiameter: '30' },
    shows: { 'picker-preset': 'None' },
  },
  'a bore starts at its large end': {
    choices: { side: 'bore' },
    fields: PIN,
    shows: {
      'program-taper': [
        'G00 X29. Z2.',
        'G00 X40.',
        'G01 Z0.',
        'G01 X30. Z-50.',
        'G01 X29.',
        'G00 Z2.',
      ],
    },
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
    shows: { 'error-angle': /5\.7106°/ },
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
    shows: { 'error-length': /50 mm/ },
  },
});

test('± gives a minus to type after, and flips a converted value exactly', async () => {
  await start();
  await open('arc', { ...OD, faceZ: '' });
  await tap('sign-faceZ');
  expect(typed('faceZ')).toBe('-');
  await write('field-faceZ', '-20');
  await tap('key-done');
  await tap('unit-inch', 'sign-faceZ', 'unit-mm');
  expect([typed('faceZ'), text('result-endZ')]).toEqual(['20.000', '20.000 mm']);
});
