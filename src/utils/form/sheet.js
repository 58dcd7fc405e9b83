import { MAX_RESULT } from '../../constants/limits';
import { writeProgram } from '../gcode/writeProgram';
import { InputError, notice } from '../text/messages';

function showResult(id, { quantity, symbol }, { results, labels, names }, display) {
  const value = results[id];
  const label = display.t(`labels.${labels?.[id] ?? id}`);
  if (!quantity) {
    return { id, label, symbol, value, suffix: '' };
  }
  if (!(Math.abs(value) < MAX_RESULT)) {
    throw new InputError(undefined, 'resultTooLarge', { label });
  }
  const name = names?.[id]?.[display.unit];
  const suffix = display.suffix(quantity) + (name ? ` (${name})` : '');
  return { id, label, symbol, value: display.number(value, quantity), suffix };
}

/**
 * Turns what a formula returned into the text that is shown and copied. Beside `results` and the
 * `headline` ids, a formula may return `labels` that rename results, `names` that follow a value in
 * each unit mode, `notices`, `programs`, a `table`, a `diagram`, a speed `range` and its `working`.
 */
export function createSheet(calculator, outcome, { display, gcodeSystem }) {
  const {
    results,
    headline,
    notices = [],
    programs = {},
    table,
    diagram,
    range,
    working,
  } = outcome;
  const rows = Object.entries(calculator.results)
    .filter(([id]) => results[id] !== undefined)
    .map(([id, declared]) => showResult(id, declared, outcome, display));
  const written = Object.entries(programs)
    .filter(([, blocks]) => blocks)
    .map(([id, blocks]) => ({
      id,
      title: display.t(`programs.${id}`),
      text: writeProgram(blocks, { unit: display.unit, system: gcodeSystem }),
    }));
  const tooLarge =
    written.some(({ text }) => !text) && notice('wordTooLarge', undefined, 'caution');
  return {
    rows,
    headline: headline.flatMap(id => rows.filter(row => row.id === id)),
    notices: [...notices, tooLarge].filter(Boolean),
    programs: written.filter(({ text }) => text),
    table,
    diagram,
    range,
    working,
  };
}

export const tableHeadings = ({ columns }, display) =>
  columns.map(({ id, quantity }) => {
    const unit = display.unitOf(quantity);
    return display.t(`labels.${id}`) + (unit && ` (${unit})`);
  });

// Rows are formatted one at a time, as they scroll into view or are copied.
export const tableCells = ({ columns, rows }, index, display) =>
  columns.map(({ id, quantity }) => display.number(rows[index][id], quantity));
