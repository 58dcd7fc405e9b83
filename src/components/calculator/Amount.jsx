import { Text } from 'react-native';

/** A value with its unit in smaller type. A degree sign would be lost that way, so it stays large. */
export function Amount({ value, suffix, unitStyle, ...props }) {
  return (
    <Text {...props}>
      {value}
      {suffix === '°' ? suffix : <Text style={unitStyle}>{suffix}</Text>}
    </Text>
  );
}
