import { configure } from '@testing-library/react-native';

// A query waits for real SQL engines and, on a cold cache, for Babel. Only a failing test reaches the timeout.
configure({ asyncUtilTimeout: 90_000 });

// Jest loads Swipeable's CommonJS build, in which Babel does not find the worklets. Metro loads its source.
const WORKLET_WARNING = 'Some of the callbacks in the gesture are worklets and some are not';

beforeAll(() => {
  const logError = console.error;
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    if (!String(parts[0]).includes(WORKLET_WARNING)) logError(...parts);
  });
});
