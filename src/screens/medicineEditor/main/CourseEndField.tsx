import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSavePlan } from '../../../features/doses/saving/medicineSave';
import { getSavedVersion } from '../../../features/doses/saving/savePlan';
import { hasDoseTimes } from '../../../features/medicines/editor/editorValues';
import { describeLastDose } from '../../../features/medicines/schedule/describeSchedule';
import { useLocalization } from '../../../shared/i18n/localization';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { getLaterDate } from '../../../shared/time/localDate';
import { useToday } from '../../../shared/time/useClock';
import { DateTimePickerModal } from '../../../shared/ui/pickers/DateTimePickerModal';
import { FormRow } from '../../../shared/ui/rows/FormRow';
import { ChoiceSheet } from '../../../shared/ui/sheets/ChoiceSheet';
import { useEditorForm } from '../form/editorForm';
import { NumberField } from '../form/NumberField';

const END_KINDS = ['never', 'date', 'days', 'doses'] as const;

type EndKind = (typeof END_KINDS)[number];

/** The "Ends" row, with the number of days or doses under it for a counted course. */
export function CourseEndField(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { values, startDate, draft, errors, changeValues } = useEditorForm();
  const localization = useLocalization();
  const today = useToday();
  const styles = useStyles();
  const [modal, setModal] = useState<'kindSheet' | 'datePicker' | null>(null);
  const plan = useSavePlan(draft);

  const { endDate, courseUnit } = values;
  const endKind = endDate === null ? (courseUnit ?? 'never') : 'date';
  const endsWithLastStep = values.amountKind === 'steps' && !values.isLastStepEndless;
  const lastDoseText =
    draft && plan && describeLastDose(getSavedVersion(plan).schedule, localization);

  function getKindLabel(kind: EndKind): string {
    return kind === 'never' && endsWithLastStep
      ? t('steps.endsWithLastStep')
      : t(`end.kind.${kind}`);
  }

  function selectKind(kind: EndKind): void {
    if (kind === 'date') {
      setModal('datePicker');
    } else if (kind !== endKind) {
      // A `courseCount` of days would be wrong as one of doses.
      changeValues({ endDate: null, courseUnit: kind === 'never' ? null : kind, courseCount: '' });
    }
  }

  return (
    <View>
      <FormRow
        icon={CalendarX}
        title={t('ends')}
        value={
          endDate === null
            ? getKindLabel(endKind)
            : localization.formatter.formatRelativeDate(endDate, today)
        }
        error={errors.endDate}
        onPress={() => setModal('kindSheet')}
      />
      {courseUnit !== null && (
        <NumberField
          key={courseUnit}
          field="courseCount"
          label={t(`end.count.${courseUnit}`)}
          hint={lastDoseText ?? undefined}
          autoFocus={values.courseCount === ''}
          isInteger
          style={styles.count}
        />
      )}
      <ChoiceSheet
        isOpen={modal === 'kindSheet'}
        onClose={() => setModal(null)}
        title={t('end.title')}
        options={END_KINDS.filter(kind => kind !== 'doses' || hasDoseTimes(values)).map(kind => ({
          value: kind,
          label: getKindLabel(kind),
        }))}
        value={endKind}
        onChange={selectKind}
      />
      <DateTimePickerModal
        isOpen={modal === 'datePicker'}
        onClose={() => setModal(null)}
        mode="date"
        title={t('ends')}
        value={endDate ?? getLaterDate(startDate, today)}
        minimumDate={startDate}
        onConfirm={date => changeValues({ endDate: date, courseUnit: null })}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  count: { paddingBottom: spacing.md },
}));
