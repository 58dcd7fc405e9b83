import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useEvaluation, useTools } from '../../hooks/calculatorContext';
import { useFavorite } from '../../hooks/useFavorite';
import { Button } from '../ui/Button';
import { Bookmark, Reset, Star } from '../ui/icons';

function SaveButton() {
  const { display, actions } = useTools();
  const disabled = useEvaluation(({ sheet }) => !sheet);
  return (
    <Button
      testID="save"
      icon={Bookmark}
      title={display.t('save')}
      disabled={disabled}
      onPress={() => actions.showDialog({ save: true })}
      style={styles.button}
    />
  );
}

export function FormActions() {
  const { calculator, display, actions } = useTools();
  const { t } = display;
  const [pinned, togglePin] = useFavorite(calculator.id);

  return (
    <View style={styles.row}>
      <SaveButton />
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
        onPress={actions.reset}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
