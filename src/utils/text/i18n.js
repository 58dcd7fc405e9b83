import { createInstance } from 'i18next';
import { SETTING_OPTIONS } from '../../constants/settings';
import en from '../../constants/strings/app.en';
import zh from '../../constants/strings/app.zh';
import { TILES } from '../../constants/tiles';

const APP_STRINGS = { en, zh };

// A calculator's strings are a namespace under its id, and fall back to the app's.
const namespaces = language => ({
  app: APP_STRINGS[language],
  ...Object.fromEntries(TILES.map(({ id, strings }) => [id, strings[language]])),
});

const i18n = createInstance();
i18n.init({
  resources: Object.fromEntries(SETTING_OPTIONS.language.map(code => [code, namespaces(code)])),
  lng: 'en',
  fallbackLng: false,
  defaultNS: 'app',
  fallbackNS: 'app',
  initAsync: false,
  interpolation: { escapeValue: false },
});

const translators = {};

/** Gives `t(key, params)`. It keeps fixed texts, since a keystroke asks for dozens of them. */
export function translator(language, namespace = 'app') {
  const id = `${language}:${namespace}`;
  if (!translators[id]) {
    const lookUp = i18n.getFixedT(language, namespace);
    const fixed = {};
    translators[id] = (key, params) =>
      params ? lookUp(key, { replace: params }) : (fixed[key] ??= lookUp(key));
  }
  return translators[id];
}
