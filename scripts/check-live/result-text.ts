import { formatQuantity, joinDetails } from '../../src/domain/format';
import type { CheckResult, Finding } from './query-runner';

const FINDING_TITLES: Record<Finding['kind'], string> = {
  renamedColumn: 'Renamed or removed columns',
  error: 'Errors',
  unreadableRows: 'Unreadable rows',
  retried: 'Succeeded after a retry',
  slow: 'Slow responses',
};

export function hasFailed({ findings }: CheckResult): boolean {
  return findings.some(({ kind }) => kind === 'renamedColumn' || kind === 'error');
}

export function formatResultLine(result: CheckResult): string {
  const { name, rowCount, durationMs, findings } = result;
  const passLabel = findings.length > 0 ? 'WARN' : 'ok  ';
  const details = joinDetails(rowCount !== null && formatQuantity(rowCount, 'row'), `${durationMs} ms`);
  return `${hasFailed(result) ? 'FAIL' : passLabel} ${name}: ${details}`;
}

export function formatSummary(results: readonly CheckResult[]): string {
  const paragraphs = Object.entries(FINDING_TITLES).flatMap(([kind, title]) => {
    const lines = results.flatMap(({ name, findings }) =>
      findings.filter((finding) => finding.kind === kind).map(({ text }) => `  ${name}: ${text}`),
    );
    return lines.length === 0 ? [] : [[title, ...lines].join('\n')];
  });
  return [...paragraphs, `${results.filter(hasFailed).length} of ${results.length} queries failed.`].join(
    '\n\n',
  );
}
