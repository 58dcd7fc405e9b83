import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { FONTS } from '../../constants/fonts';
import { colors } from '../../constants/theme';

export const WIDTH = 320;
export const HEIGHT = 210;

const at = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Path data through `points`. */
export const through = points => `M${points.map(at).join('L')}`;

export function Canvas({ label, children }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.canvas}>
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {children}
      </Svg>
    </View>
  );
}

export const Stroke = memo(function Stroke({
  d,
  color = colors.text,
  width = 1,
  dash,
  fill = 'none',
}) {
  return (
    <Path
      d={d}
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dash}
      fill={fill}
      strokeLinejoin="round"
      strokeLinecap="round"
    />
  );
});

/** Any number of dots as one path, which keeps 360 holes cheap. */
export function Dots({ points, color = colors.accent, size = 9 }) {
  return (
    <Stroke d={points.map(point => `M${at(point)}h.01`).join('')} color={color} width={size} />
  );
}

export const Label = memo(function Label({
  x,
  y,
  anchor = 'middle',
  color = colors.textMuted,
  strong,
  children,
}) {
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={color}
      fontSize={12}
      fontFamily={strong ? FONTS.strong : FONTS.regular}
    >
      {children}
    </Text>
  );
});

/** Two arrows from a corner, to the right and up. */
export function Axes({ x, y, across, up }) {
  return (
    <>
      <Stroke
        color={colors.textMuted}
        d={`M${x - 3} ${y - 21}l3-5 3 5M${x} ${y - 26}V${y}h26m-5-3l5 3-5 3`}
      />
      <Label x={x + 30} y={y + 4} anchor="start">
        {across}
      </Label>
      <Label x={x + 7} y={y - 19} anchor="start">
        {up}
      </Label>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { width: '100%', maxWidth: 440, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' },
});
