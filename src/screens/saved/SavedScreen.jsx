import { useCallback, useMemo, useRef, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSelector } from 'react-redux';
import { ConfirmDialog, Dialog } from '../../components/ui/Dialog';
import { Header } from '../../components/shell/Header';
import { Bookmark, Search } from '../../components/ui/icons';
import { EmptyState, ListHeading } from '../../components/ui/ListRow';
import { NameDialog } from '../../components/ui/NameDialog';
import { RowActions, SavedRow } from './SavedRow';
import { SearchField } from '../../components/ui/TextField';
import { column, space } from '../../constants/theme';
import { useOpenCalculator } from '../../hooks/useOpenCalculator';
import { useSavedActions } from '../../hooks/useSavedActions';
import { useLanguage, useT } from '../../hooks/useText';
import { findTile } from '../../constants/tiles';
import { createSearch } from '../../utils/text/search';

// The choices side by side spell a zone such as H7, whatever the row was named.
const searchTerms = ({ name, calcType, inputs }) => [
  name,
  ...Object.values(findTile(calcType)?.strings ?? {}).map(strings => strings.name),
  Object.values(inputs.choices).join(''),
];

/** Newest first, both within a group and among the groups. */
function byCalculator(rows) {
  const groups = new Map();
  for (const row of [...rows].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))) {
    if (!groups.has(row.calcType)) {
      groups.set(row.calcType, { key: row.calcType, data: [] });
    }
    groups.get(row.calcType).data.push(row);
  }
  return [...groups.values()];
}

function RowDialog({ question, row, onAsk, onClose }) {
  const t = useT();
  const { rename, remove } = useSavedActions();

  if (question === 'menu') {
    return (
      <Dialog title={row.name} onClose={onClose}>
        <RowActions onAsk={next => onAsk(next, row)} />
      </Dialog>
    );
  }

  if (question === 'rename') {
    return (
      <NameDialog
        title={t('saved.rename')}
        initialName={row.name}
        onSubmit={name => rename(row.id, name)}
        onClose={onClose}
      />
    );
  }

  return (
    <ConfirmDialog
      title={t('saved.deleteTitle')}
      message={row.name}
      action={t('delete')}
      onConfirm={() => remove(row.id)}
      onClose={onClose}
    />
  );
}

export function SavedScreen() {
  const t = useT();
  const language = useLanguage();
  const open = useOpenCalculator();
  const rows = useSelector(state => state.saved);
  const [query, setQuery] = useState('');
  const [asking, setAsking] = useState({});
  const ask = useCallback((question, row) => setAsking({ question, row }), []);
  const swiped = useRef();
  const search = useMemo(() => createSearch(rows, searchTerms), [rows]);
  const sections = useMemo(() => byCalculator(search(query)), [search, query]);
  return (
    <GestureHandlerRootView>
      <Header title={t('tabs.saved')} />
      {rows.length > 0 && (
        <View style={styles.search}>
          <SearchField
            testID="saved-search"
            label={t('saved.search')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <SectionList
        sections={sections}
        contentContainerStyle={styles.column}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        windowSize={5}
        renderSectionHeader={({ section }) => (
          <ListHeading
            title={findTile(section.key)?.strings[language].name ?? t('unknownCalculator')}
          />
        )}
        renderItem={({ item }) => (
          <SavedRow row={item} swipedRef={swiped} onOpen={open} onAsk={ask} />
        )}
        ListEmptyComponent={
          rows.length === 0 ? (
            <EmptyState icon={Bookmark} text={t('saved.empty')} />
          ) : (
            <EmptyState icon={Search} text={t('noMatch')} />
          )
        }
      />
      {asking.question && <RowDialog {...asking} onAsk={ask} onClose={() => setAsking({})} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  column,
  search: { ...column, padding: space.md, paddingBottom: 0 },
});
