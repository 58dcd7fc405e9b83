import { tan } from '../../../utils/numbers/maths';
import { through } from './pathData';

/** Two turns of the basic form, to scale, with its three diameters. */
export function threadFormScene(
  { major, pitchDiameter, minor, pitch, angle, external },
  size,
  display,
) {
  const right = size.width - 112;
  const scale = Math.min((right - 12) / (2 * pitch), (2 * (size.height - 70)) / (major - minor));
  const y = diameter => size.height / 2 - ((diameter - (major + minor) / 2) / 2) * scale;
  // At the pitch diameter, tooth and groove are equally wide.
  const halfWidth = diameter => pitch / 4 - ((diameter - pitchDiameter) / 2) * tan(angle / 2);
  const tooth = turn =>
    [
      [-1, minor],
      [-1, major],
      [1, major],
      [1, minor],
    ].map(([side, diameter]) => ({
      x: right - scale * ((turn + 0.5) * pitch + side * halfWidth(diameter)),
      y: y(diameter),
    }));
  const teeth = Array.from({ length: Math.ceil(right / scale / pitch) + 1 }, (_, turn) =>
    tooth(turn),
  );
  const outline = through([{ x: right, y: y(minor) }, ...teeth.flat()]);
  const sizes = { major, pitchDiameter, minor };
  return {
    paths: {
      part: `${outline}V${external ? size.height : 0}H${right}Z`,
      path: outline,
      guide: Object.values(sizes)
        .map(diameter => `M0 ${y(diameter)}H${right + 6}`)
        .join(''),
    },
    labels: [
      ...Object.entries(sizes).map(([id, diameter]) => ({
        text: `${{ major: 'D', pitchDiameter: 'D2', minor: external ? 'D3' : 'D1' }[id]} ${display.number(diameter, 'size')}`.replace(
          'D',
          external ? 'd' : 'D',
        ),
        spots: [{ x: right + 8, y: y(diameter), side: 1 }],
        tone: 'strong',
      })),
      {
        text: `P ${display.exact(pitch, 'lead')} · ${angle}°`,
        spots: [{ x: 10, y: external ? 14 : size.height - 14, side: 1 }],
        tone: 'strong',
      },
    ],
  };
}
