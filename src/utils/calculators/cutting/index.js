import { choice, diameterField, field, is, result, underMore } from '../../form/declare';
import { operation } from '../../gcode/operations';
import {
  checkAgainstMachine,
  checkDepthOfCut,
  checkFeed,
  checkFeedAt,
  checkRpm,
  LEAST_PROFILE_X,
  withinSpindle,
} from '../../machining/slips';
import { exceeds, roundWhole } from '../../numbers/maths';
import { maxRpmField } from '../../settings/machineForm';
import { amount, atMost, caution, note, refuseIf } from '../../text/messages';
import { checkSpeedRange, speedMaterialPicker } from '../shared/materialInputs';
import { loadOf, timeOf } from './load';
import { carryOver, knownOnly, speedsAndFeeds } from './speeds';
import { working } from './working';

const ESTIMATES = { group: 'estimates' };

function programs({ speedBy, feedBy, fr, vf, maxRpm }, { askedVc, rpm }) {
  const feed = fr || vf ? [operation('feed', { perRev: fr, perMinute: vf })] : [];
  const program = (id, speed) => ({
    id,
    blame: { vc: speedBy, rpm: speedBy, perRev: feedBy, perMinute: feedBy },
    operations: [operation('spindle', speed), ...feed],
  });
  // Without its clamp, G96 races the spindle as the tool nears the centre.
  const g96 = askedVc && maxRpm && program('g96', { vc: askedVc, maxRpm });
  const g97 = rpm && program('g97', { rpm });
  // The first is the one that the readout copies.
  return speedBy === 'vc' ? [g96, g97] : [g97, g96];
}

function clampCaution({ vf, maxRpm }, { askedRpm, fr }) {
  const rpms = { asked: amount(roundWhole(askedRpm), 'rpm'), max: amount(maxRpm, 'rpm') };
  const feeds = { feed: amount(fr, 'feedPerRev'), unclamped: amount(vf / askedRpm, 'feedPerRev') };
  return vf
    ? caution('clamped', { ...rpms, ...feeds }, 'clampedPerMinute')
    : caution('clamped', rpms);
}

function compute(values, context) {
  const { material, speedBy, diameter, vf, ap, maxRpm, toDiameter } = values;
  refuseIf(exceeds(ap, diameter / 2), 'ap', 'deeperThanRadius', { max: atMost(diameter / 2) });
  const speeds = speedsAndFeeds(values);
  const { askedRpm, rpm, vc, fr, mrr, clampDiameter } = speeds;
  if (!rpm && !mrr && !clampDiameter) {
    return {};
  }
  const load = loadOf(values, speeds, context);
  const found = { ...speeds, ...load.results, ...knownOnly({ time: timeOf(values, speeds) }) };
  const clamped = roundWhole(askedRpm) > maxRpm;
  const second = speedBy === 'rpm' ? 'vc' : 'time';
  const outcome = {
    results: { ...found, askedRpm: clamped ? askedRpm : undefined },
    labels: clamped ? { rpm: 'clampedRpm', vc: 'realVc' } : undefined,
    headline: ['rpm', second],
    notices: [
      checkAgainstMachine(maxRpm ?? rpm, context.machine),
      vf && fr && checkFeedAt(rpm, fr, 'vf'),
      load.overPower,
      clamped && clampCaution(values, speeds),
      checkSpeedRange(material, vc, context.unit),
      !maxRpm &&
        note('needsMaxRpm', undefined, toDiameter < diameter ? 'facingNeedsMaxRpm' : undefined),
    ],
    programs: programs(values, found),
    chart: diameter &&
      rpm && {
        kind: 'rpmChart',
        diameter,
        rpm,
        askedRpm,
        maxRpm,
        clampDiameter,
        toDiameter: speedBy === 'vc' ? toDiameter : undefined,
      },
    working: () => working(values, found, clamped, context),
  };
  return withinSpindle(outcome, rpm, maxRpm);
}

export default {
  id: 'cutting',
  partial: true,
  inputs: [
    speedMaterialPicker(),
    // An edit of one of a pair outdates what was carried over to the other.
    choice('speedBy', ['vc', 'rpm'], { implied: true, onChoose: carryOver }),
    field('vc', 'speed', { symbol: 'Vc', clears: ['rpm'], when: is('speedBy', 'vc') }),
    field('rpm', 'rpm', {
      symbol: 'n',
      check: checkRpm,
      clears: ['vc'],
      when: is('speedBy', 'rpm'),
    }),
    diameterField('diameter', { symbol: 'D' }),
    choice('feedBy', ['fr', 'vf'], { implied: true, onChoose: carryOver }),
    field('fr', 'feedPerRev', {
      symbol: 'fr',
      optional: true,
      check: checkFeed,
      clears: ['vf'],
      when: is('feedBy', 'fr'),
    }),
    field('vf', 'feedPerMin', {
      symbol: 'Vf',
      optional: true,
      clears: ['fr'],
      when: is('feedBy', 'vf'),
    }),
    field('ap', 'length', { symbol: 'ap', optional: true, check: checkDepthOfCut }),
    maxRpmField({ optional: true, hint: true }),
    ...underMore([
      choice('operation', ['turn', 'face'], { implied: true }),
      field('length', 'length', { symbol: 'L', optional: true, when: is('operation', 'turn') }),
      diameterField('toDiameter', {
        symbol: 'd',
        min: LEAST_PROFILE_X,
        default: 0,
        when: is('operation', 'face'),
      }),
      field('kc', 'cuttingForce', { symbol: 'kc', optional: true, min: 10, max: 50000 }),
    ]),
  ],
  results: {
    rpm: result('rpm', 'n'),
    askedRpm: result('rpm'),
    vc: result('speed', 'Vc'),
    fr: result('feedPerRev', 'fr'),
    vf: result('feedPerMin', 'Vf'),
    mrr: result('removalRate', 'Q'),
    clampDiameter: result('length'),
    time: result('seconds', 't'),
    power: result('power', 'Pc', ESTIMATES),
    motorPower: result('power', undefined, ESTIMATES),
    torque: result('torque', undefined, ESTIMATES),
    maxAp: result('estimatedLength', undefined, ESTIMATES),
    kc: result('cuttingForce', 'kc', ESTIMATES),
  },
  compute,
};
