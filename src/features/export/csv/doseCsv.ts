import memoize from 'lodash/memoize';

import type { Localization } from '../../../shared/i18n/localization';
import type { Database, SqlValue } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { toLocalDateTime } from '../../../shared/time/timeZone';
import {
  type DoseEvent,
  type DoseEventKind,
  type DoseStatus,
  getTakenDose,
  type SkipReason,
} from '../../doses/doseEvent';
import { listDoseEvents } from '../../doses/doseEventRepository';
import { getDoseStatus, isInHistory } from '../../doses/doseStatus';
import type { DoseUnit } from '../../medicines/dose';
import { formatIsoDateTime } from './formatIsoDateTime';
import type { CsvSource } from './writeCsv';

const HEADER_KEYS = [
  'backup:csv.header.date',
  'backup:csv.header.medicine',
  'backup:csv.header.amount',
  'backup:csv.header.unit',
  'backup:csv.header.type',
  'backup:csv.header.status',
  'backup:csv.header.dueAt',
  'backup:csv.header.actedAt',
  'doses:csv.strength',
  'doses:details.amount',
  'doses:csv.skipReason',
  'doses:details.note',
  'doses:csv.snoozedUntil',
] as const;

export function createDoseCsvSource(
  database: Database,
  { nowMs, timeZone }: CurrentTime,
  { t }: Localization,
): CsvSource {
  // One i18next lookup costs more than the rest of a row.
  const getUnitLabel = memoize((unit: DoseUnit) => t(`units:unitName.${unit}`));
  const getStatusLabel = memoize((status: DoseStatus) => t(`doses:status.${status}`));
  const getKindLabel = memoize((kind: DoseEventKind) =>
    kind === 'scheduled' ? t('backup:csv.scheduled') : t(`doses:kind.${kind}`),
  );
  const getSkipReasonLabel = memoize((reason: SkipReason) => t(`doses:skipReason.${reason}`));

  function createRow(event: DoseEvent): SqlValue[] {
    const { resolution, skipReason } = event;
    const formatInstant = (instantMs: number | null): string | null =>
      instantMs === null
        ? null
        : formatIsoDateTime(toLocalDateTime(instantMs, event.actedTimeZone ?? timeZone), instantMs);
    return [
      event.localDate,
      event.medicineName,
      event.doseAmount,
      getUnitLabel(event.doseUnit),
      getKindLabel(event.kind),
      getStatusLabel(getDoseStatus(event, nowMs)),
      event.kind === 'scheduled' ? formatIsoDateTime(event, event.scheduledAt) : null,
      formatInstant(event.actedAt),
      event.strength,
      resolution === 'taken' ? getTakenDose(event).doseAmount : null,
      skipReason && getSkipReasonLabel(skipReason),
      resolution && event.note,
      formatInstant(event.snoozedUntil),
    ];
  }

  return {
    table: 'dose_events',
    headers: HEADER_KEYS.map(key => t(key)),
    listRows: range =>
      listDoseEvents(database, range)
        .filter(event => isInHistory(event, nowMs))
        .map(createRow),
  };
}
