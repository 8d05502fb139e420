import compact from 'lodash/compact';
import isMatch from 'lodash/isMatch';
import minBy from 'lodash/minBy';
import unionBy from 'lodash/unionBy';
import uniq from 'lodash/uniq';

import { RefusalError } from '../../../shared/errors/RefusalError';
import type { Localization } from '../../../shared/i18n/localization';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import { formatMedicineName } from '../../../shared/text/formatMedicineName';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { countMinutesBetween, DAY_MS } from '../../../shared/time/durations';
import type { Medicine } from '../../medicines/medicine';
import { getMedicine, listMedicinesByIds } from '../../medicines/medicineRepository';
import { getVersionOnDate } from '../../medicines/regimen/regimenHistory';
import {
  formatDayAndTime,
  formatDoseGap,
  formatGapMinutes,
  formatMedicineNames,
} from '../describeDose';
import type { DoseEvent } from '../doseEvent';
import { listTakenEvents, type TakenDoseEvent } from '../doseEventRepository';
import { type DoseGap, findTooCloseGap, findUsualGapMs } from '../doseGap';
import { getFirstChangeableDate, isTooEarlyToTake } from '../doseStatus';
import { type LimitViolation, listLimitViolations } from './asNeededUsage';
import type { LoggedDose } from './doseResolution';

/** The texts of a question that is asked before a dose is recorded. */
export interface DoseWarning {
  title: string;
  message: string;
  confirmLabel: string;
}

export interface WarningContext {
  database: Database;
  time: CurrentTime;
  localization: Localization;
}

/** A scheduled dose that is about to be recorded as taken. `takenAt` defaults to now. */
interface Intake {
  event: DoseEvent;
  takenAt?: number;
}

/** A future time is refused at once, so that no question precedes the refusal. */
function getTakenAt(takenAt: number | undefined, { nowMs }: CurrentTime): number {
  if (takenAt !== undefined && takenAt > nowMs) {
    throw new RefusalError('futureTime');
  }
  return takenAt ?? nowMs;
}

/** `events` are due at the same time. */
function describeEarlyDoses(
  { time, localization }: WarningContext,
  events: [DoseEvent, ...DoseEvent[]],
  actedAt: number,
): string {
  return localization.t(
    actedAt === time.nowMs ? 'doses:earlyWarning.message' : 'doses:earlyWarning.pastMessage',
    {
      names: formatMedicineNames(events),
      ...formatDayAndTime(events[0], time.today, localization),
      duration: formatGapMinutes(countMinutesBetween(actedAt, events[0].scheduledAt), localization),
    },
  );
}

/** The shortest gap that makes `event` too close to a stored dose or to another of `newEvents`. */
function findShortGap(
  { database, time }: WarningContext,
  medicine: Medicine,
  event: TakenDoseEvent,
  newEvents: TakenDoseEvent[],
): DoseGap | null {
  const { actedAt, medicineId } = event;
  const ownUsualGapMs = findUsualGapMs(medicine, event, time.timeZone);
  if (ownUsualGapMs === null) {
    return null;
  }

  const rangeMs = Math.max(ownUsualGapMs, DAY_MS) / 2;
  const storedEvents = listTakenEvents(database, medicineId, actedAt - rangeMs, actedAt + rangeMs);
  const gaps = unionBy(newEvents, storedEvents, 'id')
    .filter(other => other.medicineId === medicineId && other.id !== event.id)
    .flatMap(other => {
      // The usual gap of a pair is that of the dose taken later, and a logged dose has none.
      const isOtherLater = other.kind === 'scheduled' && other.actedAt > actedAt;
      const usualGapMs =
        (isOtherLater ? findUsualGapMs(medicine, other, time.timeZone) : null) ?? ownUsualGapMs;
      return findTooCloseGap(other.actedAt, actedAt, usualGapMs) ?? [];
    });
  return minBy(gaps, 'gapMinutes') ?? null;
}

/** One line for each medicine of which a dose in `events` is too close to another. */
function describeShortGaps(context: WarningContext, events: TakenDoseEvent[]): string[] {
  const { database, time, localization } = context;
  const medicineIds = uniq(events.map(event => event.medicineId));
  const medicines = listMedicinesByIds(database, medicineIds, getFirstChangeableDate(time.today));

  return medicines.flatMap(medicine => {
    const medicineEvents = events.filter(event => event.medicineId === medicine.id);
    const gaps = medicineEvents.flatMap(
      event => findShortGap(context, medicine, event, events) ?? [],
    );
    const gap = minBy(gaps, 'gapMinutes');
    if (gap === undefined) {
      return [];
    }
    return localization.t(
      gap.gapMinutes === 0 ? 'doses:gapWarning.sameTime' : 'doses:gapWarning.message',
      {
        name: formatMedicineNames(medicineEvents.slice(0, 1)),
        ...formatDoseGap(gap, localization),
      },
    );
  });
}

/** One question for the doses that are taken early, too close to another, or both. */
export function findIntakeWarning(context: WarningContext, intakes: Intake[]): DoseWarning | null {
  const { t } = context.localization;
  const events = intakes.map(({ event, takenAt }) => ({
    ...event,
    actedAt: getTakenAt(takenAt, context.time),
  }));
  const [earlyEvent, ...otherEarlyEvents] = events.filter(event =>
    isTooEarlyToTake(event, event.actedAt),
  );

  const lines = compact([
    earlyEvent &&
      describeEarlyDoses(context, [earlyEvent, ...otherEarlyEvents], earlyEvent.actedAt),
    ...describeShortGaps(context, events),
  ]);
  if (lines.length === 0) {
    return null;
  }
  return {
    title: t(earlyEvent ? 'doses:earlyWarning.title' : 'doses:gapWarning.title'),
    message: lines.join('\n\n'),
    confirmLabel: t('doses:earlyWarning.confirm'),
  };
}

export function findSkipWarning(context: WarningContext, event: DoseEvent): DoseWarning | null {
  const { t } = context.localization;
  const { nowMs } = context.time;
  if (!isTooEarlyToTake(event, nowMs)) {
    return null;
  }
  return {
    title: t('doses:skipWarning.title'),
    message: describeEarlyDoses(context, [event], nowMs),
    confirmLabel: t('doses:skipWarning.confirm'),
  };
}

function describeLimitViolation(violation: LimitViolation, { t, formatter }: Localization): string {
  if (violation.kind === 'maximum') {
    return t('doses:limitWarning.maximum', {
      count: violation.doseCount,
      amount: formatter.formatNumber(violation.doseCount),
      maximum: violation.maxDoseCount,
    });
  }
  const minimum = formatter.formatDuration(violation.minGapMinutes);
  return violation.gapMinutes === 0
    ? t('doses:limitWarning.sameTime', { minimum })
    : t('doses:limitWarning.gap', { gap: formatter.formatDuration(violation.gapMinutes), minimum });
}

/** `editedEvent` is the stored dose that `loggedDose` corrects. */
export function findLimitWarning(
  { database, time, localization }: WarningContext,
  { medicineId, doseAmount, takenAt }: LoggedDose,
  editedEvent?: DoseEvent,
): DoseWarning | null {
  const medicine = getMedicine(database, medicineId, time.today);
  const version = getVersionOnDate(medicine, time.today);
  const { doseUnit, strength } = editedEvent ?? version;
  const violations = listLimitViolations(database, medicineId, version, {
    id: editedEvent?.id ?? null,
    doseAmount,
    doseUnit,
    strength,
    takenAt: getTakenAt(takenAt, time),
  });
  if (violations.length === 0) {
    return null;
  }

  const { t } = localization;
  return {
    title: t('doses:limitWarning.title', {
      name: formatMedicineName({ name: medicine.name, strength }),
    }),
    message: violations
      .map(violation => describeLimitViolation(violation, localization))
      .join('\n\n'),
    confirmLabel: t('doses:limitWarning.confirm'),
  };
}

/** The question before the time or the amount of a taken dose is changed. */
export function findEditWarning(
  context: WarningContext,
  event: DoseEvent,
  changes: { takenAt: number } | { doseAmount: number },
): DoseWarning | null {
  if (event.kind === 'scheduled') {
    return 'takenAt' in changes ? findIntakeWarning(context, [{ event, ...changes }]) : null;
  }
  const loggedDose = {
    medicineId: event.medicineId,
    doseAmount: event.doseAmount,
    takenAt: event.scheduledAt,
  };
  return isMatch(loggedDose, changes)
    ? null
    : findLimitWarning(context, { ...loggedDose, ...changes }, event);
}
