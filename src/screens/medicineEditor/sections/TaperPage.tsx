import InfinityIcon from 'lucide-react-native/icons/infinity';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addTaperStep, selectStepUnit } from '../../../features/medicines/editor/editorChanges';
import { MEDICINE_LIMITS } from '../../../features/medicines/medicineSchema';
import { Button } from '../../../shared/ui/buttons/Button';
import { Card } from '../../../shared/ui/cards/Card';
import { SegmentedControl } from '../../../shared/ui/choices/SegmentedControl';
import { SwitchRow } from '../../../shared/ui/rows/SwitchRow';
import { useEditorForm } from '../form/editorForm';
import { UpcomingDoses } from '../preview/UpcomingDoses';
import { useUnitDisplay } from './AmountGrid';
import { FirstDayCard } from './FirstDayCard';
import { SectionPage } from './SectionPage';
import { TaperStepRow } from './TaperStepRow';
import { TaperTotal } from './TaperTotal';

const STEP_UNITS = ['days', 'weeks'] as const;

export function TaperPage(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, changeValues } = useEditorForm();
  const { suffix, unitLine } = useUnitDisplay();

  return (
    <SectionPage section="steps">
      <FirstDayCard />
      <Card>
        <SegmentedControl
          label={t('steps.unit')}
          options={STEP_UNITS.map(unit => ({ value: unit, label: t(`steps.unitName.${unit}`) }))}
          value={values.stepUnit}
          onChange={stepUnit => changeValues(selectStepUnit(values, stepUnit))}
        />
        {unitLine}
        {values.steps.map((_, index) => (
          <TaperStepRow key={index} index={index} amountSuffix={suffix} />
        ))}
        {values.steps.length < MEDICINE_LIMITS.taperStepCount.max && (
          <Button
            variant="tinted"
            isCompact
            icon={Plus}
            label={t('steps.addStep')}
            onPress={() => changeValues(addTaperStep(values))}
          />
        )}
      </Card>
      <Card variant="list">
        <SwitchRow
          icon={InfinityIcon}
          title={t('steps.endless')}
          value={values.isLastStepEndless}
          onChange={isLastStepEndless => changeValues({ isLastStepEndless })}
        />
      </Card>
      <TaperTotal />
      <UpcomingDoses />
    </SectionPage>
  );
}
