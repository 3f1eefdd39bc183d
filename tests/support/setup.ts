import { mockAppState } from './app-state';
import { setFontScale } from './font-scale';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The icon font loads asynchronously, which would update every icon after a test's last step.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

/** A console error or warning fails the test. A test that expects one mocks the method itself. */
let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => void consoleMessages.push(values.join(' ')));
  }
});

afterEach(() => expect(consoleMessages).toEqual([]));

/** Sunday, January 10, 2027, at noon. The clock changes only when a test advances it. */
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 10, 12),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
});

beforeEach(mockAppState);

// React Native's preset has a font scale of 2.
beforeEach(() => setFontScale(1));
