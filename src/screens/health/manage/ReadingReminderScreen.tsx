import { useFormik } from 'formik';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import {
  deleteReadingReminder,
  saveReadingReminder,
} from '../../../commands/readings/changeReadingReminders';
import { useCommand } from '../../../commands/useCommand';
import { useReadingKinds } from '../../../features/readings/kinds/kindRepository';
import { formatLabel } from '../../../features/readings/kinds/label';
import { selectEnabledKind } from '../../../features/readings/kinds/readingKind';
import {
  createReminder,
  validateReminder,
} from '../../../features/readings/reminders/reminderForm';
import {
  type ReadingReminder,
  useReadingReminders,
} from '../../../features/readings/reminders/reminderRepository';
import { useLocalization } from '../../../shared/i18n/localization';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { useToday } from '../../../shared/time/useClock';
import { Button } from '../../../shared/ui/buttons/Button';
import { IconButton } from '../../../shared/ui/buttons/IconButton';
import { Card } from '../../../shared/ui/cards/Card';
import { WeekdayChips } from '../../../shared/ui/choices/WeekdayChips';
import { Field } from '../../../shared/ui/fields/Field';
import { SelectField } from '../../../shared/ui/fields/SelectField';
import { FormScreen } from '../../../shared/ui/layout/FormScreen';
import { DiscardChangesGuard } from '../../../shared/ui/navigation/DiscardChangesGuard';
import { DateRow } from '../../../shared/ui/pickers/DateRow';
import { Text } from '../../../shared/ui/text/Text';
import { showToast } from '../../../shared/ui/toasts/showToast';
import { ReminderTimesField } from './ReminderTimesField';

export function ReadingReminderScreen({ route }: RootScreenProps<'ReadingReminder'>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const kinds = useReadingKinds();
  const reminders = useReadingReminders();
  const runSave = useCommand(saveReadingReminder);
  const runDelete = useCommand(deleteReadingReminder);
  const styles = useStyles();
  const [initialReminder] = useState(
    () =>
      reminders.find(({ id }) => id === route.params?.reminderId) ??
      createReminder(selectEnabledKind(kinds).id),
  );
  const [isFinished, setIsFinished] = useState(false);
  const {
    values: reminder,
    dirty,
    submitCount,
    setValues,
    submitForm,
  } = useFormik({
    initialValues: initialReminder,
    validate: values => validateReminder(values, today, localization),
    onSubmit: async values => setIsFinished((await runSave(values)).isSuccess),
  });

  const isNew = route.params === undefined;
  const shownErrors = submitCount > 0 ? validateReminder(reminder, today, localization) : {};
  const kindOptions = kinds
    .filter(({ id, isEnabled }) => isEnabled || id === initialReminder.kindId)
    .map(({ id, name }) => ({ value: id, label: formatLabel(name, localization) }));

  function changeReminder(changes: Partial<ReadingReminder>): void {
    void setValues(previous => ({ ...previous, ...changes }));
  }

  async function deleteWithUndo(): Promise<void> {
    const { isSuccess } = await runDelete(initialReminder.id);
    if (isSuccess) {
      showToast({
        message: t('readings:reminder.deleted'),
        action: { label: t('common:undo'), onPress: () => runSave(initialReminder) },
      });
      setIsFinished(true);
    }
  }

  return (
    <FormScreen
      title={t(isNew ? 'readings:reminder.newTitle' : 'readings:reminder.title')}
      action={
        !isNew && (
          <IconButton
            icon={Trash}
            color="danger"
            accessibilityLabel={t('readings:reminder.delete')}
            isDisabled={isFinished}
            onPress={deleteWithUndo}
          />
        )
      }
      footer={
        <Button label={t('readings:manage.save')} isDisabled={isFinished} onPress={submitForm} />
      }
    >
      <Card>
        <SelectField
          label={t('readings:reminder.kind')}
          options={kindOptions}
          value={reminder.kindId}
          onChange={kindId => changeReminder({ kindId })}
        />
        <ReminderTimesField
          times={reminder.times}
          error={shownErrors.times}
          onChange={times => changeReminder({ times })}
        />
        <Field label={t('readings:reminder.weekdays')} error={shownErrors.weekdays}>
          <WeekdayChips
            label={t('readings:reminder.weekdays')}
            value={reminder.weekdays}
            onChange={weekdays => changeReminder({ weekdays })}
          />
        </Field>
      </Card>
      <Card variant="list">
        <DateRow
          icon={CalendarX}
          title={t('readings:reminder.ends')}
          placeholder={t('readings:reminder.noEndDate')}
          value={reminder.endDate}
          minimumDate={today}
          error={shownErrors.endDate}
          onChange={endDate => changeReminder({ endDate })}
          onClear={() => changeReminder({ endDate: null })}
        />
      </Card>
      <Text variant="detail" color="textSecondary" style={styles.note}>
        {t('readings:reminder.note')}
      </Text>
      <DiscardChangesGuard hasChanges={dirty} isFinished={isFinished} />
    </FormScreen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  note: { paddingHorizontal: spacing.lg },
}));
