import { screen } from '@testing-library/react-native';

import { fillField, pickValue, pressButton, pressControl } from '../../../../test/support/controls';
import { addMedicine, editMedicine, startOn, takeDoseOnTime } from '../../../../test/support/doses';
import { renderTab } from '../../../../test/support/renderApp';
import { startAppWithProfile } from '../../../../test/support/TestApp';
import { getMedicine } from '../../../features/medicines/medicineRepository';

const LISINOPRIL = {
  name: 'Lisinopril',
  strength: '5 mg',
  doseAmount: 1,
  doseUnit: 'tablet',
  purpose: 'blood pressure',
  times: ['08:00'],
};

let app;
let id;

beforeEach(async () => {
  app = await startAppWithProfile();
  id = await addMedicine(app, LISINOPRIL);
  await takeDoseOnTime(app, '02-01 08:00');
  await app.openAt('02-03 07:00');
});

async function openEditor() {
  await renderTab(app, 'Medicines');
  await pressButton(/^Lisinopril/);
}

async function openOverview() {
  await openEditor();
  await pressControl('radio', 'Overview');
}

async function saveStrength(strength) {
  await fillField('Strength', strength);
  await pressButton('Save medicine');
  await pressButton('Save change');
}

function describeVersions() {
  return getMedicine(app.database, id).versions.map(
    version => `${version.effectiveDate.slice(5)} ${version.strength}`,
  );
}

it('summarizes the regimen', async () => {
  await openOverview();

  expect(screen.getByText('Every day at 8:00 AM For blood pressure')).toBeVisible();
});

it('leaves pending doses out of the adherence', async () => {
  await openOverview();

  expect(await screen.findByText('1 of 2 taken')).toBeVisible();
});

it('describes a day to screen readers', async () => {
  await addMedicine(app, { name: 'Aspirin' });

  await openOverview();

  expect(await screen.findByLabelText('Wednesday, February 3, 0 of 1 taken')).toBeVisible();
});

it('plans a change from tomorrow by default', async () => {
  await openOverview();
  await pressButton('Plan a change');

  await saveStrength('10 mg');

  expect(
    await screen.findByRole('button', { name: 'Edit (Planned: 1 tablet of 10 mg, from Feb 4)' }),
  ).toBeVisible();
});

describe('with a planned change', () => {
  beforeEach(() => editMedicine(app, id, { ...LISINOPRIL, strength: '10 mg' }, startOn('02-08')));

  it('edits it', async () => {
    await openOverview();
    await pressButton(/^Edit/);

    await saveStrength('20 mg');

    expect(describeVersions()).toEqual(['02-01 5 mg', '02-08 20 mg']);
  });

  it('plans a further change after it', async () => {
    await openOverview();
    await pressButton('Plan a change');

    await saveStrength('20 mg');

    expect(describeVersions()).toEqual(['02-01 5 mg', '02-08 10 mg', '02-09 20 mg']);
  });

  it('cancels it after a confirmation', async () => {
    await openOverview();

    await pressButton(/^Cancel change/);
    await pressButton('Cancel change');

    expect(describeVersions()).toEqual(['02-01 5 mg']);
  });
});

describe('with a planned pause', () => {
  beforeEach(() => editMedicine(app, id, { ...LISINOPRIL, isActive: false }, startOn('02-08')));

  it('cancels it after a confirmation', async () => {
    await openOverview();

    await pressButton(/^Cancel pause/);
    await pressButton('Cancel pause');

    expect(getMedicine(app.database, id).pauses).toEqual([]);
  });

  it('gives it an end', async () => {
    await openOverview();

    await pressButton(/^Change end/);
    await pickValue('Resume on', '2027-02-12');
    await pressButton('Save change');

    expect(await screen.findByText('Resumes on Feb 12')).toBeVisible();
  });
});

describe('unsaved edits in Details', () => {
  async function editNotesThenOpenOverview() {
    await openEditor();
    await fillField('Notes', 'With water');
    await pressControl('radio', 'Overview');
  }

  async function saveDetails() {
    await pressControl('radio', 'Details');
    await pressButton('Save medicine');
  }

  async function changeStrengthFromNow() {
    await pressButton('Plan a change');
    await fillField('Strength', '10 mg');
    await pressButton('Save medicine');
    await pressControl('radio', 'Now');
    await pressButton('Save change');
  }

  it('survive a change from Overview', async () => {
    await editNotesThenOpenOverview();
    await changeStrengthFromNow();

    await saveDetails();

    expect(getMedicine(app.database, id).notes).toBe('With water');
  });

  it('take up a change from Overview', async () => {
    await editNotesThenOpenOverview();
    await changeStrengthFromNow();

    await pressControl('radio', 'Details');

    expect(screen.getByLabelText('Strength')).toHaveDisplayValue('10 mg');
  });

  it('do not pause a medicine that was resumed from Overview', async () => {
    await editMedicine(app, id, { ...LISINOPRIL, isActive: false });
    await editNotesThenOpenOverview();
    await pressButton(/^Resume/);
    await pressButton('Resume 1 medicine');

    await saveDetails();

    expect(getMedicine(app.database, id)).toMatchObject({ notes: 'With water', pauses: [] });
  });
});
