import { result } from '../../form/declare';
import { operation } from '../../gcode/operations';
import { checkLead, checkThread, withinSpindle } from '../../machining/slips';
import { classesOf, classLimits } from '../../machining/threadClasses';
import { PIPE_TAPER } from '../../machining/threadForms';
import { overWires, usableWires } from '../../machining/threeWires';
import { exceeds } from '../../numbers/maths';
import { amount, atLeast, atMost, justOver, justUnder, note, refuseIf } from '../../text/messages';
import { checkPitch, pitchFieldOf } from '../shared/threadInputs';
import { cutsOf, passTable, threadProgram } from '../shared/threadPrograms';
import { crestToClear, growthOf, INPUTS, threadOf } from './inputs';

function checkLength({ tapered, external, form }, length, startZ) {
  refuseIf(!exceeds(startZ, -length), 'startZ', 'startPastEnd');
  if (tapered) {
    const most = (external ? form.pipe - form.root : form.crest) / PIPE_TAPER;
    refuseIf(!exceeds(most, length), 'length', external ? 'leavesPipe' : 'boreCloses', {
      max: justUnder(most),
    });
  }
}

/** It must clear the blank, and the crest that the control works out from the root and the depth. */
function checkStartX(thread, { startX, length }, shift) {
  const crests = [0, shift].map(each => crestToClear(thread, length) + each);
  const [above, below] = [Math.max(...crests), Math.min(...crests)];
  refuseIf(thread.external && !exceeds(startX, above), 'startX', 'startUnderCrest', {
    above: justOver(above),
  });
  refuseIf(!thread.external && !exceeds(below, startX), 'startX', 'boreTooSmall', {
    below: justUnder(below),
  });
}

function blankOf(thread, limits, length) {
  const { crest } = thread.form;
  if (thread.tapered) {
    return { blankFace: crest, blankEnd: crest + growthOf(thread, length) };
  }
  return limits ?? { blankMax: crest };
}

function wiresOf({ size: { pitch }, angle, form }, limits, wire) {
  const [min, max] = usableWires(pitch, angle);
  refuseIf(exceeds(min, wire) || exceeds(wire, max), 'wire', 'wireCannotSeat', {
    min: atLeast(min),
    max: atMost(max),
  });
  const over = pitchDiameter => pitchDiameter && overWires(pitchDiameter, { wire, pitch, angle });
  return {
    wiresMax: over(limits?.pitchMax ?? form.pitchDiameter),
    wiresMin: over(limits?.pitchMin),
  };
}

/** Each start begins one pitch further from the face. */
function startsOf(thread, values, rootX) {
  const { startX, startZ, length, starts } = values;
  return Array.from({ length: starts }, (_, index) => {
    const z = startZ + index * thread.size.pitch;
    return {
      start: { x: startX, z },
      end: { x: rootX, z: -length },
      taper: 0 - growthOf(thread, length + z) / 2,
      lead: thread.lead,
      depth: thread.form.depth,
      toolAngle: thread.angle,
      ...cutsOf(values),
    };
  });
}

function labelsOf({ tapered, external }, limits) {
  const blank = external ? 'turn' : 'bore';
  if (tapered) {
    return {
      blankFace: `${blank}.face`,
      blankEnd: `${blank}.end`,
      rootX: 'rootAtEnd',
      major: 'pipeDiameter',
      pitchDiameter: 'facePitchDiameter',
      minor: 'faceMinor',
    };
  }
  return limits
    ? { blankMax: `${blank}.max`, blankMin: `${blank}.min` }
    : { blankMax: `${blank}.size`, wiresMax: 'overWires' };
}

function classNote(thread, name, shift) {
  if (name && name !== 'basic') {
    return note('classShift', { name, shift: amount(shift, 'deviation', { format: 'number' }) });
  }
  const offered = classesOf(thread.standard, thread.side);
  const outsideTables = offered.length > 0 && !offered.some(each => classLimits(thread, each));
  return note(outsideTables ? 'cutToBasic' : 'basicSizes');
}

function compute(values, { machine }) {
  const { standard, side, class: name, hand, cycle, length, startZ, rpm, wire } = values;
  const thread = threadOf(values);
  const { size, form, lead, tapered, external } = thread;
  checkPitch(size, standard);
  checkLead(lead, size.major, 'starts');
  checkLength(thread, length, startZ);
  const limits = name && name !== 'basic' ? classLimits(thread, name) : undefined;
  // The program aims at the middle of the class.
  const shift = limits ? (limits.pitchMax + limits.pitchMin) / 2 - form.pitchDiameter : 0;
  const rootX = form.root + shift + growthOf(thread, length);
  checkStartX(thread, values, shift);
  const starts = startsOf(thread, values, rootX);
  const cautions = checkThread(starts[0], rpm);
  const results = {
    ...blankOf(thread, limits, length),
    ...(wire && wiresOf(thread, limits, wire)),
    depth: form.depth,
    rootX,
    lead,
    threadFeed: rpm * lead,
    toolAngle: values.size === 'custom' ? thread.angle : undefined,
    major: tapered ? size.major : form.major,
    faceMajor: tapered ? form.major : undefined,
    pitchDiameter: form.pitchDiameter,
    minor: form.minor,
  };
  const fit = limits ? `MID CLASS ${name}` : 'BASIC SIZE';
  const text = `${side} THREAD - ${fit}${hand === 'left' ? ' - LEFT HAND' : ''}`.toUpperCase();
  const outcome = {
    results,
    labels: { ...labelsOf(thread, limits), ...(standard === 'R' && { major: 'gaugeMajor' }) },
    headline: ['depth', 'rootX'],
    notices: [
      ...cautions,
      classNote(thread, name, shift),
      tapered && note('taperedBlank'),
      hand === 'left' && note('leftHand'),
      external && !tapered && !wire && note('noWires'),
    ],
    programs: [
      threadProgram(starts, {
        opening: [operation('comment', { text })],
        rpm,
        reverse: hand === 'left',
        asPasses: cycle === 'passes',
        blame: { depth: pitchFieldOf(standard), lead: pitchFieldOf(standard) },
      }),
    ],
    table: passTable(starts[0]),
    chart: { kind: 'threadForm', ...form, pitch: size.pitch, angle: thread.angle, external },
  };
  return withinSpindle(outcome, rpm, machine.maxRpm);
}

const inGroup = (group, quantities) =>
  Object.fromEntries(
    Object.entries(quantities).map(([id, quantity]) => [
      id,
      result(quantity, undefined, { group }),
    ]),
  );
const sizes = (...ids) => Object.fromEntries(ids.map(id => [id, 'size']));

export default {
  id: 'thread',
  inputs: INPUTS,
  // In the order of the work.
  results: {
    ...inGroup('blank', sizes('blankMax', 'blankMin', 'blankFace', 'blankEnd')),
    ...inGroup('cut', {
      ...sizes('depth', 'rootX'),
      lead: 'lead',
      threadFeed: 'threadFeed',
      toolAngle: 'angle',
    }),
    ...inGroup('measure', sizes('pitchMax', 'pitchMin', 'wiresMax', 'wiresMin')),
    ...inGroup('basic', sizes('major', 'faceMajor', 'pitchDiameter', 'minor')),
  },
  compute,
};
