import { StyleSheet, Text, View } from 'react-native';
import { colors, space, type } from '../../constants/theme';
import { useFormDisplay, useFormValue } from '../../hooks/formContext';
import { clamp } from '../../utils/numbers/maths';
import { Isolated } from '../ui/Isolated';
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

const speedIn = ({ evaluation: { sheet, outcome, values } }) =>
  sheet && (outcome.results.vc ?? values.vc);

function SpeedText() {
  return useFormValue(state => {
    const { t, estimate } = state.display;
    return speedIn(state)
      ? `${t('calculator.realSpeed')} ${estimate(speedIn(state), 'speed')}`
      : '';
  });
}

function RealSpeed() {
  const outside = useFormValue(({ evaluation }) =>
    evaluation.sheet?.cautions.some(({ id }) => id === 'outsideRange'),
  );
  return (
    <Text maxFontSizeMultiplier={1.1} style={[styles.now, outside && styles.outside]}>
      <SpeedText />
    </Text>
  );
}

function Marker({ material }) {
  const percent = useFormValue(
    state => speedIn(state) && Math.round(0.985 * position(material, speedIn(state))),
  );
  return percent >= 0 ? (
    <View testID="speed-marker" style={[styles.marker, { left: `${percent}%` }]} />
  ) : null;
}

/** The material's speed range, with the real surface speed marked on it once there is one. */
export function SpeedRange({ option }) {
  const display = useFormDisplay();
  const material = option?.data;
  if (material?.vcMin === undefined) {
    return null;
  }
  const range = speedRangeText(material, display);
  return (
    <View testID="speed-range" style={styles.range}>
      <View style={styles.texts}>
        <Text style={styles.caption}>
          {material.tool ? `${range} · ${display.t(`tools.${material.tool}`)}` : range}
        </Text>
        <Isolated style={styles.speed}>
          <RealSpeed />
        </Isolated>
      </View>
      <View aria-hidden style={styles.track}>
        <View style={styles.band} />
        <Isolated style={styles.markerRoom}>
          <Marker material={material} />
        </Isolated>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  range: { gap: space.sm, paddingTop: 6, paddingBottom: space.xs },
  texts: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  caption: { ...type.caption, flex: 1 },
  // Its room is kept, so that a key moves nothing.
  now: { ...type.strongCaption, textAlign: 'right' },
  speed: { width: 84, height: 18 },
  markerRoom: { position: 'absolute', left: -2, right: -2, top: -5, height: 18 },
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
    width: 4,
    height: 18,
    backgroundColor: colors.text,
  },
});
