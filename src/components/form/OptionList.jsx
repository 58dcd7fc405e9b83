import { memo, useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { useFormValue, useSession } from '../../hooks/formContext';
import { optionLabel } from '../../utils/form/kinds/choice';
import { createSearch } from '../../utils/text/search';
import { IconButton } from '../ui/Button';
import { Check, Search, X } from '../ui/icons';
import { EmptyState, ListRow } from '../ui/ListRow';
import { Overlay } from '../ui/Overlay';
import { SearchField } from '../ui/TextField';

const Option = memo(function Option({ input, option, selected, display, onPick }) {
  return (
    <ListRow
      testID={`choice-${input.id}-${option.value}`}
      title={optionLabel(input, option, display)}
      detail={option.detail?.(display)}
      selected={selected}
      role="radio"
      aria-checked={selected}
      mark={selected && <Check aria-hidden size={size.icon} color={colors.accent} />}
      onPress={() => onPick(option)}
    />
  );
});

function Matches({ id, input, options, option, display, onClose }) {
  const session = useSession();
  const [query, setQuery] = useState('');
  const [latest] = useState({});
  latest.query = query;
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
      session.choose(id, picked, latest.query);
    },
    [session, id, latest, onClose],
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
      <FlatList
        data={search(query)}
        // By position, so that a search rewrites rows rather than building new ones.
        keyExtractor={(_, index) => String(index)}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
        ListEmptyComponent={<EmptyState icon={Search} text={display.t('noMatch')} />}
        renderItem={({ item }) => (
          <Option {...{ input, display, onPick }} option={item} selected={item === option} />
        )}
      />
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
  search: {
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
});
