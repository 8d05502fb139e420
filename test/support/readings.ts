import type { Reading } from '../../src/features/readings/reading';
import { insertReading } from '../../src/features/readings/readingRepository';
import { buildReading, type ReadingOverrides } from '../builders/buildReading';
import type { TestApp } from './TestApp';

/** Inserts rows directly, so call it before rendering. */
export function insertReadings(app: TestApp, ...readings: ReadingOverrides[]): void {
  readings.forEach(overrides => insertReading(app.database, buildReading(overrides)));
}

export function listAllReadings(app: TestApp): Reading[] {
  return app.database.execute<Reading>('SELECT * FROM readings ORDER BY localDate, measuredAt');
}
