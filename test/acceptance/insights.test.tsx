import { act, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { logDose } from '../../src/commands/doses/recordDoses';
import { saveReading } from '../../src/commands/readings/saveReading';
import { addDays } from '../../src/shared/time/localDate';
import { buildReading } from '../builders/buildReading';
import { pressButton, pressControl } from '../support/controls';
import { addMedicine, editMedicine, takeDose } from '../support/doses';
import { pressLastDelivered } from '../support/notifications';
import { insertReadings } from '../support/readings';
import { renderTab } from '../support/renderApp';
import { startAppWithProfile } from '../support/TestApp';

let app;

beforeEach(async () => {
  app = await startAppWithProfile();
});

async function openInsights(...optionNames) {
  await renderTab(app, 'Insights');
  for (const name of optionNames) {
    await pressControl('radio', name);
  }
}

describe('after a dose is taken from its notification', () => {
  beforeEach(async () => {
    await addMedicine(app);
    await app.advanceTo('02-01 08:00');
    await pressLastDelivered(app, 'taken');
    await openInsights();
  });

  it('counts the dose', async () => {
    expect(await screen.findByText('1 of 2 taken')).toBeOnTheScreen();
  });

  it('leaves the pending dose out of the adherence', () => {
    expect(screen.getByText('Adherence 100% so far')).toBeOnTheScreen();
  });

  it('fills half of the ring', () => {
    const arc = screen.getByLabelText('Adherence 100% so far').findAllByType(Circle).at(-1);

    const [length, circumference] = arc.props.strokeDasharray;
    expect(length / circumference).toBeCloseTo(1 / 2);
  });
});

it('shows no percentage while every dose is pending', async () => {
  await addMedicine(app);

  await openInsights('By category');

  expect(await screen.findByText('No doses yet')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

it('explains why a day of pending doses has no adherence', async () => {
  await addMedicine(app);

  await openInsights();

  expect(await screen.findByText('Adherence: no doses yet to count')).toBeOnTheScreen();
});

it('charts 7 nights as 7 points with an average of 7.5 h', async () => {
  app.setClock('03-15 12:00');
  [420, 450, 480, 390, 360, 510, 540].forEach((value1, index) =>
    insertReadings(app, {
      kindId: 'sleep',
      value1,
      localDate: addDays('2027-03-09', index),
    }),
  );

  await openInsights('By category', 'Sleep', '7 days');

  expect(await screen.findAllByTestId('chartPoint')).toHaveLength(7);
  expect(screen.getByLabelText('Average, 7.5 h')).toBeOnTheScreen();
});

it('keeps the adherence bars under the empty state of a single reading', async () => {
  await addMedicine(app);
  await takeDose(app, '02-01 08:00');
  insertReadings(app, {});

  await openInsights('By category');

  expect(await screen.findByText('Not enough data – log at least 2 readings')).toBeOnTheScreen();
  expect(screen.getByLabelText('Adherence bar chart: 100%, 1 of 1 taken')).toBeOnTheScreen();
});

it('includes a reading that is saved while it is open', async () => {
  insertReadings(app, {});
  await openInsights('By category');

  await act(() => saveReading(app.context, buildReading({ id: null, value1: 140, value2: 90 })));

  expect(await screen.findByLabelText('Average, 130/85 mmHg')).toBeOnTheScreen();
});

it('opens the day of a reading that is dated tomorrow after a flight west', async () => {
  app.setClock('02-01 12:00');
  insertReadings(app, { localDate: '2027-02-02', localTime: '00:30', timeZone: 'Asia/Tokyo' });
  await openInsights();

  await pressControl('radio', /February 2\b/);

  expect(await screen.findByRole('button', { name: /^Blood pressure.*12:30/ })).toBeOnTheScreen();
});

it('puts adherence before the empty state while there is no reading', async () => {
  await openInsights('By category');
  await screen.findByText('Adherence');

  const [firstText] = screen.getAllByText(/^(Adherence|Not enough data.*)$/);

  expect(firstText).toHaveTextContent('Adherence');
});

it('shows the use of a medicine that is taken as needed', async () => {
  const days = { kind: 'asNeeded', minGapMinutes: null, maxDosesPer24Hours: null };
  await logDose(app.context, { medicineId: await addMedicine(app, { days }), doseAmount: 250 });

  await openInsights('By category');

  expect(await screen.findByText('250 mg in all, on 1 day')).toBeOnTheScreen();
});

describe('with a dose taken while another tab is shown', () => {
  beforeEach(async () => {
    await addMedicine(app);
    await openInsights('By category');
    await pressControl('tab', 'Settings');
    await act(() => takeDose(app, '02-01 08:00'));
  });

  it('does not read the adherence', () => {
    const queryKey = ['doses', 'periodAdherence'];

    expect(app.context.queryClient.getQueriesData({ queryKey })).toEqual([]);
  });

  it('counts the dose on return', async () => {
    await pressControl('tab', 'Insights');

    expect(await screen.findByLabelText(/^Adherence bar chart: 100%/)).toBeOnTheScreen();
  });
});

it('lists a medicine change without any reading', async () => {
  await addMedicine(app);

  await openInsights('By category');

  expect(await screen.findByText('Metformin started, 500 mg')).toBeOnTheScreen();
});

describe('with readings in each of the last two weeks', () => {
  beforeEach(async () => {
    insertReadings(app, {}, {}, { localDate: '2027-01-20', value1: 150 });
    await openInsights('By category');
  });

  it("shows the previous week's average", async () => {
    expect(await screen.findByText('Previous 7 days: 150/80 mmHg (1 reading)')).toBeOnTheScreen();
  });

  it('pages back to the previous week', async () => {
    await pressButton('Previous period');

    expect(await screen.findByText('Average · Jan 19 – Jan 25')).toBeOnTheScreen();
  });

  it('pages back no further than the first reading', async () => {
    await pressButton('Previous period');

    expect(
      await screen.findByRole('button', { name: 'Previous period', disabled: true }),
    ).toBeOnTheScreen();
  });

  it('does not page past today', async () => {
    expect(await screen.findByRole('button', { name: 'Next period' })).toBeDisabled();
  });

  it('gives the share of normal readings for 1 year', async () => {
    await pressControl('radio', '1 year');

    expect(await screen.findByText('2 of 3 readings were normal')).toBeOnTheScreen();
  });
});

describe('with medicine changes on four days', () => {
  beforeEach(async () => {
    const medicineId = await addMedicine(app);
    for (const day of [2, 3, 4, 5]) {
      await app.openAt(`02-0${day} 07:00`);
      await editMedicine(app, medicineId, { doseAmount: 100 * day });
    }
    await app.openAt('02-07 07:00');
    [150, 140, 130, 180, 130, 120, 110].forEach((value1, index) =>
      insertReadings(app, { value1, localDate: addDays('2027-02-01', index) }),
    );
    await openInsights('By category');
  });

  it.each(['14 days before, 140/80, 3 readings', '3 days after, 120/80, 3 readings'])(
    'shows %s',
    async label => {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    },
  );

  it('shows the oldest change on request', async () => {
    await pressButton('Show earlier changes (2)');

    expect(await screen.findByText('Metformin started, 500 mg')).toBeOnTheScreen();
  });
});

it('does not collapse a single change behind a button', async () => {
  const steps = [40, 30, 20, 10].map(doseAmount => ({ doseAmount, dayCount: 2 }));
  await addMedicine(app, { name: 'Prednisone', steps });
  await app.openAt('02-07 07:00');

  await openInsights('By category');

  expect(await screen.findByText('Prednisone started, 40 mg')).toBeOnTheScreen();
});

it('lists the readings of the day chosen in the week strip', async () => {
  insertReadings(app, { localDate: '2027-01-31', value1: 133 });

  await openInsights(/^Sunday, January 31/);

  expect(await screen.findByText('133/80 mmHg')).toBeOnTheScreen();
});

it('shows the 21st reading of a day on request', async () => {
  insertReadings(app, ...Array(20).fill({}), { localTime: '06:45', value1: 133 });
  await openInsights();

  await pressButton('Show all readings');

  expect(await screen.findByText('133/80 mmHg')).toBeOnTheScreen();
});
