import { configure } from '@testing-library/react-native';

// Screen tests wait for real SQL engines, which are slow on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });
