import { useLayoutEffect } from 'react';
import { raiseShield } from '../utils/navigation/tapShield';

/** Shields against a double tap when the caller appears or goes, and when `value` changes. */
export function useShieldOnChange(value) {
  useLayoutEffect(() => {
    raiseShield('all');
    return () => raiseShield('all');
  }, [value]);
}
