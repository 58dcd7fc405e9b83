// The limits of each class, derived as its standard derives them, with the standard's own roundings.
import TOLERANCES from '../../constants/tables/threadTolerances.json';
import { MM_PER_INCH } from '../../constants/units';
import { exceeds, roundTo, same } from '../numbers/maths';
import { tableSizeLike } from './threads';

const rounded = (value, places) => roundTo(value, 10 ** -places);

/** In mm, and NaN where the standard's table has no value. */
function tabled(standard, name, { major, pitch }) {
  const step = TOLERANCES[standard][name].find(
    ({ over, to }) => !to || (exceeds(major, over) && !exceeds(major, to)),
  );
  const listed = rounded(pitch, 2);
  return same(pitch, listed) ? step?.byPitch[listed] / 1000 : NaN;
}

// A zone is [largest, smallest].
const downFrom = (max, tolerance) => [max, max - tolerance];
const upFrom = (min, tolerance) => [min + tolerance, min];

const limits = ([blankMax, blankMin], [pitchMax, pitchMin], scale = 1) => ({
  blankMax: blankMax * scale,
  blankMin: blankMin * scale,
  pitchMax: pitchMax * scale,
  pitchMin: pitchMin * scale,
});

/** In 4g6g, the 4 is the pitch diameter's grade and the 6 the crest's. */
function metricLimits(size, name, external) {
  const [pitchGrade, position, crestGrade = pitchGrade] = name;
  const value = quantity => tabled('M', quantity, size);
  const { major, pitch } = size;
  const d2 = rounded(major - 0.649519 * pitch, 3);
  if (external) {
    const es = value(`es ${position}`);
    return limits(
      downFrom(major + es, value(`Td ${crestGrade}`)),
      downFrom(d2 + es, value(`Td2 ${pitchGrade}`)),
    );
  }
  const ei = value(`EI ${position}`);
  return limits(
    upFrom(rounded(major - 1.082532 * pitch, 3) + ei, value(`TD1 ${crestGrade}`)),
    upFrom(d2 + ei, value(`TD2 ${pitchGrade}`)),
  );
}

function unifiedBore(D, P, fine) {
  const small = Math.min(0.05 * P ** (2 / 3) + (0.03 * P) / D - 0.002, 0.394 * P);
  const usual = 0.25 * P - 0.4 * P ** 2;
  const tolerance = fine
    ? Math.max(small, exceeds(P, 1 / 13) ? 0.12 * P : 0.23 * P - 1.5 * P ** 2)
    : Math.max(usual, exceeds(0.25, D) ? small : 0);
  const [max, min] = upFrom(rounded(D - 1.08253175 * P, 4), rounded(tolerance, 4));
  // From size #6 up, the standard drops a place.
  const places = exceeds(0.138, D) ? 4 : 3;
  return [rounded(max, fine ? 4 : places), rounded(min, places)];
}

function unifiedLimits(size, name, external) {
  const [D, P] = [size.major / MM_PER_INCH, size.pitch / MM_PER_INCH];
  const fine = name[0] === '3';
  const engagement = /UN[CF]$/.test(tableSizeLike('UN', size)?.size) ? D : 9 * P;
  const T = rounded(
    0.0015 * Math.cbrt(D) + 0.0015 * Math.sqrt(engagement) + 0.015 * P ** (2 / 3),
    6,
  );
  const E = rounded(D - 0.64951905 * P, 4);
  if (!external) {
    const pitchZone = upFrom(E, rounded((fine ? 0.975 : 1.3) * T, 4));
    return limits(unifiedBore(D, P, fine), pitchZone, MM_PER_INCH);
  }
  const es = fine ? 0 : rounded(0.3 * T, 4);
  return limits(
    downFrom(D - es, rounded(rounded(0.06 * P ** (2 / 3), 6), 4)),
    downFrom(E - es, (fine ? 0.75 : 1) * T).map(limit => rounded(limit, 4)),
    MM_PER_INCH,
  );
}

function pipeLimits(size, _, external, { depth }) {
  const microns = tableSizeLike('G', size)?.tolerances ?? [];
  const below = depths => size.major - depths * rounded(depth, 3);
  const zone = external ? downFrom : upFrom;
  const [crestTolerance, pitchTolerance] = external ? microns : microns.slice(2);
  return limits(
    zone(below(external ? 0 : 2), crestTolerance / 1000),
    zone(below(1), pitchTolerance / 1000),
  );
}

/** The deviation moves only the pitch diameter. */
function trapezoidalLimits(size, _, external, { crest, pitchDiameter }) {
  const value = quantity => tabled('Tr', quantity, size);
  return external
    ? limits(
        downFrom(crest, value('Td 4')),
        downFrom(pitchDiameter + value('es e'), value('Td2 7')),
      )
    : limits(upFrom(crest, value('TD1 4')), upFrom(pitchDiameter, value('TD2 7')));
}

function acmeLimits(size, _, external) {
  const [D, P] = [size.major / MM_PER_INCH, size.pitch / MM_PER_INCH];
  const allowance = tableSizeLike('ACME', size)?.allowance;
  const T = allowance && rounded(0.006 * Math.sqrt(D) + 0.03 * Math.sqrt(P), 4);
  const k = Math.max(0.05 * P, 0.005);
  const E = rounded(D - P / 2, 4);
  return external
    ? limits(downFrom(D, k), downFrom(E - allowance, T), MM_PER_INCH)
    : limits(upFrom(D - P, k), upFrom(E, T), MM_PER_INCH);
}

// The medium class comes first. Pipe tapers have none.
const CLASSES = {
  M: { external: ['6g', '6h', '4g6g', '6e'], internal: ['6H', '5H', '7H', '6G'], of: metricLimits },
  UN: { external: ['2A', '3A'], internal: ['2B', '3B'], of: unifiedLimits },
  G: { external: ['A'], internal: ['A'], of: pipeLimits },
  Tr: { external: ['7e'], internal: ['7H'], of: trapezoidalLimits },
  ACME: { external: ['2G'], internal: ['2G'], of: acmeLimits },
};

export const classesOf = (standard, side) => CLASSES[standard]?.[side] ?? [];

/**
 * `{blankMax, blankMin, pitchMax, pitchMin}` in mm for a size and its basic `form`, or nothing where
 * the standard does not define the class.
 */
export function classLimits({ standard, size, side, form }, name) {
  const found = CLASSES[standard].of(size, name, side === 'external', form);
  return Object.values(found).every(Number.isFinite) ? found : undefined;
}
