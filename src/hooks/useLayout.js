import { useWindowDimensions } from 'react-native';
import { size } from '../constants/theme';

export function useLayout() {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    wide: width >= size.twoColumnsFrom,
    tall: height >= size.tallFrom,
    sideways: height < size.shortBelow && width > 1.5 * height && width > size.dialog,
  };
}
