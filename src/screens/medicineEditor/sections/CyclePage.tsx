import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../shared/ui/cards/Card';
import { FieldGrid } from '../form/FieldGrid';
import { NumberField } from '../form/NumberField';
import { UpcomingDoses } from '../preview/UpcomingDoses';
import { FirstDayCard } from './FirstDayCard';
import { SectionPage } from './SectionPage';

export function CyclePage(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  return (
    <SectionPage section="cycle">
      <FirstDayCard />
      <Card>
        <FieldGrid>
          <NumberField
            field="onDayCount"
            nextField="offDayCount"
            label={t('cycle.onDays')}
            isInteger
          />
          <NumberField field="offDayCount" label={t('cycle.offDays')} isInteger />
        </FieldGrid>
      </Card>
      <UpcomingDoses />
    </SectionPage>
  );
}
