import { memo, useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { useFormValue, useSession } from '../../hooks/formContext';
import { optionLabel } from '../../utils/form/kinds/choice';
import { createSearch } from '../../utils/text/search';
import { IconButton } from '../ui/Button';
import { Search, X } from '../ui/icons';
import { EmptyState } from '../ui/ListRow';
import { Isolated } from '../ui/Isolated';
import { Overlay } from '../ui/Overlay';
import { SearchField } from '../ui/TextField';
import { Touch } from '../ui/Touch';

const OptionText = memo(function OptionText({ style, text }) {
  return (
    <Text numberOfLines={1} style={style}>
      {text}
    </Text>
  );
});

/** Kept flat and of one height, since each key of a search rewrites every row on show. */
const Option = memo(function Option({ input, option, selected, display, height, onPick }) {
  const detail = option.detail?.(display);
  return (
    <Touch
      testID={`choice-${input.id}-${option.value}`}
      namedByText
      role="radio"
      aria-checked={selected}
      onPress={() => onPick(option)}
      style={[styles.option, selected && styles.selected, { height }]}
    >
      <OptionText style={styles.name} text={optionLabel(input, option, display)} />
      {detail && <OptionText style={styles.detail} text={detail} />}
    </Touch>
  );
});

function Matches({ id, input, options, option, display, onClose }) {
  const session = useSession();
  const [query, setQuery] = useState('');
  const height = size.field * useWindowDimensions().fontScale;
  // A row must not render again only because the query has changed.
  const latestQuery = useRef();
  latestQuery.current = query;
  const search = useMemo(() => {
    const offered = options.filter(({ retired }) => !retired);
    const own = createSearch(offered, each => [
      optionLabel(input, each, display),
      ...Object.values(each.names ?? {}),
      ...(each.terms ?? []),
    ]);
    return text =>
      input.search && text.trim()
        ? [...new Set([...input.search(text, session.current().evaluation.values), ...own(text)])]
        : own(text);
  }, [input, options, display, session]);
  const onPick = useCallback(
    picked => {
      onClose();
      session.choose(id, picked, latestQuery.current);
    },
    [session, id, onClose],
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField
          testID="picker-search"
          label={display.t('search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <Isolated style={styles.list}>
        <FlatList
          data={search(query)}
          // By position, so that a search rewrites rows rather than building new ones.
          keyExtractor={(_, index) => String(index)}
          keyboardShouldPersistTaps="handled"
          windowSize={1.5}
          initialNumToRender={12}
          getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
          ListEmptyComponent={<EmptyState icon={Search} text={display.t('noMatch')} />}
          renderItem={({ item }) => (
            <Option
              {...{ input, display, height, onPick }}
              option={item}
              selected={item === option}
            />
          )}
        />
      </Isolated>
    </>
  );
}

export function OptionList({ id, onClose }) {
  const { label, ...state } = useFormValue(({ evaluation, display }) => {
    const { input, label: name, options, option } = evaluation.partsById.get(id);
    return { input, label: name, options, option, display };
  });
  return (
    <Overlay label={label} onClose={onClose} tall>
      <View style={styles.top}>
        <Text role="heading" style={styles.title}>
          {label}
        </Text>
        <IconButton
          testID="picker-close"
          icon={X}
          label={state.display.t('close')}
          onPress={onClose}
        />
      </View>
      <Matches {...state} id={id} onClose={onClose} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, padding: space.xs },
  title: { ...type.title, flex: 1 },
  option: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  selected: {
    backgroundColor: colors.accentSurface,
    borderLeftWidth: space.xs,
    borderLeftColor: colors.accent,
    paddingLeft: space.md,
  },
  name: type.strong,
  detail: type.label,
  list: { flex: 1 },
  search: {
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
});
