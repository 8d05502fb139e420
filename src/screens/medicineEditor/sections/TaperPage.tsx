import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addTaperStep } from '../../../features/medicines/editor/editorChanges';
import { MEDICINE_LIMITS } from '../../../features/medicines/medicineSchema';
import { Button } from '../../../shared/ui/buttons/Button';
import { Card } from '../../../shared/ui/cards/Card';
import { useEditorForm } from '../form/EditorFormContext';
import { ComingDoses } from '../preview/ComingDoses';
import { FirstDayCard } from './FirstDayCard';
import { SectionPage } from './SectionPage';
import { TaperStepRow } from './TaperStepRow';
import { TaperTotal } from './TaperTotal';

export function TaperPage(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, changeValues } = useEditorForm();
  return (
    <SectionPage section="taper">
      <FirstDayCard />
      <Card>
        {values.steps.map((_, index) => (
          <TaperStepRow key={index} index={index} />
        ))}
        {values.steps.length < MEDICINE_LIMITS.taperStepCount.max && (
          <Button
            variant="tinted"
            isCompact
            icon={Plus}
            label={t('taper.addStep')}
            onPress={() => changeValues(addTaperStep(values))}
          />
        )}
      </Card>
      <TaperTotal />
      <ComingDoses />
    </SectionPage>
  );
}
