import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  applyHourInterval,
  findHourInterval,
  getDefaultFirstDoseTime,
  HOUR_INTERVALS,
  listIntervalTimes,
} from '../../../features/medicines/editor/editorChanges';
import { useFormatter } from '../../../shared/i18n/localization';
import { useServices } from '../../../shared/platform/PlatformServices';
import { readCurrentTime } from '../../../shared/time/currentTime';
import { MINUTES_PER_HOUR } from '../../../shared/time/durations';
import { toLocalDateTime } from '../../../shared/time/timeZone';
import { Button } from '../../../shared/ui/buttons/Button';
import { DividedList } from '../../../shared/ui/cards/DividedList';
import { ChoiceChips } from '../../../shared/ui/choices/ChoiceChips';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { Field } from '../../../shared/ui/fields/Field';
import { DateRow } from '../../../shared/ui/pickers/DateRow';
import { TimeRow } from '../../../shared/ui/pickers/TimeRow';
import { BottomSheet } from '../../../shared/ui/sheets/BottomSheet';
import { useEditorForm } from '../form/editorForm';

const DEFAULT_INTERVAL_HOURS = 8;

interface HourIntervalSheetProps {
  onClose: () => void;
}

/** Fills in evenly spaced times, counted from a first dose that defaults to now. */
export function HourIntervalSheet({ onClose }: HourIntervalSheetProps): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { saved, values, startDate, changeValues } = useEditorForm();
  const { formatDuration, formatTime } = useFormatter();
  const { clock } = useServices();
  const [intervalHours, setIntervalHours] = useState(
    findHourInterval(values) ?? DEFAULT_INTERVAL_HOURS,
  );
  const [firstDoseTime, setFirstDoseTime] = useState(() => {
    const { nowMs, timeZone } = readCurrentTime(clock);
    return (
      values.firstDoseTime ?? getDefaultFirstDoseTime(toLocalDateTime(nowMs, timeZone).localTime)
    );
  });
  const [pickedStartDate, setPickedStartDate] = useState(values.startDate);
  const timeTexts = listIntervalTimes(intervalHours, firstDoseTime).map(formatTime);

  function applyTimes(): void {
    onClose();
    changeValues({
      ...applyHourInterval(values, intervalHours, firstDoseTime),
      startDate: pickedStartDate,
    });
  }

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('hourInterval.title')}
      footer={<Button label={t('hourInterval.apply')} onPress={applyTimes} />}
    >
      <Field label={t('hourInterval.label')}>
        <ChoiceChips
          columnCount={HOUR_INTERVALS.length}
          label={t('hourInterval.label')}
          options={HOUR_INTERVALS.map(hours => ({
            value: hours,
            label: formatDuration(hours * MINUTES_PER_HOUR),
          }))}
          value={intervalHours}
          onChange={setIntervalHours}
        />
      </Field>
      <DividedList>
        {/* For a saved medicine, the change sheet asks for the date. */}
        {saved === null && (
          <DateRow
            title={t('starts')}
            value={pickedStartDate ?? startDate}
            onChange={setPickedStartDate}
          />
        )}
        <TimeRow
          title={t('hourInterval.firstDose')}
          value={firstDoseTime}
          onChange={setFirstDoseTime}
        />
      </DividedList>
      <Notice icon={Bell} message={timeTexts.join(', ')} />
    </BottomSheet>
  );
}
