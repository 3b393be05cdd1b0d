import type { Failure } from '../../domain/report/report-model';
import { UNAVAILABLE_TEXT } from '../../domain/report/report-text';
import { StateRow } from '../../ui/state-view';

interface UnavailableRowProps {
  failure: Failure;
  /** Names the missing part, when the rest of the section has loaded. */
  label?: string;
  onRetry: () => void;
}

/** Offline there is no retry: the app loads the data when the connection returns. */
export function UnavailableRow({ failure, label, onRetry }: UnavailableRowProps) {
  return (
    <StateRow
      kind={failure}
      title={label ? `${label}: ${UNAVAILABLE_TEXT[failure]}` : UNAVAILABLE_TEXT[failure]}
      action={failure === 'error' ? { label: 'retry', onPress: onRetry } : undefined}
    />
  );
}
