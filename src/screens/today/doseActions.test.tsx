import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/controls';
import { addMedicine, describeToday, failDoseWrites } from '../../../test/support/doses';
import { listDoseRowLabels } from '../../../test/support/doseScreens';
import { renderApp } from '../../../test/support/renderApp';
import { startAppWithProfile } from '../../../test/support/TestApp';
import { logDose } from '../../commands/doses/recordDoses';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

describe('with two doses due within 2 hours', () => {
  beforeEach(async () => {
    await addMedicine(app, { name: 'Lisinopril', times: ['08:00'] });
    await addMedicine(app, { times: ['08:00', '08:30'] });
    await renderApp(app);
  });

  it.each([
    ['Taken: Lisinopril, 8:00 AM', ['08:00 taken', '08:00 pending', '08:30 pending']],
    ['Skip: Lisinopril, 8:00 AM', ['08:00 skipped', '08:00 pending', '08:30 pending']],
    ['Take all due today, 8:00 AM', ['08:00 taken', '08:00 taken', '08:30 pending']],
  ])('records one tap on "%s"', async (buttonName, expectedDoses) => {
    await pressButton(buttonName);

    expect(describeToday(app)).toEqual(expectedDoses);
  });

  it('takes the only next dose from the card in the header', async () => {
    await pressButton('Take all due today, 8:00 AM');
    await act(async () => app.setClock('02-01 08:30'));

    await pressButton('Take: Metformin');

    expect(describeToday(app)).toEqual(['08:00 taken', '08:00 taken', '08:30 taken']);
  });

  it('plays a haptic on Taken', async () => {
    await pressButton('Taken: Lisinopril, 8:00 AM');

    expect(app.services.haptics.count).toBe(1);
  });

  it('undoes a whole group', async () => {
    await pressButton('Take all due today, 8:00 AM');

    await pressButton('Undo');

    expect(describeToday(app)).toEqual(['08:00 pending', '08:00 pending', '08:30 pending']);
  });

  describe('when the write fails', () => {
    beforeEach(async () => {
      failDoseWrites(app, 'UPDATE');
      await pressButton('Take all due today, 8:00 AM');
    });

    it('shows an error', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
    });

    it('changes no dose', () => {
      expect(describeToday(app)).toEqual(['08:00 pending', '08:00 pending', '08:30 pending']);
    });
  });
});

describe('with two doses due in 13 hours', () => {
  beforeEach(async () => {
    await addMedicine(app, { name: 'Lisinopril', times: ['20:00'] });
    await addMedicine(app, { times: ['20:00'] });
    await renderApp(app);
  });

  it.each(['Taken: Metformin, 8:00 PM', 'Take all due today, 8:00 PM'])(
    'records nothing if the question after "%s" is cancelled',
    async buttonName => {
      await pressButton(buttonName);

      await pressButton('Cancel');

      expect(describeToday(app)).toEqual(['20:00 pending', '20:00 pending']);
    },
  );

  it('takes a dose once the question is confirmed', async () => {
    await pressButton('Taken: Metformin, 8:00 PM');

    await pressButton('Mark as taken');

    expect(describeToday(app)).toEqual(['20:00 pending', '20:00 taken']);
  });
});

describe('with an as-needed medicine', () => {
  let medicineId;

  beforeEach(async () => {
    const days = { kind: 'asNeeded', minGapMinutes: null, maxDosesPer24Hours: 4 };
    medicineId = await addMedicine(app, { name: 'Paracetamol', days });
  });

  it('logs a dose in one tap', async () => {
    await renderApp(app);

    await pressButton('Log dose: Paracetamol, 500 mg');

    expect(listDoseRowLabels()).toEqual(['Paracetamol, 500 mg, 7:00 AM, Taken']);
  });

  describe('at its maximum', () => {
    beforeEach(async () => {
      for (const localTime of ['10:00', '14:00', '18:00', '22:00']) {
        app.setClock(`02-01 ${localTime}`);
        await logDose(app.context, { medicineId, doseAmount: 500 });
      }
      app.setClock('02-02 02:00');
      await renderApp(app);
    });

    it('shows the usage across midnight', () => {
      expect(screen.getByText(/4 of 4 in 24 h · last yesterday, 10:00 PM/)).toBeVisible();
    });

    it('warns before a further dose', async () => {
      await pressButton('Log dose: Paracetamol, 500 mg');

      expect(
        await screen.findByText('This makes 5 doses in 24 hours. The maximum you set is 4.'),
      ).toBeOnTheScreen();
    });

    it('records a further dose once confirmed', async () => {
      await pressButton('Log dose: Paracetamol, 500 mg');

      await pressButton('Log anyway');

      expect(describeToday(app)).toEqual(['02:00 taken']);
    });
  });
});

describe('after an as-needed dose on 02-01 at 07:00', () => {
  beforeEach(async () => {
    const days = { kind: 'asNeeded', minGapMinutes: 360, maxDosesPer24Hours: 4 };
    const medicineId = await addMedicine(app, { name: 'Paracetamol', days });
    await logDose(app.context, { medicineId, doseAmount: 500 });
  });

  it.each([
    ['02-01 09:00', /Your 6 h gap ends 1:00 PM/],
    ['02-04 09:00', /0 of 4 in 24 h · last Feb 1$/],
    ['02-04 09:00', /^Used on 1 of the last 30 days$/],
  ])('shows at %s the text %s', async (now, expectedText) => {
    app.setClock(now);

    await renderApp(app);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
