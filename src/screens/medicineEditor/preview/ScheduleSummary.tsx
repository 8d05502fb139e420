import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSavePlan } from '../../../features/doses/saving/medicineSave';
import { listUpcomingDoses, type SavePlan } from '../../../features/doses/saving/savePlan';
import { formatDoseRange } from '../../../features/medicines/formatDose';
import { describeFrequency } from '../../../features/medicines/schedule/describeSchedule';
import { getDoseRange } from '../../../features/medicines/schedule/doseRange';
import { getReminderState } from '../../../features/reminders/reminderState';
import { useReminderStatus } from '../../../features/reminders/reminderStatusSlice';
import { useLocalization } from '../../../shared/i18n/localization';
import { type Tone, TONE_COLORS } from '../../../shared/theme/colors';
import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { useToday } from '../../../shared/time/useClock';
import { Icon } from '../../../shared/ui/icons/Icon';
import { useIsTextLarge } from '../../../shared/ui/layout/useIsTextLarge';
import { Text } from '../../../shared/ui/text/Text';
import { useEditorForm } from '../form/editorForm';

interface ReminderSummary {
  tone: Tone;
  text: string;
}

/** Says in plain words what Save will schedule. Renders nothing while the regimen is invalid. */
export function ScheduleSummary(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { saved, values, draft } = useEditorForm();
  const localization = useLocalization();
  const today = useToday();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const plan = useSavePlan(draft);
  const areRemindersOff = getReminderState(useReminderStatus()) === 'off';

  function summarizeReminders(savePlan: SavePlan): ReminderSummary {
    if (!values.isActive) {
      return { tone: 'neutral', text: t('summary.paused') };
    }
    if (values.repeatKind === 'asNeeded') {
      return { tone: 'neutral', text: t('summary.asNeeded') };
    }
    const [firstDose] = listUpcomingDoses(savePlan, 1).doses;
    if (firstDose === undefined) {
      return { tone: 'warning', text: t('summary.noDoses') };
    }
    const date = localization.formatter.formatInlineRelativeDate(firstDose.localDate, today);
    const time = localization.formatter.formatTime(firstDose.localTime);
    if (values.reminderStyle === 'none') {
      return { tone: 'neutral', text: t('summary.noReminder', { date, time }) };
    }
    if (areRemindersOff) {
      return { tone: 'warning', text: t('summary.remindersOff', { date, time }) };
    }
    const key = saved === null ? 'summary.firstReminder' : 'summary.nextReminder';
    return { tone: 'info', text: t(key, { date, time }) };
  }

  if (draft === null || plan === null) {
    return null;
  }
  const { tone, text } = summarizeReminders(plan);
  const regimenText = t('summary.regimen', {
    dose: formatDoseRange(getDoseRange(draft), localization),
    // `frequency` can end with the period of an abbreviated weekday, which the text would double.
    frequency: describeFrequency(draft.schedule, localization).replace(/\.$/, ''),
  });

  return (
    <View accessible role="group" style={[styles.summary, !isTextLarge && styles.inFooter]}>
      {!isTextLarge && (
        <Icon
          icon={tone === 'info' ? Bell : BellOff}
          color={TONE_COLORS[tone].foreground}
          size={20}
        />
      )}
      <View style={styles.texts}>
        <Text variant="labelStrong">{regimenText}</Text>
        <Text variant="detail" color={tone === 'warning' ? 'warning' : 'textPrimary'}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  // Extends over the footer's padding, so that the line spans the screen.
  inFooter: {
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.track,
  },
  texts: { flex: 1 },
}));
