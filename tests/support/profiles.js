// Seeded shafts and bores, and their surfaces worked out without the app's geometry.
import fc from 'fast-check';

const between = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(steps => steps / 100);

/** Steps smaller than the nose are likely if `tiny`, and impossible otherwise. */
export function profiles({ tiny }) {
  const size = tiny ? fc.oneof(between(0.1, 1), between(1, 12)) : between(4, 14);
  const leg = fc.record({
    way: fc.constantFrom('cylinder', 'face', 'slope'),
    rise: size,
    run: size,
    corner: fc.constantFrom('sharp', 'r', 'c'),
    share: between(tiny ? 0.1 : 0.6, 1),
  });
  return fc
    .record({
      legs: fc.array(leg, { minLength: 2, maxLength: 8 }),
      bore: fc.boolean(),
      unit: fc.constantFrom('mm', 'inch'),
      nose: fc.constantFrom(0.2, 0.4, 0.8, ...(tiny ? [1.2] : [])),
    })
    .map(jobOf);
}

// Inside, a point is {r, z} in mm, and a bore's r is negative.
const direction = (from, to) => {
  const length = Math.hypot(to.r - from.r, to.z - from.z);
  return { r: (to.r - from.r) / length, z: (to.z - from.z) / length, length };
};
const step = (point, way, distance) => ({
  r: point.r + way.r * distance,
  z: point.z + way.z * distance,
});

function jobOf({ legs, bore, unit, nose: wantedNose }) {
  const perUnit = unit === 'inch' ? 25.4 : 1;
  const typed = size => (size / perUnit).toFixed(unit === 'inch' ? 4 : 3);
  const exact = size => typed(size) * perUnit;
  const side = bore ? -1 : 1;
  const nose = exact(wantedNose);
  const sharp = [{ r: side * (exact(bore ? 300 : 40) / 2), z: 0 }];
  for (const { way, rise, run } of legs) {
    const { r, z } = sharp.at(-1);
    sharp.push({
      r: way === 'cylinder' ? r : exact(2 * (r + rise)) / 2,
      z: way === 'face' ? z : exact(z - run),
    });
  }
  const end = { r: exact(2 * (sharp.at(-1).r + 6)) / 2, z: sharp.at(-1).z };
  const all = [{ r: sharp[0].r - 15, z: 0 }, ...sharp, end];
  const surface = [{ to: all[0] }];
  const points = sharp.map((corner, index) => {
    const [before, after] = [direction(all[index], corner), direction(corner, all[index + 2])];
    const sine = before.r * after.z - before.z * after.r;
    const turn = Math.abs(Math.atan2(sine, before.r * after.r + before.z * after.z));
    const { corner: kind, share } = legs[index % legs.length];
    const reach = 0.45 * share * Math.min(before.length, after.length);
    const size = exact(kind === 'c' ? reach : Math.min(reach / Math.tan(turn / 2), 40));
    const concave = sine > 0;
    const point = { x: typed(2 * side * corner.r), z: typed(corner.z) };
    if (
      kind === 'sharp' ||
      turn < 0.05 ||
      size < 0.02 ||
      (kind === 'r' && concave && size < nose + (size > 1 ? 0.05 : 0))
    ) {
      surface.push({ to: corner });
      return point;
    }
    const length = kind === 'c' ? size : size * Math.tan(turn / 2);
    const [from, to] = [step(corner, before, -length), step(corner, after, length)];
    const centre = step(from, { r: -before.z, z: before.r }, concave ? size : -size);
    surface.push({ to: from }, kind === 'c' ? { to } : { to, centre, radius: size, concave });
    return { ...point, [kind]: typed(size) };
  });
  surface.push({ to: end });
  const fields = {
    startX: 2 * side * end.r,
    startZ: 3,
    noseRadius: nose,
    depth: 2,
    retract: 0.5,
    allowanceX: 0.4,
    allowanceZ: 0.1,
    feed: 0.25,
  };
  return {
    ...{ bore, unit, nose, points },
    fields: Object.fromEntries(Object.entries(fields).map(([id, size]) => [id, typed(size)])),
    choices: { profile: 'points', side: bore ? 'bore' : 'od' },
    pieces: surface.slice(1).map((piece, index) => ({ ...piece, from: surface[index].to })),
    /** The nose's centre for a programmed point. */
    centreFor: ({ x, z }) => ({ r: (side * x) / 2 + nose, z: z + nose }),
  };
}

/** Positive in the air, and negative in the part. */
export function distanceTo(pieces, point) {
  let nearest = { distance: Infinity };
  for (const { from, to, centre, radius } of pieces) {
    const way = direction(from, to);
    const reach = Math.min(
      Math.max((point.r - from.r) * way.r + (point.z - from.z) * way.z, 0),
      way.length,
    );
    const cross = (a, b) =>
      (a.r - centre.r) * (b.z - centre.z) - (a.z - centre.z) * (b.r - centre.r);
    const within =
      centre &&
      cross(from, point) * cross(from, to) >= 0 &&
      cross(point, to) * cross(from, to) >= 0;
    const feet = centre
      ? within
        ? [step(centre, direction(centre, point), radius)]
        : [from, to]
      : [step(from, way, reach)];
    for (const foot of feet) {
      const distance = Math.hypot(point.r - foot.r, point.z - foot.z);
      nearest = distance < nearest.distance ? { distance, foot } : nearest;
    }
  }
  const { distance, foot } = nearest;
  return point.r + point.z >= foot.r + foot.z ? distance : -distance;
}

/** Where the nose's centre would be to touch each piece at three places along it. */
export const touchingCentres = (pieces, nose) =>
  pieces.flatMap(({ from, to, centre, radius, concave }) =>
    [0.1, 0.5, 0.9].map(share => {
      const way = direction(from, to);
      const point = step(from, way, share * way.length);
      return centre
        ? step(centre, direction(centre, point), radius + (concave ? -nose : nose))
        : step(point, { r: -way.z, z: way.r }, nose);
    }),
  );

/** The cutting moves that `readProgram` found, as pieces for `distanceTo`. */
export const asPieces = (moves, place) =>
  moves
    .filter(({ from, to }) => from.x !== to.x || from.z !== to.z)
    .map(({ from, to, centre, radius }) => ({
      from: place(from),
      to: place(to),
      centre: centre && place(centre),
      radius,
    }));
