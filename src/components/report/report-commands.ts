/** What a row of a report can ask its screen to do. */
export interface ReportCommands {
  explainMetric: (metricKey: string) => void;
  /** `href` is a path inside the app or an https URL. */
  openLink: (href: string) => void;
}

export function isExternalLink(href: string): boolean {
  return href.startsWith('https://');
}
