import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/format';
import type { PortfolioTotals } from '../../domain/owner/portfolio';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';

const MISSING_VALUE_TEXT = '–';

/** The row of totals on the band. Without `totals` it keeps its height. */
export function LandlordTotals({ totals }: { totals: PortfolioTotals | null }) {
  const isLargeText = useIsLargeText();
  const figures = [
    { label: totals?.lotCount === 1 ? 'Building' : 'Buildings', value: totals?.lotCount },
    { label: totals?.unitCount === 1 ? 'Home' : 'Homes', value: totals?.unitCount || undefined },
    {
      label: totals?.openViolationCount === 1 ? 'Open violation' : 'Open violations',
      value: totals?.openViolationCount,
    },
    { label: 'Class C', value: totals?.openClassCCount },
  ];
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value === undefined ? 'unknown' : formatCount(value)}`}
          style={isLargeText && styles.halfWidth}
        >
          <Text variant="value" color={value === undefined ? 'onBandSecondary' : 'onBand'}>
            {value === undefined ? MISSING_VALUE_TEXT : formatCount(value)}
          </Text>
          <Text variant="caption" color="onBandSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.sm,
  },
  halfWidth: { width: '48%' },
});
