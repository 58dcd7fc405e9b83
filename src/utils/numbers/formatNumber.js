import { roundWhole } from './maths';

const MAX_PLACES = 12;

/** Rounds to `maxPlaces`, then drops trailing zeros down to `places`. Never "-0" or an exponent. */
export function formatNumber(value, places, maxPlaces = places) {
  const steps = roundWhole(value * 10 ** maxPlaces);
  const digits = String(Math.abs(steps)).padStart(maxPlaces + 1, '0');
  const point = digits.length - maxPlaces;
  const fraction = digits.slice(point).replace(/0+$/, '').padEnd(places, '0');
  return `${steps < 0 ? '-' : ''}${digits.slice(0, point)}${fraction && '.'}${fraction}`;
}

/** The places that `value` needs to show `digits` significant digits, and at least `places`. */
export function placesFor(value, digits, places) {
  const needed = digits - 1 - Math.floor(Math.log10(Math.abs(value)));
  return Math.max(places, Math.min(needed, MAX_PLACES));
}

/** In degrees, minutes and seconds: 1°26′16″. */
export function formatAngle(degrees) {
  const seconds = roundWhole(degrees * 3600);
  const twoDigits = value => String(Math.floor(value) % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}°${twoDigits(seconds / 60)}′${twoDigits(seconds)}″`;
}
