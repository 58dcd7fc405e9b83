import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { openingForm, resetForm, withChoice, withEntry } from '../utils/form/edits';
import { typedEntry, withSignFlipped } from '../utils/form/entries';
import { evaluate } from '../utils/form/evaluate';
import { copyAllText } from '../utils/form/text';
import { availableMaterials } from '../utils/tables/materials';
import { useCopy } from './useCopy';
import { useHistoryRecorder } from './useHistoryRecorder';
import { useDisplay } from './useText';

/** The one link from typed text to results. `actions` never changes, so fields can stay memoised. */
export function useCalculator(calculator, storedForm) {
  const store = useStore();
  const [form, setForm] = useState(() => {
    const { settings, history } = store.getState();
    return storedForm ?? openingForm(calculator, settings, history);
  });
  const display = useDisplay(calculator.id, form.unit);
  const gcodeSystem = useSelector(state => state.settings.gcodeSystem);
  const customMaterials = useSelector(state => state.materials);

  const material = customMaterials.find(({ id }) => id === form.choices.material);
  if (material && JSON.stringify(material) !== JSON.stringify(form.material)) {
    setForm({ ...form, material });
  }
  const materials = useMemo(
    () => availableMaterials(customMaterials, form.material),
    [customMaterials, form.material],
  );
  const evaluation = useMemo(
    () => evaluate(calculator, form, { display, gcodeSystem, materials }),
    [calculator, form, display, gcodeSystem, materials],
  );

  const latest = useRef();
  useLayoutEffect(() => {
    latest.current = { calculator, form, display, evaluation };
  });
  const record = useHistoryRecorder(latest, form, useIsFocused());
  const copy = useCopy();

  const actions = useMemo(() => {
    const edit = (input, entryOf) =>
      setForm(old =>
        withEntry(old, input.id, entryOf(old.fields[input.id], latest.current.display)),
      );
    // The text is taken from the latest calculation, so a copy is never stale.
    const copyFrom = (textOf, toastName) => {
      const { evaluation: now, display: shown } = latest.current;
      const text = now.sheet && textOf(now, shown);
      if (text) {
        copy(text, toastName);
        record();
      }
    };
    return {
      type: (input, text) => edit(input, (_, shown) => typedEntry(input, text, shown)),
      flipSign: input => edit(input, (entry, shown) => withSignFlipped(input, entry, shown)),
      choose: (input, option) =>
        setForm(old => withChoice(old, input, option, latest.current.evaluation.values)),
      setUnit: unit => setForm(old => ({ ...old, unit })),
      reset: () => setForm(old => resetForm(calculator, old)),
      copyAll: () => copyFrom(copyAllText, 'copiedAll'),
      copyLine: textOf => copyFrom(({ sheet }, shown) => textOf(sheet, shown), 'copiedLine'),
      copyProgram: id =>
        copyFrom(({ sheet }) => sheet.programs.find(each => each.id === id)?.text, 'copiedProgram'),
      record,
      current: () => latest.current,
    };
  }, [calculator, copy, record]);

  return { display, evaluation, actions };
}
