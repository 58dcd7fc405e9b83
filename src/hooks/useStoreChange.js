import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from './useToast';

/** Gives `change(action, toastName)`, which claims success only once storage has the change. */
export function useStoreChange() {
  const dispatch = useDispatch();
  const toast = useToast();
  return useCallback(
    async (action, toastName) => {
      const stored = await dispatch(action);
      toast(stored ? toastName : 'notStored', !stored);
    },
    [dispatch, toast],
  );
}
