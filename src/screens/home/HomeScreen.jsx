import { useCallback, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Header } from '../../components/shell/Header';
import { Search } from '../../components/ui/icons';
import { EmptyState } from '../../components/ui/ListRow';
import { SearchField } from '../../components/ui/TextField';
import { useBeyondHome } from '../useBeyondHome';
import { PinnedTile, Tile } from './Tile';
import { space, type } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useOpenCalculator } from '../../hooks/useOpenCalculator';
import { useT } from '../../hooks/useText';
import { findTile, TILES } from '../../constants/tiles';

function Pinned({ onOpen }) {
  const t = useT();
  const favorites = useSelector(state => state.favorites);
  const pinned = [...favorites]
    .sort((a, b) => a.position - b.position)
    .flatMap(({ calcType }) => findTile(calcType) ?? []);
  return (
    pinned.length > 0 && (
      <View testID="favorites" style={styles.pinned}>
        <Text role="heading" aria-level={2} style={styles.heading}>
          {t('home.pinned')}
        </Text>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.pinned}
        >
          {pinned.map(tile => (
            <PinnedTile key={tile.id} tile={tile} onOpen={onOpen} />
          ))}
        </ScrollView>
      </View>
    )
  );
}

export function HomeScreen() {
  const t = useT();
  const openCalculator = useOpenCalculator();
  const { wide } = useLayout();
  const [query, setQuery] = useState('');
  // The query has done its job, and would hide the pinned row on the way back.
  const open = useCallback(
    id => {
      Keyboard.dismiss();
      setQuery('');
      openCalculator(id);
    },
    [openCalculator],
  );
  const found = useBeyondHome(query !== '')?.searchTiles(query) ?? TILES;
  return (
    <>
      <Header title={t('appName')} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <SearchField
          testID="home-search"
          label={t('home.search')}
          value={query}
          onChangeText={setQuery}
        />
        {query === '' && <Pinned onOpen={open} />}
        <View style={styles.grid}>
          {found.map(tile => {
            const lead = tile === TILES[0];
            return (
              <View
                key={tile.id}
                style={[styles.cell, !lead && (wide ? styles.third : styles.half)]}
              >
                <Tile tile={tile} lead={lead} onOpen={open} />
              </View>
            );
          })}
        </View>
        {found.length === 0 && <EmptyState icon={Search} text={t('home.noMatch')} />}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 960, alignSelf: 'center', padding: space.md, gap: space.md },
  pinned: { gap: space.sm },
  heading: type.heading,
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '100%', padding: space.xs },
  half: { width: '50%' },
  third: { width: '33.33%' },
});
