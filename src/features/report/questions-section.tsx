import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Question } from '../../domain/report/report-model';
import { Card } from '../../ui/card';
import { DetailText } from '../../ui/detail-text';
import { SectionHeading } from '../../ui/headings';
import { RowContainer } from '../../ui/row-container';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

export const QuestionsSection = memo(function QuestionsSection({ questions }: { questions: Question[] }) {
  return (
    <View testID="section-questions">
      <SectionHeading title="Questions to ask" />
      <Card>
        {questions.map(({ key, text, finding }, index) => (
          <RowContainer key={key} style={styles.row}>
            <Text variant="bodyStrong" color="secondary" isTabular>
              {index + 1}
            </Text>
            <View style={styles.texts}>
              <Text variant="bodyStrong">{text}</Text>
              <DetailText text={finding} />
            </View>
          </RowContainer>
        ))}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 14 },
  texts: { flex: 1, gap: spacing.xxs },
});
