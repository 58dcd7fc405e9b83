import { useLayoutEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useSelector, useStore } from 'react-redux';
import { openingForm } from '../utils/form/edits';
import { createSession } from '../utils/form/session';
import { copyAllText } from '../utils/form/text';
import { useCopy } from './useCopy';
import { useHistoryRecorder } from './useHistoryRecorder';
import { useDisplay } from './useText';

function useSurroundings({ id }) {
  const mm = useDisplay(id, 'mm');
  const inch = useDisplay(id, 'inch');
  const gcodeSystem = useSelector(state => state.settings.gcodeSystem);
  const customMaterials = useSelector(state => state.materials);
  return useMemo(
    () => ({ displays: { mm, inch }, gcodeSystem, customMaterials }),
    [mm, inch, gcodeSystem, customMaterials],
  );
}

/** Links an open calculator to the store and the clipboard. A keystroke does not run this again. */
export function useCalculator(calculator, storedForm, showDialog) {
  const store = useStore();
  const surroundings = useSurroundings(calculator);
  const [session] = useState(() => {
    const { settings, history } = store.getState();
    return createSession(
      calculator,
      storedForm ?? openingForm(calculator, settings, history),
      surroundings,
    );
  });
  useLayoutEffect(() => session.surround(surroundings), [session, surroundings]);
  const display = useSyncExternalStore(session.subscribe, () => session.current().display);
  const record = useHistoryRecorder(session);
  const copy = useCopy();

  const actions = useMemo(() => {
    // The text comes from the session and not from the screen, so a copy is never stale.
    function copyFrom(textOf, toastName) {
      const { evaluation, display: shown } = session.current();
      const text = evaluation.sheet && textOf(evaluation, shown);
      if (text) {
        copy(text, toastName);
        record();
      }
    }
    return {
      ...session,
      showDialog,
      record,
      copyAll: () => copyFrom(copyAllText, 'copiedAll'),
      copyLine: textOf => copyFrom(({ sheet }, shown) => textOf(sheet, shown), 'copiedLine'),
      copyProgram: id =>
        copyFrom(({ sheet }) => sheet.programs.find(each => each.id === id)?.text, 'copiedProgram'),
    };
  }, [session, showDialog, copy, record]);

  return useMemo(() => ({ calculator, display, actions }), [calculator, display, actions]);
}
