import { createContext, useContext, useRef, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';

/** The open form's session. */
export const SessionContext = createContext();
/** Where values come from: the session, or a view of it that lags while off screen. */
export const SourceContext = createContext();

export const useSession = () => useContext(SessionContext);

/** What `select` picks from the session's state. It renders again only if that differs, key by key. */
export function useFormValue(select) {
  const { subscribe, current } = useContext(SourceContext);
  const last = useRef();
  return useSyncExternalStore(subscribe, () => {
    const state = current();
    if (last.current?.state !== state || last.current.select !== select) {
      const value = select(state);
      const same = last.current && shallowEqual(last.current.value, value);
      last.current = { state, select, value: same ? last.current.value : value };
    }
    return last.current.value;
  });
}

const selectDisplay = ({ display }) => display;

export const useFormDisplay = () => useFormValue(selectDisplay);
