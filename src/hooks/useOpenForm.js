import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { createSession } from '../utils/form/session';
import { contextIn, linkForm } from '../utils/store/formLink';

/**
 * Opens a session on the form that `formIn(state)` gives, and links it to the store. With
 * `opensKeypad`, it starts on a field. A keystroke does not run this again.
 */
export function useOpenForm(calculator, formIn, { opensKeypad, ...options } = {}) {
  const store = useStore();
  const [open] = useState(() => {
    const state = store.getState();
    const session = createSession(calculator, formIn(state), contextIn(state, calculator));
    if (opensKeypad) {
      session.activateOpeningField();
    }
    return { session, link: linkForm(session, store, calculator, options) };
  });
  useEffect(() => open.link.start(), [open]);
  useFocusEffect(
    useCallback(() => {
      const appState = AppState.addEventListener('change', open.link.flush);
      return () => {
        appState.remove();
        open.link.flush();
        open.session.closeKeypad();
      };
    }, [open]),
  );
  return open;
}
