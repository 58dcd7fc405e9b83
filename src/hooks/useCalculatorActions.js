import { createContext, useContext, useMemo } from 'react';
import { copyAllText } from '../utils/form/text';
import { useCopy } from './useCopy';

export const ActionsContext = createContext();

/** What a calculator's buttons do, beside editing its form. */
export const useActions = () => useContext(ActionsContext);

export function useCalculatorActions({ session, link }, { openSaveDialog, reset }) {
  const copy = useCopy();
  return useMemo(() => {
    // The text comes from the session and not from the screen, so a copy is never stale.
    function copyFrom(textOf, toastName) {
      const { evaluation, display } = session.current();
      const text = evaluation.sheet && textOf(evaluation, display);
      if (text) {
        copy(text, toastName);
        link.record();
      }
    }
    return {
      openSaveDialog,
      reset,
      record: link.record,
      copyAll: () => copyFrom(copyAllText, 'copiedAll'),
      copyLine: textOf => copyFrom(({ sheet }, display) => textOf(sheet, display), 'copiedLine'),
      copyProgram: id =>
        copyFrom(({ sheet }) => sheet.programs.find(each => each.id === id)?.text, 'copiedProgram'),
    };
  }, [session, link, copy, openSaveDialog, reset]);
}
