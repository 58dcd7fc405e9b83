// A calculation as text, for the clipboard and for lists.
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { KINDS } from './kinds';
import { tableCells, tableHeadings } from './sheet';

export const labelWithSymbol = (label, symbol) => (symbol ? `${label} ${symbol}` : label);

export const partName = ({ row, label, input }) =>
  row?.label ?? labelWithSymbol(label, input.symbol);

export const resultLine = ({ label, symbol, value, suffix, aside }) =>
  `${labelWithSymbol(label, symbol)}: ${value}${suffix}${aside ? ` (${aside})` : ''}`;

/** Tabs, so that it pastes into a spreadsheet as columns. */
export const tableLine = cells => cells.join('\t');

const inputRows = (inputs, display) =>
  inputs
    .filter(({ input }) => !input.implied)
    .flatMap(state => KINDS[state.input.kind].describe(state, display));

export const programNote = ({ t }) => `${t('programNote')} ${t('programConventions')}`;

export function copyAllText({ inputs, sheet }, display) {
  const { t } = display;
  const { rows, table, notices, programs } = sheet;
  return [
    [t('name'), ...inputRows(inputs, display).map(resultLine)],
    [t('calculator.results'), ...rows.map(resultLine)],
    table
      ? [
          tableHeadings(table, display),
          ...table.rows.map((_, index) => tableCells(table, index, display)),
        ].map(tableLine)
      : [],
    notices.map(notice => display.message(notice)),
    ...programs.map(({ id, text }) => [t(`programs.${id}`), text]),
    programs.length > 0 ? [programNote(display)] : [],
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}

/** The symbol alone, unless it is an axis, which could be a start or an end. */
const shortName = ({ label, symbol }) =>
  /^[XYZ]$/.test(symbol) ? labelWithSymbol(label, symbol) : (symbol ?? label);

const shortLine = row =>
  row.selfExplaining ? row.value : `${shortName(row)} ${row.value}${row.suffix}`;

/** The headline, or the first row while a partial result has none. */
export const headlineTexts = ({ headline, rows }) =>
  (headline.length > 0 ? headline : rows.slice(0, 1)).map(shortLine);

/** What the user stated, short enough for a list. */
export const inputTexts = ({ inputs, outcome }, display, withUnits = true) => [
  ...(outcome?.title ? [display.message(outcome.title)] : []),
  ...inputRows(
    inputs.filter(({ input }) => !input.machine),
    display,
  )
    .filter(({ stated }) => stated)
    .map(row => shortLine(withUnits ? row : { ...row, suffix: '' })),
];

export const summary = texts => texts.join(' · ');

/** The calculator's name, and as many of the job's inputs as a name has room for. */
export function suggestedName(evaluation, display) {
  const tooLong = texts => [...summary(texts)].length > MAX_NAME_LENGTH;
  const named = withUnits => [display.t('name'), ...inputTexts(evaluation, display, withUnits)];
  const texts = named(!tooLong(named(true)));
  while (tooLong(texts)) {
    texts.pop();
  }
  return summary(texts);
}
