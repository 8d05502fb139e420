import type { CsvKind } from '../../features/export/csv/csvAvailability';
import { createDoseCsvSource } from '../../features/export/csv/doseCsv';
import { createReadingCsvSource } from '../../features/export/csv/readingCsv';
import { writeCsv } from '../../features/export/csv/writeCsv';
import { readLocalization } from '../../features/settings/settingsRepository';
import type { ProgressListener } from '../../shared/async/progress';
import type { SaveResult } from '../../shared/platform/FileDialogs';
import { readCurrentTime } from '../../shared/time/currentTime';
import type { CommandContext } from '../CommandContext';

export async function exportCsv(
  { database, services }: CommandContext,
  kind: CsvKind,
  onProgress: ProgressListener,
): Promise<SaveResult> {
  const time = readCurrentTime(services.clock);
  const localization = readLocalization(database, services.locale);
  const source =
    kind === 'doses'
      ? createDoseCsvSource(database, time, localization)
      : createReadingCsvSource(database, localization);

  return services.fileDialogs.saveFile({
    fileName: `Doselight-${kind}-${time.today}.csv`,
    mimeType: 'text/csv',
    bytes: await writeCsv(database, source, localization.formatter.decimalSeparator, onProgress),
  });
}
