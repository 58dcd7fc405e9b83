import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, panel, size, space, type } from '../../constants/theme';
import { useT } from '../../hooks/useText';
import { Touch } from '../../components/ui/Touch';

function Glyph({ path, side, color }) {
  return (
    <Svg aria-hidden width={side} height={side} viewBox="0 0 32 32">
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** The `lead` tile has a row to itself. */
export const Tile = memo(function Tile({ tile: { id, glyph }, lead, onOpen }) {
  const t = useT(id);
  return (
    <Touch
      testID={`tile-${id}`}
      label={`${t('name')}, ${t('hint')}`}
      onPress={() => onOpen(id)}
      style={[styles.tile, lead && styles.lead]}
    >
      <Glyph path={glyph} side={lead ? 52 : 36} color={lead ? colors.onAccent : colors.accent} />
      <View style={lead && styles.leadTexts}>
        <Text style={lead ? styles.leadName : styles.name}>{t('name')}</Text>
        <Text style={lead ? styles.leadHint : styles.hint}>{t('hint')}</Text>
      </View>
    </Touch>
  );
});

export function PinnedTile({ tile: { id, glyph }, onOpen }) {
  const t = useT(id);
  return (
    <Touch
      testID={`favorite-${id}`}
      label={t('name')}
      onPress={() => onOpen(id)}
      style={styles.pinned}
    >
      <Glyph path={glyph} side={28} color={colors.accent} />
      <Text style={styles.name}>{t('name')}</Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: { ...panel, flexGrow: 1, gap: space.sm, padding: space.md },
  name: type.strong,
  hint: type.caption,
  lead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    backgroundColor: colors.accent,
    borderColor: colors.accent,
  },
  leadTexts: { flex: 1, gap: 2 },
  leadName: { ...type.title, color: colors.onAccent },
  leadHint: { ...type.label, color: colors.accentSurface },
  pinned: {
    ...panel,
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
});
