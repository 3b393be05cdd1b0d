import { configure } from '@testing-library/react-native';

// A query waits for real SQL engines and, on a cold cache, for Babel. Only a failing test reaches the timeout.
configure({ asyncUtilTimeout: 90_000 });
