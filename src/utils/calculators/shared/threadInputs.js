// The inputs that Thread, Tap drill and the G76 template share.
import { MM_PER_INCH } from '../../../constants/units';
import { diameterField, field, is, picker } from '../../form/declare';
import { memoize } from '../../form/memoize';
import {
  FINISH_PASSES,
  finishAllowanceFor,
  firstCutFor,
  smallestCutFor,
} from '../../machining/cycleDefaults';
import { STANDARDS } from '../../machining/threadForms';
import { sizesOf, tradeNamesOf } from '../../machining/threads';
import { exceeds } from '../../numbers/maths';
import { atMost, refuseIf } from '../../text/messages';
import { plainText } from '../../text/plainText';
import { createSearch } from '../../text/search';

const CUSTOM = { value: 'custom' };
const CLASS_AT_END = /[- ]+(4g6g|[5-7][egh]|[23][ab]|2g)$/i;

const tableOptions = memoize(standard =>
  sizesOf(standard).map(size => ({
    value: size.size,
    label: size.size.replace('x', '×'),
    terms: tradeNamesOf(size),
    data: size,
    detail: size.coarse ? ({ t }) => t('coarsePitch') : undefined,
  })),
);

const optionsOf = memoize(standard => [
  ...(STANDARDS[standard].tapered ? [] : [CUSTOM]),
  ...tableOptions(standard),
]);

/** The class that ends a query such as "M20x1.5-6g", if any. */
export const classInQuery = (query = '') => plainText(query).match(CLASS_AT_END)?.[1];

export const pitchFieldOf = standard => (STANDARDS[standard].byTpi ? 'tpi' : 'pitch');

/**
 * A size among `standards`, from the tables or typed. A new one `clears` these inputs. A search looks
 * in every standard, the chosen one first. `choicesFor(size, query)` gives other choices to make.
 */
export function sizeInputs(standards, clears, choicesFor) {
  const searchFrom = memoize(first =>
    createSearch(
      [first, ...standards.filter(each => each !== first)].flatMap(tableOptions),
      ({ label, terms }) => [label, ...terms],
    ),
  );
  const customBy = id => values => values.size === 'custom' && pitchFieldOf(values.standard) === id;
  return [
    picker('size', ({ standard }) => (standard ? optionsOf(standard) : []), {
      narrow: true,
      clears,
      search: (query, { standard = standards[0] }) =>
        searchFrom(standard)(plainText(query).replace(CLASS_AT_END, '')),
      onChoose: ({ data: size }, { query }) => ({
        choices: size && { standard: size.standard, ...choicesFor?.(size, query) },
      }),
    }),
    diameterField('majorDiameter', {
      symbol: 'D',
      label: 'major',
      clears,
      when: is('size', 'custom'),
    }),
    field('pitch', 'lead', { symbol: 'P', clears, when: customBy('pitch') }),
    field('tpi', 'tpi', { clears, when: customBy('tpi') }),
  ];
}

export const CUSTOM_SIZE_INPUTS = ['size', 'majorDiameter', 'pitch', 'tpi'];

/** `{major, pitch}` from the table or as typed, once both are known. */
export function sizeOf({ size, majorDiameter, pitch, tpi }) {
  if (size !== 'custom') {
    return size;
  }
  return majorDiameter && (pitch || tpi)
    ? { major: majorDiameter, pitch: pitch ?? MM_PER_INCH / tpi }
    : undefined;
}

export const checkPitch = ({ major, pitch }, standard) =>
  refuseIf(exceeds(pitch, major / 2), pitchFieldOf(standard), 'tooCoarse', {
    max: atMost(major / 2),
  });

/** G76's cuts. `depthOf(values)` gives the thread's depth, and `pullOut` its default. */
export const cutInputs = (depthOf, pullOut) => [
  field('firstCut', 'length', {
    symbol: 'Q',
    default: (values, { unit }) => firstCutFor(depthOf(values), unit),
  }),
  field('smallestCut', 'length', {
    symbol: 'Q',
    default: ({ firstCut }, { unit }) => smallestCutFor(firstCut, unit),
  }),
  field('finishAllowance', 'length', {
    symbol: 'R',
    min: 0,
    default: (values, { unit }) => finishAllowanceFor(depthOf(values), unit),
  }),
  field('finishPasses', 'count', { symbol: 'P', min: 1, max: 99, default: FINISH_PASSES }),
  field('pullOut', 'count', { symbol: 'P', min: 0, max: 99, default: pullOut }),
];
