import { OnboardingGate } from '../../features/onboarding/onboarding-gate';
import { TabsLayout } from '../../features/shell/tabs-layout';

/** Only the tabs wait for Onboarding, so a link to a report opens at once. */
export default function GatedTabsLayout() {
  return (
    <OnboardingGate>
      <TabsLayout />
    </OnboardingGate>
  );
}
