import { useCallback, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size } from '../../constants/theme';
import { useBackCloses } from '../../hooks/useBackCloses';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { KeypadPresenceContext } from '../../hooks/useKeypadPresence';
import { useShieldOnChange } from '../../hooks/useShieldOnChange';
import { TapShield } from '../ui/TapShield';
import { useLayout } from '../../hooks/useLayout';
import { useLanguage } from '../../hooks/useText';
import { activeTab, showTab } from '../../utils/navigation/tabs';
import { StorageBanner } from './StorageBanner';
import { TabRow } from './TabRow';
import { Toast } from './Toast';

/** What stands around every screen, and keeps it clear of the system's bars and the keyboard. */
export function AppFrame({ state, navigation, children }) {
  const { sideways, height } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const [keypads, countKeypads] = useState(0);
  const tabsFit =
    !keyboardOpen && (keypads === 0 || height - top - bottom >= size.tabsWithKeypadFrom);
  useShieldOnChange(state.routes.at(-1).key);
  useBackCloses(() => navigation.goBack(), state.routes.length - 1);
  const selectTab = useCallback(tab => showTab(navigation, tab), [navigation]);
  // Edge to edge, Android no longer resizes the window for the keyboard, so both phones pad.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <SafeAreaView edges={keyboardOpen ? ['top', 'left', 'right'] : undefined} style={styles.fill}>
        <View lang={useLanguage()} style={[styles.fill, sideways && styles.sideways]}>
          <View role="main" style={styles.fill}>
            <StorageBanner />
            <KeypadPresenceContext value={countKeypads}>{children}</KeypadPresenceContext>
            <Toast />
          </View>
          {tabsFit && (
            <View role="navigation" style={sideways && styles.sideways}>
              <TabRow active={activeTab(state.routes)} upright={sideways} onSelect={selectTab} />
            </View>
          )}
        </View>
      </SafeAreaView>
      <TapShield />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.surface },
  fill: { flex: 1 },
  sideways: { flexDirection: 'row-reverse' },
});
