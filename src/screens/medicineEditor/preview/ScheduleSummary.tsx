import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavePlan } from '../../../features/doses/saving/medicineSave';
import { listUpcomingDoses } from '../../../features/doses/saving/savePlan';
import { describeSchedule } from '../../../features/medicines/schedule/describeSchedule';
import { getReminderState } from '../../../features/reminders/reminderState';
import { useReminderStatus } from '../../../features/reminders/reminderStatusSlice';
import { useLocalization } from '../../../shared/i18n/localization';
import type { Tone } from '../../../shared/theme/tones';
import { useToday } from '../../../shared/time/useClock';
import { Notice } from '../../../shared/ui/feedback/Notice';
import { useEditorForm } from '../form/EditorFormContext';
import { findAdvancedKind } from '../form/editorSections';

interface ReminderSummary {
  tone: Tone;
  text: string;
}

/** Says in plain words what Save will schedule. */
export function ScheduleSummary(): ReactNode {
  const { t } = useTranslation('medicineEditor');
  const { saved, values, draft } = useEditorForm();
  const localization = useLocalization();
  const today = useToday();
  const plan = useSavePlan(draft);
  const preview = plan && listUpcomingDoses(plan, 1);
  const areRemindersOff = getReminderState(useReminderStatus()) === 'off';

  function summarizeReminders(): ReminderSummary | null {
    if (!values.isActive) {
      return { tone: 'neutral', text: t('summary.paused') };
    }
    if (values.repeatKind === 'asNeeded') {
      return { tone: 'neutral', text: t('summary.asNeeded') };
    }
    if (preview === null) {
      return null;
    }
    const [firstDose] = preview.doses;
    if (firstDose === undefined) {
      return { tone: 'warning', text: t('summary.noDoses') };
    }
    const date = localization.formatter.formatInlineRelativeDate(firstDose.localDate, today);
    const time = localization.formatter.formatTime(firstDose.localTime);
    if (areRemindersOff) {
      return { tone: 'warning', text: t('summary.remindersOff', { date, time }) };
    }
    const key = saved === null ? 'summary.firstReminder' : 'summary.nextReminder';
    return { tone: 'info', text: t(key, { date, time }) };
  }

  const reminders = summarizeReminders();
  if (draft === null || reminders === null) {
    return null;
  }
  // An advanced kind is already described by its summary row.
  const message = findAdvancedKind(values.repeatKind)
    ? reminders.text
    : t('summary.reminderWithSchedule', {
        schedule: describeSchedule(draft, localization),
        reminder: reminders.text,
      });
  return (
    <Notice
      tone={reminders.tone}
      icon={reminders.tone === 'info' ? Bell : BellOff}
      message={message}
    />
  );
}
