// Surface speed in m/min, and diameter in mm. Each gives NaN if an input is missing.
export const rpmAt = (vc, diameter) => (1000 * vc) / (Math.PI * diameter);
export const speedAt = (rpm, diameter) => (Math.PI * diameter * rpm) / 1000;
export const diameterAt = (vc, rpm) => (1000 * vc) / (Math.PI * rpm);
