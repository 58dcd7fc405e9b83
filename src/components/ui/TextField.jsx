import { useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { useT } from '../../hooks/useText';
import { selectAll } from '../../utils/platform/selectText';
import { IconButton } from './Button';
import { FieldBox, FieldError, FieldLabel } from './FieldFrame';
import { Search, X } from './icons';
import { Isolated } from './Isolated';

function TextBox({ before, after, invalid, selects, onFocus, ...props }) {
  const box = useRef();
  const [focused, setFocused] = useState(false);
  return (
    <FieldBox focused={focused} invalid={invalid}>
      {before}
      <Isolated style={styles.text}>
        <TextInput
          {...props}
          autoComplete="off"
          autoCorrect={false}
          disableFullscreenUI
          placeholderTextColor={colors.textPlaceholder}
          ref={box}
          onFocus={({ target }) => {
            setFocused(true);
            onFocus?.();
            if (selects) {
              // With autoFocus, a browser calls this before the ref is set.
              selectAll(box.current ?? target, props.value.length);
            }
          }}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </Isolated>
      {after}
    </FieldBox>
  );
}

export function NameField({ error, ...props }) {
  const t = useT();
  return (
    <View>
      <FieldLabel label={t('labels.name')} />
      <TextBox
        {...props}
        aria-label={t('labels.name')}
        invalid={Boolean(error)}
        selects={props.autoFocus}
      />
      {error && <FieldError id="name" text={error} />}
    </View>
  );
}

export function SearchField({ label, value, onChangeText, testID }) {
  const t = useT();
  return (
    <TextBox
      testID={testID}
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      enterKeyHint="search"
      before={
        <View style={styles.icon}>
          <Search aria-hidden size={size.icon} color={colors.textMuted} />
        </View>
      }
      after={
        value !== '' && (
          <IconButton icon={X} label={t('clearSearch')} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, height: size.field },
  input: {
    ...type.body,
    lineHeight: undefined,
    flex: 1,
    paddingHorizontal: space.md,
  },
  icon: { paddingLeft: space.md },
});
