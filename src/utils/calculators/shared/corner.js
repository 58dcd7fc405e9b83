// For Arc, Chamfer and Taper, each of which is one short piece of a contour.
import { radiusField } from '../../form/declare';
import { contourOf } from '../../geometry/contour';
import { cos, sin } from '../../numbers/maths';
import { refuseIf } from '../../text/messages';

export const noseRadiusField = details =>
  radiusField('noseRadius', { symbol: 'rε', min: 0, max: 25, optional: true, ...details });

/** `distance` from `point` along a line at `angle` to the axis: toward the chuck, or back if negative. */
export const pointAlong = ({ x, z }, angle, distance, bore) => ({
  x: x + (bore ? -2 : 2) * distance * sin(angle),
  z: z - distance * cos(angle),
});

/** A slope that leaves a face at `start`, and runs out onto a cylinder at `end`. */
export function slopeContour(start, end, { bore, noseRadius, blame }) {
  const reach = Math.hypot((end.x - start.x) / 2, end.z - start.z) / 3;
  const corners = [
    pointAlong(start, 90, -reach, bore),
    start,
    end,
    pointAlong(end, 0, reach, bore),
  ];
  const refuse = () => refuseIf(true, blame, 'tooSmall');
  return { corners, ...contourOf(corners, { bore, noseRadius, refuse }) };
}
