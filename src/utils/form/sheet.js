import { MAX_RESULT } from '../../constants/limits';
import { writePrograms } from '../gcode/writePrograms';
import { refuseIf } from '../text/messages';

function resultRow(id, declared, { results, labels, names }, display) {
  const { quantity, symbol, group, minutesAndSeconds } = declared;
  const value = results[id];
  const label = display.t(`labels.${labels?.[id] ?? id}`);
  if (!quantity) {
    return {
      id,
      label,
      symbol,
      group,
      isText: true,
      value: value.key ? display.message(value) : value,
      suffix: '',
    };
  }
  refuseIf(!(Math.abs(value) < MAX_RESULT), undefined, 'resultTooLarge', { label });
  const name = names?.[id]?.[display.unit];
  return {
    id,
    label,
    symbol,
    group,
    value: display.number(value, quantity),
    suffix: display.suffix(quantity) + (name ? ` (${display.withSeparator(name)})` : ''),
    aside: minutesAndSeconds ? display.minutesAndSeconds(value) : undefined,
  };
}

/** Turns an Outcome, and the cautions that its inputs raised, into the text that is shown and copied. */
export function createSheet(calculator, outcome, inputCautions, { display, machine }) {
  const rows = Object.keys(calculator.results)
    .filter(id => outcome.results[id] !== undefined)
    .map(id => resultRow(id, calculator.results[id], outcome, display));
  const raised = [...(outcome.notices ?? []), ...inputCautions].filter(Boolean);
  const notices = raised.filter(
    ({ id }, index) => raised.findIndex(each => each.id === id) === index,
  );
  const cautions = notices.filter(({ tone }) => tone === 'caution');
  const written = writePrograms(outcome.programs?.filter(Boolean) ?? [], {
    control: machine.control,
    unit: display.unit,
    cautions: cautions.map(({ id }) => id),
  });
  return {
    rows,
    headline: outcome.headline.flatMap(id => rows.filter(row => row.id === id)),
    cautions,
    notices: [...cautions, ...written.notices, ...notices.filter(({ tone }) => tone === 'note')],
    programs: written.programs,
    table: outcome.table,
    chart: outcome.chart,
    working: outcome.working,
  };
}

export const tableHeadings = ({ columns }, display) =>
  columns.map(({ id, quantity }) => {
    const unit = display.unitOf(quantity);
    return display.t(`columns.${id}`) + (unit && ` (${unit})`);
  });

// Rows are formatted one at a time, as they scroll into view or are copied.
export const tableCells = ({ columns, rows }, index, display) =>
  columns.map(({ id, quantity }) =>
    rows[index][id] === undefined ? '' : display.number(rows[index][id], quantity),
  );
