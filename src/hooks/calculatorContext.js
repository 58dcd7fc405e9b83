import { createContext, useContext } from 'react';

// Two contexts, so that a keystroke reaches only what shows the evaluation.
export const ToolsContext = createContext();
export const EvaluationContext = createContext();

/** `{calculator, display, actions}`, which change only with the unit or a setting. */
export const useTools = () => useContext(ToolsContext);

/** What `evaluate` gave for the form as it stands. */
export const useEvaluation = () => useContext(EvaluationContext);
