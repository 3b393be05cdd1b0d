import { render } from '@testing-library/react-native';
import { Pressable, Text } from 'react-native';

import { expectAccessibleControls } from './accessible-controls';

test.each([
  ['role', { 'aria-label': 'Save' }],
  ['name', { role: 'button' }],
  ['checked state', { role: 'switch', 'aria-label': 'Notifications' }],
] as const)('a pressable without a %s fails the assertion', (_, props) => {
  render(
    <Pressable role="button" onPress={jest.fn()}>
      <Text>Open</Text>
      <Pressable {...props} onPress={jest.fn()} />
    </Pressable>,
  );

  expect(expectAccessibleControls).toThrow();
});
