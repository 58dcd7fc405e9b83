// All that the first screen can do without.
export { CalculatorScreen } from './CalculatorScreen';
export { HistoryScreen } from './HistoryScreen';
export { searchTiles } from './home/searchTiles';
export { MaterialsScreen } from './materials/MaterialsScreen';
export { SavedScreen } from './saved/SavedScreen';
export { AboutScreen } from './settings/AboutScreen';
export { SettingsScreen } from './settings/SettingsScreen';
