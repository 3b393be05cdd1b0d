import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { View } from 'react-native';

import { createFileName } from '../../domain/export/file-name';
import type { Report } from '../../domain/report/report-model';
import { useToday } from '../../hooks/use-today';
import type { ExportFile } from '../../services/exporter';
import { useServices } from '../../services/services-context';
import { renderReportHtml } from './pdf/report-html';
import { SummaryImage } from './summary-image';

export type ReportFormat = 'pdf' | 'png';

interface ExportTaskProps {
  format: ReportFormat;
  report: Report;
  onSuccess: () => void;
  onFailure: () => void;
}

/** Exports `report` once, as it is on mount. It is a component because the PNG needs a mounted view. */
export function ExportTask({ format, report: liveReport, onSuccess, onFailure }: ExportTaskProps) {
  const { exporter } = useServices();
  const today = useToday();
  const viewRef = useRef<View>(null);
  const [report] = useState(liveReport);
  const [isReady, setIsReady] = useState(format === 'pdf');

  const shareReport = useEffectEvent(() => {
    const contentName = format === 'pdf' ? 'report' : 'summary';
    const fileName = createFileName({ subject: report.title, contentName, date: today, extension: format });
    const file: ExportFile =
      format === 'pdf'
        ? { format, fileName, html: renderReportHtml(report, today) }
        : { format, fileName, viewRef };
    exporter.shareFile(file).then(onSuccess, onFailure);
  });

  useEffect(() => {
    if (!isReady) return;
    // The native view exists one frame after its layout event.
    const frameId = requestAnimationFrame(() => shareReport());
    return () => cancelAnimationFrame(frameId);
  }, [isReady]);

  if (format === 'pdf') return null;
  return <SummaryImage ref={viewRef} report={report} today={today} onLayout={() => setIsReady(true)} />;
}
