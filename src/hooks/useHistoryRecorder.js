import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { createRecorder } from '../utils/store/recorder';

/** Records after a pause, and on leaving the screen or the app. Gives `record()`, for Copy and Save. */
export function useHistoryRecorder(session) {
  const dispatch = useDispatch();
  const recorder = useMemo(() => createRecorder(session, dispatch), [session, dispatch]);
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = session.subscribe(recorder.recordLater);
      const appState = AppState.addEventListener('change', recorder.recordIfChanged);
      return () => {
        unsubscribe();
        appState.remove();
        recorder.recordIfChanged();
      };
    }, [session, recorder]),
  );
  return recorder.record;
}
