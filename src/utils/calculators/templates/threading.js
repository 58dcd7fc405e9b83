import { MM_PER_INCH } from '../../../constants/units';
import { choice, diameterField, field, is, underMore, zField } from '../../form/declare';
import { startingRpm, TOOL_ANGLE } from '../../machining/cycleDefaults';
import {
  checkCornerZ,
  checkLead,
  checkSpindleRpm,
  checkThread,
  withinSpindle,
} from '../../machining/slips';
import { exceeds } from '../../numbers/maths';
import { justOver, justUnder, message, refuseIf } from '../../text/messages';
import { cutInputs } from '../shared/threadInputs';
import { cutsOf, passTable, threadProgram } from '../shared/threadPrograms';

// The only angles that every Fanuc control takes.
const TOOL_ANGLES = [0, 29, 30, 55, 60, 80];

const leadOf = ({ lead, tpi }) => lead ?? MM_PER_INCH / tpi;

export const THREADING_INPUTS = [
  diameterField('startX', { symbol: 'X' }),
  zField('startZ'),
  diameterField('endX', { symbol: 'X', label: 'rootX' }),
  zField('endZ', { check: checkCornerZ }),
  choice('leadBy', ['lead', 'tpi'], { implied: true }),
  field('lead', 'lead', { symbol: 'F', when: is('leadBy', 'lead') }),
  field('tpi', 'tpi', { when: is('leadBy', 'tpi') }),
  field('threadDepth', 'length', { symbol: 'P' }),
  field('rpm', 'rpm', {
    symbol: 'S',
    default: (values, context) => {
      const lead = leadOf(values);
      return lead && startingRpm({ diameter: values.endX, lead, runIn: values.startZ }, context);
    },
    check: checkSpindleRpm,
  }),
  ...underMore([
    ...cutInputs(({ threadDepth }) => threadDepth, 0),
    field('taper', 'coordinate', { symbol: 'R', signed: true, default: 0 }),
    field('toolAngle', 'angle', { symbol: 'P', min: 0, default: TOOL_ANGLE }),
  ]),
];

/** The control cuts an external thread if the start is above the root, and an internal one if below. */
function checkStartX({ startX, endX, taper, threadDepth }) {
  const roots = [endX, endX + 2 * taper];
  const [below, above] = [
    Math.min(...roots) - 2 * threadDepth,
    Math.max(...roots) + 2 * threadDepth,
  ];
  refuseIf(roots[1] <= 0, 'taper', 'taperPastAxis');
  refuseIf(
    !exceeds(startX, above) && !exceeds(below, startX),
    'startX',
    below > 0 ? 'startInThread' : 'startUnderCrest',
    { above: justOver(above), below: justUnder(below) },
  );
}

export function computeThreading(values, { machine }) {
  const { startX, startZ, endX, endZ, leadBy, threadDepth, taper, toolAngle, rpm } = values;
  const lead = leadOf(values);
  const thread = {
    start: { x: startX, z: startZ },
    end: { x: endX, z: endZ },
    depth: threadDepth,
    ...{ taper, lead, toolAngle, ...cutsOf(values) },
  };
  refuseIf(!exceeds(startZ, endZ), 'endZ', 'endBeforeStart');
  checkLead(lead, endX, leadBy);
  const notices = checkThread(thread, rpm);
  checkStartX(values);
  refuseIf(!TOOL_ANGLES.includes(toolAngle), 'toolAngle', 'toolAngle');
  const table = passTable(thread);
  const outcome = {
    results: {
      cycle: message('cycles.g76'),
      passes: table?.rows.length,
      lead,
      threadFeed: rpm * lead,
    },
    labels: { cycle: startX > endX ? 'externalThread' : 'internalThread', passes: 'threadPasses' },
    headline: ['passes', 'threadFeed'],
    notices,
    programs: [threadProgram([thread], { rpm, blame: { depth: 'threadDepth', lead: leadBy } })],
    table,
  };
  return withinSpindle(outcome, rpm, machine.maxRpm);
}
