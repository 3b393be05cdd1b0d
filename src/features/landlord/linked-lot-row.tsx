import { formatCount, formatQuantity } from '../../domain/format';
import { describeLinkedLot, type LinkedLot } from '../../domain/owner/portfolio';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';

export function LinkedLotRow({ lot, onPress }: { lot: LinkedLot; onPress: () => void }) {
  const { label, openViolationCount, openClassCCount } = lot;
  const isLargeText = useIsLargeText();
  const classCText = `${formatCount(openClassCCount)} class C`;
  const description = describeLinkedLot(lot);
  return (
    <ListRow
      title={label}
      subtitle={description}
      aria-label={`${label}, ${formatQuantity(openViolationCount, 'open violation')}, ${classCText}. ${description}`}
      hasChevron={false}
      onPress={onPress}
      trailing={
        <>
          <Text variant="bodyStrong" isTabular color={openViolationCount > 0 ? 'text' : 'secondary'}>
            {formatCount(openViolationCount)}
            {isLargeText && ' open'}
          </Text>
          <Text
            variant={openClassCCount > 0 ? 'captionStrong' : 'caption'}
            color={openClassCCount > 0 ? 'hazard' : 'secondary'}
          >
            {classCText}
          </Text>
        </>
      }
    />
  );
}
