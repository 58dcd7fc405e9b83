import { choice, diameterField, field, picker, underMore, zField } from '../../form/declare';
import { memoize } from '../../form/memoize';
import { startingRpm, startXFor, startZFor, WHOLE_STEPS } from '../../machining/cycleDefaults';
import { checkSpindleRpm } from '../../machining/slips';
import { classesOf, classLimits } from '../../machining/threadClasses';
import { basicForm, PIPE_TAPER, STANDARDS } from '../../machining/threadForms';
import { bestWire, takesWires } from '../../machining/threeWires';
import { roundLength } from '../../numbers/units';
import {
  classInQuery,
  CUSTOM_SIZE_INPUTS,
  cutInputs,
  sizeInputs,
  sizeOf,
} from '../shared/threadInputs';

const SIDES = ['external', 'internal'];
const ALL_STANDARDS = Object.keys(STANDARDS);
const ALL_CLASSES = ALL_STANDARDS.flatMap(standard =>
  SIDES.flatMap(side => classesOf(standard, side)),
);

const GOES_WITH_SIZE = [
  ...['length', 'startZ', 'startX', 'rpm', 'wire', 'starts'],
  ...['firstCut', 'smallestCut', 'finishAllowance', 'finishPasses', 'pullOut'],
];

/** The thread that the values so far describe, once its size is known. */
export function threadOf(values) {
  const { standard, side, starts = 1 } = values;
  const size = sizeOf(values);
  const external = side === 'external';
  return (
    size &&
    side && {
      ...STANDARDS[standard],
      ...{ standard, side, size, external },
      form: basicForm(standard, size, external),
      lead: size.pitch * starts,
    }
  );
}

/** How much larger a tapered thread is `length` behind the face. */
export const growthOf = ({ tapered, external }, length) =>
  tapered ? (external ? 1 : -1) * length * PIPE_TAPER : 0;

/** The crest that a tool must clear, all along the thread. */
export function crestToClear(thread, length) {
  const { crest, pipe = 0 } = thread.form;
  const atEnd = crest + growthOf(thread, length);
  return thread.external ? Math.max(atEnd, pipe) : atEnd;
}

const forThread = valueOf => (values, context) => {
  const thread = threadOf(values);
  return thread && valueOf(thread, context, values);
};

const optionsNamed = memoize(names =>
  names.split(' ').map(value => (value === 'basic' ? { value } : { value, label: value })),
);

function classOptions(values) {
  const thread = threadOf(values);
  const defined = classesOf(values.standard, values.side).filter(
    name => !thread || classLimits(thread, name),
  );
  return optionsNamed([...defined, 'basic'].join(' '));
}

/** A search for "M20x1.5-6H" picks that class, and its side. Only 6g and 6G differ in case alone. */
function choicesInQuery({ standard }, query) {
  const typed = classInQuery(query);
  const all = SIDES.flatMap(side => classesOf(standard, side).map(name => ({ side, class: name })));
  const exact = all.filter(each => each.class === typed);
  const found =
    exact.length > 0
      ? exact
      : all.filter(each => each.class.toLowerCase() === typed?.toLowerCase());
  if (standard === 'R' && /^\s*rc/i.test(query)) {
    return { side: 'internal' };
  }
  return found.length === 1 ? found[0] : found[0] && { class: found[0].class };
}

function measuresOverWires(values) {
  const thread = threadOf(values);
  return Boolean(
    thread?.external && !thread.tapered && takesWires(thread.lead, thread.form.pitchDiameter),
  );
}

export const INPUTS = [
  choice('standard', ALL_STANDARDS, {
    clears: [...CUSTOM_SIZE_INPUTS, 'class', ...GOES_WITH_SIZE],
  }),
  choice('side', SIDES, { clears: ['startX'] }),
  ...sizeInputs(ALL_STANDARDS, GOES_WITH_SIZE, choicesInQuery),
  picker('class', classOptions, {
    narrow: true,
    known: ALL_CLASSES,
    default: values => classOptions(values)[0].value,
    when: ({ standard }) => !STANDARDS[standard]?.tapered,
  }),
  ...underMore([
    choice('hand', ['right', 'left']),
    field('starts', 'count', { min: 1, max: 12, default: 1 }),
  ]),
  field('length', 'length', {
    symbol: 'L',
    default: forThread(({ size, form: { usualLength } }, { unit }) =>
      usualLength
        ? roundLength(usualLength, unit, { mm: 0.01, inch: 0.0001 })
        : roundLength(1.5 * size.major, unit, WHOLE_STEPS, 'up'),
    ),
  }),
  field('rpm', 'rpm', {
    symbol: 'n',
    default: forThread(({ size, lead }, context) =>
      startingRpm({ diameter: size.major, lead }, context),
    ),
    check: checkSpindleRpm,
  }),
  zField('startZ', {
    default: forThread(({ lead }, { unit }, { rpm }) => startZFor(rpm, lead, unit)),
  }),
  diameterField('wire', {
    symbol: 'W',
    default: forThread(({ size, angle }, { unit }) =>
      roundLength(bestWire(size.pitch, angle), unit, { mm: 0.001, inch: 0.00001 }),
    ),
    when: measuresOverWires,
  }),
  choice('cycle', ['g76', 'passes'], { implied: true }),
  ...underMore([
    diameterField('startX', {
      symbol: 'X',
      default: forThread((thread, { unit }, { length }) =>
        startXFor(
          {
            crest: crestToClear(thread, length),
            pitch: thread.size.pitch,
            external: thread.external,
          },
          unit,
        ),
      ),
    }),
    ...cutInputs(
      values => threadOf(values)?.form.depth,
      // A pipe thread has no relief groove.
      ({ standard }) => (STANDARDS[standard]?.tapered ? 10 : 0),
    ),
  ]),
];
