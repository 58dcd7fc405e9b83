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

const ROUNDINGS = {
  nearest: roundWhole,
  up: steps => Math.ceil(steps - 1e-6),
  down: steps => Math.floor(steps + 1e-6),
};

/** To a multiple of `step`: the 'nearest' one, or the next one 'up' or 'down'. */
export const roundTo = (value, step, rounding = 'nearest') =>
  Number((ROUNDINGS[rounding](value / step) * step).toPrecision(14));

export const roundToDigits = (value, digits, rounding) =>
  value && roundTo(value, 10 ** (Math.floor(Math.log10(Math.abs(value))) + 1 - digits), rounding);
