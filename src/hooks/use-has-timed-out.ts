import { useEffect, useState } from 'react';

/** Returns true from `timeoutMs` after the component mounts. */
export function useHasTimedOut(timeoutMs: number): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasTimedOut(true), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [timeoutMs]);

  return hasTimedOut;
}
