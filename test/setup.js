const { format } = require('node:util');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
// Jest has no layout, so FlashList is given a viewport of 900 points and rows of 100.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));
require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

// The tab navigator sets private state 32 ms after a tab change, which can fall between two steps of a test.
const TAB_TRANSITION_WARNING = 'An update to BottomTabView inside a test was not wrapped in act';

let consoleErrorSpy;

beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => {
  const messages = consoleErrorSpy.mock.calls
    .map((parameters) => format(...parameters))
    .filter((message) => !message.startsWith(TAB_TRANSITION_WARNING));
  consoleErrorSpy.mockRestore();
  if (messages.length > 0) {
    throw new Error(`console.error was called ${messages.length} times; the first message is:\n${messages[0]}`);
  }
});
