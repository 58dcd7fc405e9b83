import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { isShieldRaised, subscribeToShield } from '../../utils/navigation/tapShield';
import { keepFocus } from './Touch';

/** Stands last in its parent, and covers it. */
export function TapShield() {
  const raised = useSyncExternalStore(subscribeToShield, isShieldRaised);
  return (
    raised && (
      <View
        testID="tap-shield"
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onMouseDown={keepFocus}
      />
    )
  );
}
