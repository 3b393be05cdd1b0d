import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from '../../ui/text';
import { ErrorScreen } from './error-screen';
import { NotFoundScreen } from './not-found-screen';

test('an unknown link offers a way to Search', () => {
  renderRouter({ index: () => null, '+not-found': NotFoundScreen }, { initialUrl: '/no-such-screen' });

  fireEvent.press(screen.getByRole('button', { name: 'Go to Search' }));

  expect(screen).toHavePathname('/');
});

test('a screen that failed to render can be retried', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('Rendering failed.');
    return <Text>Recovered</Text>;
  }
  renderRouter({ index: { default: FailingScreen, ErrorBoundary: ErrorScreen } });

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
