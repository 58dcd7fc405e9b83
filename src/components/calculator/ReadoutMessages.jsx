import { StyleSheet, Text, View } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { useFormValue } from '../../hooks/formContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { messageApart } from '../../utils/form/activeField';
import { partName } from '../../utils/form/text';
import { FieldError } from '../ui/FieldFrame';
import { Warning } from '../ui/icons';

/** Names the cautions on the readout's edge, since their notices may be off screen. */
export function CautionTab({ atRight }) {
  const text = useFormValue(({ evaluation, display }) =>
    evaluation.sheet?.cautions.map(({ id }) => display.t(`cautions.${id}`)).join(' · '),
  );
  useAnnouncement(text);
  return text ? (
    <View style={[styles.tab, atRight ? styles.right : styles.left]}>
      <Warning aria-hidden size={16} color={colors.caution} />
      <Text testID="readout-caution" maxFontSizeMultiplier={1.1} style={styles.caution}>
        {text}
      </Text>
    </View>
  ) : null;
}

function selectMessage(state) {
  const { part, error } = messageApart(state);
  return {
    id: part?.id ?? 'form',
    name: part && partName(part),
    text: error && state.display.message(error),
  };
}

/** While there is an error there is no result, so its message can take the readout's place. */
export function MessageApart() {
  const { id, name, text } = useFormValue(selectMessage);
  return text ? (
    <View style={styles.cover}>
      {name && <Text style={styles.name}>{name}</Text>}
      <FieldError id={id} text={text} style={styles.message} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    bottom: '100%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 1,
    borderTopWidth: 1,
    borderColor: colors.caution,
    backgroundColor: colors.cautionSurface,
    pointerEvents: 'none',
  },
  left: { left: 0, borderRightWidth: 1, borderTopRightRadius: size.radius },
  right: { right: 0, borderLeftWidth: 1, borderTopLeftRadius: size.radius },
  caution: { ...type.heading, flexShrink: 1, color: colors.caution },
  // A long message grows upward.
  cover: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderTopWidth: 3,
    borderColor: colors.error,
    backgroundColor: colors.errorSurface,
    pointerEvents: 'none',
  },
  name: { ...type.heading, color: colors.error },
  message: { marginTop: 0 },
});
