import { memo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { colors, fontSize, type } from '../../constants/theme';
import { box } from './scenes/pathData';
import { placeLabels } from './scenes/placeLabels';

// From the back to the front.
const LAYERS = {
  stock: { fill: colors.accentSurface },
  part: { fill: colors.inset },
  grid: { stroke: colors.inset },
  passes: { stroke: colors.border },
  guide: { stroke: colors.border, strokeDasharray: '5 4' },
  outline: { stroke: colors.text, strokeWidth: 1.5 },
  dimension: { stroke: colors.textMuted },
  path: { stroke: colors.accent, strokeWidth: 2.5 },
  dots: { stroke: colors.text },
  active: { stroke: colors.accent, strokeWidth: 3 },
  wrong: { stroke: colors.error, strokeWidth: 3 },
  labelBacks: { fill: colors.surface, fillOpacity: 0.85 },
  activeBack: { fill: colors.accent },
  wrongBack: { fill: colors.error },
};

const STRONG = { fontFamily: type.strong.fontFamily, fontWeight: type.strong.fontWeight };
const TONES = {
  plain: { fill: colors.textMuted, fontFamily: type.body.fontFamily },
  caution: { fill: colors.caution, fontFamily: type.body.fontFamily },
  strong: { fill: colors.text, ...STRONG },
  active: { fill: colors.onAccent, ...STRONG },
  wrong: { fill: colors.onAccent, ...STRONG },
};

const Layer = memo(function Layer({ name, d, strokeWidth }) {
  return (
    <Path
      d={d}
      fill="none"
      strokeLinejoin="round"
      strokeLinecap="round"
      strokeWidth={strokeWidth}
      {...LAYERS[name]}
    />
  );
});

const Label = memo(function Label({ x, y, tone, text }) {
  return (
    <Text x={x} y={y} textAnchor="middle" fontSize={fontSize.caption} {...TONES[tone]}>
      {text}
    </Text>
  );
});

/** A view's size, as `expected` until it has been measured. Gives `[size, onLayout]`. */
export function useMeasuredSize(expected) {
  const [measured, setMeasured] = useState(expected);
  const onLayout = ({ nativeEvent: { layout } }) =>
    setMeasured(old =>
      layout.width === 0 ||
      (Math.abs(layout.width - old.width) < 2 && Math.abs(layout.height - old.height) < 2)
        ? old
        : { width: layout.width, height: layout.height },
    );
  return [measured, onLayout];
}

/** Draws a scene in dp: its `paths` by layer, and its `labels` (see placeLabels.js), each with a `tone`. */
export function Picture({ scene: { paths, labels, dotSize = 6 }, size }) {
  const placed = placeLabels(labels, size);
  const backs = wanted =>
    placed
      .filter(({ tone }) => wanted(tone))
      .map(box)
      .join('');
  const all = {
    ...paths,
    labelBacks: backs(tone => tone !== 'active' && tone !== 'wrong'),
    activeBack: backs(tone => tone === 'active'),
    wrongBack: backs(tone => tone === 'wrong'),
  };
  return (
    <>
      {Object.keys(LAYERS).map(name =>
        all[name] ? (
          <Layer key={name} name={name} d={all[name]} strokeWidth={name === 'dots' ? dotSize : 1} />
        ) : null,
      )}
      {placed.map(({ x, y, width, tone = 'plain', text }, index) => (
        <Label key={index} x={x + width / 2} y={y + 11.5} tone={tone} text={text} />
      ))}
    </>
  );
}

/** What a Picture stands in. It does not render again for a key. */
export function Canvas({ label, size, onLayout, style, children }) {
  return (
    <View
      testID="diagram"
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={style}
    >
      <Svg aria-hidden width={size.width} height={size.height} style={FLOATING}>
        {children}
      </Svg>
    </View>
  );
}

// So that the picture's size follows its view's, and never the other way round.
const FLOATING = { position: 'absolute' };
