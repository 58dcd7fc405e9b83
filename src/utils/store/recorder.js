import { HISTORY_SETTLE_MS } from '../../constants/limits';
import { rememberedFields } from '../form/edits';
import { historyRow } from './records';
import { history, settings } from './userData';

/** Stores a session's result once it has stood for a while, and never on a keystroke. */
export function createRecorder(session, dispatch) {
  let lastStored = session.current().form;
  let timer;

  function record() {
    const { calculator, form, evaluation } = session.current();
    const before = lastStored;
    lastStored = form;
    if (evaluation.sheet) {
      dispatch(history.actions.recorded(historyRow(session.current())));
    }
    // Only what the user changed is remembered: opening an old job must not bring back its max rpm.
    for (const { id } of rememberedFields(calculator)) {
      const { value, error } = evaluation.inputs.find(({ input }) => input.id === id);
      if (!error && form.fields[id] !== before.fields[id]) {
        dispatch(settings.actions.changed({ [id]: value ?? null }));
      }
    }
  }

  function recordIfChanged() {
    clearTimeout(timer);
    if (session.current().form !== lastStored) {
      record();
    }
  }

  function recordLater() {
    clearTimeout(timer);
    timer = setTimeout(recordIfChanged, HISTORY_SETTLE_MS);
  }

  return { record, recordIfChanged, recordLater };
}
