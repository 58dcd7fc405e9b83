import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { colors, panel, size, space } from '../../constants/theme';
import { useLanguage } from '../../hooks/useText';

/** A card over the screen. Back and Escape close it. A tap beside it does not, so a glove loses nothing. */
export function Overlay({ label, onClose, tall, typedIn, children }) {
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
          <SafeAreaView style={[styles.centre, typedIn && styles.top]}>
            <View lang={useLanguage()} style={[styles.card, tall && styles.tall]}>
              {children}
            </View>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  // Out of the keyboard's way from the start.
  top: { justifyContent: 'flex-start' },
  card: { ...panel, width: '100%', maxWidth: size.dialog, flexShrink: 1, overflow: 'hidden' },
  tall: { flex: 1, maxHeight: size.column },
});
