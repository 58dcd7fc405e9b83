import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, Text, TextInput } from 'react-native';
import { TYPING_PAUSE_MS } from '../../constants/limits';
import { QUANTITIES } from '../../constants/quantities';
import { colors, size, space, type } from '../../constants/theme';
import { useFittedFont } from '../../hooks/useFittedFont';
import { selectOnFocus } from '../../utils/platform/selectOnFocus';
import { FieldBox, FieldError, FieldLabel } from '../ui/FieldFrame';
import { Touch } from '../ui/Touch';

const FIT = { min: 13, max: type.input.fontSize, padding: space.md };

/** Holds back an error that the next key may mend. */
function useErrorDue(text, waitFor, typing) {
  const [pausedOn, setPausedOn] = useState();
  useEffect(() => {
    if (waitFor === 'pause' && typing) {
      const timer = setTimeout(() => setPausedOn(text), TYPING_PAUSE_MS);
      return () => {
        clearTimeout(timer);
        setPausedOn(undefined);
      };
    }
  }, [text, waitFor, typing]);
  return !waitFor || !typing || pausedOn === text;
}

export function NumberField(props) {
  const { input, label, text, defaultText, error, waitFor, display, actions, onNext, ref } = props;
  const box = useRef();
  const [focused, setFocused] = useState(false);
  const [typing, setTyping] = useState(false);
  const shownError = useErrorDue(text, waitFor, typing) && error;
  const { fontSize, onLayout } = useFittedFont(text.length || (defaultText?.length ?? 0), FIT);
  const unit = display.unitOf(input.quantity);
  useImperativeHandle(ref, () => ({ focus: () => box.current.focus() }), []);

  // After ± on an empty field, the digits must follow the minus rather than replace it.
  const loneMinus = text === '-';
  useEffect(() => {
    if (loneMinus && typing) {
      box.current.focus();
    }
  }, [loneMinus, typing]);

  return (
    <>
      <FieldLabel label={label} symbol={input.symbol} />
      <FieldBox focused={focused} invalid={Boolean(shownError)}>
        {input.signed && (
          <Touch
            testID={`sign-${input.id}`}
            label={`${display.t('calculator.flipSign')}: ${label}`}
            onPress={() => {
              setTyping(true);
              actions.flipSign(input);
            }}
            style={styles.sign}
          >
            <Text style={styles.signText}>±</Text>
          </Touch>
        )}
        <TextInput
          ref={box}
          testID={`field-${input.id}`}
          aria-label={[label, input.symbol, unit].filter(Boolean).join(', ')}
          aria-invalid={Boolean(shownError)}
          value={text}
          placeholder={
            defaultText ?? (input.optional ? display.t('calculator.optional') : undefined)
          }
          placeholderTextColor={colors.textPlaceholder}
          inputMode={QUANTITIES[input.quantity].whole ? 'numeric' : 'decimal'}
          enterKeyHint={onNext ? 'next' : 'done'}
          submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
          autoComplete="off"
          autoCorrect={false}
          disableFullscreenUI
          onChangeText={typed => {
            setTyping(true);
            actions.type(input, typed);
          }}
          onLayout={onLayout}
          {...selectOnFocus(!loneMinus, () => setFocused(true))}
          onBlur={() => {
            setFocused(false);
            setTyping(false);
          }}
          onSubmitEditing={() => onNext?.(input.id)}
          style={[styles.input, text === '' && !defaultText ? styles.empty : { fontSize }]}
        />
        <Text style={styles.unit}>{unit}</Text>
      </FieldBox>
      {shownError ? <FieldError id={input.id} text={shownError} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.field,
    paddingLeft: space.md,
    paddingRight: 0,
    paddingVertical: 0,
  },
  empty: { ...type.label, fontWeight: '400', lineHeight: undefined },
  unit: { ...type.label, paddingLeft: space.xs, paddingRight: space.sm },
  sign: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
    borderTopLeftRadius: size.radius - 1,
    borderBottomLeftRadius: size.radius - 1,
  },
  signText: { ...type.value, color: colors.accent },
});
