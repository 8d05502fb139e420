import upperFirst from 'lodash/upperFirst';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPlanDate } from '../../features/doses/saving/describeSavePlan';
import type { DateBounds } from '../../features/doses/saving/saveIntent';
import type { SaveChoices } from '../../features/doses/saving/savePlan';
import { useLocalization } from '../../shared/i18n/localization';
import { addDays, clampDate, type LocalDate } from '../../shared/time/localDate';
import { Chip } from '../../shared/ui/choices/Chip';
import { ChipRow } from '../../shared/ui/choices/ChipRow';
import { DateTimePickerModal } from '../../shared/ui/pickers/DateTimePickerModal';

interface StartChipsProps {
  /** Names the group for screen readers, and titles the date picker. */
  label: string;
  /** `null` for now. */
  startDate: LocalDate | null;
  bounds: DateBounds;
  today: LocalDate;
  onChange: (start: SaveChoices['start']) => void;
}

/** Now, tomorrow or a date. */
export function StartChips({
  label,
  startDate,
  bounds,
  today,
  onChange,
}: StartChipsProps): ReactNode {
  const { t } = useTranslation(['regimenChange', 'units']);
  const localization = useLocalization();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const tomorrow = addDays(today, 1);
  const otherDate = startDate === tomorrow ? null : startDate;
  const clampToBounds = (date: LocalDate): LocalDate =>
    clampDate(date, bounds.minimumDate, bounds.maximumDate);

  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow>
        {clampToBounds(today) === today && (
          <Chip
            role="radio"
            label={t('now')}
            isSelected={startDate === null}
            onPress={() => onChange('now')}
          />
        )}
        {clampToBounds(tomorrow) === tomorrow && (
          <Chip
            role="radio"
            label={t('units:day.tomorrow')}
            isSelected={startDate === tomorrow}
            onPress={() => onChange({ localDate: tomorrow })}
          />
        )}
        <Chip
          role="radio"
          icon={Calendar}
          label={
            otherDate ? upperFirst(formatPlanDate(otherDate, today, localization)) : t('otherDate')
          }
          isSelected={otherDate !== null}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
      <DateTimePickerModal
        {...bounds}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        mode="date"
        title={label}
        value={clampToBounds(startDate ?? today)}
        onConfirm={localDate => onChange(localDate === today ? 'now' : { localDate })}
      />
    </View>
  );
}
