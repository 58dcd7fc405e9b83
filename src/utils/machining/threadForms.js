// Each standard's basic form, in mm. A size is {major, pitch}, with what else its table holds.
import { MM_PER_INCH } from '../../constants/units';
import { exceeds } from '../numbers/maths';

const SHARP_V = Math.sqrt(3) / 2;
const WHITWORTH_DEPTH = 0.640327;
export const PIPE_TAPER = 1 / 16;

const isoForm = ({ major, pitch }, external) => ({
  major,
  pitchDiameter: major - (3 / 4) * SHARP_V * pitch,
  depth: (external ? 17 / 24 : 5 / 8) * SHARP_V * pitch,
});

const whitworthForm = ({ major, pitch }) => ({
  major,
  pitchDiameter: major - WHITWORTH_DEPTH * pitch,
  depth: WHITWORTH_DEPTH * pitch,
});

/** The root is cleared by `clearanceOf(pitch)` on each side. */
const trapezoidForm =
  clearanceOf =>
  ({ major, pitch }, external) => ({
    major: external ? major : major + 2 * clearanceOf(pitch),
    pitchDiameter: major - pitch / 2,
    depth: pitch / 2 + clearanceOf(pitch),
  });

const trClearance = pitch => (pitch < 2 ? 0.15 : pitch < 6 ? 0.25 : pitch < 14 ? 0.5 : 1);
const acmeClearance = pitch => (exceeds(MM_PER_INCH / 10, pitch) ? 0.005 : 0.01) * MM_PER_INCH;

// A tapered form is the one at the face. `pipe` is the diameter that the root must stay inside.
function nptForm({ major, pitch, e0, e1, l2 }, external) {
  const [pitchDiameter, depth] = [external ? e0 : e1, 0.8 * pitch];
  return { major: pitchDiameter + depth, pitchDiameter, depth, pipe: major, usualLength: l2 };
}

function rForm({ major, pitch, gaugeLength, usefulLength }, external) {
  const smallEnd = major - gaugeLength * PIPE_TAPER;
  return {
    ...whitworthForm({ major: external ? smallEnd : major, pitch }),
    pipe: smallEnd + usefulLength * PIPE_TAPER,
    usualLength: usefulLength,
  };
}

/** `angle` is the tool's, `byTpi` says how a custom pitch is given, and `inch` what the table is in. */
export const STANDARDS = {
  M: { form: isoForm, angle: 60 },
  UN: { form: isoForm, angle: 60, byTpi: true, inch: true },
  NPT: { form: nptForm, angle: 60, byTpi: true, inch: true, tapered: true },
  G: { form: whitworthForm, angle: 55, byTpi: true },
  R: { form: rForm, angle: 55, byTpi: true, tapered: true },
  Tr: { form: trapezoidForm(trClearance), angle: 30 },
  ACME: { form: trapezoidForm(acmeClearance), angle: 29, byTpi: true, inch: true },
};

/** The basic sizes. The `crest` is what the blank leaves, and the `root` what the tool reaches. */
export function basicForm(standard, size, external) {
  const form = STANDARDS[standard].form(size, external);
  const minor = form.major - 2 * form.depth;
  const [crest, root] = external ? [form.major, minor] : [minor, form.major];
  return { ...form, minor, crest, root };
}
