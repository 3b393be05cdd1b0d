import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import type { Comparison } from '../../domain/compare/compare-reports';
import { formatList } from '../../domain/format';
import { UNAVAILABLE_TEXT } from '../../domain/report/report-text';
import { useIsOnline } from '../../hooks/use-is-online';
import { Banner } from '../../ui/banner';
import { spacing } from '../../ui/theme';

function describeFailures({ buildings }: Comparison): string {
  return buildings
    .filter(({ failedParts }) => failedParts.length > 0)
    .map(({ name, failedParts }) => `${name}: ${formatList(failedParts.map((part) => part.label))}.`)
    .join('\n');
}

/** What to read before the figures: official statuses, missing data and the limits of the records. */
export function ComparisonNotices({ comparison, onRetry }: { comparison: Comparison; onRetry: () => void }) {
  const isOnline = useIsOnline();
  const { buildings, hasFailure } = comparison;
  const failureText =
    describeFailures(comparison) || (isOnline && hasFailure ? 'Some ranks are missing.' : '');
  return (
    <>
      {buildings.flatMap(({ name, pinnedStatuses }, side) =>
        pinnedStatuses.map(({ key, title, detail }) => (
          <Banner
            key={`${side}:${key}`}
            tone="hazard"
            title={title}
            message={`${name}\n${detail}`}
            style={styles.banner}
          />
        )),
      )}
      {failureText !== '' && (
        <Banner
          icon={isOnline ? CloudOff : WifiOff}
          title={UNAVAILABLE_TEXT[isOnline ? 'error' : 'offline']}
          message={failureText}
          action={isOnline ? { label: 'Retry', onPress: onRetry } : undefined}
          style={styles.banner}
        />
      )}
      {buildings.map(
        ({ name, coverageNotes }, side) =>
          coverageNotes.length > 0 && (
            <Banner key={side} title={name} message={coverageNotes.join('\n\n')} style={styles.banner} />
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginTop: spacing.sm } });
