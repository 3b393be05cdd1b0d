import { StateView } from '../../ui/state-view';

export function SavedPlacesError({ onRetry }: { onRetry: () => void }) {
  return (
    <StateView
      kind="error"
      title="Couldn’t read your starred places"
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
