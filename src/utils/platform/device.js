import { findBestLanguageTag, getNumberFormatSettings } from 'react-native-localize';
import { SETTING_OPTIONS } from '../../constants/settings';

/** What stands in for the settings that the user has not made. */
export const deviceSettings = () => ({
  language: findBestLanguageTag(SETTING_OPTIONS.language)?.languageTag ?? 'en',
  separator: getNumberFormatSettings().decimalSeparator === ',' ? 'comma' : 'point',
});
