import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { Button } from './button';
import { ChipRow } from './chip-row';
import { SearchField } from './search-field';
import { SegmentedControl } from './segmented-control';
import { Sheet } from './sheet';
import { SkeletonList } from './skeleton';
import { Snackbar } from './snackbar';
import { SwitchRow } from './switch-row';
import { Text } from './text';

const OPTIONS = [
  { value: 'zip', label: 'ZIP' },
  { value: 'precinct', label: 'Precinct' },
];

function renderInScreen(element) {
  renderRouter({ index: () => element });
}

test('a chip row marks its selection and reports another', () => {
  const onSelect = jest.fn();
  renderInScreen(<ChipRow label="Geography" options={OPTIONS} selectedValue="zip" onSelect={onSelect} />);

  fireEvent.press(screen.getByRole('tab', { name: 'Precinct', selected: false }));

  expect(screen.getByRole('tab', { name: 'ZIP' })).toBeSelected();
  expect(onSelect).toHaveBeenCalledWith('precinct');
});

test('a segmented control marks its selection and reports another', () => {
  const onSelect = jest.fn();
  renderInScreen(
    <SegmentedControl label="Geography" options={OPTIONS} selectedValue="zip" onSelect={onSelect} />,
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Precinct', checked: false }));

  expect(screen.getByRole('radio', { name: 'ZIP' })).toBeChecked();
  expect(onSelect).toHaveBeenCalledWith('precinct');
});

test('a switch row is one switch that inverts its value', () => {
  const onValueChange = jest.fn();
  renderInScreen(<SwitchRow title="Notifications" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByRole('switch', { checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('the clear button empties a search field', () => {
  const onChangeText = jest.fn();
  renderInScreen(<SearchField label="Search" value="alder" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', { name: 'Clear text' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('a busy button ignores presses', () => {
  const onPress = jest.fn();
  renderInScreen(<Button label="Export" isBusy onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Export', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a skeleton tells a screen reader what is loading', () => {
  renderInScreen(<SkeletonList label="Loading landlords" />);

  expect(screen.getByRole('progressbar', { name: 'Loading landlords' })).toBeBusy();
});

test.each([
  ['its close button', () => fireEvent.press(screen.getByRole('button', { name: 'Close' }))],
  ['the Android back button', () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
])('a sheet closes on %s', (_, closeSheet) => {
  const onClose = jest.fn();
  renderInScreen(
    <Sheet isVisible title="Export" onClose={onClose}>
      <Text>Body</Text>
    </Sheet>,
  );

  closeSheet();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet closes when a link opens another screen', () => {
  const onClose = jest.fn();
  const SheetScreen = () => (
    <Sheet isVisible title="Export" onClose={onClose}>
      <Text>Body</Text>
    </Sheet>
  );
  renderRouter({ _layout: () => <Stack />, index: SheetScreen, detail: () => null });
  expect(onClose).not.toHaveBeenCalled();

  act(() => router.navigate('/detail'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a snackbar dismisses itself after its timeout', () => {
  const onDismiss = jest.fn();
  renderInScreen(<Snackbar message="Removed" onDismiss={onDismiss} />);
  expect(onDismiss).not.toHaveBeenCalled();

  act(() => jest.advanceTimersByTime(10_000));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
