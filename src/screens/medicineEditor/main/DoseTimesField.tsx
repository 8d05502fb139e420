import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  applyTimePreset,
  setDoseTime,
  TIME_PRESETS,
  type TimePreset,
} from '../../../features/medicines/editor/editorChanges';
import { MEDICINE_LIMITS } from '../../../features/medicines/medicineSchema';
import { useFormatter } from '../../../shared/i18n/FormatterContext';
import { IconButton } from '../../../shared/ui/buttons/IconButton';
import { ChipRow } from '../../../shared/ui/choices/ChipRow';
import { ChoiceChips } from '../../../shared/ui/choices/ChoiceChips';
import { RemovableChip } from '../../../shared/ui/choices/RemovableChip';
import { Field } from '../../../shared/ui/fields/Field';
import { DateTimePickerModal } from '../../../shared/ui/pickers/DateTimePickerModal';
import { useEditorForm } from '../form/EditorFormContext';
import { ErrorAnchor } from '../form/ErrorAnchor';

const PRESET_NAMES = Object.keys(TIME_PRESETS) as TimePreset[];
const DEFAULT_NEW_TIME = '13:00';

export function DoseTimesField(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, errors, changeValues } = useEditorForm();
  const { formatTime } = useFormatter();
  const [pickerIndex, setPickerIndex] = useState<number | null>(null);
  const { doseTimes } = values;
  const { min, max } = MEDICINE_LIMITS.doseTimeCount;

  function removeTime(removedIndex: number): void {
    changeValues({ doseTimes: doseTimes.filter((_, index) => index !== removedIndex) });
  }

  return (
    <ErrorAnchor error={errors.doseTimes}>
      <Field label={t('times.label')} error={errors.doseTimes}>
        <ChoiceChips
          columnCount={4}
          label={t('times.label')}
          options={PRESET_NAMES.map(name => ({ value: name, label: t(`times.preset.${name}`) }))}
          value={PRESET_NAMES.find(name => TIME_PRESETS[name].length === doseTimes.length) ?? null}
          onChange={preset => changeValues(applyTimePreset(values, preset))}
        />
        <ChipRow>
          {doseTimes.map(({ localTime }, index) => (
            <RemovableChip
              key={index}
              label={formatTime(localTime)}
              accessibilityLabel={t('times.change', { time: formatTime(localTime) })}
              onPress={() => setPickerIndex(index)}
              onRemove={doseTimes.length > min ? () => removeTime(index) : undefined}
            />
          ))}
          {doseTimes.length < max && (
            <IconButton
              icon={Plus}
              variant="muted"
              accessibilityLabel={t('times.add')}
              onPress={() => setPickerIndex(doseTimes.length)}
            />
          )}
        </ChipRow>
      </Field>
      {pickerIndex !== null && (
        <DateTimePickerModal
          isOpen
          onClose={() => setPickerIndex(null)}
          mode="time"
          title={t('times.pickerTitle')}
          value={doseTimes[pickerIndex]?.localTime ?? DEFAULT_NEW_TIME}
          onConfirm={localTime => changeValues(setDoseTime(values, pickerIndex, localTime))}
        />
      )}
    </ErrorAnchor>
  );
}
