import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { GRADE_COLORS } from '../../components/grade-colors';
import { formatDate } from '../../domain/calendar';
import { formatQuantity, joinDetails } from '../../domain/format';
import { RESTAURANT_GRADE_LABELS } from '../../domain/restaurants/restaurant';
import { findFindingTitle } from '../../domain/restaurants/restaurant-findings';
import type { Finding, Inspection } from '../../domain/restaurants/restaurant-inspection';
import { Card } from '../../ui/card';
import { DetailText } from '../../ui/detail-text';
import { ListRow } from '../../ui/list-row';
import { RowContainer } from '../../ui/row-container';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

const OUTCOME_LABELS = { closed: 'Closed by the Health Department', reopened: 'Allowed to reopen' };

function summarizeFindings({ findings, score }: Inspection): string {
  const criticalCount = findings.filter((finding) => finding.isCritical).length;
  const countText = findings.length === 0 ? 'No findings' : formatQuantity(findings.length, 'finding');
  return joinDetails(
    score !== null && formatQuantity(score, 'point'),
    criticalCount === 0 ? countText : `${countText}, ${criticalCount} critical`,
  );
}

function FindingRow({ finding }: { finding: Finding }) {
  const title = findFindingTitle(finding.text);
  return (
    <RowContainer style={styles.finding}>
      {finding.isCritical && (
        <Text variant="microStrong" color="worse">
          Critical
        </Text>
      )}
      {title !== null && <Text variant="label">{title}</Text>}
      <Text variant="caption" color={title === null ? 'text' : 'secondary'}>
        {finding.text}
      </Text>
    </RowContainer>
  );
}

interface InspectionCardProps {
  inspection: Inspection;
  isInitiallyExpanded: boolean;
}

export function InspectionCard({ inspection, isInitiallyExpanded }: InspectionCardProps) {
  const { date, typeName, grade, outcome, findings } = inspection;
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const hasFindings = findings.length > 0;
  return (
    <Card>
      <ListRow
        title={formatDate(date)}
        subtitle={typeName}
        aria-expanded={hasFindings ? isExpanded : undefined}
        onPress={hasFindings ? () => setIsExpanded(!isExpanded) : undefined}
        style={styles.summary}
        trailing={
          grade !== null && (
            <Text variant="label" color={GRADE_COLORS[grade]}>
              {RESTAURANT_GRADE_LABELS[grade]}
            </Text>
          )
        }
      >
        <DetailText text={summarizeFindings(inspection)} />
        {outcome !== null && (
          <Text variant="captionStrong" color={outcome === 'closed' ? 'hazard' : 'text'}>
            {OUTCOME_LABELS[outcome]}
          </Text>
        )}
      </ListRow>
      {isExpanded && findings.map((finding) => <FindingRow key={finding.text} finding={finding} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.md },
  finding: { paddingVertical: spacing.md, gap: spacing.xxs },
});
