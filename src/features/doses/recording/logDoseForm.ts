import type { UseQueryResult } from '@tanstack/react-query';
import compact from 'lodash/compact';
import findLast from 'lodash/findLast';
import isEmpty from 'lodash/isEmpty';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import { useDatabaseQuery } from '../../../shared/database/useDatabaseQuery';
import type { Localization } from '../../../shared/i18n/localization';
import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { HOUR_MS } from '../../../shared/time/durations';
import { addDays, type LocalDate } from '../../../shared/time/localDate';
import type { LocalTime } from '../../../shared/time/localTime';
import { type LocalDateTime, toInstant, toLocalDateTime } from '../../../shared/time/timeZone';
import type { Dose } from '../../medicines/dose';
import { formatDoseAmount } from '../../medicines/formatDose';
import type { Medicine } from '../../medicines/medicine';
import { sortByName } from '../../medicines/medicineNames';
import {
  countMedicines,
  listMedicines,
  listMedicinesByIds,
  listMedicinesIncludingEnded,
} from '../../medicines/medicineRepository';
import { parseDoseAmount } from '../../medicines/parseAmountText';
import { getVersionOnDate } from '../../medicines/regimen/regimenHistory';
import { type DoseRange, getDoseRange } from '../../medicines/schedule/doseRange';
import type { DoseEvent } from '../doseEvent';
import { listDoseEvents } from '../doseEventRepository';
import { getFirstChangeableDate } from '../doseStatus';

/** A dose that is due later than this after the logged time is not offered. */
const MAX_UPCOMING_DISTANCE_MS = 6 * HOUR_MS;

/** A dose that is overdue by more than this is offered last. */
const MAX_LIKELY_DELAY_MS = 12 * HOUR_MS;

/** A medicine that ended more days than this before the logged date is listed only on request. */
const RECENT_DAY_COUNT = 30;

export const EXTRA_DOSE_CHOICE = 'extra';

export interface LogDoseSource {
  /** Includes paused and recently finished medicines, and the chosen one. In order of name. */
  medicines: Medicine[];
  hasUnlistedMedicines: boolean;
  /** The scheduled events from yesterday through tomorrow, in chronological order. */
  events: DoseEvent[];
}

interface LogDoseScope extends Partial<Pick<LogDoseValues, 'medicineId' | 'localDate'>> {
  listsAllMedicines?: boolean;
}

function listOfferedMedicines(
  database: Database,
  date: LocalDate,
  { medicineId, listsAllMedicines }: LogDoseScope,
): Medicine[] {
  const recentMedicines = listMedicines(database, addDays(date, -RECENT_DAY_COUNT));
  if (listsAllMedicines || recentMedicines.length === 0) {
    return listMedicinesIncludingEnded(database, date);
  }
  const chosenMedicines = listMedicinesByIds(database, compact([medicineId]), date);
  return sortByName(unionBy(recentMedicines, chosenMedicines, 'id'));
}

export function readLogDoseSource(
  database: Database,
  { today }: CurrentTime,
  scope: LogDoseScope = {},
): LogDoseSource {
  const range = { startDate: getFirstChangeableDate(today), endDate: addDays(today, 1) };
  const medicines = listOfferedMedicines(database, scope.localDate ?? today, scope);
  return {
    medicines,
    hasUnlistedMedicines: medicines.length < countMedicines(database),
    events: listDoseEvents(database, range).filter(event => event.kind === 'scheduled'),
  };
}

export function useLogDoseSource(scope: LogDoseScope): UseQueryResult<LogDoseSource> {
  return useDatabaseQuery(['doses', 'logDoseSource', scope], (database, time) =>
    readLogDoseSource(database, time, scope),
  );
}

/** A field is `null` until the user sets it. Until then, it follows its default. */
export interface LogDoseValues {
  medicineId: string | null;
  amountText: string | null;
  localDate: LocalDate | null;
  localTime: LocalTime | null;
  /** The id of a scheduled event, or `EXTRA_DOSE_CHOICE`. */
  doseChoice: string | null;
}

export const DEFAULT_LOG_DOSE_VALUES: LogDoseValues = {
  medicineId: null,
  amountText: null,
  localDate: null,
  localTime: null,
  doseChoice: null,
};

export interface LogDoseEntry {
  medicine: Medicine | null;
  usualDose: DoseRange | null;
  amountText: string;
  taken: LocalDateTime;
  /** `undefined` while neither date nor time is picked. It stands for the instant of the write. */
  takenAt: number | undefined;
  /** The unresolved doses that this can be, with the likeliest first. */
  nearbyEvents: DoseEvent[];
  /** The scheduled dose that this is, or `null` for a dose of its own. */
  event: DoseEvent | null;
  /** True for a dose of its own, unless the medicine is taken as needed. */
  isExtraDose: boolean;
}

/**
 * Considers the two doses around `takenAt`. A recent one precedes one that isn't due yet, since
 * choosing that by mistake would cancel its notification.
 */
function listNearbyEvents(events: DoseEvent[], takenAt: number, nowMs: number): DoseEvent[] {
  const previousEvent = findLast(events, event => event.scheduledAt <= takenAt);
  const nextEvent = events.find(
    ({ scheduledAt }) => scheduledAt > takenAt && scheduledAt - takenAt <= MAX_UPCOMING_DISTANCE_MS,
  );
  return sortBy(
    compact([previousEvent, nextEvent]).filter(event => event.resolution === null),
    event => takenAt - event.scheduledAt > MAX_LIKELY_DELAY_MS,
    event => event.scheduledAt > nowMs,
    event => Math.abs(event.scheduledAt - takenAt),
  );
}

/** Empty if the amount varies by time or day, since only the user knows which one was taken. */
function getDefaultAmountText(usualDose: DoseRange | null, localization: Localization): string {
  return usualDose && usualDose.minDoseAmount === usualDose.maxDoseAmount
    ? formatDoseAmount({ ...usualDose, doseAmount: usualDose.maxDoseAmount }, localization)
    : '';
}

export function resolveLogDoseEntry(
  source: LogDoseSource,
  values: LogDoseValues,
  { nowMs, timeZone }: CurrentTime,
  localization: Localization,
): LogDoseEntry {
  const medicine = source.medicines.find(({ id }) => id === values.medicineId) ?? null;

  const now = toLocalDateTime(nowMs, timeZone);
  const taken = {
    localDate: values.localDate ?? now.localDate,
    localTime: values.localTime ?? now.localTime,
  };
  const version = medicine && getVersionOnDate(medicine, taken.localDate);
  const takenAt = (values.localDate ?? values.localTime) ? toInstant(taken, timeZone) : undefined;

  const events = source.events.filter(event => event.medicineId === medicine?.id);
  const nearbyEvents = listNearbyEvents(events, takenAt ?? nowMs, nowMs);
  const chosenEvent = nearbyEvents.find(({ id }) => id === values.doseChoice) ?? nearbyEvents[0];
  const event = values.doseChoice === EXTRA_DOSE_CHOICE ? null : (chosenEvent ?? null);

  const usualDose = event
    ? { minDoseAmount: event.doseAmount, maxDoseAmount: event.doseAmount, doseUnit: event.doseUnit }
    : version && getDoseRange(version);
  return {
    medicine,
    usualDose,
    amountText: values.amountText ?? getDefaultAmountText(usualDose, localization),
    taken,
    takenAt,
    nearbyEvents,
    event,
    isExtraDose: event === null && version !== null && version.schedule.days.kind !== 'asNeeded',
  };
}

export interface ValidLogDose extends Dose, Pick<LogDoseEntry, 'event' | 'taken' | 'takenAt'> {
  medicine: Medicine;
}

export interface ParsedLogDose {
  /** `null` if there is any error. */
  dose: ValidLogDose | null;
  errors: Partial<Record<keyof LogDoseValues, string>>;
}

export function parseLogDoseEntry(
  { medicine, usualDose, amountText, taken, takenAt, event }: LogDoseEntry,
  { nowMs }: CurrentTime,
  localization: Localization,
): ParsedLogDose {
  const { t } = localization;
  const errors: ParsedLogDose['errors'] = {};
  if (takenAt !== undefined && takenAt > nowMs) {
    errors.localTime = t('errors:refusal.futureTime');
  }
  if (medicine === null || usualDose === null) {
    return {
      dose: null,
      errors: { ...errors, medicineId: t('doses:logForm.error.medicineRequired') },
    };
  }

  const { doseUnit } = usualDose;
  const amount = parseDoseAmount(amountText, doseUnit, localization);
  if (amount.value === null) {
    return { dose: null, errors: { ...errors, amountText: amount.error } };
  }
  const dose = { medicine, event, taken, takenAt, doseAmount: amount.value, doseUnit };
  return { dose: isEmpty(errors) ? dose : null, errors };
}
