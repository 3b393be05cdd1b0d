import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';

import { ExportButton } from '../../components/export/export-button';
import { StarButton } from '../../components/star-button';
import { getComparePath } from '../../domain/links';
import type { Report } from '../../domain/report/report-model';
import { IconButton } from '../../ui/icon-button';

export function ReportActions({ report }: { report: Report }) {
  const { place } = report;
  return (
    <>
      {place.kind === 'building' && (
        <IconButton
          icon={Columns2}
          label="Compare with another building"
          isOnBand
          onPress={() => router.push(getComparePath(place))}
        />
      )}
      <StarButton place={place} />
      <ExportButton report={report} />
    </>
  );
}
