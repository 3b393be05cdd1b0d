// The interface of index.ios.ts and index.android.ts. Metro selects the file for the platform.
import type { WidgetRow } from '../../domain/follow/widget-row';

/** Shows the first three of `rows`, or the empty state, on every home screen widget. */
export function updateWidget(rows: readonly WidgetRow[]): Promise<void>;

/** Call once at module scope of the entry: Android starts the app without screens to draw a widget. */
export function registerWidget(loadRows: () => Promise<WidgetRow[]>): void;
