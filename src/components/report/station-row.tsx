import Accessibility from 'lucide-react-native/icons/accessibility';
import { StyleSheet, View } from 'react-native';

import { formatList } from '../../domain/format';
import type { ReportRow } from '../../domain/report/report-model';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { joinSpokenParts } from './spoken-text';
import { SubwayRouteDisc } from './subway-route-disc';

const MAX_TRAILING_ROUTE_COUNT = 3;

export function StationRow({ station }: { station: Extract<ReportRow, { kind: 'station' }> }) {
  const { name, distanceText, accessibility, accessibilityText } = station;
  const { routes } = station;
  const hasManyRoutes = routes.length > MAX_TRAILING_ROUTE_COUNT;
  const discs = (
    <View style={[styles.discs, hasManyRoutes && styles.stackedDiscs]}>
      {routes.map((route) => (
        <SubwayRouteDisc key={route} route={route} />
      ))}
    </View>
  );

  return (
    <ListRow
      aria-label={joinSpokenParts(`${name}, ${formatList(routes)} trains`, distanceText, accessibilityText)}
      title={name}
      trailing={!hasManyRoutes && discs}
    >
      <View style={styles.details}>
        <Text variant="caption">{distanceText} ·</Text>
        {accessibility !== 'none' && <Icon icon={Accessibility} size={14} color="secondary" />}
        <Text variant="caption">{accessibilityText}</Text>
      </View>
      {hasManyRoutes && discs}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  discs: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  stackedDiscs: { marginTop: 6, marginBottom: spacing.xxs },
});
