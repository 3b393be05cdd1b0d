import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../domain/format';
import type { Report } from '../../domain/report/report-model';
import { useServices } from '../../services/services-context';
import { DetailText } from '../../ui/detail-text';
import { IconButton } from '../../ui/icon-button';
import { NO_BREAK_SPACE, Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { describeUpdateTime } from '../../components/report/freshness-text';

export function HeaderDetails({ report, onRefresh }: { report: Report; onRefresh: () => void }) {
  const { clock } = useServices();
  return (
    <View style={styles.row}>
      <View accessible style={styles.lines}>
        <DetailText text={joinDetails(...report.headerFacts) || NO_BREAK_SPACE} color="onBandSecondary" />
        <Text variant="caption" color="onBandSecondary">
          {describeUpdateTime(report.freshness, clock.getTime()) ?? NO_BREAK_SPACE}
        </Text>
      </View>
      <IconButton
        icon={RefreshCw}
        label="Refresh"
        isOnBand
        color="onBandSecondary"
        isDisabled={report.freshness.isRefreshing}
        onPress={onRefresh}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the icon with the bar's icons, and absorb the button's touch padding.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10, marginVertical: -spacing.sm },
  lines: { flex: 1 },
});
