import { difference, exceeds, same, tan } from '../numbers/maths';

function solveRow({ x, z, angle }, last, outward, refuse) {
  if (x === undefined && z === undefined) {
    refuse('x', 'rowTooLittle');
  }
  if (angle === undefined) {
    return { x: x ?? last.x, z: z ?? last.z };
  }
  if (x !== undefined && z !== undefined) {
    refuse('angle', 'rowTooMuch');
  }
  if (x === undefined) {
    if (same(angle, 90)) {
      refuse('angle', 'faceNeedsX');
    }
    return { x: last.x + 2 * outward * difference(last.z, z) * tan(angle), z };
  }
  if (!exceeds(angle, 0)) {
    refuse('angle', 'cylinderNeedsZ');
  }
  return { x, z: same(angle, 90) ? last.z : last.z - Math.abs(x - last.x) / 2 / tan(angle) };
}

/**
 * The sharp corners that a list's rows stand for. An empty x or z repeats the last, or with an angle
 * is solved for. `refuse(index, column, key)` throws. Each corner is added to `corners` as it is
 * found, so that a drawing can show those before a bad row.
 */
export function solveRows(rows, { bore, refuse }, corners) {
  rows.forEach((row, index) => {
    const refuseRow = (column, key) => refuse(index, column, key);
    if (index === 0 && (row.x === undefined || row.angle !== undefined)) {
      refuseRow(row.x === undefined ? 'x' : 'angle', 'firstRow');
    }
    corners.push({
      ...solveRow(row, corners[index - 1] ?? { z: 0 }, bore ? -1 : 1, refuseRow),
      [row.option === 'c' ? 'chamfer' : 'radius']: row.corner || undefined,
    });
  });
}
