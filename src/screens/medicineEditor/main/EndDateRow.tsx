import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavePlan } from '../../../features/doses/saving/medicineSave';
import { getSavedVersion } from '../../../features/doses/saving/savePlan';
import { getLastDate } from '../../../features/medicines/schedule/courseEnd';
import { useFormatter } from '../../../shared/i18n/FormatterContext';
import { useToday } from '../../../shared/time/useClock';
import { DateRow } from '../../../shared/ui/pickers/DateRow';
import { ListRow } from '../../../shared/ui/rows/ListRow';
import { useEditorForm } from '../form/EditorFormContext';
import { ErrorAnchor } from '../form/ErrorAnchor';

export function EndDateRow(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, startDate, draft, errors, changeValues } = useEditorForm();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const plan = useSavePlan(draft);

  if (values.repeatKind === 'taper') {
    const lastDate = plan && getLastDate(getSavedVersion(plan).schedule);
    const value = lastDate ? formatRelativeDate(lastDate, today) : t('taper.endsWithLastStep');
    return <ListRow icon={CalendarX} title={t('ends')} value={value} />;
  }
  return (
    <ErrorAnchor error={errors.endDate}>
      <DateRow
        icon={CalendarX}
        title={t('ends')}
        placeholder={t('noEndDate')}
        value={values.endDate}
        minimumDate={startDate}
        onChange={endDate => changeValues({ endDate })}
        onClear={() => changeValues({ endDate: null })}
        error={errors.endDate}
      />
    </ErrorAnchor>
  );
}
