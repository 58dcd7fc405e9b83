import { formatNumber } from '../../src/utils/numbers/formatNumber';
import { fromMetric, toMetric } from '../../src/utils/numbers/units';
import { displayFor } from '../support/calculate';

test.each([
  [1.005, 2, '1.01'],
  [-1.005, 2, '-1.01'],
  [2.5, 0, '3'],
  [-2.5, 0, '-3'],
  [1.5625, 3, '1.563'],
  [50.0005 - 50, 3, '0.001'],
  [-0.0004, 3, '0.000'],
  [-0, 3, '0.000'],
  [1e-9, 3, '0.000'],
  [0.9996, 3, '1.000'],
  [12345678901.5, 2, '12345678901.50'],
  [1.00449, 3, '1.004'],
])('%d to %d places is %s', (value, places, text) => {
  expect(formatNumber(value, places)).toBe(text);
});

// By the definition of the inch, 25.4 mm.
test.each([
  ['length', 25.4],
  ['speed', 0.3048],
  ['feedPerRev', 25.4],
  ['feedPerMin', 25.4],
  ['removalRate', 16.387064],
  ['roughness', 0.0254],
  ['area', 645.16],
  ['angle', 1],
  ['rpm', 1],
  ['kilograms', 1],
])('one inch-mode unit of %s is %d', (quantity, metric) => {
  expect(toMetric(1, quantity, 'inch')).toBeCloseTo(metric, 10);
  expect(fromMetric(metric, quantity, 'inch')).toBeCloseTo(1, 10);
  expect(toMetric(7, quantity, 'mm')).toBe(7);
});

test.each([
  [{}, 1273.24, 'rpm', '1273 rpm'],
  [{}, 0.05, 'length', '0.050 mm'],
  [{}, 5.71059, 'angle', '5.711°'],
  [{}, 359.9999, 'direction', '0.000°'],
  [{}, -3e-15, 'coordinate', '0.000 mm'],
  [{ unit: 'inch', decimals: 2 }, 0.2, 'feedPerRev', '0.00787 in/rev'],
  [{ separator: 'comma', decimals: 4 }, 12.5, 'length', '12,5000 mm'],
  [{ decimals: 2 }, 0.0065, 'deviation', '+0.0065 mm'],
  [{ decimals: 4 }, 0, 'deviation', '0.000 mm'],
  [{ unit: 'inch', decimals: 2 }, 25.4, 'limit', '1.00000 in'],
  [{ unit: 'inch', decimals: 2 }, 25.4 / 32, 'lead', '0.03125 in'],
  [{ decimals: 2 }, 25.4 / 13, 'lead', '1.9538 mm'],
  [{ unit: 'inch', decimals: 2 }, 12.7, 'coordinate', '0.5000 in'],
  [{ decimals: 2 }, 16.9328, 'size', '16.933 mm'],
  [{ unit: 'inch' }, 5.4344, 'power', '7.29 hp'],
  [{ unit: 'inch' }, 49.4033, 'torque', '36.4 lbf·ft'],
  [{ language: 'zh' }, 800, 'rpm', '800 r/min'],
])('with %j, %d as %s shows as %s', (settings, value, quantity, text) => {
  const { number, suffix } = displayFor(settings);
  expect(number(value, quantity) + suffix(quantity)).toBe(text);
});

test.each([
  [50, '1.9685'],
  [25.4, '1.000'],
  [0.2, '0.007874'],
  [1000, '39.3701'],
])('%d mm fills an inch field as %s', (value, text) => {
  expect(displayFor({ unit: 'inch' }).converted(value, 'length')).toBe(text);
});
