import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { HISTORY_SETTLE_MS } from '../constants/limits';
import { rememberedFields } from '../utils/form/edits';
import { historyRow } from '../utils/store/records';
import { history, settings } from '../utils/store/userData';

/**
 * Stores a result once it has stood for a while, or when the user leaves, and never on a keystroke.
 * `latest` is a ref to the calculation on show. Gives `record()`, for Copy and Save.
 */
export function useHistoryRecorder(latest, form, focused) {
  const store = useStore();
  const lastStored = useRef(form);

  const record = useCallback(() => {
    const { calculator, form: current, evaluation } = latest.current;
    if (evaluation.sheet) {
      store.dispatch(history.actions.recorded(historyRow(latest.current)));
    }
    // Only what the user changed is remembered: opening an old job must not bring back its max rpm.
    for (const { id } of rememberedFields(calculator)) {
      const { value, error } = evaluation.inputs.find(({ input }) => input.id === id);
      if (!error && current.fields[id] !== lastStored.current.fields[id]) {
        store.dispatch(settings.actions.changed({ [id]: value ?? null }));
      }
    }
    lastStored.current = current;
  }, [latest, store]);

  const recordIfChanged = useCallback(() => {
    if (latest.current.form !== lastStored.current) {
      record();
    }
  }, [latest, record]);

  useEffect(() => {
    const timer = setTimeout(recordIfChanged, focused ? HISTORY_SETTLE_MS : 0);
    return () => clearTimeout(timer);
  }, [form, focused, recordIfChanged]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', recordIfChanged);
    return () => {
      subscription.remove();
      recordIfChanged();
    };
  }, [recordIfChanged]);

  return record;
}
