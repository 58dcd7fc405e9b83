import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../../constants/theme';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { useLayout } from '../../hooks/useLayout';
import { useLanguage } from '../../hooks/useText';
import { activeTab, routesForTab } from '../../utils/navigation/tabs';
import { StorageBanner } from './StorageBanner';
import { TabRow } from './TabRow';
import { Toast } from './Toast';

/** What stands around every screen, and keeps it clear of the system's bars and the keyboard. */
export function AppFrame({ state, navigation, children }) {
  const { sideways } = useLayout();
  const keyboardOpen = useKeyboardOpen();
  const selectTab = tab => {
    const routes = routesForTab(state.routes, tab);
    navigation.reset({ index: routes.length - 1, routes });
  };
  // Edge to edge, Android no longer resizes the window for the keyboard, so both phones pad.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <SafeAreaView edges={keyboardOpen ? ['top', 'left', 'right'] : undefined} style={styles.fill}>
        <View lang={useLanguage()} style={[styles.fill, sideways && styles.sideways]}>
          <View role="main" style={styles.fill}>
            <StorageBanner />
            {children}
            <Toast />
          </View>
          {!keyboardOpen && (
            <View role="navigation" style={sideways && styles.sideways}>
              <TabRow active={activeTab(state.routes)} upright={sideways} onSelect={selectTab} />
            </View>
          )}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.surface },
  fill: { flex: 1 },
  sideways: { flexDirection: 'row-reverse' },
});
