// Which field the keypad serves, and which messages are due.

const isNumber = ({ input }) => input.kind === 'number';

/** The first empty field that is needed. There is none while a choice above it is still to be made. */
export function firstNeeded({ parts, sheet }) {
  const needed = parts.find(part => part.missing || (!sheet && part.input.anyOf && !part.isSet));
  const field = needed?.rows ? needed.rows[needed.used.length]?.fields[0] : needed;
  return field && isNumber(field) ? field.id : undefined;
}

export const openingField = (evaluation, { lastEdited }) =>
  firstNeeded(evaluation) ?? evaluation.partsById.get(lastEdited)?.id;

/** Where Next goes: to a field's `id`, to a new row that it `adds` to a list, or nowhere. */
export function fieldAfter({ parts, partsById }, activeId, moreOpen) {
  const rowOf = ({ row }) => row && partsById.get(row.list.id).rows[row.index];
  const active = partsById.get(activeId);
  const stops = parts
    .slice(parts.indexOf(active) + 1)
    .filter(part => isNumber(part) && (moreOpen || !part.input.more))
    .filter(part => !part.row?.list.skips(rowOf(part).value, part.input.id));
  const { list, index, id } = active.row ?? {};
  if (!list || stops[0]?.row?.id === id) {
    return { id: stops[0]?.id };
  }
  const { rows, used } = partsById.get(list.id);
  // Next through a blank row at the end leaves the list.
  if (index >= used.length) {
    return { id: stops.find(({ row }) => !row)?.id };
  }
  return index === rows.length - 1 && rows.length < list.max
    ? { adds: list }
    : { id: stops[0]?.id };
}

/** A part's error, unless the next key may still mend it. */
export function dueError({ evaluation, activeId, typing }, id) {
  const { error, blamed, row } = evaluation.partsById.get(id) ?? {};
  const active = id === activeId || (row && row.id === evaluation.partsById.get(activeId)?.row?.id);
  const held =
    (error?.waitFor === 'leaving' && active) ||
    (error?.waitFor && typing && (id === activeId || blamed));
  return held ? undefined : error;
}

/** While the keypad is open, a message that a key can raise stands apart, so that no field moves. */
export const showsApart = ({ evaluation, activeId }, id) =>
  activeId !== undefined && (id === activeId || Boolean(evaluation.partsById.get(id)?.blamed));

/** The one message that stands apart, if any: its `error`, and the `part` at fault. */
export function messageApart(state) {
  const { evaluation, activeId, typing } = state;
  if (activeId === undefined) {
    return {};
  }
  const part = evaluation.parts.find(
    ({ id, error }) => error && showsApart(state, id) && dueError(state, id),
  );
  return part ? { part, error: part.error } : { error: typing ? undefined : evaluation.formError };
}
