import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { AppFrame } from '../components/shell/AppFrame';
import { colors } from '../constants/theme';
import { useT } from '../hooks/useText';
import { HomeScreen } from './home/HomeScreen';

const Stack = createNativeStackNavigator();
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};
const TAB_OPTIONS = { animation: 'none', gestureEnabled: false };

// Home needs none of these, so each one's code runs at its first use.
const SCREENS = {
  about: () => require('./settings/AboutScreen').AboutScreen,
  calculator: () => require('./CalculatorScreen').CalculatorScreen,
  history: () => require('./HistoryScreen').HistoryScreen,
  materials: () => require('./materials/MaterialsScreen').MaterialsScreen,
  saved: () => require('./saved/SavedScreen').SavedScreen,
  settings: () => require('./settings/SettingsScreen').SettingsScreen,
};

// Long enough for Home to be drawn, and short enough to be over before a finger lands on a tile.
const WARM_UP_MS = 150;

const frame = props => <AppFrame {...props} />;

export function Navigator() {
  const t = useT();
  useEffect(() => {
    const timer = setTimeout(SCREENS.calculator, WARM_UP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <NavigationContainer theme={THEME} documentTitle={{ formatter: () => t('appName') }}>
      <Stack.Navigator layout={frame} screenOptions={{ headerShown: false }}>
        <Stack.Group screenOptions={TAB_OPTIONS}>
          <Stack.Screen name="calculators" component={HomeScreen} />
          <Stack.Screen name="saved" getComponent={SCREENS.saved} />
          <Stack.Screen name="history" getComponent={SCREENS.history} />
          <Stack.Screen name="settings" getComponent={SCREENS.settings} />
        </Stack.Group>
        <Stack.Screen name="calculator" getComponent={SCREENS.calculator} />
        <Stack.Screen name="materials" getComponent={SCREENS.materials} />
        <Stack.Screen name="about" getComponent={SCREENS.about} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
