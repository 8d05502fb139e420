import Download from 'lucide-react-native/icons/download';
import Table from 'lucide-react-native/icons/table';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveReport } from '../../commands/export/saveReport';
import { useCommand } from '../../commands/useCommand';
import { useLatestDate } from '../../features/insights/period';
import type { PaperSize } from '../../shared/platform/PdfExporter';
import { getDefaultPaperSize } from '../../shared/platform/PdfExporter';
import { useServices } from '../../shared/platform/PlatformServices';
import { getRangeEndingOn } from '../../shared/time/localDate';
import { Button } from '../../shared/ui/buttons/Button';
import { Card } from '../../shared/ui/cards/Card';
import { SegmentedControl } from '../../shared/ui/choices/SegmentedControl';
import { Field } from '../../shared/ui/fields/Field';
import { FormScreen } from '../../shared/ui/layout/FormScreen';
import { SwitchRow } from '../../shared/ui/rows/SwitchRow';
import { showToast } from '../../shared/ui/toasts/showToast';
import { CloudDriveNotice } from '../../widgets/export/CloudDriveNotice';
import { FileCard } from '../../widgets/export/FileCard';
import { PeriodCard, type ReportPeriod } from './PeriodCard';

const DEFAULT_DAY_COUNT = 30;
const PAPER_SIZES: PaperSize[] = ['A4', 'Letter'];

export function DoctorReportScreen(): ReactNode {
  const { t } = useTranslation('report');
  const { locale } = useServices();
  const latestDate = useLatestDate();
  const runSaveReport = useCommand(saveReport);
  const [period, setPeriod] = useState<ReportPeriod>(DEFAULT_DAY_COUNT);
  const [includesReadingsTable, setIncludesReadingsTable] = useState(false);
  const [paperSize, setPaperSize] = useState(() => getDefaultPaperSize(locale.getRegion()));
  const [isSaving, setIsSaving] = useState(false);
  const range = typeof period === 'number' ? getRangeEndingOn(latestDate, period) : period;

  async function handleSave(): Promise<void> {
    setIsSaving(true);
    const result = await runSaveReport({ range, includesReadingsTable }, paperSize);
    setIsSaving(false);
    if (result.isSuccess && result.value === 'saved') {
      showToast({ message: t('screen.saved') });
    }
  }

  return (
    <FormScreen
      title={t('title')}
      footer={
        <Button
          icon={Download}
          label={t('screen.save')}
          isLoading={isSaving}
          onPress={handleSave}
        />
      }
    >
      <FileCard
        kind="report"
        title={t('heading')}
        subtitle={t('screen.fileType')}
        description={t('screen.contents')}
      />
      <CloudDriveNotice />
      <PeriodCard period={period} range={range} latestDate={latestDate} onChange={setPeriod} />
      <Card>
        <SwitchRow
          icon={Table}
          title={t('screen.readingsTable')}
          description={t('screen.readingsTableDescription')}
          value={includesReadingsTable}
          onChange={setIncludesReadingsTable}
        />
        <Field label={t('screen.paperSizeLabel')}>
          <SegmentedControl
            label={t('screen.paperSizeLabel')}
            options={PAPER_SIZES.map(value => ({ value, label: t(`screen.paperSize.${value}`) }))}
            value={paperSize}
            onChange={setPaperSize}
          />
        </Field>
      </Card>
    </FormScreen>
  );
}
