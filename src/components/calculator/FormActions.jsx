import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useFormValue } from '../../hooks/formContext';
import { useActions } from '../../hooks/useCalculatorActions';
import { useFavorite } from '../../hooks/useFavorite';
import { raiseShield } from '../../utils/navigation/tapShield';
import { Button } from '../ui/Button';
import { Bookmark, Reset, Star } from '../ui/icons';

export function FormActions() {
  const { openSaveDialog, reset } = useActions();
  const { id, t, disabled } = useFormValue(({ calculator, display, steadySheet }) => ({
    id: calculator.id,
    t: display.t,
    disabled: !steadySheet,
  }));
  const [pinned, togglePin] = useFavorite(id);
  return (
    <View style={styles.row}>
      <Button
        testID="save"
        icon={Bookmark}
        title={t('save')}
        disabled={disabled}
        onPress={openSaveDialog}
        style={styles.button}
      />
      <Button
        testID="pin"
        icon={Star}
        iconFill={pinned ? colors.text : 'none'}
        title={t(pinned ? 'calculator.unpin' : 'calculator.pin')}
        onPress={togglePin}
        style={styles.button}
      />
      <Button
        testID="reset"
        icon={Reset}
        title={t('calculator.reset')}
        onPress={() => {
          raiseShield('form');
          reset();
        }}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
