import type { Failure } from '../domain/report/report-model';
import { UNAVAILABLE_TEXT } from '../domain/report/report-text';
import { StateView } from '../ui/state-view';

export const PORTAL_ERROR_TEXT = 'The city’s data service didn’t answer.';

interface UnavailableViewProps {
  failure: Failure;
  /** Says what loads when the connection returns. */
  offlineMessage: string;
  onRetry: () => void;
}

/** The failure of a whole screen or list. Offline there is no retry: the app loads the data when it reconnects. */
export function UnavailableView({ failure, offlineMessage, onRetry }: UnavailableViewProps) {
  const isOffline = failure === 'offline';
  return (
    <StateView
      kind={failure}
      title={UNAVAILABLE_TEXT[failure]}
      message={isOffline ? offlineMessage : PORTAL_ERROR_TEXT}
      action={isOffline ? undefined : { label: 'Retry', onPress: onRetry }}
    />
  );
}
