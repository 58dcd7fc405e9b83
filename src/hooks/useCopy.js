import { useCallback } from 'react';
import { writeClipboard } from '../utils/platform/clipboard';
import { tick } from '../utils/platform/haptics';
import { useToast } from './useToast';

export function useCopy() {
  const toast = useToast();
  return useCallback(
    async (text, toastName) => {
      try {
        await writeClipboard(text);
      } catch {
        toast('copyFailed', true);
        return;
      }
      tick();
      toast(toastName);
    },
    [toast],
  );
}
