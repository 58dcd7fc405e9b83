import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp } from '../utils/numbers/maths';

// Of a digit in Plex Sans, and of any character in Plex Mono.
const CHARACTER_EMS = 0.6;

/** A number with its last digits out of sight would read as another number. */
export function fitFont(length, width, fontScale, { min, max, padding }) {
  const ems = width > 0 ? (width - padding) / (CHARACTER_EMS * fontScale) : Infinity;
  const fontSize = clamp(Math.floor(ems / length), min, max);
  return { fontSize, columns: Math.floor(ems / fontSize) };
}

/** The font size at which `length` characters fit the view that gets `onLayout`, less its `padding`. */
export function useFittedFont(length, limits) {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(({ nativeEvent }) => setWidth(nativeEvent.layout.width), []);
  return { ...fitFont(length, width, fontScale, limits), onLayout };
}
