import { useEffect, useEffectEvent } from 'react';
import { catchBack } from '../utils/platform/backButton';

/** Makes the browser's Back call `close`, for each of `count` layers, as Android's does by itself. */
export function useBackCloses(close, count = 1) {
  const onBack = useEffectEvent(close);
  useEffect(() => catchBack(() => onBack(), count), [count]);
}
