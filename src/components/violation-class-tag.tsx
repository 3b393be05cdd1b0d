import { LetterTag } from '../ui/badge';

interface ViolationClassTagProps {
  letter: string;
  /** False for a count of zero, which is no hazard. */
  hasRecords?: boolean;
}

/** Only class C has the hazard color. */
export function ViolationClassTag({ letter, hasRecords = true }: ViolationClassTagProps) {
  const isHazard = letter === 'C' && hasRecords;
  return <LetterTag letter={letter} color={isHazard ? 'hazard' : 'secondary'} isFilled={isHazard} />;
}
