import { useEffect, useState } from 'react';

/** True once the caller's first frame has been drawn, or from the start unless it `waits`. */
export function useAfterFirstFrame(waits) {
  const [drawn, setDrawn] = useState(!waits);
  useEffect(() => {
    if (!drawn) {
      let timer;
      const frame = requestAnimationFrame(() => (timer = setTimeout(() => setDrawn(true))));
      return () => {
        cancelAnimationFrame(frame);
        clearTimeout(timer);
      };
    }
  }, [drawn]);
  return drawn || !waits;
}
