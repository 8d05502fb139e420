import { v4 as createUuid } from 'uuid';

import type { CommandContext } from '../../src/commands/CommandContext';
import { enableLock } from '../../src/commands/lock/changeLockMode';
import { runScheduleWrite } from '../../src/commands/runWrite';
import { expireAuthentication } from '../../src/features/lock/authenticationSlice';
import { replaceProfile } from '../../src/features/profile/profileRepository';
import { updateSettings } from '../../src/features/settings/settingsRepository';
import { EVERY_STATUS_MEDICINES, LONG_NAME_MEDICINES, LONG_PROFILE_NAME } from './everyStatus';
import {
  DEMO_MEDICINES,
  FINISHED_MEDICINES,
  POLYPHARMACY_MEDICINES,
  type SampleMedicine,
  TWELVE_DOSE_MEDICINES,
} from './regimens';
import { DEMO_READINGS, FIVE_DAILY_READINGS, type SampleReading } from './sampleReadings';
import { seedDoseHistory } from './seedDoseHistory';
import { seedAddedKinds, seedReadings } from './seedReadings';
import { TEST_PASSWORD } from './testPassword';

export const SCENARIO_NAMES = [
  'empty',
  'demo',
  'locked',
  'everyStatus',
  'longNames',
  'polypharmacy',
  'pastCourses',
  'ninetyDayHistory',
  'tenYearHistory',
] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

interface Scenario {
  /** Defaults to Alex Rivera. */
  profileName?: string;
  medicines: SampleMedicine[];
  readings?: SampleReading[];
  /** Adds a symptom of this name, a peak flow with a target range, and reading reminders. */
  symptomName?: string;
  /** The days of history before today. */
  historyDayCount: number;
}

export const SCENARIOS = {
  demo: { medicines: DEMO_MEDICINES, readings: DEMO_READINGS, historyDayCount: 90 },
  everyStatus: {
    medicines: EVERY_STATUS_MEDICINES,
    readings: DEMO_READINGS,
    symptomName: 'Knee pain',
    historyDayCount: 90,
  },
  longNames: {
    profileName: LONG_PROFILE_NAME,
    medicines: LONG_NAME_MEDICINES,
    readings: DEMO_READINGS,
    symptomName: 'Stiffness of the left shoulder',
    historyDayCount: 90,
  },
  polypharmacy: { medicines: POLYPHARMACY_MEDICINES, readings: DEMO_READINGS, historyDayCount: 30 },
  pastCourses: { medicines: FINISHED_MEDICINES, historyDayCount: 90 },
  ninetyDayHistory: {
    medicines: TWELVE_DOSE_MEDICINES,
    readings: FIVE_DAILY_READINGS,
    historyDayCount: 90,
  },
  tenYearHistory: {
    medicines: TWELVE_DOSE_MEDICINES,
    readings: FIVE_DAILY_READINGS,
    historyDayCount: 3652,
  },
} satisfies Record<string, Scenario>;

export async function seedDatabase(context: CommandContext, scenario: Scenario): Promise<void> {
  await context.services.flagStore.setFlag('hasRequestedNotificationPermission');
  await runScheduleWrite(
    context,
    (database, time) => {
      replaceProfile(database, {
        id: createUuid(),
        name: scenario.profileName ?? 'Alex Rivera',
        photoFileName: null,
        birthDate: '1951-03-04',
        allergies: 'penicillin',
        createdAt: time.nowMs,
      });
      updateSettings(database, { hasOfferedFollowUps: scenario.historyDayCount > 0 });
      seedDoseHistory(database, scenario.medicines, scenario.historyDayCount, time);
      seedReadings(database, scenario.readings ?? [], scenario.historyDayCount, time);
      if (scenario.symptomName) {
        seedAddedKinds(database, scenario.symptomName, time);
      }
    },
    ['profile', 'readings', 'settings'],
  );
}

/** Fills an empty database. `empty` leaves it at first launch. */
export async function seedScenario(context: CommandContext, name: ScenarioName): Promise<void> {
  if (name === 'locked') {
    await seedDatabase(context, SCENARIOS.demo);
    await enableLock(context, {
      lockMode: 'password',
      password: TEST_PASSWORD,
      hidesMedicineNames: true,
    });
    context.store.dispatch(expireAuthentication());
  } else if (name !== 'empty') {
    await seedDatabase(context, SCENARIOS[name]);
  }
}
