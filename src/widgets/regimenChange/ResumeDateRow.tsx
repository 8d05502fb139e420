import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '../../shared/time/localDate';
import { DateRow } from '../../shared/ui/pickers/DateRow';

interface ResumeDateRowProps {
  /** The first date after the pause, or `null` if it has no end. */
  value: LocalDate | null;
  minimumDate: LocalDate;
  onChange: (resumeDate: LocalDate | null) => void;
}

export function ResumeDateRow({ value, minimumDate, onChange }: ResumeDateRowProps): ReactNode {
  const { t } = useTranslation('regimenChange');

  return (
    <DateRow
      icon={CalendarCheck}
      title={t('resumeDate')}
      placeholder={t('noResumeDate')}
      value={value}
      minimumDate={minimumDate}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}
