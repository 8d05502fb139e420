import groupBy from 'lodash/groupBy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavePlan } from '../../../features/doses/saving/medicineSave';
import { listUpcomingDoses } from '../../../features/doses/saving/savePlan';
import { Button } from '../../../shared/ui/buttons/Button';
import { GroupCard } from '../../../shared/ui/cards/GroupCard';
import { useEditorForm } from '../form/editorForm';
import { UpcomingDayRow } from './UpcomingDayRow';

const DAY_COUNT_INCREMENT = 14;

interface UpcomingDosesProps {
  /** Defaults to a week. */
  initialDayCount?: number;
}

/** Lists the doses that Save will schedule. Renders nothing while there are none. */
export function UpcomingDoses({ initialDayCount = 7 }: UpcomingDosesProps): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { draft } = useEditorForm();
  const [dayCount, setDayCount] = useState(initialDayCount);
  const plan = useSavePlan(draft);
  const preview = plan && listUpcomingDoses(plan, dayCount);

  if (draft === null || preview === null || preview.doses.length === 0) {
    return null;
  }
  const dosesByDate = groupBy(preview.doses, dose => dose.localDate);
  return (
    <GroupCard title={t('preview.title')} hasDividers>
      {Object.entries(dosesByDate).map(([date, doses]) => (
        <UpcomingDayRow key={date} date={date} doses={doses} />
      ))}
      {preview.hasMoreDoses && (
        <Button
          variant="text"
          isCompact
          label={t('preview.showMore')}
          onPress={() => setDayCount(dayCount + DAY_COUNT_INCREMENT)}
        />
      )}
    </GroupCard>
  );
}
