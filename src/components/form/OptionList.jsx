import { memo, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, Text, View } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { optionLabel } from '../../utils/form/readInputs';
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

const Matches = memo(function Matches({ query, input, options, option, display, onPick }) {
  const search = useMemo(
    () =>
      createSearch(options, each =>
        [optionLabel(input, each, display), ...Object.values(each.names ?? {})].join(' '),
      ),
    [input, options, display],
  );
  return (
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
  );
});

export function OptionList({ label, onClose, ...props }) {
  const { t } = props.display;
  const [query, setQuery] = useState('');
  return (
    <Overlay label={label} onClose={onClose} tall>
      <View style={styles.top}>
        <Text role="heading" style={styles.title}>
          {label}
        </Text>
        <IconButton testID="picker-close" icon={X} label={t('close')} onPress={onClose} />
      </View>
      <View style={styles.search}>
        <SearchField
          testID="picker-search"
          label={t('search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <Matches {...props} query={useDeferredValue(query)} />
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
