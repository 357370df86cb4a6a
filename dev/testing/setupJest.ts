import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-video', () => require('./fakeExpoVideo'));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

require('react-native-reanimated').setUpTests();

// Importing @react-navigation/stack reads React Native's deprecated InteractionManager.
const logWarning = console.warn;
console.warn = (...parts) => {
  if (!String(parts[0]).startsWith('InteractionManager has been deprecated')) {
    logWarning(...parts);
  }
};

// React's development build captures a stack per element, and Jest's default depth is 100 frames.
Error.stackTraceLimit = 10;
