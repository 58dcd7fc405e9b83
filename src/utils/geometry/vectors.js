// Points are {z, r}. A heading is in radians, from 0 toward the chuck to a right angle straight outward.

export const NOISE = 1e-7;

export const headingOf = (from, to) =>
  Math.atan2(Math.max(0, to.r - from.r), Math.max(0, from.z - to.z));

export const along = ({ z, r }, heading, distance) => ({
  z: z - distance * Math.cos(heading),
  r: r + distance * Math.sin(heading),
});

/** Square to the heading, away from the material. */
export const outward = (point, heading, distance) => along(point, heading + Math.PI / 2, distance);
