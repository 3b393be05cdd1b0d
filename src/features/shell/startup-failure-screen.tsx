import { FailureScreen } from './failure-screen';

/** Shown in place of the router when the database cannot be opened. */
export function StartupFailureScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <FailureScreen
      title="Couldn’t open the app’s storage"
      message="Your phone may be out of space. Free some up and try again. Nothing you saved has been removed."
      onRetry={onRetry}
    />
  );
}
