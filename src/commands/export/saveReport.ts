import { createPageContext } from '../../features/export/document/pages';
import { renderReport } from '../../features/export/report/renderReport';
import { readReportData, type ReportOptions } from '../../features/export/report/reportData';
import { readLocalization } from '../../features/settings/settingsRepository';
import type { SaveResult } from '../../shared/platform/FileDialogs';
import type { PaperSize } from '../../shared/platform/PdfExporter';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';

export async function saveReport(
  { database, services }: CommandContext,
  options: ReportOptions,
  paperSize: PaperSize,
): Promise<SaveResult> {
  const localization = readLocalization(database, services.locale);
  const data = readReportData(database, readCurrentTime(services.clock), options);
  return services.pdfExporter.savePdf({
    fileName: `doselight-report-${data.today}.pdf`,
    html: renderReport(data, createPageContext(paperSize, localization)),
    paperSize,
  });
}
