import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChangeDay } from '../../features/insights/changeDays';
import type { PeriodReadings } from '../../features/insights/periodReadings';
import { Button } from '../../shared/ui/buttons/Button';
import { ChangeCard } from './ChangeCard';

const COLLAPSED_CARD_COUNT = 3;

interface ChangeListProps {
  changeDays: ChangeDay[];
  readings: PeriodReadings;
  /** Whether a chart above the list marks `changeDays`. */
  hasMarkers: boolean;
}

/** The latest changes first. The older ones are collapsed behind a button. */
export function ChangeList({ changeDays, readings, hasMarkers }: ChangeListProps): ReactNode {
  const { t } = useTranslation('insights');
  const [isExpanded, setIsExpanded] = useState(false);
  // A button in place of a single card would save little height.
  const isCollapsed = !isExpanded && changeDays.length > COLLAPSED_CARD_COUNT + 1;
  const visibleDays = changeDays.slice(isCollapsed ? -COLLAPSED_CARD_COUNT : 0).reverse();
  const hiddenCount = changeDays.length - visibleDays.length;

  return (
    <>
      {visibleDays.map(day => (
        <ChangeCard
          key={day.localDate}
          day={day}
          readings={readings}
          isNumbered={hasMarkers && changeDays.length > 1}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="surface"
          color="accent"
          isCompact
          label={t('change.showEarlier', { hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
