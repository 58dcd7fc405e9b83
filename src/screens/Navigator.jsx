import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AppFrame } from '../components/shell/AppFrame';
import { colors } from '../constants/theme';
import { useT } from '../hooks/useText';
import { AboutScreen } from './settings/AboutScreen';
import { CalculatorScreen } from './CalculatorScreen';
import { HistoryScreen } from './HistoryScreen';
import { HomeScreen } from './home/HomeScreen';
import { MaterialsScreen } from './materials/MaterialsScreen';
import { SavedScreen } from './saved/SavedScreen';
import { SettingsScreen } from './settings/SettingsScreen';

const Stack = createNativeStackNavigator();
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};
const TAB_OPTIONS = { animation: 'none', gestureEnabled: false };

const frame = props => <AppFrame {...props} />;

export function Navigator() {
  const t = useT();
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
