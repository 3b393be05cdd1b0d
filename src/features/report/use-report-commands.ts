import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { isExternalLink, type ReportCommands } from '../../components/report/report-commands';
import { useServices } from '../../services/services-context';

/** Returns commands with a stable identity, and the state of the sheet and the message that they show. */
export function useReportCommands() {
  const services = useServices();
  // The key outlives the sheet's visibility, so that the sheet keeps its content while it fades out.
  const [explainedMetricKey, setExplainedMetricKey] = useState<string | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [hasLinkFailed, setHasLinkFailed] = useState(false);

  const commands = useMemo<ReportCommands>(
    () => ({
      explainMetric(metricKey) {
        setExplainedMetricKey(metricKey);
        setIsSheetVisible(true);
      },
      openLink(href) {
        setIsSheetVisible(false);
        if (isExternalLink(href)) services.openExternalUrl(href).catch(() => setHasLinkFailed(true));
        else router.push(href);
      },
    }),
    [services],
  );

  return {
    commands,
    explainedMetricKey,
    isSheetVisible,
    closeSheet: () => setIsSheetVisible(false),
    hasLinkFailed,
    dismissLinkFailure: () => setHasLinkFailed(false),
  };
}
