import { formatCount } from '../../domain/format';
import type { WidgetRow } from '../../domain/follow/widget-row';

/** Equals the widget name in app.config.ts. */
export const WIDGET_NAME = 'StarredPlaces';
export const MAX_LINE_COUNT = 3;

/** A row with its text formatted, as both layouts draw it. */
export interface WidgetLine {
  label: string;
  url: string;
  hasNewItems: boolean;
  statusText: string;
  accessibilityText: string;
}

export function createWidgetLines(rows: readonly WidgetRow[]): WidgetLine[] {
  return rows.slice(0, MAX_LINE_COUNT).map(({ label, url, newCount }) => {
    const statusText = newCount > 0 ? `${formatCount(newCount)} new` : 'Nothing new';
    return {
      label,
      url,
      hasNewItems: newCount > 0,
      statusText,
      accessibilityText: `${label}, ${statusText}`,
    };
  });
}
