import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import type { Report } from '../../domain/report/report-model';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { ExportOptions } from './export-options';

/** The band's export button, with its sheet. */
export function ExportButton({ report }: { report: Report }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <>
      <IconButton icon={Share} label="Export" isOnBand onPress={() => setIsSheetVisible(true)} />
      {/* iOS cannot present the share sheet while a modal closes, so this one stays open under it. */}
      <Sheet hostsShareSheet isVisible={isSheetVisible} title="Export this report" onClose={closeSheet}>
        <ExportOptions report={report} />
      </Sheet>
    </>
  );
}
