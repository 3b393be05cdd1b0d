import { Card } from '../../ui/card';
import { RowContainer } from '../../ui/row-container';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import type { RecordDetails } from '../../use-cases/records/record-list';
import { OfficialLinkCard } from './official-link-card';

interface RecordSheetProps {
  title: string;
  details: RecordDetails;
  isVisible: boolean;
  onClose: () => void;
}

export function RecordSheet({ details, ...sheetProps }: RecordSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <Card>
        {details.fields.map(({ label, text }) => (
          <RowContainer key={label}>
            <Text variant="captionStrong" color="secondary">
              {label}
            </Text>
            <Text selectable>{text}</Text>
          </RowContainer>
        ))}
      </Card>
      {details.officialLink && <OfficialLinkCard link={details.officialLink} />}
    </Sheet>
  );
}
