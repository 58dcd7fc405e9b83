import { USUAL_MC } from '../../machining/cuttingPower';
import { amount, message } from '../../text/messages';

const QUANTITY_OF = {
  speed: ['askedVc', 'vc'],
  rpm: ['askedRpm', 'rpm', 'maxRpm'],
  feedPerRev: ['fr'],
  feedPerMin: ['vf'],
  removalRate: ['mrr'],
  length: ['clampDiameter', 'diameter', 'ap', 'length', 'toDiameter', 'knee'],
  seconds: ['time'],
  cuttingForce: ['kc', 'kc1'],
  power: ['power', 'motorPower', 'machinePower'],
  torque: ['torque'],
  estimatedLength: ['maxAp'],
};

/** Each formula with the user's own numbers. Inch formulas have other constants, so their own text. */
export function working(values, found, clamped, { unit, machine }) {
  const { speedBy, feedBy, diameter, operation, toDiameter, material } = values;
  const underG96 = operation === 'face' && speedBy === 'vc' && feedBy === 'fr';
  const knee = Math.min(Math.max(found.clampDiameter ?? 0, toDiameter), diameter);
  const numbers = { ...values, ...found, knee, kc1: material.kc1, machinePower: machine.power };
  const params = {
    mc: amount(material.mc ?? USUAL_MC, 'ratio'),
    ...Object.fromEntries(
      Object.entries(QUANTITY_OF).flatMap(([quantity, ids]) =>
        ids
          .filter(id => Number.isFinite(numbers[id]))
          .map(id => [id, amount(numbers[id], quantity, { bare: true })]),
      ),
    ),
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
    turningTime: found.time && operation === 'turn',
    steadyFacingTime: found.time && operation === 'face' && !underG96,
    facingTime: found.time && underG96 && !values.maxRpm,
    clampedFacingTime: found.time && underG96 && values.maxRpm,
    kc: found.kc && !values.kc,
    power: found.power,
    torque: found.torque,
    maxAp: found.maxAp,
  };
  return Object.keys(steps)
    .filter(id => steps[id])
    .map(id => ({ id, ...message(`working.${unit}.${id}`, params) }));
}
