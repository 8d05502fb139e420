import type { Localization } from '../../shared/i18n/localization';
import type { ReminderLabels } from '../../shared/platform/ReminderScheduler';
import { formatDose } from '../medicines/formatDose';
import type { PlanInput, UnresolvedDose } from './planInput';
import type { NotificationContent } from './plannedNotification';
import { SNOOZE_MINUTES } from './snooze';

/** Doses that share one notification. */
export type DoseGroup = [UnresolvedDose, ...UnresolvedDose[]];

type ContentInput = Pick<PlanInput, 'settings' | 'localization'>;

export function isDoseGroup(doses: UnresolvedDose[]): doses is DoseGroup {
  return doses.length > 0;
}

export function getReminderLabels({ t }: Localization): ReminderLabels {
  return {
    channelName: t('notifications:channelName'),
    taken: t('notifications:action.taken'),
    allTaken: t('notifications:action.allTaken'),
    snooze: t('notifications:action.snooze', { minutes: SNOOZE_MINUTES }),
  };
}

export function createDoseContent(
  doses: DoseGroup,
  { settings, localization }: ContentInput,
): NotificationContent {
  const { t, formatter } = localization;
  const [firstDose] = doses;
  const doseEventIds = doses.map(dose => dose.id);
  // The date is absolute, since a notification can stay on screen past midnight.
  const dueLine = t('notifications:dose.due', {
    date: formatter.formatDate(firstDose.localDate, 'shortWeekdayMonthDay'),
    time: formatter.formatTime(firstDose.localTime),
  });
  const describeDose = (dose: UnresolvedDose): string =>
    `${dose.medicineName} ${formatDose(dose, localization)}`;

  if (doses.length === 1 && !settings.hidesMedicineNames) {
    return { title: describeDose(firstDose), body: dueLine, doseEventIds };
  }
  const doseLines = settings.hidesMedicineNames ? [] : doses.map(describeDose);
  return {
    title: t('notifications:dose.countTitle', { count: doses.length }),
    body: [...doseLines, dueLine].join('\n'),
    doseEventIds,
  };
}

export function createRefillContent(
  medicineName: string,
  { settings, localization: { t } }: ContentInput,
): NotificationContent {
  return {
    title: settings.hidesMedicineNames
      ? t('notifications:refill.titleWithoutName')
      : t('notifications:refill.title', { name: medicineName }),
    body: t('notifications:refill.body'),
    doseEventIds: [],
  };
}

export function createFixedContent(
  kind: 'renewal' | 'test' | 'actionFailure',
  { t }: Localization,
): NotificationContent {
  return {
    title: t(`notifications:${kind}.title`),
    body: t(`notifications:${kind}.body`),
    doseEventIds: [],
  };
}
