import { memo, useRef } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, size, type } from '../../constants/theme';
import { useFormValue, useSession } from '../../hooks/formContext';
import { useKeypadPresence } from '../../hooks/useKeypadPresence';
import { useLayout } from '../../hooks/useLayout';
import { useShieldOnChange } from '../../hooks/useShieldOnChange';
import { extraKeyFor } from '../../utils/numbers/keys';
import { tick } from '../../utils/platform/haptics';
import { touchEndProps } from '../../utils/platform/keyTouch';
import { Backspace } from '../ui/icons';
import { keepFocus, Touch } from '../ui/Touch';

const ROWS = [
  ['7', '8', '9', 'divide', 'delete'],
  ['4', '5', '6', 'times', 'extra'],
  ['1', '2', '3', 'minus', 'done'],
  ['sign', '0', 'point', 'plus', 'next'],
];
const SIGNS = {
  sign: '±',
  plus: '+',
  minus: '−',
  times: '×',
  divide: '÷',
  degree: '° ′ ″',
  colon: ':',
};
const WORDS = { next: 'keys.next', done: 'keys.done', space: 'keys.spaceFace' };

const Key = memo(function Key({ name, text, label, tall, onKey }) {
  const press = key => () => {
    tick();
    onKey(key);
  };
  // A key that edits acts as the finger lands. A screen reader sends only the press that ends a touch.
  const landed = useRef(false);
  function onLand() {
    landed.current = true;
    press(name)();
  }
  function onLift() {
    if (!landed.current) {
      press(name)();
    }
    landed.current = false;
  }
  const edits = name !== 'next' && name !== 'done';
  const inNumber = /^(\d|point|sign)$/.test(name);
  return (
    <Touch
      testID={`key-${name}`}
      label={label}
      // At a desk, Tab goes from field to field.
      tabIndex={-1}
      delayPressIn={0}
      {...(edits && { onPressIn: onLand, ...touchEndProps(onLift) })}
      onPress={onLift}
      onLongPress={name === 'delete' ? press('clear') : undefined}
      style={[
        styles.key,
        tall && styles.tall,
        inNumber && styles.inNumber,
        name === 'next' && styles.next,
      ]}
    >
      {name === 'delete' ? (
        <Backspace aria-hidden size={26} color={colors.text} />
      ) : (
        <Text
          maxFontSizeMultiplier={1.1}
          style={[name in WORDS ? styles.word : styles.sign, name === 'next' && styles.nextText]}
        >
          {text}
        </Text>
      )}
    </Touch>
  );
});

/** It only emits keys. The open form knows what they do. */
function Keys({ extra, display: { t, separator }, onKey }) {
  const { tall, sideways } = useLayout();
  useKeypadPresence();
  useShieldOnChange();
  const textOf = name =>
    name === 'point'
      ? separator === 'comma'
        ? ','
        : '.'
      : name in WORDS
        ? t(WORDS[name])
        : (SIGNS[name] ?? name);
  return (
    <View
      testID="keypad"
      style={[styles.keypad, sideways && styles.beside]}
      onMouseDown={keepFocus}
    >
      {ROWS.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(place => {
            const name = place === 'extra' ? extra : place;
            return name ? (
              <Key
                key={place}
                {...{ name, tall, onKey }}
                text={textOf(name)}
                label={/\d/.test(name) ? name : t(`keys.${name}`)}
              />
            ) : (
              <View key={place} style={styles.gap} />
            );
          })}
        </View>
      ))}
    </View>
  );
}

export function Keypad() {
  const session = useSession();
  const { open, ...rest } = useFormValue(({ evaluation, activeId, display }) => {
    const active = evaluation.partsById.get(activeId);
    return { open: Boolean(active), extra: active && extraKeyFor(active.input.quantity), display };
  });
  return open && <Keys {...rest} onKey={session.press} />;
}

const GAP = 2;

const styles = StyleSheet.create({
  keypad: { backgroundColor: colors.divider, padding: GAP, gap: GAP },
  beside: { width: size.keypadBeside },
  row: { flexGrow: 1, flexDirection: 'row', gap: GAP },
  key: {
    flex: 1,
    // Below 320 dp, as under a browser's zoom, all five must still show.
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.radius,
    backgroundColor: colors.background,
  },
  gap: { flex: 1 },
  tall: { minHeight: size.field },
  inNumber: { backgroundColor: colors.surface },
  next: { backgroundColor: colors.accent },
  sign: type.key,
  word: type.option,
  nextText: { color: colors.onAccent },
});
