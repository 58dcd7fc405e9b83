import { useWindowDimensions } from 'react-native';
import { size } from '../constants/theme';

export function useLayout() {
  const { width, height } = useWindowDimensions();
  const wide = width >= size.twoColumnsFrom;
  return {
    wide,
    sideways: height < size.shortBelow && width > 1.5 * height && width > size.dialog,
  };
}
