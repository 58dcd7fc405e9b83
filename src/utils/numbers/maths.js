const RADIANS_PER_DEGREE = Math.PI / 180;
const NOISE = 1e-11;

export const sin = degrees => Math.sin(degrees * RADIANS_PER_DEGREE);
export const cos = degrees => Math.cos(degrees * RADIANS_PER_DEGREE);
export const tan = degrees => Math.tan(degrees * RADIANS_PER_DEGREE);
export const asin = ratio => Math.asin(ratio) / RADIANS_PER_DEGREE;
export const atan2 = (opposite, adjacent) => Math.atan2(opposite, adjacent) / RADIANS_PER_DEGREE;

/** Equal but for float noise, as 0.1 + 0.2 and 0.3 are. */
export const same = (a, b) => Math.abs(a - b) <= NOISE * Math.max(Math.abs(a), Math.abs(b));

/** Greater by more than float noise. */
export const exceeds = (a, b) => a > b && !same(a, b);

/** `a - b`, and exactly 0 where they are the same. */
export const difference = (a, b) => (same(a, b) ? 0 : a - b);

export const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

/** Rounds half away from zero. The nudge lifts a half that float noise left just short. */
export const roundWhole = value => Math.sign(value) * Math.floor(Math.abs(value) + 0.5 + 1e-6);
