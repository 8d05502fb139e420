import range from 'lodash/range';

import { logDose } from '../../src/commands/doses/recordDoses';
import { deleteMedicine } from '../../src/commands/medicines/deleteMedicine';
import { insertRow } from '../../src/shared/database/rows';
import { addMedicine, editMedicine, resolveDose, takeDose } from '../support/doses';
import { getPrintedText, listPrintedRows, printReport } from '../support/printedDocument';
import { TestApp } from '../support/TestApp';

const SCHEDULE = 'Every day: 500 mg at 8:00 AM and 8:00 PM';
const AS_NEEDED = { kind: 'asNeeded', minGapMinutes: null, maxDosesPer24Hours: null };
const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };

let app;

beforeEach(async () => {
  app = await TestApp.start();
});

/** The cells of the first medicine. */
async function printMedicine(options) {
  const [name, regimens, use] = listPrintedRows(await printReport(app, options))[1].split(' | ');
  return { name, regimens, use };
}

describe('for December, after a change from 2 to 7.5 mg in February', () => {
  beforeEach(async () => {
    app = await TestApp.start({ now: '2026-11-20T07:00:00-05:00' });
    const medicineId = await addMedicine(app, { doseAmount: 2, times: ['18:00'] });
    await app.openAt('02-03 07:00');
    await editMedicine(app, medicineId, { doseAmount: 7.5, times: ['18:00'] });
  });

  it('prints 2 mg, with the date of the later change', async () => {
    const { regimens } = await printMedicine({ range: DECEMBER });

    expect(regimens).toBe('Since Nov 20, 2026 · Changed Feb 3, 2027 Every day: 2 mg at 6:00 PM');
  });

  it('prints 7.5 mg nowhere', async () => {
    expect(getPrintedText(await printReport(app, { range: DECEMBER }))).not.toContain('7.5');
  });

  it('omits a medicine that was added in February', async () => {
    await addMedicine(app, { name: 'Aspirin' });

    expect(await printReport(app, { range: DECEMBER })).not.toContain('Aspirin');
  });
});

describe('the regimens', () => {
  it('are each printed with their dates', async () => {
    const medicineId = await addMedicine(app, { times: ['08:00'] });
    await app.openAt('02-04 07:00');
    await editMedicine(app, medicineId);

    expect((await printMedicine()).regimens).toBe(
      `Feb 1, 2027 – Feb 3, 2027 Every day: 500 mg at 8:00 AM Since Feb 4, 2027 ${SCHEDULE}`,
    );
  });

  it('are one after an edit of the end date alone', async () => {
    const medicineId = await addMedicine(app);
    await app.openAt('02-04 07:00');
    await editMedicine(app, medicineId, { endDate: '2027-03-01' });

    expect((await printMedicine()).regimens).toBe(
      `Since Feb 1, 2027 · Ends Mar 1, 2027 ${SCHEDULE}`,
    );
  });

  it('keep their start date after an edit of the end date before the period', async () => {
    const medicineId = await addMedicine(app);
    await app.openAt('02-04 07:00');
    await editMedicine(app, medicineId, { endDate: '2027-03-01' });

    await app.openAt('02-20 07:00');

    expect((await printMedicine()).regimens).toContain('Since Feb 1, 2027');
  });

  it('start with a resumption before the period', async () => {
    const medicineId = await addMedicine(app);
    await app.openAt('02-03 07:00');
    await editMedicine(app, medicineId, { isActive: false });
    await app.openAt('02-06 07:00');
    await editMedicine(app, medicineId);

    await app.openAt('02-20 07:00');

    expect((await printMedicine()).regimens).toBe(`Since Feb 6, 2027 ${SCHEDULE}`);
  });

  it('are separated by a pause', async () => {
    const medicineId = await addMedicine(app);
    await app.openAt('02-03 07:00');
    await editMedicine(app, medicineId, { isActive: false });
    await app.openAt('02-06 07:00');
    await editMedicine(app, medicineId);

    expect((await printMedicine()).regimens).toBe(
      `Feb 1, 2027 – Feb 2, 2027 ${SCHEDULE} Feb 3, 2027 – Feb 5, 2027 Paused Since Feb 6, 2027 ${SCHEDULE}`,
    );
  });

  it('each have their strength after it has changed', async () => {
    const medicineId = await addMedicine(app, { strength: '250 mg' });
    await app.openAt('02-04 07:00');
    await editMedicine(app, medicineId, { strength: '500 mg' });

    expect((await printMedicine()).regimens).toMatch(
      /Strength: 250 mg Since Feb 4, 2027 .* Strength: 500 mg$/,
    );
  });

  it('include a version from schema 1, which has only an amount', async () => {
    const medicineId = await addMedicine(app);
    insertRow(app.database, 'amount_only_versions', {
      id: 'old',
      medicineId,
      position: 0,
      effectiveDate: '2026-10-01',
      minDoseAmount: 250,
      maxDoseAmount: 250,
      doseUnit: 'mg',
    });

    expect((await printMedicine()).regimens).toBe(
      `Oct 1, 2026 – Jan 31, 2027 250 mg per dose (schedule not stored) Since Feb 1, 2027 ${SCHEDULE}`,
    );
  });

  it("name a taper's step on the period's last day", async () => {
    const steps = [40, 20, 10].map(doseAmount => ({ doseAmount, dayCount: 3 }));
    await addMedicine(app, { steps, times: ['08:00'] });
    await app.openAt('02-04 07:00');

    expect((await printMedicine()).regimens).toContain('On Feb 4, 2027: 20 mg, step 2 of 3');
  });

  it('give the end of a taper, not its next step, as what follows the period', async () => {
    const steps = [40, 20].map(doseAmount => ({ doseAmount, dayCount: 3 }));
    await addMedicine(app, { steps, times: ['08:00'] });
    await app.openAt('02-05 07:00');

    const { regimens } = await printMedicine({
      range: { startDate: '2027-02-01', endDate: '2027-02-02' },
    });

    expect(regimens).toContain('Since Feb 1, 2027 · Ends Feb 6, 2027');
  });

  it('continue in a second row after the fourth', async () => {
    const medicineId = await addMedicine(app);
    for (const day of range(2, 6)) {
      await app.openAt(`02-0${day} 07:00`);
      await editMedicine(app, medicineId, { doseAmount: day });
    }

    expect(listPrintedRows(await printReport(app))[2]).toMatch(
      'Metformin (continued) | Since Feb 5, 2027 Every day: 5 mg',
    );
  });
});

describe('a medicine', () => {
  it('is named with its details', async () => {
    await addMedicine(app, { strength: '500 mg', form: 'capsule', notes: 'With food' });

    expect((await printMedicine()).name).toBe('Metformin 500 mg Capsule · With food');
  });

  it('is printed with its purpose', async () => {
    await addMedicine(app, { purpose: 'diabetes' });

    expect((await printMedicine()).name).toBe('Metformin Tablet · for diabetes');
  });

  it('is marked if it was deleted during the period', async () => {
    const medicineId = await addMedicine(app);
    await app.openAt('02-01 12:00');
    await deleteMedicine(app.context, medicineId, { keepsHistory: true });

    expect(await printMedicine()).toMatchObject({
      name: 'Metformin Tablet No longer taken',
      regimens: `Since Feb 1, 2027 · Stopped Feb 1, 2027 ${SCHEDULE}`,
    });
  });

  it('is current on the last day of its course', async () => {
    await addMedicine(app, { endDate: '2027-02-01' });

    expect(await printMedicine()).toMatchObject({
      name: 'Metformin Tablet',
      regimens: `Since Feb 1, 2027 · Ends Feb 1, 2027 ${SCHEDULE}`,
    });
  });

  it.each([
    ['ended before', { endDate: '2027-02-02' }],
    ['starts after', { startDate: '2027-02-21' }],
  ])('is omitted if it %s the period', async (_, course) => {
    await addMedicine(app, course);
    await app.openAt('02-20 12:00');

    expect(await printReport(app)).toContain('No medicines in this period.');
  });
});

describe('the use of a medicine', () => {
  it('calls a missed dose not recorded', async () => {
    await addMedicine(app);
    await takeDose(app, '02-01 08:00');
    await app.openAt('02-01 23:00');

    expect((await printMedicine()).use).toBe('50% · 1 of 2 taken 1 not recorded');
  });

  it('counts the reasons for skips', async () => {
    await addMedicine(app);
    await resolveDose(app, '02-01 08:00', 'skipped');
    app.database.execute(
      "UPDATE dose_events SET skipReason = 'ranOut' WHERE resolution = 'skipped'",
    );
    await resolveDose(app, '02-01 20:00', 'skipped');

    expect((await printMedicine()).use).toMatch('2 skipped Reasons for skips: Ran out (1)');
  });

  it('sums the doses taken as needed', async () => {
    const medicineId = await addMedicine(app, { days: AS_NEEDED });
    await logDose(app.context, { medicineId, doseAmount: 0.1 });
    await logDose(app.context, { medicineId, doseAmount: 0.2 });

    expect((await printMedicine()).use).toBe('2 doses as needed 0.3 mg in all, on 1 day');
  });
});

describe('the overall adherence', () => {
  it('sums the doses of all medicines', async () => {
    await addMedicine(app);
    await addMedicine(app, { name: 'Aspirin' });
    await takeDose(app, '02-01 08:00', 'Metformin');
    await resolveDose(app, '02-01 08:00', 'skipped', 'Aspirin');
    await app.openAt('02-01 23:00');

    expect(getPrintedText(await printReport(app))).toContain(
      'Overall adherence 25% · 1 of 4 taken · 1 skipped · 2 not recorded',
    );
  });

  it('counts the days without any record', async () => {
    await addMedicine(app);
    await resolveDose(app, '02-01 08:00', 'skipped');
    await app.openAt('02-03 23:00');

    expect(await printReport(app)).toContain('no dose was recorded at all: 2 of 3');
  });

  it('does not count a day with a pending dose as one without a record', async () => {
    await addMedicine(app);
    await app.openAt('02-01 12:00');

    expect(await printReport(app)).toContain('no dose was recorded at all: 0 of 1');
  });

  it('does not count a day with an extra dose as one without a record', async () => {
    const medicineId = await addMedicine(app);
    await app.openAt('02-01 23:00');
    await logDose(app.context, { medicineId, doseAmount: 500 });

    expect(await printReport(app)).toContain('no dose was recorded at all: 0 of 1');
  });
});
