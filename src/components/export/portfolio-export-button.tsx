import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';

import type { CalendarDate } from '../../domain/calendar';
import { createFileName } from '../../domain/export/file-name';
import { createPortfolioCsv } from '../../domain/export/portfolio-csv';
import { formatQuantity } from '../../domain/format';
import { formatLandlordName } from '../../domain/owner/landlord';
import type { Portfolio } from '../../domain/owner/portfolio';
import { useToday } from '../../hooks/use-today';
import { useServices } from '../../services/services-context';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { ExportFailure, ExportProgress } from './export-status';

/** The band's button that exports a landlord's buildings as CSV, with its sheet. */
export function PortfolioExportButton({ portfolio, asOf }: { portfolio: Portfolio; asOf: CalendarDate }) {
  const { exporter } = useServices();
  const today = useToday();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function shareCsv() {
    const subject = formatLandlordName(portfolio.landlord);
    const fileName = createFileName({ subject, contentName: 'buildings', date: today, extension: 'csv' });
    return exporter.shareFile({ format: 'csv', fileName, text: createPortfolioCsv(portfolio.lots, asOf) });
  }

  const { status, mutate, reset } = useMutation({ mutationFn: shareCsv });

  function openSheet() {
    reset();
    setIsSheetVisible(true);
  }

  return (
    <>
      <IconButton icon={Share} label="Export" isOnBand onPress={openSheet} />
      <Sheet
        hostsShareSheet
        isVisible={isSheetVisible}
        title="Export this list"
        onClose={() => setIsSheetVisible(false)}
      >
        {status === 'error' && <ExportFailure formatName="spreadsheet" />}
        {status === 'pending' ? (
          <ExportProgress formatName="spreadsheet" />
        ) : (
          <Card>
            <ListRow
              icon={Table}
              title="Spreadsheet (CSV)"
              subtitle={`${formatQuantity(portfolio.lots.length, 'building')}, with homes and open violations`}
              onPress={() => mutate()}
            />
          </Card>
        )}
      </Sheet>
    </>
  );
}
