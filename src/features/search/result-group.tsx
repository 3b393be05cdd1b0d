import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';

import { GRADE_COLORS } from '../../components/grade-colors';
import { ResultRow } from '../../components/result-row';
import { UNAVAILABLE_TEXT } from '../../domain/report/report-text';
import { isLetterGrade, RESTAURANT_GRADE_LABELS } from '../../domain/restaurants/restaurant';
import { getResultId, MAX_GROUP_RESULT_COUNT, type SearchHit } from '../../domain/search/search-result';
import { useOpenResult } from '../../hooks/use-open-result';
import { LetterTag } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { GroupLabel } from '../../ui/headings';
import { RowContainer } from '../../ui/row-container';
import { SkeletonList } from '../../ui/skeleton';
import { StateRow } from '../../ui/state-view';
import { Text } from '../../ui/text';
import type { SearchGroup } from './use-search-groups';

function GradeTag({ grade }: { grade: 'A' | 'B' | 'C' }) {
  return (
    <View accessible aria-label={RESTAURANT_GRADE_LABELS[grade]}>
      <LetterTag letter={grade} size="large" color={GRADE_COLORS[grade]} />
    </View>
  );
}

interface HitCardProps {
  hits: readonly SearchHit[];
  /** The number of rows before "Show more". */
  initialRowCount: number;
}

function HitCard({ hits, initialRowCount }: HitCardProps) {
  const openResult = useOpenResult();
  const [isExpanded, setIsExpanded] = useState(false);
  // A "Show more" row never replaces a single result.
  const isCollapsed = !isExpanded && hits.length > initialRowCount + 1;
  return (
    <Card>
      {hits.slice(0, isCollapsed ? initialRowCount : MAX_GROUP_RESULT_COUNT).map((hit) => {
        const { grade } = hit;
        const hasLetter = isLetterGrade(grade);
        return (
          <ResultRow
            key={getResultId(hit)}
            result={hit}
            trailing={hasLetter && <GradeTag grade={grade} />}
            hasChevron={!hasLetter}
            onPress={() => openResult(hit)}
          >
            {hit.note !== undefined && <Text variant="caption">{hit.note}</Text>}
          </ResultRow>
        );
      })}
      {isCollapsed && (
        <Button variant="text" icon={ChevronDown} label="Show more" onPress={() => setIsExpanded(true)} />
      )}
      {!isCollapsed && hits.length >= MAX_GROUP_RESULT_COUNT && (
        <RowContainer>
          <Text variant="caption">These are the closest matches. Type more to narrow them.</Text>
        </RowContainer>
      )}
    </Card>
  );
}

interface ResultGroupProps extends SearchGroup {
  title: string;
  initialRowCount: number;
}

/** A group without results is not shown. */
export function ResultGroup({ title, state, retry, initialRowCount }: ResultGroupProps) {
  if (state.status === 'ready' && state.data.length === 0) return null;
  return (
    <>
      <GroupLabel title={title} />
      {state.status === 'ready' && <HitCard hits={state.data} initialRowCount={initialRowCount} />}
      {state.status === 'loading' && <SkeletonList label={`Searching ${title.toLowerCase()}`} rowCount={1} />}
      {(state.status === 'error' || state.status === 'offline') && (
        <Card>
          <StateRow
            kind={state.status}
            title={UNAVAILABLE_TEXT[state.status]}
            action={{ label: 'retry', onPress: retry }}
          />
        </Card>
      )}
    </>
  );
}
