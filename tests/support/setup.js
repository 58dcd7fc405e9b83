import 'react-native-gesture-handler/jestSetup';
import fc from 'fast-check';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(),
  getNumberFormatSettings: jest.fn(() => ({ decimalSeparator: '.' })),
}));

fc.configureGlobal({ seed: 286, numRuns: 200 });
