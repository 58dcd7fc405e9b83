// In a browser the native stack only shows its top screen, as this does. But it brings headers and
// animations that we do not use, and they would delay the start.
import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';

function PlainStack(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      <View style={styles.stack}>
        {state.routes.map(({ key }, index) => (
          <View key={key} style={[styles.screen, index !== state.index && styles.covered]}>
            {descriptors[key].render()}
          </View>
        ))}
      </View>
    </NavigationContent>
  );
}

export const Stack = createNavigatorFactory(PlainStack)();

const styles = StyleSheet.create({
  stack: { flex: 1 },
  screen: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: '100%',
    height: '100%',
    backgroundColor: colors.background,
    contain: 'size layout',
  },
  covered: { display: 'none' },
});
