import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile } from './icon';
import { RowContainer, type RowContainerProps } from './row-container';
import { Text } from './text';
import { spacing } from './theme';
import { useIsLargeText } from './use-is-large-text';

interface ListRowProps extends Omit<RowContainerProps, 'children'> {
  title: string;
  subtitle?: string | null;
  /** Drawn in a tile. At large text sizes it gives its width to the title. */
  icon?: LucideIcon;
  /** Custom content before the title, such as a rank or a tag. */
  leading?: ReactNode;
  /** A value or badge. It moves under the title at large text sizes. It must not be a control. */
  trailing?: ReactNode;
  /** Defaults to true when the row has `onPress`. With `aria-expanded`, it points up or down. */
  hasChevron?: boolean;
  /** Extra lines under the subtitle. */
  children?: ReactNode;
}

function getChevron(isExpanded: boolean | undefined): LucideIcon {
  if (isExpanded === undefined) return ChevronRight;
  return isExpanded ? ChevronUp : ChevronDown;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, trailing, hasChevron, children, style, ...rowProps } = props;
  const isLargeText = useIsLargeText();
  return (
    <RowContainer style={[styles.row, style]} {...rowProps}>
      {icon && !isLargeText && <IconTile icon={icon} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
        {isLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isLargeText && trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {(hasChevron ?? rowProps.onPress !== undefined) && (
        <Icon icon={getChevron(rowProps['aria-expanded'])} size={18} color="secondary" />
      )}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '45%' },
  stackedTrailing: { alignItems: 'flex-start', marginTop: spacing.xs },
});
