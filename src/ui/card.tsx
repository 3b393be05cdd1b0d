import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii, spacing } from './theme';
import { createThemedStyles } from './use-theme';

export function Hairline() {
  return <View style={useStyles().hairline} />;
}

/** A surface with a hairline between its direct children. Rows bring their own padding. */
export function Card({ children, style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.top, styles.bottom, style]} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Hairline />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** Padded free-form content in a card. */
export function CardContent({ style, ...viewProps }: ViewProps) {
  return <View style={[useStyles().content, style]} {...viewProps} />;
}

interface CardListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card that a virtualized list draws. It includes the screen's side margins. */
export function CardListItem({ isFirst, isLast, children }: CardListItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.listItem, isFirst && styles.top, isLast && styles.bottom]}>
      {!isFirst && <Hairline />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: { backgroundColor: colors.card, overflow: 'hidden', borderCurve: 'continuous' },
  top: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  listItem: { marginHorizontal: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingVertical: 14, gap: spacing.xs },
  hairline: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.hairline },
}));
