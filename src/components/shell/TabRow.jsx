import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, size, space, type } from '../../constants/theme';
import { useT } from '../../hooks/useText';
import { TABS } from '../../utils/navigation/tabs';
import { Bookmark, Calculator, Clock, Settings } from '../ui/icons';
import { Touch } from '../ui/Touch';

const ICONS = { calculators: Calculator, saved: Bookmark, history: Clock, settings: Settings };

export const TabRow = memo(function TabRow({ active, upright, onSelect }) {
  const t = useT();
  return (
    <View role="tablist" style={upright ? styles.rail : styles.row}>
      {TABS.map(tab => {
        const Icon = ICONS[tab];
        const selected = tab === active;
        const color = selected ? colors.accent : colors.textMuted;
        return (
          <Touch
            key={tab}
            testID={`tab-${tab}`}
            role="tab"
            aria-selected={selected}
            label={t(`tabs.${tab}`)}
            onPress={() => onSelect(tab)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Icon aria-hidden size={size.icon} color={color} />
            <Text maxFontSizeMultiplier={1.15} style={[styles.text, { color }]}>
              {t(`tabs.${tab}`)}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
});

const bar = { backgroundColor: colors.surface, borderColor: colors.divider };

const styles = StyleSheet.create({
  row: { ...bar, flexDirection: 'row', minHeight: size.field, borderTopWidth: 1 },
  rail: { ...bar, width: 88, borderRightWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs,
  },
  selected: { backgroundColor: colors.accentSurface },
  text: type.strongCaption,
});
