import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../shared/ui/cards/Card';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { NumberField } from '../form/NumberField';
import { SectionPage } from './SectionPage';

export function AsNeededPage(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  return (
    <SectionPage section="asNeeded">
      <Card>
        <NumberField
          field="minGapHours"
          nextField="maxDosesPer24Hours"
          label={t('asNeeded.minGap')}
          placeholder={t('asNeeded.noLimit')}
          suffix={t('asNeeded.hours')}
        />
        <NumberField
          field="maxDosesPer24Hours"
          label={t('asNeeded.maxDoses')}
          placeholder={t('asNeeded.noLimit')}
          isInteger
        />
      </Card>
      <Notice icon={Info} message={t('asNeeded.hint')} />
    </SectionPage>
  );
}
