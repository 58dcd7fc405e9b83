import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { space, type } from '../../constants/theme';
import { useT } from '../../hooks/useText';
import { Button } from './Button';
import { Overlay } from './Overlay';

/** `confirm` holds the main button's props, and `children` are fields. */
export function DialogBody({ title, message, confirm, onClose, children }) {
  const t = useT();
  return (
    <View style={styles.body}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {message && <Text style={styles.message}>{message}</Text>}
      {children}
      <View style={styles.buttons}>
        <Button testID="cancel" title={t('cancel')} onPress={onClose} style={styles.button} />
        {confirm && <Button tone="primary" {...confirm} style={styles.button} />}
      </View>
    </View>
  );
}

export function Dialog(props) {
  const { title, confirm, children, onClose } = props;
  return (
    <Overlay label={title} onClose={onClose} typedIn={Boolean(children && confirm)}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <DialogBody {...props} />
      </ScrollView>
    </Overlay>
  );
}

export function ConfirmDialog({ action, onConfirm, ...props }) {
  const onPress = () => {
    onConfirm();
    props.onClose();
  };
  return (
    <Dialog {...props} confirm={{ testID: 'confirm', tone: 'danger', title: action, onPress }} />
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg, gap: space.md },
  title: type.title,
  message: type.body,
  buttons: { flexDirection: 'row', gap: space.sm, marginTop: space.xs },
  button: { flex: 1 },
});
