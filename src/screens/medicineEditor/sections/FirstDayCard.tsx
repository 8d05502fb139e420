import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../shared/i18n/localization';
import { useToday } from '../../../shared/time/useClock';
import { Card } from '../../../shared/ui/cards/Card';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { DateRow } from '../../../shared/ui/pickers/DateRow';
import { useEditorForm } from '../form/editorForm';

/** The start date, for the kinds that count their days from it. */
export function FirstDayCard(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, startDate, changeValues } = useEditorForm();
  const { formatInlineRelativeDate } = useFormatter();
  const today = useToday();
  // Edited `steps` still count from the saved start, which a new prescription has to replace.
  const explainsPastDate = values.startDate !== null || values.amountKind === 'steps';

  return (
    <>
      <Card variant="list">
        <DateRow
          title={t('firstDay.title')}
          value={startDate}
          onChange={startDate => changeValues({ startDate })}
        />
      </Card>
      {explainsPastDate && startDate < today && (
        <Notice
          icon={CalendarClock}
          message={t('firstDay.isPast', {
            date: formatInlineRelativeDate(startDate, today),
          })}
        />
      )}
    </>
  );
}
