import minBy from 'lodash/minBy';
import unionBy from 'lodash/unionBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { RefusalError } from '../../../shared/errors/RefusalError';
import type { Localization } from '../../../shared/i18n/localization';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { countMinutesBetween, DAY_MS } from '../../../shared/time/durations';
import type { Medicine } from '../../medicines/medicine';
import { listMedicinesByIds } from '../../medicines/medicineRepository';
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
export function getTakenAt(takenAt: number | undefined, { nowMs }: CurrentTime): number {
  if (takenAt !== undefined && takenAt > nowMs) {
    throw new RefusalError('futureTime');
  }
  return takenAt ?? nowMs;
}

/** One line for each due time. `events` that share a due time also share their `actedAt`. */
function describeEarlyDoses(
  { time, localization }: WarningContext,
  events: TakenDoseEvent[],
): string[] {
  return uniqBy(events, 'scheduledAt').map(event => {
    const { actedAt, scheduledAt } = event;
    return localization.t(
      actedAt === time.nowMs ? 'doses:earlyWarning.message' : 'doses:earlyWarning.pastMessage',
      {
        names: formatMedicineNames(events.filter(other => other.scheduledAt === scheduledAt)),
        ...formatDayAndTime(event, time.today, localization),
        duration: formatGapMinutes(countMinutesBetween(actedAt, scheduledAt), localization),
      },
    );
  });
}

export function describeShortGap(name: string, gap: DoseGap, localization: Localization): string {
  return localization.t(
    gap.gapMinutes === 0 ? 'doses:gapWarning.sameTime' : 'doses:gapWarning.message',
    { name, ...formatDoseGap(gap, localization) },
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
      // `usualGapMs` is that of the dose taken later. Only a `scheduled` dose has one.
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
    const name = formatMedicineNames(medicineEvents.slice(0, 1));
    return gap ? describeShortGap(name, gap, localization) : [];
  });
}

/** One question for the doses that are taken early, too close to another, or both. */
export function findIntakeWarning(context: WarningContext, intakes: Intake[]): DoseWarning | null {
  const { t } = context.localization;
  const events = intakes.map(({ event, takenAt }) => ({
    ...event,
    actedAt: getTakenAt(takenAt, context.time),
  }));
  const earlyEvents = events.filter(event => isTooEarlyToTake(event, event.actedAt));
  const lines = [
    ...describeEarlyDoses(context, earlyEvents),
    ...describeShortGaps(context, events),
  ];
  if (lines.length === 0) {
    return null;
  }
  return {
    title: t(earlyEvents.length > 0 ? 'doses:earlyWarning.title' : 'doses:gapWarning.title'),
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
    message: describeEarlyDoses(context, [{ ...event, actedAt: nowMs }]).join('\n\n'),
    confirmLabel: t('doses:skipWarning.confirm'),
  };
}
