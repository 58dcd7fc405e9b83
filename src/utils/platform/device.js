import { findBestLanguageTag, getNumberFormatSettings } from 'react-native-localize';
import { SETTING_OPTIONS } from '../../constants/settings';
import { memoize } from '../form/memoize';

const READERS = {
  language: () => findBestLanguageTag(SETTING_OPTIONS.language)?.languageTag ?? 'en',
  separator: () => (getNumberFormatSettings().decimalSeparator === ',' ? 'comma' : 'point'),
};

/** Gives a function from a setting that the user has not made to the device's own, read at first need. */
export const deviceSettings = () => memoize(name => READERS[name]?.());
