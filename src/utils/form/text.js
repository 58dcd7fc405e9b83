// A calculation as text, for the clipboard and for lists.
import { optionLabel } from './readInputs';
import { tableCells, tableHeadings } from './sheet';

export const fullName = (label, symbol) => (symbol ? `${label} ${symbol}` : label);

export const resultLine = ({ label, symbol, value, suffix }) =>
  `${fullName(label, symbol)}: ${value}${suffix}`;

export const lineOf = ({ rows }, wanted) =>
  rows
    .filter(({ id }) => id === wanted)
    .map(resultLine)
    .join('');

/** Tabs, so that it pastes into a spreadsheet as columns. */
export const tableLine = cells => cells.join('\t');

/** The inputs that hold something, in the shape of result rows. */
function inputRows(inputs, display) {
  return inputs
    .filter(({ value, option }) => value !== undefined && !option?.blank)
    .map(({ input, label, option, text, defaultText }) => ({
      input,
      label,
      symbol: input.symbol,
      value: option ? optionLabel(input, option, display) : text.trim() || defaultText,
      suffix: option ? '' : display.suffix(input.quantity),
      stated: option ? input.kind === 'picker' || option.value !== input.default : text.trim(),
    }));
}

export const programNote = ({ t }) => `${t('programNote')} ${t('programConventions')}`;

export function copyAllText({ inputs, sheet }, display) {
  const { t } = display;
  const { rows, table, notices, programs } = sheet;
  const given = inputRows(inputs, display).filter(({ input }) => !input.implied);
  return [
    [t('name'), ...given.map(resultLine)],
    [t('calculator.results'), ...rows.map(resultLine)],
    table
      ? [
          tableHeadings(table, display),
          ...table.rows.map((_, index) => tableCells(table, index, display)),
        ].map(tableLine)
      : [],
    notices.map(notice => display.message(notice)),
    ...programs.map(({ title, text }) => [title, text]),
    programs.length > 0 ? [programNote(display)] : [],
  ]
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}

/** The symbol alone, unless it is an axis, which could be a start or an end. */
export const shortName = ({ label, symbol }) =>
  /^[XYZ]$/.test(symbol) ? fullName(label, symbol) : (symbol ?? label);

const short = row =>
  row.input && row.input.kind !== 'field'
    ? row.value
    : `${shortName(row)} ${row.value}${row.suffix}`;

/** The headline, or the first row while a partial result has none. */
export const headlineTexts = ({ headline, rows }) =>
  (headline.length > 0 ? headline : rows.slice(0, 1)).map(short);

/** What the user stated, short enough for a list. */
export const inputTexts = (inputs, display) =>
  inputRows(inputs, display)
    .filter(({ stated, input }) => stated && !input.implied)
    .map(short);

export const summary = texts => texts.join(' · ');
