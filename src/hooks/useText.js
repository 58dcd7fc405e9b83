import { useSelector } from 'react-redux';
import { selectDisplay, selectSetting } from '../utils/store/selectors';
import { translator } from '../utils/text/i18n';

export const useLanguage = () => useSelector(state => selectSetting(state, 'language'));

/** `namespace` is a calculator's id, or nothing for the app's own strings. */
export const useT = namespace => translator(useLanguage(), namespace);

/** In the default unit. */
export const useDisplay = () => useSelector(state => selectDisplay(state));
