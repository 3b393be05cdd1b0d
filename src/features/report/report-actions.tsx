import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';

import { createPath } from '../../domain/links';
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
          onPress={() => router.push(createPath('/compare', { first: place.bbl, firstBin: place.bin }))}
        />
      )}
    </>
  );
}
