import { useLocalSearchParams } from 'expo-router';

import { useZipReport } from '../../hooks/use-zip-report';
import { MissingPlaceScreen } from './missing-place-screen';
import { ReportView } from './report-view';

export function ZipReportScreen() {
  const { zip } = useLocalSearchParams();
  if (typeof zip === 'string' && /^\d{5}$/.test(zip)) return <ZipReport key={zip} zip={zip} />;
  return (
    <MissingPlaceScreen
      title="This link doesn’t name a ZIP code"
      message="A ZIP code has five digits. Search for the ZIP code or the neighborhood instead."
    />
  );
}

function ZipReport({ zip }: { zip: string }) {
  const { model, retry, refresh } = useZipReport(zip);
  if (model.status === 'found') return <ReportView model={model} retry={retry} refresh={refresh} />;
  return (
    <MissingPlaceScreen
      title={`No report for ${zip}`}
      message="Only New York City’s residential ZIP codes have a report. Search for an address or a neighborhood instead."
    />
  );
}
