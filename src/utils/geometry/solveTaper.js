import { atan2, difference, exceeds, tan } from '../numbers/maths';
import { atMost, refuseIf } from '../text/messages';
import { checkAgrees } from './spareValues';

/** Completes the three sizes from two of them and the ratio. */
function sizesFrom(large, small, length, ratio) {
  if (large === undefined) {
    return { large: small + ratio * length, small, length };
  }
  if (small === undefined) {
    refuseIf(exceeds(ratio * length, large), 'length', 'pastThePoint', {
      max: atMost(large / ratio),
    });
    return { large, small: difference(large, ratio * length), length };
  }
  refuseIf(!length && !exceeds(large, small), 'smallDiameter', 'cylinderHasNoTaper');
  return { large, small, length: length ?? (large - small) / ratio };
}

/** A taper from any three of its diameters, its length and its slope, or nothing from fewer. */
export function solveTaper({ largeDiameter, smallDiameter, length, ratioOneTo, angle, angleIs }) {
  const swapped = exceeds(smallDiameter, largeDiameter);
  const given = [
    ...(swapped ? [smallDiameter, largeDiameter] : [largeDiameter, smallDiameter]),
    length,
  ];
  const count = given.filter(size => size !== undefined).length;
  refuseIf(count === 1 && ratioOneTo && angle, undefined, 'oneFact');
  if (count + (ratioOneTo || angle ? 1 : 0) < 3) {
    return undefined;
  }
  const halves = angleIs === 'included' ? 2 : 1;
  const sizes = sizesFrom(...given, ratioOneTo ? 1 / ratioOneTo : 2 * tan(angle / halves));
  const ratio = difference(sizes.large, sizes.small) / sizes.length;
  const halfAngle = atan2(ratio, 2);
  refuseIf(
    ratio === 0 && (ratioOneTo || angle),
    ratioOneTo ? 'ratioOneTo' : 'angle',
    'cylinderHasNoTaper',
  );
  checkAgrees('ratioOneTo', ratioOneTo, 1 / ratio, 'taper');
  checkAgrees('angle', angle, halves * halfAngle, 'angle');
  return { ...sizes, ratio, halfAngle, swapped };
}
