import { all, copied, fire, open, start, tap } from '../support/app';
import { workedExamples } from '../support/workedExamples';

const mode = name => ({ mode: name });

workedExamples('triangle', {
  '3, 4, 5': {
    fields: { sideA: '3', sideB: '4' },
    shows: { 'result-sideC': '5.000 mm', 'result-angleA': '36.870°', 'result-area': '6.000 mm²' },
  },
  'a hypotenuse and an angle': {
    fields: { sideC: '10', angleB: '60' },
    shows: { 'result-sideA': '5.000 mm', 'result-sideB': '8.660 mm' },
  },
  'a third value that disagrees': {
    fields: { sideA: '3', sideB: '4', sideC: '5.1' },
    shows: { 'error-sideC': /give 5 mm/ },
  },
  'angles alone': {
    fields: { angleA: '30', angleB: '60' },
    shows: { 'error-form': /Enter a side/ },
  },
  'sides that cannot meet': {
    choices: mode('sss'),
    fields: { sideA: '1', sideB: '2', sideC: '5' },
    shows: { 'error-form': /No such triangle/ },
  },
  'sides that meet only through float noise': {
    choices: mode('sss'),
    fields: { sideA: '0.1', sideB: '0.2', sideC: '0.3' },
    shows: { 'error-form': /No such triangle/ },
  },
  'angles of 180° together': {
    choices: mode('asa'),
    fields: { angleA: '100', angleB: '80', sideC: '5' },
    shows: { 'error-angleB': /180°/ },
  },
  'SSA, two answers': {
    choices: mode('ssa'),
    fields: { sideA: '7', sideB: '10', angleA: '30' },
    shows: {
      'result-angleB': '45.585°',
      'result-sideC': '13.559 mm',
      'result-angleB2': '134.415°',
      'result-sideC2': '3.761 mm',
      'notice-ambiguous': /Two triangles/,
    },
  },
  'SSA, just touching': {
    choices: mode('ssa'),
    fields: { sideA: '5', sideB: '10', angleA: '30' },
    shows: { 'result-angleB': '90.000°', 'notice-ambiguous': null },
  },
  'SSA, touching as a drawing rounds it': {
    choices: mode('ssa'),
    fields: { sideA: '7.071', sideB: '10', angleA: '45' },
    shows: { 'result-angleB': '90.000°' },
  },
  'SSA, out of reach': {
    choices: mode('ssa'),
    fields: { sideA: '4', sideB: '10', angleA: '30' },
    shows: { 'error-sideA': /at least 5 mm/ },
  },
});

workedExamples('acrossCorners', {
  hexagon: { fields: { acrossFlats: '24' }, shows: { 'result-acrossCorners': '27.713 mm' } },
  rectangle: {
    choices: { shape: 'rectangle' },
    fields: { width: '30', height: '40' },
    shows: { 'result-acrossCorners': '50.000 mm' },
  },
  'a triangle’s longest diagonal is its side': {
    choices: { shape: 'polygon' },
    fields: { sides: '3', acrossFlats: '10' },
    shows: {
      'result-circumscribed': '20.000 mm',
      'result-acrossCorners': '17.321 mm',
      'line-acrossFlats': /^Inscribed/,
    },
  },
});

workedExamples('boltCircle', {
  'four holes on the axes': {
    fields: { holes: '4', pcd: '100' },
    shows: {
      'result-hole-1': '1 0.000 50.000 0.000',
      'result-hole-2': '2 90.000 0.000 50.000',
      'result-hole-3': '3 180.000 -50.000 0.000',
      'result-hole-4': '4 270.000 0.000 -50.000',
    },
  },
  'off centre, from a negative angle': {
    fields: { holes: '1', pcd: '20', startAngle: '-30', centreX: '-5', centreY: '8' },
    shows: { 'result-hole-1': '1 330.000 3.660 3.000' },
  },
  'too many holes': { fields: { holes: '361', pcd: '100' }, shows: { 'error-holes': /1 to 360/ } },
  'half a hole': { fields: { holes: '2.5', pcd: '100' }, shows: { 'error-holes': /whole/ } },
});

test('360 holes render a screenful, and copy in full as columns', async () => {
  await start();
  await open('boltCircle', { holes: '360', pcd: '100' });
  expect(all(/^result-hole-/).length).toBeLessThan(30);
  await tap('copy-all');
  const table = copied()
    .split('\n')
    .filter(line => line.includes('\t'));
  expect([table.length, table[0], table[360]]).toEqual([
    361,
    'Hole\tAngle (°)\tX (mm)\tY (mm)',
    '360\t359.000\t49.992\t-0.873',
  ]);
  await fire('result-hole-2', 'longPress');
  expect(copied()).toBe('2\t1.000\t49.992\t0.873');
});
