const { format } = require('node:util');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

// These components set private state from a timer (32 and 50 ms), which can expire between two steps of a test.
const LIBRARY_TIMER_WARNING_PATTERN =
  /^An update to (BottomTabView|VirtualizedList) inside a test was not wrapped in act/;

let consoleErrorSpy;

beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => {
  const messages = consoleErrorSpy.mock.calls
    .map((parameters) => format(...parameters))
    .filter((message) => !LIBRARY_TIMER_WARNING_PATTERN.test(message));
  consoleErrorSpy.mockRestore();
  if (messages.length > 0) {
    throw new Error(`console.error was called ${messages.length} times; the first message is:\n${messages[0]}`);
  }
});
