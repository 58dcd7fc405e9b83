import { box } from './pathData';

const ZONE_WIDTH = 64;

/** The two zones against the nominal size. */
export function fitScene({ hole, shaft }, size, display) {
  const ends = [0, hole.upper, hole.lower, shaft.upper, shaft.lower];
  const [top, bottom] = [Math.max(...ends), Math.min(...ends)];
  const y = deviation => 16 + ((size.height - 32) * (top - deviation)) / (top - bottom);
  function zone({ name, upper, lower }, side) {
    const [near, far] = [size.width / 2 + side * 6, size.width / 2 + side * (6 + ZONE_WIDTH)];
    const deviation = value => ({
      text: display.number(value, 'deviation'),
      spots: [{ x: far + side * 3, y: y(value), side }],
    });
    return {
      d: box({
        x: Math.min(near, far),
        y: y(upper),
        width: ZONE_WIDTH,
        height: y(lower) - y(upper),
      }),
      labels: [
        { text: name, spots: [{ x: (near + far) / 2, y: y((upper + lower) / 2) }], tone: 'strong' },
        deviation(upper),
        deviation(lower),
      ],
    };
  }
  const [left, right] = [zone(hole, -1), zone(shaft, 1)];
  return {
    paths: {
      stock: left.d,
      part: right.d,
      outline: left.d + right.d,
      guide: `M8 ${y(0)}H${size.width - 8}`,
    },
    labels: [...left.labels, ...right.labels],
  };
}
