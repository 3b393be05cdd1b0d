import { createWidget } from 'expo-widgets';

import type { WidgetRow } from '../../domain/follow/widget-row';
import { IosWidgetLayout } from './ios-widget-layout';
import { createWidgetLines, WIDGET_NAME } from './widget-lines';

const widget = createWidget(WIDGET_NAME, IosWidgetLayout);

export async function updateWidget(rows: readonly WidgetRow[]): Promise<void> {
  widget.updateSnapshot({ lines: createWidgetLines(rows) });
}

/** Replaces the snapshot at launch: a restored backup holds the old snapshot, but not the database. */
export function registerWidget(loadRows: () => Promise<WidgetRow[]>): void {
  // When the rows are unreadable, the widget keeps its last snapshot and the screens report the error.
  loadRows().then(updateWidget, () => undefined);
}
