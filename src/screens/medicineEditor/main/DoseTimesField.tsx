import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  applyTimePreset,
  setDoseTime,
  TIME_PRESETS,
  type TimePreset,
} from '../../../features/medicines/editor/editorChanges';
import { MEDICINE_LIMITS } from '../../../features/medicines/medicineSchema';
import { useFormatter } from '../../../shared/i18n/localization';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { IconButton } from '../../../shared/ui/buttons/IconButton';
import { TextButton } from '../../../shared/ui/buttons/TextButton';
import { ChipRow } from '../../../shared/ui/choices/ChipRow';
import { ChoiceChips } from '../../../shared/ui/choices/ChoiceChips';
import { RemovableChip } from '../../../shared/ui/choices/RemovableChip';
import { Field } from '../../../shared/ui/fields/Field';
import { DateTimePickerModal } from '../../../shared/ui/pickers/DateTimePickerModal';
import { Text } from '../../../shared/ui/text/Text';
import { useEditorForm } from '../form/editorForm';
import { HourIntervalSheet } from './HourIntervalSheet';

const PRESET_NAMES = Object.keys(TIME_PRESETS) as TimePreset[];
const DEFAULT_NEW_TIME = '13:00';

export function DoseTimesField(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, errors, changeValues } = useEditorForm();
  const { formatTime } = useFormatter();
  const styles = useStyles();
  const [pickerIndex, setPickerIndex] = useState<number | null>(null);
  const [isIntervalSheetOpen, setIsIntervalSheetOpen] = useState(false);
  const { doseTimes } = values;
  const { min, max } = MEDICINE_LIMITS.doseTimeCount;

  function removeTime(removedIndex: number): void {
    changeValues({ doseTimes: doseTimes.filter((_, index) => index !== removedIndex) });
  }

  return (
    <View>
      <View style={styles.header}>
        <Text variant="detail" color="textSecondary">
          {t('times.label')}
        </Text>
        <View style={styles.link}>
          <TextButton
            label={t('hourInterval.title')}
            onPress={() => setIsIntervalSheetOpen(true)}
          />
        </View>
      </View>
      <Field label={t('times.label')} isLabelHidden error={errors.doseTimes}>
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
      {isIntervalSheetOpen && <HourIntervalSheet onClose={() => setIsIntervalSheetOpen(false)} />}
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
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  link: { maxWidth: '100%', marginVertical: -spacing.sm },
}));
