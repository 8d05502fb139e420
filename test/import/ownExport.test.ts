import { readFileSync } from 'node:fs';
import path from 'node:path';

import noop from 'lodash/noop';

import { exportCsv } from '../../src/commands/export/exportCsv';
import { upsertUserKind } from '../../src/features/readings/kinds/kindRepository';
import { insertReading } from '../../src/features/readings/readingRepository';
import { updateSettings } from '../../src/features/settings/settingsRepository';
import { STORED_UNITS } from '../../src/features/settings/units';
import { LANGUAGES } from '../../src/shared/i18n/languages';
import { buildReading } from '../builders/buildReading';
import { importFile, planFile, readFileSummaries } from '../support/import';
import { TestApp } from '../support/TestApp';

const OTHER_UNITS = {
  glucoseUnit: 'mmol_l',
  weightUnit: 'lb',
  temperatureUnit: 'fahrenheit',
  hba1cUnit: 'mmol_mol',
};
const USER_KINDS = [
  { id: 'nausea', type: 'symptom', name: 'Nausea', unit: '' },
  { id: 'dog', type: 'custom', name: 'Weight (dog)', unit: 'kg' },
  { id: 'mood', type: 'custom', name: '+Mood', unit: '' },
];
const READINGS = [
  { kindId: 'bp', value3: 64, note: '=1+1; "seated",\nleft arm' },
  { kindId: 'sugar', value1: 152.4, context: 'after_meal', note: 'null' },
  { kindId: 'oxygen', timeZone: 'Europe/London' },
  { kindId: 'weight', value1: 78.43 },
  { kindId: 'sleep', value1: 433, timeZone: 'Asia/Kolkata' },
  { kindId: 'temperature', value1: 37.2 },
  { kindId: 'pulse', value1: 91 },
  { kindId: 'inr', value1: 2.5 },
  { kindId: 'hba1c', value1: 6.5 },
  { kindId: 'peakFlow', value1: 450 },
  { kindId: 'nausea', value1: 0 },
  { kindId: 'dog', value1: 31.125 },
  { kindId: 'mood', value1: 45000 },
];

async function startApp(settings) {
  const app = await TestApp.start();
  updateSettings(app.database, settings);
  return app;
}

async function startAppWithEveryKind(settings) {
  const app = await startApp(settings);
  USER_KINDS.forEach(kind => upsertUserKind(app.database, kind));
  READINGS.forEach((overrides, index) =>
    insertReading(app.database, buildReading({ localDate: `2027-01-${10 + index}`, ...overrides })),
  );
  return app;
}

async function exportReadings(app) {
  await exportCsv(app.context, 'readings', noop);
  return app.services.fileDialogs.savedFiles[0];
}

describe.each(LANGUAGES)('the readings CSV in %s', language => {
  it.each([STORED_UNITS, OTHER_UNITS])(
    'is the same after an import on a new phone, in $weightUnit',
    async units => {
      const file = await exportReadings(await startAppWithEveryKind({ language, ...units }));
      const newApp = await startApp({ language: 'en' });

      await importFile(newApp, file);

      updateSettings(newApp.database, { language, ...units });
      expect(Buffer.from((await exportReadings(newApp)).bytes).toString()).toBe(
        Buffer.from(file.bytes).toString(),
      );
    },
  );

  it('adds nothing to the phone that wrote it', async () => {
    const app = await startAppWithEveryKind({ language, ...OTHER_UNITS });

    const { skippedEntries } = await planFile(app, await exportReadings(app));

    expect(skippedEntries.map(({ reason }) => reason)).toEqual(READINGS.map(() => 'duplicate'));
  });

  it('is read as version 1.0 wrote it', async () => {
    const fileName = `readings-1.0-${language}.csv`;
    const bytes = new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', fileName)));

    expect(await readFileSummaries({ fileName, bytes })).toEqual([
      '2027-01-04 07:15 bp 128/82/64 -seated; "left" arm, calm',
      '2027-01-04 07:20 sugar 96 fasting',
      '2027-01-04 12:20 sugar 101 before_meal',
      '2027-01-04 14:20 sugar 152 after_meal',
      '2027-01-04 17:20 sugar 118 random',
      '2027-01-05 06:41 sleep 433',
      '2027-01-05 07:00 weight 78.3',
      '2027-01-09 09:30 oxygen 97',
    ]);
  });
});
