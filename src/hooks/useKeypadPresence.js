import { createContext, useContext, useLayoutEffect } from 'react';

export const KeypadPresenceContext = createContext();

/** Tells the frame that a keypad is on show, so that the tab row can give way. */
export function useKeypadPresence() {
  const count = useContext(KeypadPresenceContext);
  useLayoutEffect(() => {
    count(open => open + 1);
    return () => count(open => open - 1);
  }, [count]);
}
