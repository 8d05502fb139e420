import { createPageContext } from '../../features/export/document/pages';
import { renderReport } from '../../features/export/report/renderReport';
import { readReportData, type ReportOptions } from '../../features/export/report/reportData';
import { getSettings } from '../../features/settings/settingsRepository';
import { getLocalization } from '../../shared/i18n/localization';
import type { SaveResult } from '../../shared/platform/FileDialogs';
import type { PaperSize } from '../../shared/platform/PdfExporter';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';

export async function saveReport(
  { database, services }: CommandContext,
  options: ReportOptions,
  paperSize: PaperSize,
): Promise<SaveResult> {
  const settings = getSettings(database);
  const localization = getLocalization(services.locale, settings.language);
  const data = readReportData(database, readCurrentTime(services.clock), options);
  return services.pdfExporter.savePdf({
    fileName: `doselight-report-${data.today}.pdf`,
    html: renderReport(data, createPageContext(paperSize, localization)),
    paperSize,
  });
}
