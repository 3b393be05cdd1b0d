import { useState, type ReactNode } from 'react';

import { useSettings, useUpdateSettings } from '../../hooks/use-settings';
import { OnboardingScreen } from './onboarding-screen';

/** Shows Onboarding in place of `children` until it is complete. Unreadable settings skip it. */
export function OnboardingGate({ children }: { children: ReactNode }) {
  const { data: settings } = useSettings();
  const updateSettings = useUpdateSettings();
  // The app opens even if the setting cannot be stored; Onboarding then returns at the next launch.
  const [isDismissed, setIsDismissed] = useState(false);

  function completeOnboarding() {
    setIsDismissed(true);
    updateSettings.mutate({ isOnboardingComplete: true });
  }

  const isRequired = settings?.isOnboardingComplete === false && !isDismissed;
  return isRequired ? <OnboardingScreen onComplete={completeOnboarding} /> : children;
}
