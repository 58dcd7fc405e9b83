export const SETTING_OPTIONS = {
  unit: ['mm', 'inch'],
  decimals: [2, 3, 4],
  separator: ['point', 'comma'],
  language: ['en', 'zh'],
};

// With no language or separator stored, the device's is used.
export const DEFAULT_SETTINGS = { unit: 'mm', decimals: 3, control: 'fanucA' };
