import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../shared/ui/cards/Card';
import { NumberField } from '../form/NumberField';
import { UpcomingDoses } from '../preview/UpcomingDoses';
import { SectionPage } from './SectionPage';

export function MonthlyPage(): ReactNode {
  const { t } = useTranslation('medicineEditor');

  return (
    <SectionPage section="monthly">
      <Card>
        <NumberField
          field="intervalMonths"
          nextField="dayOfMonth"
          label={t('monthly.interval')}
          suffix={t('months')}
          isInteger
        />
        <NumberField
          field="dayOfMonth"
          label={t('monthly.dayOfMonth')}
          hint={t('monthly.hint')}
          isInteger
        />
      </Card>
      <UpcomingDoses initialDayCount={4} />
    </SectionPage>
  );
}
