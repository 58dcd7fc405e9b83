import { memo, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, fontSize, space, type } from '../../constants/theme';
import { useFormValue, useSession } from '../../hooks/formContext';
import { useFittedFont } from '../../hooks/useFittedFont';
import { noteTap } from '../../utils/navigation/tapShield';
import { placeCaret, selectAll, tapProps } from '../../utils/platform/selectText';

const FIT = { min: fontSize.smallest, max: fontSize.input, padding: space.md + space.xs };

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
export const FieldText = memo(function FieldText({ id, name, invalid }) {
  const session = useSession();
  const box = useRef();
  const { text, defaultText, hint, active, replacing, keyed } = useFormValue(state =>
    selectText(state, id),
  );
  const fitted = useFittedFont(text.length || (defaultText?.length ?? 0), FIT);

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
      onLayout={fitted.onLayout}
      style={[
        styles.input,
        text === '' && !defaultText && styles.empty,
        fitted.fontSize < FIT.max && { fontSize: fitted.fontSize },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  input: {
    ...type.input,
    flex: 1,
    paddingLeft: space.md,
    paddingRight: 0,
    paddingVertical: 0,
  },
  empty: { ...type.label, fontWeight: '400', lineHeight: undefined },
});
