import type { Database } from '../../shared/platform/DatabaseDriver';
import { MINUTE_MS } from '../../shared/time/durations';
import { updateDoseEvent } from '../doses/doseEventRepository';

export const SNOOZE_MINUTES = 10;

export function snoozeDose(database: Database, doseEventId: string, nowMs: number): void {
  updateDoseEvent(database, { id: doseEventId, snoozedUntil: nowMs + SNOOZE_MINUTES * MINUTE_MS });
}
