import { availableMaterials } from '../tables/materials';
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
  let current;

  function show(form) {
    const display = surroundings.displays[form.unit];
    const { gcodeSystem } = surroundings;
    const evaluation = evaluate(calculator, form, { display, gcodeSystem, materials });
    current = { calculator, form, display, evaluation };
    listeners.forEach(listener => listener());
  }

  const setEntry = (input, entry) => show(withEntry(current.form, input.id, entry));
  show(openingForm);

  return {
    current: () => current,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    surround(next) {
      if (next !== surroundings) {
        surroundings = next;
        materials = availableMaterials(next.customMaterials, customMaterial(current.evaluation));
        show(current.form);
      }
    },
    type: (input, text) => setEntry(input, typedEntry(input, text, current.display)),
    flipSign: input =>
      setEntry(input, withSignFlipped(input, current.form.fields[input.id], current.display)),
    choose: (input, option) =>
      show(withChoice(current.form, input, option, current.evaluation.values)),
    setUnit: unit => show({ ...current.form, unit }),
    reset: () => show(resetForm(calculator, current.form)),
  };
}
