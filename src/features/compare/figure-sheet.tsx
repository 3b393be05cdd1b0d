import type { ComparisonRow } from '../../domain/compare/compare-reports';
import { listRowMetrics } from '../../domain/compare/comparison-text';
import type { Pair } from '../../domain/compare/pair';
import { Card, CardContent } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { ComparisonRowView } from './comparison-row-view';

interface FigureSheetProps {
  isVisible: boolean;
  row: ComparisonRow;
  names: Pair<string>;
  onOpenPath: (path: string) => void;
  onClose: () => void;
}

/** Explains one compared figure, and links to each building's records. */
export function FigureSheet({ isVisible, row, names, onOpenPath, onClose }: FigureSheetProps) {
  const [metric] = listRowMetrics(row);
  return (
    <Sheet isVisible={isVisible} title="About this figure" onClose={onClose}>
      <Card>
        <ComparisonRowView row={row} names={names} />
      </Card>
      <Card>
        <CardContent>
          <Text>{metric?.explanation.method}</Text>
        </CardContent>
        {row.cells.map((cell, side) => {
          const link = cell.kind === 'metric' ? cell.metric.link : null;
          return (
            link && (
              <ListRow
                key={side}
                title={link.label}
                subtitle={names[side]}
                onPress={() => onOpenPath(link.href)}
              />
            )
          );
        })}
      </Card>
    </Sheet>
  );
}
