export const SETTING_OPTIONS = {
  unit: ['mm', 'inch'],
  decimals: [2, 3, 4],
  separator: ['point', 'comma'],
  language: ['en', 'zh'],
  gcodeSystem: ['A', 'B'],
};

// With no language stored, the device's is used.
export const DEFAULT_SETTINGS = { unit: 'mm', decimals: 3, separator: 'point', gcodeSystem: 'A' };
