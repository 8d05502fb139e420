import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../shared/ui/cards/Card';
import { NumberField } from '../form/NumberField';
import { ComingDoses } from '../preview/ComingDoses';
import { SectionPage } from './SectionPage';

export function MonthlyPage(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  return (
    <SectionPage section="monthly">
      <Card>
        <NumberField
          field="dayOfMonth"
          label={t('monthly.dayOfMonth')}
          hint={t('monthly.hint')}
          isInteger
        />
      </Card>
      <ComingDoses />
    </SectionPage>
  );
}
