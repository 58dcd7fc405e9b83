import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { findTile } from '../constants/tiles';
import { useToast } from './useToast';

/** Gives `open(calculatorId, row)`, where `row` is one from Saved or History, if any. */
export function useOpenCalculator() {
  const navigation = useNavigation();
  const toast = useToast();
  return useCallback(
    (id, row) => {
      if (!findTile(id)) {
        toast('needsNewerApp', true);
        return;
      }
      const params = { id, row };
      // One calculator is open at a time, so that two cannot disagree about the last inputs.
      const others = navigation.getState().routes.filter(({ name }) => name !== 'calculator');
      navigation.reset({
        index: others.length,
        routes: [...others, { name: 'calculator', params }],
      });
    },
    [navigation, toast],
  );
}
