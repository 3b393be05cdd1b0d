import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import type { RowIcon } from '../../domain/report/report-model';
import { DetailText } from '../../ui/detail-text';
import { Icon, IconTile } from '../../ui/icon';
import { RowContainer, type RowContainerProps } from '../../ui/row-container';
import { Text } from '../../ui/text';
import { spacing, type ColorToken } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { isExternalLink } from './report-commands';
import { ROW_ICONS } from './row-icons';
import { joinSpokenParts } from './spoken-text';

/** On a narrow screen, the value moves under the label rather than squeeze it below this width. */
const MIN_LABEL_WIDTH = 116;

interface FactRowProps extends Omit<RowContainerProps, 'children' | 'style'> {
  icon: RowIcon | null;
  label: string;
  valueText: string | null;
  valueColor?: ColorToken;
  /** One caption line each. */
  details: (string | null)[];
  /** The destination of `onPress`, which selects the trailing arrow. */
  href?: string | null;
}

/** A statement without a track. The value shares the label's line, and the details take the full width. */
export function FactRow({ icon, label, valueText, valueColor, details, href, ...rowProps }: FactRowProps) {
  const isLargeText = useIsLargeText();
  // Words in a row without an icon, such as "Never inspected", are as quiet as "None recorded".
  const isValueStrong = icon !== null || /^\d/.test(valueText ?? '');
  return (
    <RowContainer
      aria-label={joinSpokenParts(valueText ? `${label}: ${valueText}` : label, ...details)}
      style={styles.row}
      {...rowProps}
    >
      {icon && !isLargeText && <IconTile icon={ROW_ICONS[icon]} />}
      <View style={styles.texts}>
        <View style={!isLargeText && styles.inlineSummary}>
          <Text variant="bodyStrong" style={!isLargeText && styles.inlineLabel}>
            {label}
          </Text>
          {valueText ? (
            <Text
              variant={isValueStrong ? 'bodyStrong' : 'body'}
              color={valueColor ?? (isValueStrong ? 'text' : 'secondary')}
              style={styles.value}
            >
              {valueText}
            </Text>
          ) : null}
        </View>
        {details.map((detail, index) => (detail ? <DetailText key={index} text={detail} /> : null))}
      </View>
      {href ? (
        <Icon icon={isExternalLink(href) ? ArrowUpRight : ChevronRight} size={18} color="secondary" />
      ) : null}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 1 },
  inlineSummary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  inlineLabel: { flexGrow: 1, flexBasis: MIN_LABEL_WIDTH },
  value: { fontSize: 15 },
});
