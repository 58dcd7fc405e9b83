import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

let loaded;

export const loadBeyondHome = async () => (loaded = await import('./beyondHome'));

/** The exports of beyondHome.js, once `needed` and loaded. React's `lazy` would wait even if they are. */
export function useBeyondHome(needed) {
  const [, setArrived] = useState();
  const { showBoundary } = useErrorBoundary();
  const missing = needed && !loaded;
  useEffect(() => {
    if (missing) {
      loadBeyondHome().then(setArrived, showBoundary);
    }
  }, [missing, showBoundary]);
  return loaded;
}
