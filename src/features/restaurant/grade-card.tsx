import { StyleSheet, View } from 'react-native';

import { GRADE_COLORS } from '../../components/grade-colors';
import { formatDate } from '../../domain/calendar';
import { formatQuantity } from '../../domain/format';
import { RESTAURANT_GRADE_LABELS, type RestaurantGrade } from '../../domain/restaurants/restaurant';
import {
  findInspectionAfterGrade,
  type RestaurantDetails,
} from '../../domain/restaurants/restaurant-inspection';
import { Card, CardContent } from '../../ui/card';
import { Text } from '../../ui/text';
import { radii, spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useTheme } from '../../ui/use-theme';

const GRADE_MEANINGS: Record<RestaurantGrade, string> = {
  A: 'The best grade, for 0 to 13 violation points.',
  B: 'The middle grade, for 14 to 27 violation points.',
  C: 'The lowest grade, for 28 or more violation points.',
  pending: 'It didn’t earn an A, or has just reopened. The grade isn’t final yet.',
  ungraded:
    'A first inspection is graded only when it earns an A. Otherwise the grade follows a second visit.',
  uninspected: 'It has applied for a permit and is waiting for its first inspection.',
};

const PLACARD_WORDS: Partial<Record<RestaurantGrade, string>> = {
  pending: 'GRADE\nPENDING',
  ungraded: 'NOT YET\nGRADED',
  uninspected: 'NO\nGRADE',
};

/** A drawing of the grade placard. The text beside it states the grade. */
function Placard({ grade }: { grade: RestaurantGrade }) {
  const color = GRADE_COLORS[grade];
  const borderColor = useTheme().colors[color];
  const words = PLACARD_WORDS[grade];
  return (
    <View aria-hidden style={[styles.placard, { borderColor }]}>
      <Text
        variant={words ? 'microStrong' : 'display'}
        color={color}
        allowFontScaling={false}
        style={words ? styles.words : styles.letter}
      >
        {words ?? grade}
      </Text>
    </View>
  );
}

export function GradeCard({ restaurant }: { restaurant: RestaurantDetails }) {
  const { grade, inspectedOn } = restaurant;
  const isLargeText = useIsLargeText();
  const laterInspection = findInspectionAfterGrade(restaurant);
  return (
    <Card style={styles.card}>
      <CardContent accessible style={[styles.content, !isLargeText && styles.inlineContent]}>
        <Placard grade={grade} />
        <View style={[styles.texts, !isLargeText && styles.fill]}>
          <Text variant="heading">{RESTAURANT_GRADE_LABELS[grade]}</Text>
          {inspectedOn !== null && <Text>Inspected {formatDate(inspectedOn)}</Text>}
          <Text variant="caption">{GRADE_MEANINGS[grade]}</Text>
        </View>
      </CardContent>
      {laterInspection !== null && (
        <CardContent>
          <Text variant="caption">
            A later inspection, on {formatDate(laterInspection.date)}, scored{' '}
            {formatQuantity(laterInspection.score ?? 0, 'point')} and gave no new grade.
          </Text>
        </CardContent>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.lg },
  content: { gap: spacing.lg, paddingVertical: spacing.lg },
  inlineContent: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: spacing.xxs },
  fill: { flex: 1 },
  placard: {
    width: 80,
    height: 98,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.tile,
  },
  letter: { fontSize: 62, lineHeight: 74, letterSpacing: 0 },
  words: { fontSize: 13, lineHeight: 17, textAlign: 'center' },
});
