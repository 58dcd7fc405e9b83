import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { colors, space } from '../../constants/theme';
import { useEvaluation, useTools } from '../../hooks/calculatorContext';
import { useFavorite } from '../../hooks/useFavorite';
import { useSavedActions } from '../../hooks/useSavedActions';
import { inputTexts, summary } from '../../utils/form/text';
import { Button } from '../Button';
import { Bookmark, Reset, Star } from '../icons';
import { NameDialog } from '../NameDialog';

function SaveDialog({ onClose }) {
  const { display, actions } = useTools();
  const { save } = useSavedActions();
  const current = actions.current();
  const suggestion = summary([
    display.t('name'),
    ...inputTexts(current.evaluation.inputs, display).slice(0, 2),
  ]);
  return (
    <NameDialog
      title={display.t('calculator.saveTitle')}
      initialName={[...suggestion].slice(0, MAX_NAME_LENGTH).join('')}
      onSubmit={name => {
        actions.record();
        return save(current, name);
      }}
      onClose={onClose}
    />
  );
}

export function FormActions() {
  const hasResult = useEvaluation(({ sheet }) => Boolean(sheet));
  const { calculator, display, actions } = useTools();
  const { t } = display;
  const [pinned, togglePin] = useFavorite(calculator.id);
  const [saving, setSaving] = useState(false);
  return (
    <View style={styles.row}>
      <Button
        testID="save"
        icon={Bookmark}
        title={t('save')}
        disabled={!hasResult}
        onPress={() => setSaving(true)}
        style={styles.button}
      />
      <Button
        testID="pin"
        icon={Star}
        iconFill={pinned ? colors.ink : 'none'}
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
      {saving && hasResult && <SaveDialog onClose={() => setSaving(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
