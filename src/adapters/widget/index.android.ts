import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { WidgetRow } from '../../domain/follow/widget-row';
import { renderAndroidWidget } from './android-widget-layout';
import { createWidgetLines, WIDGET_NAME } from './widget-lines';

export async function updateWidget(rows: readonly WidgetRow[]): Promise<void> {
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: () => renderAndroidWidget(createWidgetLines(rows)),
  });
}

export function registerWidget(loadRows: () => Promise<WidgetRow[]>): void {
  registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED' || widgetAction === 'WIDGET_CLICK') return;
    renderWidget(renderAndroidWidget(createWidgetLines(await loadRows())));
  });
}
