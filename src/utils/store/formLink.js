// Keeps an open form and the store in step, and never on a keystroke.
import { HISTORY_SETTLE_MS, LAST_INPUTS_MS } from '../../constants/limits';
import { cleared, machineFieldIds } from '../form/edits';
import { historyRow, lastInputsOf } from './records';
import { selectContext } from './selectors';
import { history, lastInputs, settings } from './userData';

export const contextIn = (state, calculator) => unit => selectContext(state, calculator.id, unit);

/** Runs `work` once calls have stopped for `ms`, or at `flush` if one is waiting. */
function postponed(work, ms) {
  let timer;
  function flush() {
    if (timer !== undefined) {
      clearTimeout(timer);
      timer = undefined;
      work();
    }
  }
  function later() {
    clearTimeout(timer);
    timer = setTimeout(flush, ms);
  }
  return { later, flush };
}

/** A form that `keepsInputs` goes into its last inputs and History. One that `followsUnit` is no stored job. */
export function linkForm(session, store, calculator, { keepsInputs, followsUnit }) {
  const machineIds = machineFieldIds(calculator);
  let [state, form] = [store.getState(), session.form()];
  let machineEdits = {};
  // The machine's values from before each field's present edit.
  const settled = { ...state.settings };
  let [writing, following] = [false, false];

  function noteMachineEdits(before) {
    for (const id of machineIds.filter(each => form.fields[each] !== before.fields[each])) {
      if (form.fields[id]) {
        const { value = null, error } = session.current().evaluation.partsById.get(id);
        // On the way to a refused 40000, a pause may have stored 4000.
        machineEdits[id] = error ? (settled[id] ?? null) : value;
      }
    }
  }

  function keepMachine() {
    const edits = Object.entries(machineEdits).filter(
      ([id, value]) => value !== (state.settings[id] ?? null),
    );
    machineEdits = {};
    if (edits.length > 0) {
      writing = true;
      store.dispatch(settings.actions.changed(Object.fromEntries(edits)));
      writing = false;
    }
  }

  function keepInputs() {
    keepMachine();
    if (keepsInputs) {
      const kept = lastInputsOf(cleared(form, machineIds));
      store.dispatch(lastInputs.actions.kept({ id: calculator.id, form: kept }));
    }
  }

  function record() {
    if (keepsInputs && session.current().evaluation.finished) {
      store.dispatch(history.actions.recorded(historyRow(session.current())));
    }
  }

  const [inputs, result] = [
    postponed(keepInputs, LAST_INPUTS_MS),
    postponed(record, HISTORY_SETTLE_MS),
  ];

  function onFormChange() {
    const before = form;
    form = session.form();
    if (form !== before && !following) {
      noteMachineEdits(before);
      inputs.later();
      result.later();
    }
    // Only keys wait. A paste, a choice or Reset is stored at once.
    if (!session.isTyping() && !following) {
      inputs.flush();
    }
    for (const id of machineIds.filter(each => !session.isEditing(each))) {
      settled[id] = state.settings[id];
    }
  }

  function onStoreChange() {
    const [before, now] = [state, store.getState()];
    state = now;
    if (now.settings === before.settings && now.materials === before.materials) {
      return;
    }
    const changed = name => now.settings[name] !== before.settings[name];
    following = true;
    session.setContext(
      contextIn(now, calculator),
      machineIds.filter(id => changed(id) && !writing && !form.fields[id]?.own),
    );
    if (followsUnit && changed('unit')) {
      session.setUnit(now.settings.unit);
    }
    following = false;
  }

  return {
    /** Gives the function that stops it. */
    start() {
      const stops = [session.subscribe(onFormChange), store.subscribe(onStoreChange)];
      onStoreChange();
      return () => stops.forEach(stop => stop());
    },
    flush() {
      inputs.flush();
      result.flush();
    },
    /** For Copy and Save, which enter a result also if it was only looked at. */
    record() {
      inputs.flush();
      result.later();
      result.flush();
    },
  };
}
