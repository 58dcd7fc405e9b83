import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { colors, panel, size, space } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useShieldOnChange } from '../../hooks/useShieldOnChange';
import { useLanguage } from '../../hooks/useText';
import { useBackCloses } from '../../hooks/useBackCloses';
import { TapShield } from './TapShield';

/**
 * A card over the screen, with any `keypad` below or beside it. Back and Escape close it. A tap beside it
 * does not, so a glove loses nothing.
 */
export function Overlay({ label, onClose, tall, typedIn, keypad, children }) {
  const { sideways } = useLayout();
  useShieldOnChange();
  useBackCloses(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <SafeAreaView style={styles.fill}>
            <View lang={useLanguage()} style={[styles.fill, sideways && styles.row]}>
              <View style={[styles.centre, typedIn && styles.top]}>
                <View style={[styles.card, tall && styles.tall]}>{children}</View>
              </View>
              {keypad}
            </View>
          </SafeAreaView>
          <TapShield />
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  // Out of the keyboard's way from the start.
  top: { justifyContent: 'flex-start' },
  card: { ...panel, width: '100%', maxWidth: size.dialog, flexShrink: 1, overflow: 'hidden' },
  tall: { flex: 1, maxHeight: size.column },
});
