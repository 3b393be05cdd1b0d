import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const STATE_KEYS_BY_ROLE = { switch: 'checked', radio: 'checked', checkbox: 'checked', tab: 'selected' };

function readText(node: ReactTestInstance | string): string {
  if (typeof node === 'string') return node;
  return isHiddenFromAccessibility(node) ? '' : node.children.map(readText).join('');
}

/** A Pressable passes `onClick` to its host view. */
function isControl({ type, props }: ReactTestInstance): boolean {
  return typeof type === 'string' && Boolean(props.onClick ?? props.onPress ?? props.onChangeText);
}

/** Lists the pressables and text fields that a screen reader can reach on the current screen. */
function listControls() {
  return screen.UNSAFE_root.findAll((node) => isControl(node) && !isHiddenFromAccessibility(node)).map(
    (node) => {
      const { props } = node;
      const role = props.role ?? props.accessibilityRole;
      const name = (props['aria-label'] ?? props.accessibilityLabel ?? readText(node)).trim();
      const stateKey = STATE_KEYS_BY_ROLE[role];
      return { role, name, isStateMissing: stateKey && props.accessibilityState?.[stateKey] === undefined };
    },
  );
}

/** Asserts that the screen has controls, and that each has a role, a name and the state that its role requires. */
export function expectAccessibleControls(): void {
  const controls = listControls();
  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, name, isStateMissing }) => !role || !name || isStateMissing)).toEqual([]);
}
