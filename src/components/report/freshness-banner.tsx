import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { Freshness } from '../../domain/report/report-model';
import { useIsOnline } from '../../hooks/use-is-online';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { createFreshnessNotice } from './freshness-text';

const NOTICE_ICONS = { offline: WifiOff, refreshFailed: CloudOff, notStored: HardDrive };

export function FreshnessBanner({ freshness, onRetry }: { freshness: Freshness; onRetry: () => void }) {
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const notice = createFreshnessNotice(freshness, { now: clock.getTime(), isOnline });
  if (notice === null) return null;
  return (
    <Banner
      isFullBleed
      icon={NOTICE_ICONS[notice.kind]}
      message={notice.message}
      action={notice.kind === 'refreshFailed' ? { label: 'Retry', onPress: onRetry } : undefined}
    />
  );
}
