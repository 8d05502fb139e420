import memoize from 'lodash/memoize';

import type { Localization } from '../../../shared/i18n/localization';
import type { Database, SqlValue } from '../../../shared/platform/DatabaseDriver';
import type { CurrentTime } from '../../../shared/time/currentTime';
import { toLocalDateTime } from '../../../shared/time/timeZone';
import type { DoseEvent, DoseEventKind, DoseStatus } from '../../doses/doseEvent';
import { listDoseEvents } from '../../doses/doseEventRepository';
import { getDoseStatus, isInHistory } from '../../doses/doseStatus';
import type { DoseUnit } from '../../medicines/dose';
import { formatIsoDateTime } from './formatIsoDateTime';
import type { CsvSource } from './writeCsv';

const HEADER_KEYS = [
  'date',
  'medicine',
  'amount',
  'unit',
  'type',
  'status',
  'dueAt',
  'actedAt',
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

  function createRow(event: DoseEvent): SqlValue[] {
    const { actedAt, actedTimeZone } = event;
    return [
      event.localDate,
      event.medicineName,
      event.doseAmount,
      getUnitLabel(event.doseUnit),
      getKindLabel(event.kind),
      getStatusLabel(getDoseStatus(event, nowMs)),
      event.kind === 'scheduled' ? formatIsoDateTime(event, event.scheduledAt) : null,
      actedAt === null
        ? null
        : formatIsoDateTime(toLocalDateTime(actedAt, actedTimeZone ?? timeZone), actedAt),
    ];
  }

  return {
    table: 'dose_events',
    headers: HEADER_KEYS.map(key => t(`backup:csv.header.${key}`)),
    listRows: range =>
      listDoseEvents(database, range)
        .filter(event => isInHistory(event, nowMs))
        .map(createRow),
  };
}
