import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavePlan } from '../../../features/doses/saving/medicineSave';
import { getSavedVersion } from '../../../features/doses/saving/savePlan';
import { formatDose } from '../../../features/medicines/formatDose';
import { findCourseTotal } from '../../../features/medicines/schedule/course';
import { useLocalization } from '../../../shared/i18n/localization';
import { useToday } from '../../../shared/time/useClock';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { useEditorForm } from '../form/editorForm';

/** The figures that a user can compare with the prescription. */
export function TaperTotal(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { draft } = useEditorForm();
  const localization = useLocalization();
  const today = useToday();
  const plan = useSavePlan(draft);
  const total = plan && findCourseTotal(getSavedVersion(plan));

  if (total === null) {
    return null;
  }
  const date = localization.formatter.formatInlineRelativeDate(total.lastDate, today);
  const dose = formatDose(total, localization);
  return <Notice icon={Flag} message={t('steps.total', { date, dose })} />;
}
