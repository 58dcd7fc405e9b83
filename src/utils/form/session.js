import { availableMaterials } from '../machining/materials';
import { customMaterial, resetForm, withChoice, withEntry } from './edits';
import { typedEntry, withSignFlipped } from './entries';
import { evaluate } from './evaluate';

/**
 * An open calculator. It lives outside React, so that a keystroke renders only what subscribes to it.
 * `surroundings` are `{displays, gcodeSystem, customMaterials}`, with a display for each unit mode.
 */
export function createSession(calculator, openingForm, openingSurroundings) {
  const listeners = new Set();
  let surroundings = openingSurroundings;
  let materials = availableMaterials(surroundings.customMaterials, openingForm.material);
  let form = openingForm;
  let evaluated;

  // Worked out on demand, so that a fault surfaces in a render, where the error boundary catches it.
  function current() {
    if (!evaluated) {
      const display = surroundings.displays[form.unit];
      const { gcodeSystem } = surroundings;
      const evaluation = evaluate(calculator, form, { display, gcodeSystem, materials });
      evaluated = { calculator, form, display, evaluation };
    }
    return evaluated;
  }

  function show(next) {
    form = next;
    evaluated = undefined;
    listeners.forEach(listener => listener());
  }

  const setEntry = (input, entry) => show(withEntry(form, input.id, entry));

  return {
    current,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    surround(next) {
      if (next !== surroundings) {
        materials = availableMaterials(next.customMaterials, customMaterial(current().evaluation));
        surroundings = next;
        show(form);
      }
    },
    type: (input, text) => setEntry(input, typedEntry(input, text, current().display)),
    flipSign: input =>
      setEntry(input, withSignFlipped(input, form.fields[input.id], current().display)),
    choose: (input, option) => show(withChoice(form, input, option, current().evaluation.values)),
    setUnit: unit => show({ ...form, unit }),
    reset: () => show(resetForm(calculator, form)),
  };
}
