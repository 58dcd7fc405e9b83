import { useMemo } from 'react';
import { findBestLanguageTag } from 'react-native-localize';
import { useSelector } from 'react-redux';
import { SETTING_OPTIONS } from '../constants/settings';
import { createDisplay } from '../utils/text/display';
import { translator } from '../utils/text/i18n';

export function useLanguage() {
  const chosen = useSelector(state => state.settings.language);
  return useMemo(
    () => chosen ?? findBestLanguageTag(SETTING_OPTIONS.language)?.languageTag ?? 'en',
    [chosen],
  );
}

/** `namespace` is a calculator's id, or nothing for the app's own strings. */
export const useT = namespace => translator(useLanguage(), namespace);

/** With no `unit`, it is the default one. */
export function useDisplay(namespace, unit) {
  const language = useLanguage();
  const shownUnit = useSelector(state => unit ?? state.settings.unit);
  const decimals = useSelector(state => state.settings.decimals);
  const separator = useSelector(state => state.settings.separator);
  return useMemo(
    () =>
      createDisplay({
        t: translator(language, namespace),
        language,
        unit: shownUnit,
        decimals,
        separator,
      }),
    [language, namespace, shownUnit, decimals, separator],
  );
}
