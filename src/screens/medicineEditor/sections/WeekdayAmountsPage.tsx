import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../shared/i18n/localization';
import { WEEKDAYS } from '../../../shared/time/localDate';
import { Card } from '../../../shared/ui/cards/Card';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { FieldError } from '../../../shared/ui/fields/FieldError';
import { useEditorForm } from '../form/editorForm';
import { UpcomingDoses } from '../preview/UpcomingDoses';
import { AmountGrid } from './AmountGrid';
import { SectionPage } from './SectionPage';

export function WeekdayAmountsPage(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { errors } = useEditorForm();
  const { orderedWeekdays, formatWeekday } = useFormatter();
  const fields = orderedWeekdays.map(weekday => ({
    field: `weekdayAmounts.${WEEKDAYS.indexOf(weekday)}`,
    label: formatWeekday(weekday, 'long'),
  }));

  return (
    <SectionPage section="byWeekday">
      <Notice icon={Info} message={t('byWeekday.hint')} />
      <Card>
        <AmountGrid fields={fields} />
        <FieldError message={errors.weekdayAmounts} />
      </Card>
      <UpcomingDoses />
    </SectionPage>
  );
}
