import { TYPING_PAUSE_MS } from '../../constants/limits';
import { afterKey, startsNumber } from '../numbers/keys';
import { fieldAfter, firstNeeded, openingField } from './activeField';
import {
  cleared,
  emptyForm,
  withChoice,
  withDefaultsFollowing,
  withEntry,
  withRows,
  withRowValues,
} from './edits';
import { typedEntry } from './entries';
import { evaluate } from './evaluate';
import { readForm } from './readForm';

/** As against a paste, which brings a whole value. */
const isOneKey = (before, after) =>
  after.length <= 1 || after.slice(0, -1) === before || before.slice(0, -1) === after;

/**
 * An open form, with its active field. It lives outside React, so that a key renders only what
 * subscribes to it. `contextFor(unit)` gives a Context with its `display`.
 */
export function createSession(calculator, openingForm, openingContextFor) {
  const listeners = new Set();
  let [form, contextFor] = [openingForm, openingContextFor];
  let [submitted, moreOpened, typing] = [false, false, false];
  // While `replaces` holds, a digit starts the active field afresh, after any `sign` keyed first.
  let active = {};
  // Each tap on a field selects its text anew.
  let activations = 0;
  // Results keep their place, and a drawing its shape, through a value that is half typed.
  let lastSheet, lastValues;
  let evaluation, state, pauseTimer;

  const context = () => ({ ...contextFor(form.unit), submitted });

  // Worked out on demand, so that a fault surfaces in a render, where the error boundary catches it.
  function current() {
    if (!state) {
      evaluation ??= evaluate(calculator, form, context());
      lastSheet = evaluation.sheet ?? lastSheet;
      lastValues = evaluation.sheet ? evaluation.values : lastSheet && lastValues;
      const moreSet = evaluation.inputs.filter(each => each.input.more && each.isSet).length;
      // A default under More can be needed or at fault too.
      moreOpened ||= evaluation.parts.some(each => each.input.more && (each.error || each.missing));
      moreOpened ||= moreSet > 0;
      state = {
        calculator,
        form,
        display: evaluation.context.display,
        evaluation,
        lastSheet,
        // What dims or goes blank at a pause, and not for each half-typed value, reads this one.
        steadySheet: typing ? lastSheet : evaluation.sheet,
        lastValues,
        activeId: active.id,
        replacing: active.replaces && activations,
        keyed: active.keyed,
        typing,
        moreSet,
        moreOpen: moreOpened,
      };
    }
    return state;
  }

  const part = id => current().evaluation.partsById.get(id);

  function announce({ byKey = false } = {}) {
    clearTimeout(pauseTimer);
    typing = byKey;
    pauseTimer = byKey ? setTimeout(announce, TYPING_PAUSE_MS) : undefined;
    state = undefined;
    listeners.forEach(listener => listener());
  }

  function replaceForm(next) {
    [form, evaluation, state] = [next, undefined, undefined];
  }

  function edit(next) {
    const before = form.defaults && current().evaluation.inputs;
    const after = before && readForm(calculator, next, context()).inputs;
    replaceForm(before ? withDefaultsFollowing(next, before, after) : next);
  }

  function activate(id) {
    active = { id, replaces: true, sign: '' };
    activations++;
    announce();
  }

  function enter(id, entry, byKey) {
    edit(withEntry(form, part(id), entry));
    announce({ byKey });
  }

  function type(id, text) {
    const { input, text: before } = part(id);
    const entry = input.kind === 'name' ? { text } : typedEntry(input, text, current().display);
    active = id === active.id ? { id } : active;
    enter(id, entry, isOneKey(before, text));
  }

  function insertRow(list, index) {
    edit(withRows(form, list, rows => [...rows.slice(0, index), {}, ...rows.slice(index)]));
    activate(part(list.id).rows[index].fields[0].id);
  }

  function goToNext() {
    const { id, adds } = fieldAfter(current().evaluation, active.id, current().moreOpen);
    return adds ? insertRow(adds, part(adds.id).rows.length) : activate(id);
  }

  function editText(key) {
    const { id, replaces, sign } = active;
    const { input, text, value, entry, asTyped } = part(id);
    const { display } = current();
    const flipsOld = key === 'sign' && replaces && text !== '';
    active = flipsOld ? { id, replaces, sign: sign ? '' : '-' } : { id, keyed: true };
    const typed = afterKey(replaces && startsNumber(key) ? sign : text, key, display.separator);
    // A converted value keeps the digits that do not show.
    const flipsConverted = key === 'sign' && entry && !asTyped && value;
    enter(id, flipsConverted ? { value: -value } : typedEntry(input, typed, display), true);
  }

  function choose(id, option, query) {
    const { values, parts, context: known } = current().evaluation;
    const [chosen, place] = [part(id), parts.indexOf(part(active.id))];
    edit(withChoice(calculator, chosen, option, { values, form, context: known, query }));
    lastSheet = undefined;
    if (active.id === undefined && !chosen.input.picker) {
      return announce();
    }
    // The keypad goes on to what is needed, or to the field that took the active one's place.
    const inPlace = current().evaluation.parts[place];
    const stays = chosen.input.modes ? undefined : part(active.id)?.id;
    return activate(
      stays ?? firstNeeded(current().evaluation) ?? (inPlace?.input.quantity && inPlace.id),
    );
  }

  return {
    current,
    form: () => form,
    isTyping: () => typing,
    isEditing: id => id === active.id && !active.replaces,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** `dropped` fields go back to the machine's values, which have changed elsewhere. */
    setContext(nextContextFor, dropped) {
      contextFor = nextContextFor;
      replaceForm(cleared(form, dropped));
      announce({ byKey: typing });
    },
    activate,
    activateOpeningField: () => activate(openingField(current().evaluation, form)),
    closeKeypad: () => active.id === undefined || activate(undefined),
    /** Ends the wait for more keys, so that all that was held back shows. */
    settle: () => typing && announce(),
    type,
    press(key) {
      if (key === 'done') {
        activate(undefined);
      } else if (active.id !== undefined) {
        (key === 'next' ? goToNext : editText)(key);
      }
    },
    choose,
    chooseInRow(list, index, option) {
      edit(withRowValues(form, list, index, { option }));
      activate(part(list.id).rows[index].fields.find(({ input }) => !input.symbol).id);
    },
    insertRow,
    deleteRow(list, index) {
      edit(withRows(form, list, rows => rows.filter((_, at) => at !== index)));
      activate(undefined);
    },
    toggleMore() {
      moreOpened = !moreOpened;
      activate(undefined);
    },
    setUnit(unit) {
      replaceForm({ ...form, unit });
      activate(active.id);
    },
    reset() {
      replaceForm(emptyForm(form.unit));
      [lastSheet, moreOpened] = [undefined, false];
      activate(firstNeeded(current().evaluation));
    },
    /** From now on, what is missing is an error. Gives the values, if nothing is wrong. */
    submit() {
      submitted = true;
      replaceForm(form);
      activate(undefined);
      const { outcome, values } = current().evaluation;
      return outcome && values;
    },
  };
}
