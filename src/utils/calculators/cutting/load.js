// How long a cut takes, and what it asks of the machine.
import { cuttingForceOf, cuttingPower } from '../../machining/cuttingPower';
import { cutTime } from '../../machining/cuttingTime';
import { MOST_DEPTH_OF_CUT } from '../../machining/slips';
import { exceeds } from '../../numbers/maths';
import { roundEstimate } from '../../numbers/units';
import { atMost, justUnder, refuseIf, amount, caution } from '../../text/messages';
import { knownOnly } from './speeds';

export function timeOf({ operation, length, diameter, toDiameter, vc, fr, maxRpm }, found) {
  if (operation === 'turn') {
    return (60 * length) / found.vf;
  }
  refuseIf(diameter && !exceeds(diameter, toDiameter), 'toDiameter', 'facingOutward', {
    max: justUnder(diameter),
  });
  // A feed per minute, or a typed rpm, is the same all the way in.
  return fr && vc
    ? cutTime({ x: diameter, z: 0 }, { x: toDiameter, z: 0 }, fr, { vc, maxRpm })
    : (30 * (diameter - toDiameter)) / found.vf;
}

export function loadOf({ material, kc: typedKc, ap, diameter }, found, { machine, unit }) {
  const kc = typedKc ?? cuttingForceOf(material, found.fr);
  const { maxAp, ...load } = cuttingPower({ ...found, kc, ap }, machine.power);
  const deepest = Math.min(maxAp, MOST_DEPTH_OF_CUT, diameter / 2);
  const results = knownOnly({
    ...load,
    maxAp: roundEstimate(deepest, 'length', unit, 'down'),
    kc: load.power || maxAp ? kc : undefined,
  });
  const overPower =
    exceeds(load.motorPower, machine.power) &&
    caution('overPower', {
      needed: amount(load.motorPower, 'power'),
      power: amount(machine.power, 'power'),
      max: atMost(results.maxAp ?? maxAp, 'estimatedLength'),
    });
  return { results, overPower };
}
