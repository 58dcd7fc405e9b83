import { StyleSheet, Text, View } from 'react-native';
import { colors, space, type } from '../../constants/theme';
import { useSheet, useTools } from '../../hooks/calculatorContext';
import { clamp } from '../../utils/numbers/maths';
import { speedRangeText } from '../../utils/machining/materials';

// The range takes the middle half of the bar, and what lies outside it the two ends.
const BAND = { from: 25, to: 75 };

function position({ vcMin, vcMax }, vc) {
  if (vc < vcMin) {
    return (BAND.from * vc) / vcMin;
  }
  const span = BAND.to - BAND.from;
  return vc >= vcMax
    ? BAND.to + (100 - BAND.to) * clamp(vc / vcMax - 1, 0, 1)
    : BAND.from + (span * (vc - vcMin)) / (vcMax - vcMin);
}

/** The material's speed range, with the real surface speed marked on it once there is one. */
export function SpeedRange({ option: { data: material } }) {
  const { display } = useTools();
  const sheet = useSheet();
  if (material?.vcMin === undefined) {
    return null;
  }
  const { t, rough } = display;
  const { vc, outside } = sheet?.range ?? {};
  const range = speedRangeText(material, display);
  return (
    <View testID="speed-range" style={styles.range}>
      <View style={styles.texts}>
        <Text style={styles.caption}>
          {material.tool ? `${range} · ${t(`tools.${material.tool}`)}` : range}
        </Text>
        {vc !== undefined && (
          <Text style={[styles.now, outside && styles.outside]}>
            {t('rangeNow', { vc: rough(vc, 'speed') })}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.track}>
        <View style={styles.band} />
        {vc !== undefined && (
          <View
            testID="speed-marker"
            style={[styles.marker, { left: `${position(material, vc)}%` }]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  range: { gap: space.sm, paddingTop: 6, paddingBottom: space.xs },
  texts: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  caption: { ...type.caption, flexShrink: 1 },
  now: { ...type.heading, fontSize: 12, lineHeight: 16, color: colors.text },
  outside: { color: colors.error },
  track: { height: 8, backgroundColor: colors.divider, marginHorizontal: 2 },
  band: {
    height: 8,
    left: `${BAND.from}%`,
    width: `${BAND.to - BAND.from}%`,
    backgroundColor: colors.inRange,
  },
  marker: {
    position: 'absolute',
    top: -5,
    width: 4,
    height: 18,
    marginLeft: -2,
    backgroundColor: colors.text,
  },
});
