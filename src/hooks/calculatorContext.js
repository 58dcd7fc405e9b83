import { createContext, useContext, useSyncExternalStore } from 'react';

export const ToolsContext = createContext();
export const SheetContext = createContext();

/** `{calculator, display, actions}`, which change only with the unit or a setting. */
export const useTools = () => useContext(ToolsContext);

/** What `evaluate` gave for the form as it stands, or the part of it that `select` picks. */
export function useEvaluation(select = evaluation => evaluation) {
  const { subscribe, current } = useTools().actions;
  return useSyncExternalStore(subscribe, () => select(current().evaluation));
}

/** The results for all but the readout. They follow in the render after its. */
export const useSheet = () => useContext(SheetContext);
