import pick from 'lodash/pick';

import { listHistoryPage } from '../../src/features/doses/history/doseHistory';
import { listMedicineOverviews } from '../../src/features/doses/medicineOverviews';
import { readPeriodAdherence } from '../../src/features/insights/periodAdherence';
import { getRegimenDoseRange } from '../../src/features/medicines/regimen/describeRegimenChange';
import { listMedicineChanges } from '../../src/features/medicines/regimen/medicineChanges';
import { getSettings } from '../../src/features/settings/settingsRepository';
import { listAllDoses } from '../support/doses';
import { listAllReadings } from '../support/readings';
import type { TestApp } from '../support/TestApp';

const ALL_DATES = { startDate: '0001-01-01', endDate: '9999-12-31' };
const DOSE_FIELDS = [
  'id',
  'medicineId',
  'medicineName',
  'kind',
  'localDate',
  'localTime',
  'scheduledAt',
  'doseAmount',
  'doseUnit',
  'status',
  'actedAt',
];

function listHistory({ database, time }: TestApp) {
  const doses = [];
  let beforeDate = null;
  do {
    const page = listHistoryPage(database, { medicineId: null, status: null }, beforeDate, time);
    doses.push(...page.doses);
    beforeDate = page.nextBeforeDate;
  } while (beforeDate !== null);
  return doses;
}

/** Version 1.0 planned a single renewal. */
function omitRepeatedRenewals(events) {
  const firstRenewal = events.find(event => event.kind === 'renewal');
  return events.filter(event => event.kind !== 'renewal' || event === firstRenewal);
}

function readAdherence({ database, time }: TestApp) {
  const range = { ...ALL_DATES, endDate: time.today };
  const { days, medicines } = readPeriodAdherence(database, time, range);
  const countFields = ['taken', 'skipped', 'missed', 'pending'];
  return {
    days: days.map(day => pick(day, 'localDate', countFields)),
    medicines: medicines.map(({ medicine, counts, percent }) => ({
      name: medicine.name,
      ...pick(counts, countFields),
      percent,
    })),
  };
}

/** What the app shows, in the shape of the `*.expected.json` files that version 1.0 wrote. */
export async function readAppView(app: TestApp) {
  const { database, services, time } = app;
  const doses = listAllDoses(app).map(dose => pick(dose, DOSE_FIELDS));
  return {
    settings: getSettings(database),
    today: doses.filter(dose => dose.localDate === time.today),
    history: listHistory(app).map(dose => pick(dose, DOSE_FIELDS)),
    upcoming: doses.filter(dose => dose.status === 'pending' && dose.scheduledAt > time.nowMs),
    adherence: readAdherence(app),
    medicines: listMedicineOverviews(database, time).map(overview => ({
      ...pick(overview.medicine, 'id', 'name'),
      status: overview.status,
      nextDose: overview.nextDose && pick(overview.nextDose, 'localDate', 'localTime'),
      supply:
        overview.supply && pick(overview.supply, 'remainingUnits', 'runOutDate', 'isRefillDue'),
    })),
    changes: listMedicineChanges(database, ALL_DATES).map(change => ({
      medicineName: change.medicine.name,
      ...pick(change, 'kind', 'localDate'),
      ...pick(getRegimenDoseRange(change.version), 'minDoseAmount', 'maxDoseAmount', 'doseUnit'),
    })),
    readings: listAllReadings(app),
    pendingNotifications: omitRepeatedRenewals(await services.reminderScheduler.listPending()),
  };
}
