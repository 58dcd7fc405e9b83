import strings from '../../constants/strings/cutting';
import { choice, field, is, picker, result } from '../form/declare';
import {
  CLAMP,
  constantRpm,
  feed,
  PER_MINUTE,
  PER_REV,
  rpm as rpmWord,
  surfaceSpeed,
} from '../gcode/words';
import { exceeds, roundWhole } from '../numbers/maths';
import { amount, InputError, notice } from '../text/messages';
import { diameterAt, rpmAt, speedAt } from '../machining/spindle';
import { materialOptions, speedRangeText } from '../machining/materials';

const known = value => (Number.isNaN(value) ? undefined : value);

/** What was asked for, and what follows from the rpm that the spindle really turns. */
function speedsAndFeeds({ vc, rpm, diameter, fr, vf, ap, maxRpm }) {
  const askedVc = vc ?? speedAt(rpm, diameter);
  const askedRpm = rpm ?? rpmAt(vc, diameter);
  const realRpm = Math.min(askedRpm, maxRpm ?? Infinity);
  const realVc = maxRpm === undefined ? askedVc : speedAt(realRpm, diameter);
  const perRev = fr ?? vf / realRpm;
  const all = {
    askedVc,
    askedRpm,
    rpm: realRpm,
    vc: realVc,
    fr: perRev,
    vf: vf ?? fr * realRpm,
    mrr: realVc * ap * perRev,
    clampDiameter: diameterAt(askedVc, maxRpm),
  };
  return Object.fromEntries(Object.entries(all).map(([id, value]) => [id, known(value)]));
}

function programs({ speedBy, feedBy, fr, vf, maxRpm }, { askedVc, rpm }) {
  const typedFeed = fr ?? vf;
  const feedBlocks = typedFeed ? [[fr ? PER_REV : PER_MINUTE, feed(typedFeed, feedBy)]] : [];
  return {
    // Without its clamp, G96 races the spindle as the tool nears the centre.
    g96: askedVc &&
      maxRpm && [
        [CLAMP, rpmWord(maxRpm, 'maxRpm')],
        ['G96', surfaceSpeed(askedVc, speedBy), 'M03'],
        ...feedBlocks,
      ],
    g97: rpm && [constantRpm(rpm, speedBy), ...feedBlocks],
  };
}

function working(values, found, clamped) {
  const { speedBy, feedBy, diameter, ap, maxRpm } = values;
  const params = {
    askedVc: amount(found.askedVc, 'speed'),
    askedRpm: amount(found.askedRpm, 'rpm'),
    vc: amount(found.vc, 'speed'),
    rpm: amount(found.rpm, 'rpm'),
    fr: amount(found.fr, 'feedPerRev'),
    vf: amount(found.vf, 'feedPerMin'),
    mrr: amount(found.mrr, 'removalRate'),
    clampDiameter: amount(found.clampDiameter),
    maxRpm: amount(maxRpm, 'rpm'),
    diameter: amount(diameter),
    ap: amount(ap),
  };
  const steps = {
    askedRpm: speedBy === 'vc' && diameter,
    rpm: clamped,
    askedVc: speedBy === 'rpm' && diameter && clamped,
    vc: diameter && (clamped || speedBy === 'rpm'),
    vf: feedBy === 'fr' && found.vf,
    fr: feedBy === 'vf' && found.fr,
    mrr: found.mrr,
    clampDiameter: found.clampDiameter,
  };
  return { steps: Object.keys(steps).filter(id => steps[id]), params };
}

function compute(values) {
  const { material, speedBy, diameter, ap, maxRpm } = values;
  if (exceeds(ap, diameter / 2)) {
    throw new InputError('ap', 'deeperThanRadius', { max: amount(diameter / 2) });
  }
  const found = speedsAndFeeds(values);
  const { askedRpm, rpm, vc, mrr, clampDiameter } = found;
  if (!rpm && !mrr && !clampDiameter) {
    return {};
  }
  const clamped = roundWhole(askedRpm) > maxRpm;
  const outside = exceeds(material.vcMin, vc) || exceeds(vc, material.vcMax);
  const limits = { asked: amount(askedRpm, 'rpm'), max: amount(maxRpm, 'rpm') };
  return {
    results: { ...found, askedRpm: clamped ? askedRpm : undefined },
    labels: clamped ? { rpm: 'clampedRpm', vc: 'realVc' } : undefined,
    headline: speedBy === 'rpm' ? ['rpm', 'vc'] : ['rpm'],
    notices: [
      clamped && notice('clamped', limits, 'caution'),
      outside && notice('outsideRange', { vc: amount(vc, 'speed') }, 'caution'),
      !maxRpm && notice('needsMaxRpm'),
    ],
    programs: programs(values, found),
    diagram: diameter &&
      rpm && { kind: 'rpmChart', diameter, rpm, askedRpm, maxRpm, clampDiameter },
    range: { vc, outside },
    working: working(values, found, clamped),
  };
}

function startingSpeed({ data: material }) {
  if (material?.vcMin === undefined) {
    return {};
  }
  const value = material.vcStart ?? (material.vcMin + material.vcMax) / 2;
  const asTyped = Number.isInteger(value) && { text: String(value), unit: 'mm' };
  return { choices: { speedBy: 'vc' }, fields: { vc: { ...asTyped, value } } };
}

const carry =
  sourceOf =>
  ({ value: id }, values) => ({
    fields: { [id]: { value: speedsAndFeeds(values)[sourceOf[id]] } },
  });

export default {
  id: 'cutting',
  strings,
  glyph:
    'M4 15a10 10 0 1 0 20 0a10 10 0 1 0-20 0M14 12v6M11 15h6M24 15l6 3v6l-5-2zM19 1.5a15 15 0 0 1 8.5 7M28.5 4l-1 4.5-4.5-1',
  partial: true,
  inputs: [
    picker('material', materialOptions(speedRangeText, { value: 'none', blank: true }), {
      default: 'none',
      gauge: 'speedRange',
      onChoose: startingSpeed,
    }),
    choice('speedBy', ['vc', 'rpm'], {
      implied: true,
      onChoose: carry({ vc: 'askedVc', rpm: 'askedRpm' }),
    }),
    field('vc', 'speed', { symbol: 'Vc', when: is('speedBy', 'vc') }),
    field('rpm', 'rpm', { symbol: 'n', when: is('speedBy', 'rpm') }),
    field('diameter', 'length', { symbol: 'D' }),
    choice('feedBy', ['fr', 'vf'], { implied: true, onChoose: carry({ fr: 'fr', vf: 'vf' }) }),
    field('fr', 'feedPerRev', { symbol: 'fr', optional: true, when: is('feedBy', 'fr') }),
    field('vf', 'feedPerMin', { symbol: 'Vf', optional: true, when: is('feedBy', 'vf') }),
    field('ap', 'length', { symbol: 'ap', optional: true }),
    field('maxRpm', 'rpm', { optional: true, remembered: true, hint: true }),
  ],
  results: {
    rpm: result('rpm', 'n'),
    askedRpm: result('rpm'),
    vc: result('speed', 'Vc'),
    fr: result('feedPerRev', 'fr'),
    vf: result('feedPerMin', 'Vf'),
    mrr: result('removalRate', 'Q'),
    clampDiameter: result('length'),
  },
  compute,
};
