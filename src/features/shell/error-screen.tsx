import type { ErrorBoundaryProps } from 'expo-router';

import { FailureScreen } from './failure-screen';

/** Shown after a rendering error. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <FailureScreen
      title="Something went wrong"
      message="Your starred places and recent searches are still on this phone."
      onRetry={() => void retry()}
    />
  );
}
