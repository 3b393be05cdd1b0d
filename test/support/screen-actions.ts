import { fireEvent, screen } from '@testing-library/react-native';

export async function typeSearch(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

export function submitSearch(): void {
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}
