import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { getLaterDate } from '../../shared/time/localDate';
import { useToday } from '../../shared/time/useClock';
import { DividedList } from '../../shared/ui/cards/DividedList';
import { FieldError } from '../../shared/ui/fields/FieldError';
import { DateRow } from '../../shared/ui/pickers/DateRow';
import { TimeRow } from '../../shared/ui/pickers/TimeRow';
import { Text } from '../../shared/ui/text/Text';
import type { ReadingForm } from './useReadingForm';

interface SleepFieldsProps {
  form: ReadingForm;
}

export function SleepFields({ form }: SleepFieldsProps): ReactNode {
  const { t } = useTranslation('readings');
  const { formatDuration } = useFormatter();
  const today = useToday();
  const styles = useStyles();
  const { values, draft, errors, changeValues } = form;
  const sleepEnd = { localDate: draft.localDate, localTime: draft.localTime };

  return (
    <>
      <View accessible role="group" aria-live="polite" style={styles.duration}>
        <Text variant="detail" color="textSecondary" isCentered>
          {t('field.sleepMinutes')}
        </Text>
        <Text variant="display" isCentered>
          {draft.value1 === null ? '–' : formatDuration(draft.value1)}
        </Text>
      </View>
      <FieldError message={errors.value1} />
      <DividedList>
        <TimeRow
          icon={Moon}
          title={t('editor.sleepStart')}
          value={values.sleepStartTime}
          onChange={sleepStartTime => changeValues({ sleepStartTime })}
        />
        <TimeRow
          icon={Sunrise}
          title={t('editor.sleepEnd')}
          value={sleepEnd.localTime}
          error={errors.dateTime}
          onChange={localTime => changeValues({ dateTime: { ...sleepEnd, localTime } })}
        />
        <DateRow
          title={t('editor.sleepEndDate')}
          value={sleepEnd.localDate}
          maximumDate={getLaterDate(today, sleepEnd.localDate)}
          onChange={localDate => changeValues({ dateTime: { ...sleepEnd, localDate } })}
        />
      </DividedList>
    </>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  duration: {
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.tile,
  },
}));
