import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectAmountKind } from '../../../features/medicines/editor/editorChanges';
import { hasDoseTimes } from '../../../features/medicines/editor/editorValues';
import { MEDICINE_LIMITS } from '../../../features/medicines/medicineSchema';
import {
  describeDays,
  describeSchedule,
  describeSteps,
} from '../../../features/medicines/schedule/describeSchedule';
import { useLocalization } from '../../../shared/i18n/localization';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { Card } from '../../../shared/ui/cards/Card';
import { DividedList } from '../../../shared/ui/cards/DividedList';
import { DateRow } from '../../../shared/ui/pickers/DateRow';
import { useEditorForm } from '../form/editorForm';
import { AMOUNT_SECTIONS, type EditorSection, REPEAT_SECTIONS } from '../form/editorSections';
import { NumberField } from '../form/NumberField';
import { CourseEndField } from './CourseEndField';
import { DoseTimesField } from './DoseTimesField';
import { RepeatControl } from './RepeatControl';
import { SectionRow } from './SectionRow';
import { WeekdaysField } from './WeekdaysField';

export function ScheduleCard(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, startDate, draft, changeValues } = useEditorForm();
  const localization = useLocalization();
  const styles = useStyles();
  const { repeatKind, amountKind } = values;
  const repeatSection = REPEAT_SECTIONS.find(section => section === repeatKind);
  const amountSection = AMOUNT_SECTIONS.find(section => section === amountKind);
  const maxIntervalDays = MEDICINE_LIMITS.intervalDays.max;

  function describeSection(section: EditorSection): string {
    if (draft === null) {
      return t(`${section}.description`);
    }
    const { schedule, doseUnit } = draft;
    if (section === 'steps' && schedule.amounts.kind === 'steps') {
      return describeSteps(schedule.amounts.steps, doseUnit, localization);
    }
    return section === 'asNeeded' || section === 'byWeekday'
      ? describeSchedule(draft, localization)
      : describeDays(schedule, localization);
  }

  return (
    <Card>
      {hasDoseTimes(values) && <DoseTimesField />}
      <RepeatControl />
      {repeatKind === 'weekdays' && <WeekdaysField />}
      {repeatKind === 'interval' && (
        <NumberField
          field="intervalDays"
          label={t('repeat.intervalLabel')}
          suffix={t('days')}
          hint={
            Number(values.intervalDays) > maxIntervalDays
              ? t('error.intervalTooLong', { limit: maxIntervalDays })
              : undefined
          }
          isInteger
        />
      )}
      <View style={styles.rows}>
        <DividedList>
          {repeatSection && (
            <SectionRow section={repeatSection} description={describeSection(repeatSection)} />
          )}
          {amountSection && (
            <SectionRow
              section={amountSection}
              description={describeSection(amountSection)}
              onRemove={() => changeValues(selectAmountKind(values, 'fixed'))}
            />
          )}
          <DateRow
            title={t('starts')}
            value={startDate}
            onChange={date => changeValues({ startDate: date })}
          />
          <CourseEndField />
        </DividedList>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  // Rows bring their own vertical padding.
  rows: { marginTop: -spacing.sm, marginBottom: -spacing.md },
}));
