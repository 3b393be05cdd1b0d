import Megaphone from 'lucide-react-native/icons/megaphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { ViolationClassTag } from '../../components/violation-class-tag';
import type { NewItem } from '../../domain/follow/new-item';
import { formatCount, joinDetails } from '../../domain/format';
import { VIOLATION_CLASS_NAMES } from '../../domain/housing/violations';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import type { TypeRow } from './item-list';

function ItemMark({ item: { source, violationClass } }: { item: NewItem }) {
  return (
    <View aria-hidden style={styles.mark}>
      {violationClass === null ? (
        <Icon icon={source === 'violations' ? TriangleAlert : Megaphone} color="secondary" />
      ) : (
        <ViolationClassTag letter={violationClass} />
      )}
    </View>
  );
}

function describeKind({ source, violationClass }: NewItem): string {
  if (source === 'serviceRequests') return 'Service request';
  return joinDetails('Violation', violationClass && VIOLATION_CLASS_NAMES[violationClass]);
}

interface NewItemRowProps {
  item: NewItem;
  /** The address, for a list that spans buildings. */
  location: string | null;
  onPress?: () => void;
}

export function NewItemRow({ item, location, onPress }: NewItemRowProps) {
  return (
    <ListRow
      leading={<ItemMark item={item} />}
      title={item.title}
      subtitle={joinDetails(describeKind(item), location === null && item.detail)}
      onPress={onPress}
    >
      {location ? (
        <Text variant="caption" color="text">
          {joinDetails(location, item.detail)}
        </Text>
      ) : null}
    </ListRow>
  );
}

/** An item under its expanded `TypeSummaryRow`, which already names the class or type. */
export function NestedItemRow({ item, location, dateText, onPress }: NewItemRowProps & { dateText: string }) {
  return (
    <ListRow
      title={location ?? item.title}
      subtitle={joinDetails(
        dateText,
        location !== null && item.source === 'violations' && item.title,
        item.detail,
      )}
      onPress={onPress}
      style={styles.nestedRow}
    />
  );
}

export function TypeSummaryRow({ row, onPress }: { row: TypeRow; onPress: () => void }) {
  const { title, firstItem, itemCount, isExpanded } = row;
  return (
    <ListRow
      leading={<ItemMark item={firstItem} />}
      title={title}
      aria-label={`${title}, ${formatCount(itemCount)}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      trailing={
        <Text variant="bodyStrong" isTabular>
          {formatCount(itemCount)}
        </Text>
      }
    />
  );
}

const MARK_WIDTH = 24;

const styles = StyleSheet.create({
  mark: { minWidth: MARK_WIDTH, alignItems: 'center' },
  nestedRow: { paddingLeft: spacing.lg + MARK_WIDTH + spacing.md },
});
