/**
 * Scales `points`, with y up, into the middle of a screen `box`, with y down. A shape thinner than
 * `least` is `stretched` to that, so that extreme proportions stay readable.
 */
export function fitToBox(points, { x, y, width, height }, least) {
  const [across, up] = ['x', 'y'].map(axis => {
    const values = points.map(point => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { middle: (min + max) / 2, span: max - min };
  });
  const scale = Math.min(width / across.span, height / up.span);
  const scaleOf = ({ span }) => (span === 0 ? 0 : Math.max(scale, least / span));
  const [scaleX, scaleY] = [scaleOf(across), scaleOf(up)];
  return {
    placed: points.map(point => ({
      x: x + width / 2 + (point.x - across.middle) * scaleX,
      y: y + height / 2 - (point.y - up.middle) * scaleY,
    })),
    stretched: Math.max(scaleX, scaleY) > scale,
  };
}
