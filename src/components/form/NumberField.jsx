import { memo, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { colors, fontSize, size, space, type } from '../../constants/theme';
import { useFormDisplay, useFormValue, useSession } from '../../hooks/formContext';
import { useMeasuredFont } from '../../hooks/useFittedFont';
import { usePane } from '../../hooks/useScrollPane';
import { dueError } from '../../utils/form/activeField';
import { noteTap } from '../../utils/navigation/tapShield';
import { placeCaret, selectAll, tapProps } from '../../utils/platform/selectText';
import { FieldBox, FieldLabel } from '../ui/FieldFrame';
import { keepFocus, Touch } from '../ui/Touch';
import { Isolated } from '../ui/Isolated';
import { PartError } from './PartError';

const FIT = { min: fontSize.smallCode, max: fontSize.input, padding: space.md, alwaysFits: 5 };

function selectText({ evaluation, display, activeId, replacing, keyed }, id) {
  const { text = '', fallback, optional, repeats, input } = evaluation.partsById.get(id) ?? {};
  const active = id === activeId;
  return {
    text,
    defaultText:
      text === '' && fallback !== undefined ? display.exact(fallback, input.quantity) : undefined,
    hint:
      optional || repeats ? display.t(`calculator.${repeats ? 'repeats' : 'optional'}`) : undefined,
    active,
    replacing: active && replacing,
    keyed: active && keyed,
  };
}

/** All that a key renders of its field. It raises no keyboard, but takes a paste and a real one. */
const FieldText = memo(function FieldText({ id, name, invalid }) {
  const session = useSession();
  const box = useRef();
  const { text, defaultText, hint, active, replacing, keyed } = useFormValue(state =>
    selectText(state, id),
  );
  const fitted = useMeasuredFont(box, text.length || (defaultText?.length ?? 0), FIT);

  useEffect(() => {
    const input = box.current;
    if (active) {
      input.focus();
      return () => input.blur();
    }
  }, [active]);

  useEffect(() => {
    if (replacing) {
      selectAll(box.current, text.length);
    } else if (keyed) {
      placeCaret(box.current, text.length);
    }
  }, [replacing, keyed, text]);

  const handlers = useMemo(
    () => ({
      onChangeText: typed => session.type(id, typed),
      onFocus: () => session.current().activeId === id || session.activate(id),
      onSubmitEditing: () => session.press('next'),
      onKeyPress: ({ nativeEvent }) => nativeEvent.key === 'Escape' && session.closeKeypad(),
      ...tapProps(() => {
        noteTap();
        session.activate(id);
      }),
    }),
    [session, id],
  );

  return (
    <TextInput
      {...handlers}
      ref={box}
      testID={`field-${id}`}
      aria-label={name}
      aria-invalid={invalid}
      value={text}
      placeholder={defaultText ?? hint}
      placeholderTextColor={colors.textPlaceholder}
      inputMode="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      autoComplete="off"
      autoCorrect={false}
      disableFullscreenUI
      style={[
        styles.input,
        text === '' && !defaultText && styles.empty,
        fitted < FIT.max && { fontSize: fitted },
      ]}
    />
  );
});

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
  input: {
    ...type.input,
    flex: 1,
    paddingLeft: space.md,
    paddingRight: 0,
    paddingVertical: 0,
  },
  empty: { ...type.label, fontWeight: '400', lineHeight: undefined },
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
