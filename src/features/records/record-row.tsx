import { GRADE_COLORS } from '../../components/grade-colors';
import { joinSpokenParts } from '../../components/report/spoken-text';
import { ViolationClassTag } from '../../components/violation-class-tag';
import { isLetterGrade } from '../../domain/restaurants/restaurant';
import { Badge, LetterTag } from '../../ui/badge';
import { DetailText } from '../../ui/detail-text';
import { ListRow } from '../../ui/list-row';
import type { RecordEntry } from '../../use-cases/records/record-list';

function RecordTag({ tag: { kind, letter } }: { tag: NonNullable<RecordEntry['tag']> }) {
  if (kind === 'grade')
    return (
      <LetterTag
        letter={letter}
        color={isLetterGrade(letter) ? GRADE_COLORS[letter] : undefined}
        size="large"
      />
    );
  return <ViolationClassTag letter={letter} />;
}

export function RecordRow({ entry, onPress }: { entry: RecordEntry; onPress: (() => void) | undefined }) {
  const { title, subtitle, tag, badge } = entry;
  return (
    <ListRow
      title={title}
      aria-label={joinSpokenParts(title, tag?.name, subtitle, badge?.label)}
      leading={tag && <RecordTag tag={tag} />}
      trailing={badge && <Badge label={badge.label} tone={badge.isHazard ? 'hazard' : 'neutral'} />}
      onPress={onPress}
    >
      {subtitle ? <DetailText text={subtitle} /> : null}
    </ListRow>
  );
}
