import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { status } from '../utils/store/status';

/** Gives `toast(name, failed)`, where `name` is a key under `toasts` in the strings. */
export function useToast() {
  const dispatch = useDispatch();
  return useCallback(
    (name, failed = false) => dispatch(status.actions.toasted({ name, failed })),
    [dispatch],
  );
}
