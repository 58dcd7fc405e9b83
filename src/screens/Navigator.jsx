import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppFrame } from '../components/shell/AppFrame';
import { Stack } from '../components/shell/Stack';
import { colors } from '../constants/theme';
import { useT } from '../hooks/useText';
import { HomeScreen } from './home/HomeScreen';
import { loadBeyondHome, useBeyondHome } from './useBeyondHome';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};
const TAB_OPTIONS = { animation: 'none', gestureEnabled: false };

const laterScreen = name =>
  function LaterScreen(props) {
    const Screen = useBeyondHome(true)?.[name];
    return Screen && <Screen {...props} />;
  };

const SavedScreen = laterScreen('SavedScreen');
const HistoryScreen = laterScreen('HistoryScreen');
const SettingsScreen = laterScreen('SettingsScreen');
const CalculatorScreen = laterScreen('CalculatorScreen');
const MaterialsScreen = laterScreen('MaterialsScreen');
const AboutScreen = laterScreen('AboutScreen');

// Long enough for Home to be drawn, and short enough to be over before a finger lands on a tile.
const AFTER_HOME_MS = 100;

const frame = props => <AppFrame {...props} />;

export function Navigator() {
  const t = useT();
  useEffect(() => {
    const timer = setTimeout(loadBeyondHome, AFTER_HOME_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <NavigationContainer theme={THEME} documentTitle={{ formatter: () => t('appName') }}>
      <Stack.Navigator layout={frame} screenOptions={{ headerShown: false }}>
        <Stack.Group screenOptions={TAB_OPTIONS}>
          <Stack.Screen name="calculators" component={HomeScreen} />
          <Stack.Screen name="saved" component={SavedScreen} />
          <Stack.Screen name="history" component={HistoryScreen} />
          <Stack.Screen name="settings" component={SettingsScreen} />
        </Stack.Group>
        <Stack.Screen name="calculator" component={CalculatorScreen} />
        <Stack.Screen name="materials" component={MaterialsScreen} />
        <Stack.Screen name="about" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
