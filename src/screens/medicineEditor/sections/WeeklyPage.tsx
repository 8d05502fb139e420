import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../shared/ui/cards/Card';
import { NumberField } from '../form/NumberField';
import { UpcomingDoses } from '../preview/UpcomingDoses';
import { FirstDayCard } from './FirstDayCard';
import { SectionPage } from './SectionPage';

export function WeeklyPage(): ReactNode {
  const { t } = useTranslation('medicineEditor');

  return (
    <SectionPage section="weekly">
      <Card>
        <NumberField
          field="intervalWeeks"
          label={t('weekly.interval')}
          suffix={t('weeks')}
          isInteger
        />
      </Card>
      <FirstDayCard />
      <UpcomingDoses initialDayCount={4} />
    </SectionPage>
  );
}
