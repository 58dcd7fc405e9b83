import { createDisplay } from '../text/display';
import { translator } from '../text/i18n';

export const selectSetting = (state, name) => state.settings[name] ?? state.device(name);

const displays = new Map();

/** The same settings give the same display. `namespace` is a calculator's id, or nothing. */
export function selectDisplay(state, namespace, unit = state.settings.unit) {
  const [language, separator, decimals] = ['language', 'separator', 'decimals'].map(name =>
    selectSetting(state, name),
  );
  const key = [namespace, unit, language, separator, decimals].join();
  if (!displays.has(key)) {
    const t = translator(language, namespace);
    displays.set(key, createDisplay({ t, language, unit, decimals, separator }));
  }
  return displays.get(key);
}

/** The Context that a calculator works in (see form/shapes.js), with its display. */
export function selectContext(state, namespace, unit) {
  const { control, maxRpm, power } = state.settings;
  return {
    unit,
    display: selectDisplay(state, namespace, unit),
    machine: { control, maxRpm: maxRpm ?? undefined, power: power ?? undefined },
    materials: state.materials,
  };
}
