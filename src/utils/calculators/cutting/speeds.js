import { QUANTITIES } from '../../../constants/quantities';
import { diameterAt, rpmAt, speedAt } from '../../machining/spindle';
import { placesFor } from '../../numbers/formatNumber';
import { roundTo, same } from '../../numbers/maths';
import { fromMetric, toMetric } from '../../numbers/units';

/** What a missing input made NaN is left out. */
export const knownOnly = values =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => Number.isFinite(value)));

/** What was asked for, and what follows from the rpm that the spindle really turns. */
export function speedsAndFeeds({ vc, rpm, diameter, fr, vf, ap, maxRpm }) {
  const askedVc = vc ?? speedAt(rpm, diameter);
  const askedRpm = rpm ?? rpmAt(vc, diameter);
  const realRpm = Math.min(askedRpm, maxRpm ?? Infinity);
  const realVc = maxRpm === undefined ? askedVc : speedAt(realRpm, diameter);
  const perRev = fr ?? vf / realRpm;
  return knownOnly({
    askedVc,
    askedRpm,
    rpm: realRpm,
    vc: realVc,
    fr: perRev,
    vf: vf ?? fr * realRpm,
    mrr: realVc * ap * perRev,
    clampDiameter: diameterAt(askedVc, maxRpm),
  });
}

const WAYS = {
  vc: { other: 'rpm', source: 'askedVc', quantity: 'speed' },
  rpm: { other: 'vc', source: 'askedRpm', quantity: 'rpm' },
  fr: { other: 'vf', source: 'fr', quantity: 'feedPerRev' },
  vf: { other: 'fr', source: 'vf', quantity: 'feedPerMin' },
};

/** The value for the field `id`, rounded as that field shows it and as a program writes it. */
function equivalent(id, values, unit) {
  const { source, quantity } = WAYS[id];
  const { whole, wordPlaces } = QUANTITIES[quantity];
  const exact = fromMetric(speedsAndFeeds(values)[source], quantity, unit);
  const places = Math.min(whole ? 0 : (wordPlaces?.[unit] ?? Infinity), placesFor(exact, 5, 0));
  return toMetric(roundTo(exact, 10 ** -places), quantity, unit);
}

/** On a switch to the other way of giving a speed or a feed, its field gets the equivalent. */
export function carryOver({ value: id }, { values, form, context: { unit } }) {
  const { other } = WAYS[id];
  const value = equivalent(id, values, unit);
  const before = { ...values, [other]: undefined, [id]: form.fields[id]?.value };
  // Switching there and back keeps what was typed.
  if (!(value > 0) || same(equivalent(other, before, unit), values[other])) {
    return {};
  }
  const fromEstimate = form.fields[other]?.estimate || form.fields[other]?.fromEstimate;
  return { fields: { [id]: { value, fromEstimate } } };
}
