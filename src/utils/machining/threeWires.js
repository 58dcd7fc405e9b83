// Measuring a pitch diameter over three wires. `angle` is the thread's. The lead angle is left out.
import { atan2, cos, sin, tan } from '../numbers/maths';

const MOST_LEAD_ANGLE = 5;

// As shares of the pitch: a smaller wire sinks below the crest, and a larger one rides on it.
const USABLE_WIRES = {
  60: [0.505, 1.01],
  55: [0.506, 0.826],
  30: [0.486, 0.656],
  29: [0.487, 0.65],
};

export const takesWires = (lead, pitchDiameter) =>
  atan2(lead, Math.PI * pitchDiameter) <= MOST_LEAD_ANGLE;

export const bestWire = (pitch, angle) => pitch / (2 * cos(angle / 2));

export const usableWires = (pitch, angle) => USABLE_WIRES[angle].map(share => share * pitch);

export const overWires = (pitchDiameter, { wire, pitch, angle }) =>
  pitchDiameter + wire * (1 + 1 / sin(angle / 2)) - pitch / (2 * tan(angle / 2));
