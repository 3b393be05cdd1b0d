import { createElement } from 'react';

import type { AreaMapProps } from '../../src/services/area-map';

/**
 * Renders a host element that carries the map's props. A test finds it by `accessibilityLabel`, reads what the
 * map was asked to draw, and fires `areaPress`, `tileError` or `mapError` on it.
 */
export function FakeAreaMap(props: AreaMapProps) {
  return createElement('AreaMap', { ...props, accessible: true, role: 'img' });
}
