/** One starred place on the home screen widget. */
export interface WidgetRow {
  label: string;
  newCount: number;
  /** The deep link that a tap on the row opens. */
  url: string;
}
