import { reportAsCsv, reportAsHtml, type TherapistReport } from '@predictions/core';

import type { Services } from '../../shell/services';

const FILE_NAME = 'predictions-report';

export type ReportFormat = 'pdf' | 'csv';

export async function shareReport(
  report: TherapistReport,
  format: ReportFormat,
  { files, printer }: Pick<Services, 'files' | 'printer'>,
): Promise<void> {
  const name = `${FILE_NAME}.${format}`;
  if (format === 'csv')
    return files.shareText({ name, mimeType: 'text/csv', text: reportAsCsv(report) });

  const uri = await printer.printToPdf(reportAsHtml(report));

  return files.shareTemporaryFile({ name, mimeType: 'application/pdf', uri });
}
