import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { shieldedPart, subscribeToShield } from '../../utils/navigation/tapShield';
import { keepFocus } from './Touch';

/** Stands last in its parent, and covers it. */
export function TapShield({ over = 'all' }) {
  const raised = useSyncExternalStore(subscribeToShield, () => shieldedPart() === over);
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
