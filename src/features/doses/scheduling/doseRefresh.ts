import type { Database } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { getEarlierDate, type LocalDate } from '../../../shared/time/localDate';
import { getUtcOffsetMinutes, toInstant, toLocalDateTime } from '../../../shared/time/timeZone';
import type { DoseEvent } from '../doseEvent';
import { updateDoseEvent } from '../doseEventRepository';
import { pruneDeletedDoseKeys } from '../history/doseDeletion';
import { generateEventsThroughHorizon } from './doseGeneration';
import { getRefreshState, updateRefreshState } from './refreshStateRepository';

function moveUnresolvedEvents(database: Database, fromDate: LocalDate, timeZone: string): void {
  const events = database.execute<Pick<DoseEvent, 'id' | 'localDate' | 'localTime'>>(
    'SELECT id, localDate, localTime FROM dose_events WHERE resolution IS NULL AND localDate >= ?',
    [fromDate],
  );
  for (const event of events) {
    updateDoseEvent(database, { id: event.id, scheduledAt: toInstant(event, timeZone) });
  }
}

function applyZoneChange(database: Database, previousZone: string, time: CurrentTime): void {
  const { nowMs, timeZone, today } = time;
  const todayInPreviousZone = toLocalDateTime(nowMs, previousZone).localDate;
  moveUnresolvedEvents(database, getEarlierDate(today, todayInPreviousZone), timeZone);
  if (getUtcOffsetMinutes(nowMs, previousZone) !== getUtcOffsetMinutes(nowMs, timeZone)) {
    updateRefreshState(database, { offsetChangedAt: nowMs });
  }
}

function applyDateChange(database: Database, previousDate: LocalDate, time: CurrentTime): void {
  if (time.today < previousDate) {
    // Events that were past at the last zone change are ahead again, with their old instants.
    moveUnresolvedEvents(database, time.today, time.timeZone);
  } else {
    // Pruning by the previous date keeps the keys through a clock that is wrongly set ahead.
    pruneDeletedDoseKeys(database, previousDate);
  }
}

export function isRefreshCurrent(database: Database, time: CurrentTime): boolean {
  const { localDate, timeZone } = getRefreshState(database);
  return localDate === time.today && timeZone === time.timeZone;
}

/** Brings the stored events up to the current date and zone. Writes nothing if neither changed. */
export function advanceDoseEvents(database: Database, time: CurrentTime): void {
  if (isRefreshCurrent(database, time)) {
    return;
  }
  const { localDate, timeZone } = getRefreshState(database);
  if (timeZone !== null && timeZone !== time.timeZone) {
    applyZoneChange(database, timeZone, time);
  }
  if (localDate !== null && localDate !== time.today) {
    applyDateChange(database, localDate, time);
  }
  generateEventsThroughHorizon(database, time);
  updateRefreshState(database, { localDate: time.today, timeZone: time.timeZone });
}
