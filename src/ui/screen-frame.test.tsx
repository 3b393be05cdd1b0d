import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ListScreen } from './list-screen';
import { ScrollScreen } from './scroll-screen';
import { Text } from './text';

function DetailScreen() {
  return (
    <ScrollScreen variant="band" title="120 Alder Street">
      <Text>Body</Text>
    </ScrollScreen>
  );
}

function NamesScreen() {
  const list = { data: ['Alder', 'Juniper'], renderItem: ({ item }) => <Text>{item}</Text> };
  return <ListScreen variant="plain" title="Names" list={list} />;
}

const ROUTES = { index: () => null, detail: DetailScreen, names: NamesScreen };

test('Back returns to the previous screen', () => {
  renderRouter(ROUTES, { initialUrl: '/names' });
  act(() => router.push('/detail'));

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen).toHavePathname('/names');
});

test('Back opens Search when there is no history', () => {
  renderRouter(ROUTES, { initialUrl: '/detail' });

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen).toHavePathname('/');
});

test('the title appears in the bar once the large title has scrolled away', () => {
  renderRouter(ROUTES, { initialUrl: '/detail' });
  expect(screen.getAllByText('120 Alder Street')).toHaveLength(1);

  fireEvent.scroll(screen.getByText('Body'), { nativeEvent: { contentOffset: { y: 200 } } });

  expect(screen.getAllByText('120 Alder Street')).toHaveLength(2);
});

test('a list screen shows its heading and items', () => {
  renderRouter(ROUTES, { initialUrl: '/names' });

  expect(screen.getByRole('heading', { name: 'Names' })).toBeOnTheScreen();
  expect(screen.getByText('Juniper')).toBeOnTheScreen();
});
