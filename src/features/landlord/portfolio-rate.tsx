import { StyleSheet } from 'react-native';

import { formatQuantity, formatRate } from '../../domain/format';
import { compareWithCityRate, type PortfolioTotals } from '../../domain/owner/portfolio';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

export function PortfolioRate({
  totals: { violationsPerUnit, unknownUnitLotCount },
}: {
  totals: PortfolioTotals;
}) {
  return (
    <Card style={styles.card}>
      {violationsPerUnit === null ? (
        <ListRow title="Open violations per home" subtitle="Unknown: the city lists no number of homes" />
      ) : (
        <ListRow
          title="Open violations per home"
          subtitle={compareWithCityRate(violationsPerUnit)}
          trailing={<Text variant="value">{formatRate(violationsPerUnit)}</Text>}
        >
          {unknownUnitLotCount > 0 && (
            <Text variant="caption">
              Leaves out {formatQuantity(unknownUnitLotCount, 'building')} with an unknown number of homes
            </Text>
          )}
        </ListRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.lg } });
