import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/localization';
import type { Weekday } from '../../time/localDate';
import { Chip } from './Chip';
import { ChipGrid } from './ChipGrid';

interface WeekdayChipsProps {
  /** Names the group for screen readers. */
  label: string;
  value: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayChips({ label, value, onChange }: WeekdayChipsProps): ReactNode {
  const { orderedWeekdays, formatWeekday } = useFormatter();
  return (
    <ChipGrid role="group" label={label} columnCount={7}>
      {orderedWeekdays.map(weekday => (
        <Chip
          key={weekday}
          role="checkbox"
          isInGrid
          label={formatWeekday(weekday, 'short')}
          accessibilityLabel={formatWeekday(weekday, 'long')}
          isSelected={value.includes(weekday)}
          onPress={() => onChange(sortBy(xor(value, [weekday])))}
        />
      ))}
    </ChipGrid>
  );
}
