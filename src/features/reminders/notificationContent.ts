import memoize from 'lodash/memoize';

import type { Localization } from '../../shared/i18n/localization';
import { memoizeText } from '../../shared/i18n/memoizeText';
import type { ReminderLabels } from '../../shared/platform/ReminderScheduler';
import type { LocalDateTime } from '../../shared/time/timeZone';
import type { Medicine } from '../medicines/medicine';
import { formatMedicineName } from '../medicines/medicineNames';
import { getVersionOnDate } from '../medicines/regimen/regimenHistory';
import { formatLabel } from '../readings/kinds/label';
import type { ReadingOccurrence } from '../readings/reminders/readingOccurrences';
import type { PlanInput } from './planInput';
import type { NotificationContent } from './plannedNotification';
import { SNOOZE_MINUTES } from './snooze';

export type FixedContentKind = 'test' | 'actionFailure' | 'staleAction' | 'syncFailure';

/** The date is absolute, since a notification can stay on screen past midnight. */
export function formatDateAndTime(
  { localDate, localTime }: LocalDateTime,
  { formatter }: Localization,
): { date: string; time: string } {
  return {
    date: formatter.formatInlineDate(localDate, 'shortWeekdayMonthDay'),
    time: formatter.formatTime(localTime),
  };
}

const formatNamedReadingTitle = memoizeText<string>(
  (name, { t }) => t('notifications:reading.title', { name }),
  String,
);

const formatReadingBody = memoizeText<LocalDateTime>(
  (occurrence, localization) =>
    localization.t('notifications:reading.due', formatDateAndTime(occurrence, localization)),
  ({ localDate, localTime }) => `${localDate} ${localTime}`,
);

const formatRenewalText = memoizeText<'title' | 'body' | 'stoppedBody'>(
  (key, { t }) => t(`notifications:renewal.${key}`),
  String,
);

export const getReminderLabels = memoize(({ t }: Localization): ReminderLabels => ({
  channelName: t('notifications:channelName'),
  insistentChannelName: t('notifications:insistentChannelName'),
  taken: t('notifications:action.taken'),
  allTaken: t('notifications:action.allTaken'),
  snooze: t('notifications:action.snooze', { minutes: SNOOZE_MINUTES }),
}));

function createPlainContent(
  title: string,
  body: string,
  subjectIds: string[] = [],
): NotificationContent {
  return { title, body, subjectIds, doseEventIds: [], isInsistent: false };
}

/** The name of a kind, such as a symptom, is as private as that of a medicine. */
export function formatReadingTitle(
  { kind }: ReadingOccurrence,
  { settings, localization }: PlanInput,
): string {
  return settings.hidesMedicineNames
    ? localization.t('notifications:reading.titleWithoutName')
    : formatNamedReadingTitle(formatLabel(kind.name, localization), localization);
}

export function createReadingContent(
  occurrence: ReadingOccurrence,
  input: PlanInput,
): NotificationContent {
  const body = formatReadingBody(occurrence, input.localization);
  return createPlainContent(formatReadingTitle(occurrence, input), body, [occurrence.kind.id]);
}

export function createRefillContent(
  medicine: Medicine,
  { settings, localization: { t }, time }: PlanInput,
): NotificationContent {
  const { id, name } = medicine;
  const { strength } = getVersionOnDate(medicine, time.today);
  const title = settings.hidesMedicineNames
    ? t('notifications:refill.titleWithoutName')
    : t('notifications:refill.title', { name: formatMedicineName({ name, strength }) });
  return createPlainContent(title, t('notifications:refill.body'), [id]);
}

export function createRenewalContent(
  isDoseDue: boolean,
  localization: Localization,
): NotificationContent {
  const body = formatRenewalText(isDoseDue ? 'body' : 'stoppedBody', localization);
  return createPlainContent(formatRenewalText('title', localization), body);
}

export function createFixedContent(
  kind: FixedContentKind,
  { t }: Localization,
): NotificationContent {
  return createPlainContent(t(`notifications:${kind}.title`), t(`notifications:${kind}.body`));
}
