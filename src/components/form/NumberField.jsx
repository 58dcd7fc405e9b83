import { memo, useEffect, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { useFormDisplay, useFormValue, useSession } from '../../hooks/formContext';
import { usePane } from '../../hooks/useScrollPane';
import { dueError } from '../../utils/form/activeField';
import { noteTap } from '../../utils/navigation/tapShield';
import { FieldBox, FieldLabel } from '../ui/FieldFrame';
import { keepFocus, Touch } from '../ui/Touch';
import { Isolated } from '../ui/Isolated';
import { FieldText } from './FieldText';
import { PartError } from './PartError';

/** Inside the box, where it moves nothing. */
function Reading({ id }) {
  const reading = useFormValue(({ evaluation }) => evaluation.partsById.get(id)?.reading);
  return (
    reading && (
      <Text
        testID={`reading-${id}`}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.reading}
      >
        {`= ${reading}`}
      </Text>
    )
  );
}

/** The whole box takes a glove's tap. A screen reader has the unit in the field's name. */
function Unit({ id, unit }) {
  const session = useSession();
  function activate() {
    noteTap();
    session.activate(id);
  }
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={activate}
      style={styles.end}
    >
      <Text style={styles.unit}>{unit}</Text>
    </View>
  );
}

/** Most Z values start with a minus, so this opens the field and keys one. */
function SignButton({ id, label, unit }) {
  const session = useSession();
  const { t } = useFormDisplay();
  function flip() {
    if (session.current().activeId !== id) {
      session.activate(id);
    }
    session.press('sign');
  }
  return (
    <Touch
      testID={`sign-${id}`}
      label={`${t('keys.sign')}: ${label}, ± ${unit}`}
      tabIndex={-1}
      onMouseDown={keepFocus}
      onPress={flip}
      style={styles.sign}
    >
      <Text maxFontSizeMultiplier={1.1} style={styles.signText}>
        ±
      </Text>
      <Text maxFontSizeMultiplier={1.1} style={styles.signUnit}>
        {unit}
      </Text>
    </Touch>
  );
}

function selectFrame(state, id) {
  const { label, input, row } = state.evaluation.partsById.get(id) ?? {};
  const unit = input && state.display.unitOf(input.quantity);
  return {
    label,
    symbol: input?.symbol,
    signed: input?.signed,
    unit,
    name: [row?.label, label, input?.symbol, unit].filter(Boolean).join(', '),
    active: id === state.activeId,
    invalid: Boolean(dueError(state, id)),
  };
}

export const NumberField = memo(function NumberField({ id }) {
  const pane = usePane();
  const frame = useRef();
  const { label, symbol, signed, unit, name, active, invalid } = useFormValue(state =>
    selectFrame(state, id),
  );
  useEffect(() => (active ? pane.keepInView(frame) : undefined), [active, pane]);
  return (
    <View ref={frame} collapsable={false}>
      <FieldLabel label={label} symbol={symbol} />
      <FieldBox focused={active} invalid={invalid}>
        <Isolated style={styles.text}>
          <FieldText id={id} name={name} invalid={invalid} />
        </Isolated>
        {signed ? <SignButton {...{ id, label, unit }} /> : <Unit id={id} unit={unit} />}
        <Reading id={id} />
      </FieldBox>
      <PartError id={id} />
    </View>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1, height: size.field },
  end: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  unit: type.label,
  sign: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
    borderTopRightRadius: size.radius - 1,
    borderBottomRightRadius: size.radius - 1,
  },
  signText: { ...type.title, color: colors.accent },
  signUnit: type.caption,
  reading: {
    ...type.strongCaption,
    position: 'absolute',
    left: space.md,
    right: space.xs,
    bottom: 1,
    color: colors.accent,
    pointerEvents: 'none',
  },
});
