import { createPageContext } from '../../features/export/document/pages';
import { readMedicineList } from '../../features/export/medicineList/currentMedicines';
import { renderMedicineList } from '../../features/export/medicineList/renderMedicineList';
import { readLocalization } from '../../features/settings/settingsRepository';
import type { SaveResult } from '../../shared/platform/FileDialogs';
import { getDefaultPaperSize } from '../../shared/platform/PdfExporter';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';

/** Uses the paper size of the phone's region. */
export async function saveMedicineList({
  database,
  services,
}: CommandContext): Promise<SaveResult> {
  const localization = readLocalization(database, services.locale);
  const paperSize = getDefaultPaperSize(services.locale.getRegion());
  const data = readMedicineList(database, readCurrentTime(services.clock));
  return services.pdfExporter.savePdf({
    fileName: `doselight-medicines-${data.today}.pdf`,
    html: renderMedicineList(data, createPageContext(paperSize, localization)),
    paperSize,
  });
}
