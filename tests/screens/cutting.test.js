import Clipboard from '@react-native-clipboard/clipboard';
import { screen } from '@testing-library/react-native';
import { trigger } from 'react-native-haptic-feedback';
import { findBestLanguageTag } from 'react-native-localize';
import {
  all,
  copied,
  fill,
  fire,
  has,
  open,
  start,
  tap,
  text,
  texts,
  typed,
  wait,
  write,
} from '../support/app';
import { workedExamples } from '../support/workedExamples';

const SPEED = { vc: '200', diameter: '50' };
const JOB = { ...SPEED, fr: '0.2', ap: '2', maxRpm: '3000' };

workedExamples('cutting', {
  'Vc and diameter give rpm and G97, but no G96 without a max rpm': {
    fields: SPEED,
    shows: {
      'result-rpm': '1273 rpm',
      'notice-needsMaxRpm': /max rpm/,
      'program-g97': ['G21', 'G97 S1273 M03'],
      'program-g96': null,
      'result-vf': null,
    },
  },
  'a full job below its max rpm': {
    fields: JOB,
    shows: {
      'result-rpm': '1273 rpm',
      'result-vf': '254.648 mm/min',
      'result-mrr': '80.000 cm³/min',
      'result-clampDiameter': '21.221 mm',
      'program-g96': ['G21', 'G50 S3000', 'G96 S200 M03', 'G99 F0.2'],
      'notice-clamped': null,
    },
  },
  'a clamped spindle lowers every result': {
    fields: { ...JOB, maxRpm: '1000' },
    shows: {
      'result-rpm': '1000 rpm',
      'result-askedRpm': '1273 rpm',
      'result-vc': '157.080 m/min',
      'result-vf': '200.000 mm/min',
      'result-mrr': '62.832 cm³/min',
      'result-clampDiameter': '63.662 mm',
      'notice-clamped': /1000 rpm.*1273 rpm/,
      'program-g96': ['G21', 'G50 S1000', 'G96 S200 M03', 'G99 F0.2'],
      'program-g97': ['G21', 'G97 S1000 M03', 'G99 F0.2'],
    },
  },
  'from rpm and feed per minute': {
    choices: { speedBy: 'rpm', feedBy: 'vf' },
    fields: { rpm: '700', diameter: '50', vf: '140' },
    shows: {
      'result-vc': '109.956 m/min',
      'result-fr': '0.200 mm/rev',
      'program-g97': ['G21', 'G97 S700 M03', 'G98 F140.'],
    },
  },
  'typed in inch': {
    unit: 'inch',
    fields: { vc: '500', diameter: '2', fr: '.01', ap: '0.1', maxRpm: '3000' },
    shows: {
      'result-rpm': '955 rpm',
      'result-vf': '9.549 in/min',
      'result-mrr': '6.000 in³/min',
      'program-g96': ['G20', 'G50 S3000', 'G96 S500 M03', 'G99 F0.01'],
    },
  },
  'switched to inch': {
    fields: JOB,
    then: ['unit-inch'],
    shows: {
      'field-diameter': '1.9685',
      'field-fr': '0.007874',
      'result-rpm': '1273 rpm',
      'program-g96': ['G20', 'G50 S3000', 'G96 S656 M03', 'G99 F0.007874'],
    },
  },
  'system B from the settings': {
    settings: { control: 'fanucB' },
    fields: JOB,
    shows: { 'program-g96': ['G21', 'G92 S3000', 'G96 S200 M03', 'G95 F0.2'] },
  },
  'a carried feed is written as its field shows it': {
    settings: { control: 'fanucB' },
    fields: JOB,
    then: ['choice-feedBy-vf'],
    shows: { 'field-vf': '254.6', 'program-g97': ['G21', 'G97 S1273 M03', 'G94 F254.6'] },
  },
  'the control is named, and leads to its setting': {
    settings: { control: 'haas' },
    fields: JOB,
    then: ['open-control'],
    shows: { 'choice-control-gsk': 'GSK' },
  },
  'an unknown control gets no program': {
    settings: { control: 'okuma' },
    fields: JOB,
    shows: { 'result-rpm': '1273 rpm', 'program-g97': null, 'notice-unknownControl': /okuma/ },
  },
  'units, marks and arithmetic are read, and shown as read': {
    fields: { vc: '200', diameter: 'Ø2in', fr: '0.1×2', maxRpm: '3000rpm' },
    shows: {
      'result-rpm': '1253 rpm',
      'field-diameter': 'Ø2in',
      'reading-diameter': '= 50.8 mm',
      'reading-fr': '= 0.2 mm/rev',
      'reading-vc': null,
    },
  },
  'a radius for a diameter': {
    fields: { vc: '200', diameter: 'R25' },
    shows: { 'error-diameter': /R marks a radius/ },
  },
  'the clamp raises the feed per rev, if the feed is per minute': {
    choices: { feedBy: 'vf' },
    fields: { vc: '200', diameter: '20', vf: '600', maxRpm: '1000' },
    shows: {
      'notice-clamped': /rises from 0\.1885 mm\/rev to 0\.6 mm\/rev/,
      'readout-caution': 'Clamped',
    },
  },
  'no program at 47,746 rpm': {
    fields: { vc: '300', diameter: '2' },
    shows: { 'result-rpm': '47746 rpm', 'program-g97': null, 'notice-tooFast': /6000/ },
  },
  'G97 stands though G96 cannot': {
    choices: { speedBy: 'rpm' },
    fields: { rpm: '80', diameter: '1.5', maxRpm: '3000' },
    shows: { 'program-g97': /S80/, 'program-g96': null, 'notice-zeroWord': /S0/ },
  },
  'a material’s speed is round in inch': {
    unit: 'inch',
    choices: { material: 'stainless-304' },
    shows: { 'field-vc': '525' },
  },
  'the end of a printed range is inside it': {
    unit: 'inch',
    choices: { material: 'steel-1045' },
    fields: { vc: '492', diameter: '2' },
    shows: { 'speed-range': /492–755/, 'notice-outsideRange': null },
  },
  'turning time': {
    fields: { ...SPEED, fr: '0.2', length: '100' },
    shows: { 'result-time': '23.562 s', 'result-power': null },
  },
  'facing under the clamp': {
    choices: { operation: 'face' },
    fields: { vc: '200', diameter: '100', fr: '0.2', maxRpm: '2000' },
    then: ['how'],
    shows: {
      'result-time': '12.975 s',
      'working-clampedFacingTime': /100² − 31\.831².* = 12\.975$/,
    },
  },
  'facing at a typed rpm': {
    choices: { speedBy: 'rpm', operation: 'face' },
    fields: { rpm: '500', diameter: '100', fr: '0.2', toDiameter: '20' },
    shows: { 'result-time': '24.000 s' },
  },
  'power in 4140': {
    settings: { power: 5.5 },
    choices: { material: 'steel-4140' },
    fields: { vc: '165', diameter: '50', fr: '0.3', ap: '2.5' },
    shows: {
      'result-power': '5.43 kW',
      'result-motorPower': '6.79 kW',
      'result-torque': '49.4 N·m',
      'result-maxAp': '2.02 mm',
      'notice-overPower': /2\.02 mm/,
    },
  },
  'the deepest cut, typed as printed': {
    settings: { power: 5.5 },
    choices: { material: 'steel-4140' },
    fields: { vc: '165', diameter: '50', fr: '0.3', ap: '2.02' },
    shows: { 'notice-overPower': null },
  },
  'Mitsubishi’s power example': {
    fields: { vc: '120', diameter: '50', fr: '0.2', ap: '3', kc: '3100' },
    shows: { 'result-motorPower': '4.65 kW' },
  },
  'a material with no kc has no power': {
    settings: { power: 5.5 },
    choices: { material: 'pom' },
    fields: JOB,
    shows: { 'result-power': null, 'result-maxAp': null },
  },
  'numbers as people type them': {
    fields: { vc: '２００', diameter: ' 50. ', fr: '0,2', maxRpm: '3,000' },
    shows: {
      'field-vc': '２００',
      'result-rpm': '1273 rpm',
      'result-vf': '254.648 mm/min',
      'program-g96': /G50 S3000/,
    },
  },
  'a comma that could mean two things': {
    fields: { vc: '200', diameter: '1,250' },
    shows: { 'error-diameter': /1250 or 1\.25/, 'field-diameter': '1,250' },
  },
  'no diameter at all': {
    fields: { vc: '200', diameter: '0' },
    shows: { 'error-diameter': /greater than 0/ },
  },
  'a cut deeper than the radius': {
    fields: { vc: '200', diameter: '20', ap: '10.1' },
    shows: { 'error-ap': /half the diameter, 10 mm/ },
  },
  'a speed that would be S0': {
    fields: { vc: '0.01', diameter: '50' },
    shows: { 'error-vc': /S0/ },
  },
  'G96 needs no diameter': {
    fields: { vc: '200', maxRpm: '3000' },
    shows: { 'program-g96': /G96 S200/, 'result-rpm': null, prompt: /Diameter/ },
  },
  'a clamp with no diameter leaves the removal rate unknown': {
    fields: { ...JOB, diameter: '' },
    shows: { 'result-mrr': null },
  },
  'Vc carries over to rpm': {
    fields: SPEED,
    then: ['choice-speedBy-rpm'],
    shows: { 'field-rpm': '1273', 'result-vc': '199.962 m/min' },
  },
  'and comes back as typed': {
    fields: SPEED,
    then: ['choice-speedBy-rpm', 'choice-speedBy-vc'],
    shows: { 'field-vc': '200' },
  },
  'a material fills in its starting speed': {
    choices: { speedBy: 'rpm', material: 'stainless-304' },
    fields: { diameter: '50' },
    shows: {
      'field-vc': '160',
      'result-rpm': '1019 rpm',
      'speed-range': /120–200 m\/min · carbide/,
      'notice-outsideRange': null,
    },
  },
  'the range is held against the real speed': {
    choices: { material: 'stainless-304' },
    fields: { diameter: '10', maxRpm: '2000' },
    shows: { 'notice-outsideRange': /62\.8 m/, 'speed-range': /62\.8/ },
  },
  'a material with no range changes nothing': {
    choices: { material: 'pvc' },
    shows: { 'field-vc': '', 'speed-range': null },
  },
  'the working has the user’s numbers': {
    fields: JOB,
    then: ['how'],
    shows: {
      'working-askedRpm': /1000 × 200 ÷ \(π × 50\) = 1273\.2$/,
      'working-mrr': /200 × 2 × 0\.2 = 80$/,
    },
  },
  'the inch working has inch constants': {
    unit: 'inch',
    fields: { vc: '500', diameter: '2', fr: '.01', ap: '0.1' },
    then: ['how'],
    shows: { 'working-mrr': /12 × 500 × 0\.1 × 0\.01 = 6$/ },
  },
  'Reset keeps only the max rpm': {
    fields: JOB,
    then: ['reset'],
    shows: {
      'field-vc': '',
      'field-maxRpm': '3000',
      'error-vc': null,
      prompt: /Surface speed Vc, Diameter D/,
    },
  },
});

describe('copying', () => {
  beforeEach(async () => {
    await start();
    await open('cutting', { ...JOB, maxRpm: '1000' });
  });

  test('Copy all has the name, inputs, every result with its unit, notices and programs', async () => {
    await tap('copy-all');
    expect(text('toast')).toBe('Copied all');
    expect(trigger).toHaveBeenCalledWith('clockTick');
    expect(all(/^result-/)).toHaveLength(7);
    for (const part of [
      'Cutting parameters\n',
      'Diameter D: 50 mm',
      ...texts(/^(result|notice|program)-/),
    ]) {
      expect(copied()).toContain(part);
    }
    await wait(3000);
    expect(has('toast')).toBe(false);
  });

  test('a long press, or its accessibility action, copies one line', async () => {
    await fire('line-vf', 'longPress');
    expect(copied()).toBe('Feed per min Vf: 200.000 mm/min');
    await fire('line-mrr', 'accessibilityAction', { nativeEvent: { actionName: 'copy' } });
    expect(copied()).toBe('Removal rate Q: 62.832 cm³/min');
    await fire('result-rpm', 'longPress');
    expect(copied()).toBe('Clamped speed n: 1000 rpm');
  });

  test('a program’s button copies it alone', async () => {
    await tap('copy-program-g96');
    expect(copied()).toBe(text('program-g96'));
    await tap('copy-program-g97', 'copy-code');
    expect([text('copy-code'), copied()]).toEqual(['Copy G96', text('program-g96')]);
  });

  test('a refused copy says so', async () => {
    Clipboard.setString.mockImplementationOnce(() => {
      throw new Error('refused');
    });
    trigger.mockClear();
    await tap('copy-all');
    expect(text('toast')).toBe('Copy failed');
    expect(trigger).not.toHaveBeenCalled();
  });

  test('bad input leaves nothing to copy or save', async () => {
    await fill({ fr: '0.2q' });
    expect([text('error-fr'), typed('fr'), has(/^(result|program)-/)]).toEqual([
      '“q” is not a unit that this field takes.',
      '0.2q',
      false,
    ]);
    expect(screen.getByTestId('copy-all')).toBeDisabled();
    expect(screen.getByTestId('save')).toBeDisabled();
  });
});

test('a Chinese phone gets Chinese, and finds a material by either name', async () => {
  findBestLanguageTag.mockReturnValue({ languageTag: 'zh' });
  await start();
  await open('cutting', SPEED);
  expect(text('line-rpm')).toBe('主轴转速 n1273 r/min');
  await tap('picker-material');
  for (const query of ['黄铜', 'BRASS']) {
    await write('picker-search', query);
    expect(texts(/^choice-material-/)).toEqual([expect.stringContaining('黄铜')]);
  }
  findBestLanguageTag.mockReset();
});
