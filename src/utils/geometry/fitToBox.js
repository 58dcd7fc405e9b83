/**
 * Gives `place(point)`, which scales `points`, with y up, into the middle of a screen `box`, with y down.
 * A shape thinner than `least` is `stretched` to that, so that extreme proportions stay readable.
 */
export function fitToBox(points, { x, y, width, height }, least) {
  const [across, up] = ['x', 'y'].map(axis => {
    const values = points.map(point => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { middle: (min + max) / 2, span: max - min };
  });
  const fitting = Math.min(width / across.span, height / up.span);
  const scale = Number.isFinite(fitting) ? fitting : 1;
  const scaleOf = ({ span }) => (span === 0 ? scale : Math.max(scale, least / span));
  const [scaleX, scaleY] = [scaleOf(across), scaleOf(up)];
  return {
    place: point => ({
      x: x + width / 2 + (point.x - across.middle) * scaleX,
      y: y + height / 2 - (point.y - up.middle) * scaleY,
    }),
    scale,
    stretched: Math.max(scaleX, scaleY) > scale,
  };
}
