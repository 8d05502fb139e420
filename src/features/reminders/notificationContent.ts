import type { Localization } from '../../shared/i18n/localization';
import { memoizeText } from '../../shared/i18n/memoizeText';
import type { ReminderLabels } from '../../shared/platform/ReminderScheduler';
import { isolateDirection } from '../../shared/text/isolateDirection';
import type { LocalDateTime } from '../../shared/time/timeZone';
import { formatDose } from '../medicines/formatDose';
import type { Medicine } from '../medicines/medicine';
import type { PlanInput, UnresolvedDose } from './planInput';
import type { NotificationContent } from './plannedNotification';
import { SNOOZE_MINUTES } from './snooze';

/** Doses that share one notification. */
export type NotificationDoses = [UnresolvedDose, ...UnresolvedDose[]];

export type FixedContentKind = 'renewal' | 'test' | 'actionFailure' | 'staleAction' | 'syncFailure';

type ContentInput = Pick<PlanInput, 'settings' | 'localization'>;

const formatCachedDose = memoizeText(formatDose, dose => `${dose.doseAmount} ${dose.doseUnit}`);

const formatCountTitle = memoizeText<number>(
  (count, { t }) => t('notifications:dose.countTitle', { count }),
  String,
);

// The date is absolute, since a notification can stay on screen past midnight.
const formatDueLine = memoizeText<LocalDateTime>(
  ({ localDate, localTime }, { t, formatter }) =>
    t('notifications:dose.due', {
      date: formatter.formatDate(localDate, 'shortWeekdayMonthDay'),
      time: formatter.formatTime(localTime),
    }),
  ({ localDate, localTime }) => `${localDate} ${localTime}`,
);

export function hasDoses(doses: UnresolvedDose[]): doses is NotificationDoses {
  return doses.length > 0;
}

export function getReminderLabels({ t }: Localization): ReminderLabels {
  return {
    channelName: t('notifications:channelName'),
    insistentChannelName: t('notifications:insistentChannelName'),
    taken: t('notifications:action.taken'),
    allTaken: t('notifications:action.allTaken'),
    snooze: t('notifications:action.snooze', { minutes: SNOOZE_MINUTES }),
  };
}

export function createDoseContent(
  doses: NotificationDoses,
  { settings, localization }: ContentInput,
): NotificationContent {
  const [firstDose] = doses;
  const fields = { doseEventIds: doses.map(dose => dose.id), subjectIds: [], isInsistent: false };
  const dueLine = formatDueLine(firstDose, localization);
  const describeDose = (dose: UnresolvedDose): string =>
    `${isolateDirection(dose.medicineName)} ${formatCachedDose(dose, localization)}`;

  if (doses.length === 1 && !settings.hidesMedicineNames) {
    return { title: describeDose(firstDose), body: dueLine, ...fields };
  }
  const doseLines = settings.hidesMedicineNames ? [] : doses.map(describeDose);
  return {
    title: formatCountTitle(doses.length, localization),
    body: [...doseLines, dueLine].join('\n'),
    ...fields,
  };
}

export function createRefillContent(
  { id, name }: Pick<Medicine, 'id' | 'name'>,
  { settings, localization: { t } }: ContentInput,
): NotificationContent {
  return {
    title: settings.hidesMedicineNames
      ? t('notifications:refill.titleWithoutName')
      : t('notifications:refill.title', { name: isolateDirection(name) }),
    body: t('notifications:refill.body'),
    doseEventIds: [],
    subjectIds: [id],
    isInsistent: false,
  };
}

export function createFixedContent(
  kind: FixedContentKind,
  { t }: Localization,
): NotificationContent {
  return {
    title: t(`notifications:${kind}.title`),
    body: t(`notifications:${kind}.body`),
    doseEventIds: [],
    subjectIds: [],
    isInsistent: false,
  };
}
